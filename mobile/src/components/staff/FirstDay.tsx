import type { LayerKind } from '@field-guide/core';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StarterOffer } from '~/components/imports/StarterOffer';
import { useStaffLayers } from '~/components/map/useStaffLayers';
import { Icon } from '~/components/ui/Icon';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { Tag } from '~/components/ui/Tag';
import type { Guide } from '~/hooks/device';
import { hasStreams } from '~/lib/map/base';

/** What a new server needs before a class can use it. It goes once that is done. */
export function FirstDay({ guide }: { guide: Guide }) {
  const { t } = useTranslation();
  const published = (item: { published: boolean }) => item.published;
  const layers = useStaffLayers();
  const hasLayer = (wanted: LayerKind) => guide.layers.some(({ kind }) => kind === wanted);
  // Until the shapes are read, water is taken for streams, so that a finished list does not flash.
  const areStreamsIn = layers.length === 0 ? hasLayer('water') : hasStreams(layers);
  const steps = [
    { name: 'species', done: guide.species.length > 0, to: '/staff/species/new' },
    { name: 'publish', done: guide.species.some(published), to: '/staff/species' },
    { name: 'areas', done: guide.areas.some(published), to: '/staff/areas' },
    { name: 'boundary', done: hasLayer('boundary'), to: '/staff/layers' },
    { name: 'streams', done: areStreamsIn, to: '/staff/layers' },
  ] as const satisfies { name: string; done: boolean; to: Href }[];
  if (steps.every(({ done }) => done)) return null;

  return (
    <>
      <ListHeading title={t('staff.firstDay.title')} />
      {guide.species.length === 0 && <StarterOffer isFirstStep />}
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
