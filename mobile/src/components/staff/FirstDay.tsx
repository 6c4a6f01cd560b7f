import { importsApi } from '@field-guide/core/api/imports';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AttemptButton } from '~/components/ui/AttemptButton';
import { Icon } from '~/components/ui/Icon';
import { Row } from '~/components/ui/Row';
import { ListHeading, Section } from '~/components/ui/Section';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';
import { useDevice, type Guide } from '~/hooks/device';
import { useRefresh } from '~/hooks/useServerData';

/** What a new server needs before a class can use it. It goes once that is done. */
export function FirstDay({ guide }: { guide: Guide }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  const loadStarter = () => api.call(importsApi.loadStarter).then(refresh);
  const published = (item: { published: boolean }) => item.published;
  const steps = [
    { name: 'species', done: guide.species.length > 0, to: '/staff/species/new' },
    { name: 'publish', done: guide.species.some(published), to: '/staff/species' },
    { name: 'areas', done: guide.areas.some(published), to: '/staff/areas' },
  ] as const satisfies { name: string; done: boolean; to: Href }[];
  if (steps.every(({ done }) => done)) return null;

  return (
    <>
      <ListHeading title={t('staff.firstDay.title')} />
      {guide.species.length === 0 && (
        <Section>
          <Text color="body">{t('staff.firstDay.starterHint')}</Text>
          <AttemptButton variant="primary" label={t('staff.firstDay.starter')} work={loadStarter} />
        </Section>
      )}
      {steps.map(({ name, done, to }) => (
        <Row
          key={name}
          leading={
            <Icon
              name={done ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={done ? 'good-ink' : 'muted'}
            />
          }
          title={t(`staff.firstDay.${name}`)}
          tags={done ? <Tag tone="good" label={t('common.done')} /> : undefined}
          onPress={done ? undefined : () => router.push(to)}
        />
      ))}
    </>
  );
}
