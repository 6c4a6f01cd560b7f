import type { GuideSpecies } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';

interface Props {
  /** Nothing shows for an animal that is no danger, or for none. */
  species: Pick<GuideSpecies, 'danger'> | undefined;
}

export function DangerTag({ species }: Props) {
  const { t } = useTranslation();
  if (!species?.danger) return null;
  return <Tag tone="bad" icon="warning" label={t('species.danger.tag')} />;
}

/** What to do on meeting the animal. */
export function DangerNotice({ species, className = '' }: Props & { className?: string }) {
  const { t } = useTranslation();
  if (!species?.danger) return null;
  return (
    <View role="alert" className={`gap-0.5 bg-bad-soft px-4 py-2.5 ${className}`}>
      <View className="flex-row items-center gap-1.5">
        <Icon name="warning" color="bad-ink" />
        <Text color="bad-ink" className="flex-1 font-bold">
          {t('species.danger.title')}
        </Text>
      </View>
      <Text size="sm">
        {species.danger}{' '}
        <Text size="sm" className="font-semibold">
          {t('species.danger.noHelp')}
        </Text>
      </Text>
    </View>
  );
}
