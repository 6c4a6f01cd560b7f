import { GROUPS, type Group } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeciesTile } from '~/components/species/SpeciesTile';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Row } from '~/components/ui/Row';
import { Sheet } from '~/components/ui/Sheet';
import { Heading, Text } from '~/components/ui/Text';
import { useGuide, useRecords } from '~/hooks/device';
import { useMyAnimals } from '~/hooks/sightings/useMyAnimals';
import { useScreenfulFirst } from '~/hooks/useScreenfulFirst';
import { openSpecies } from '~/lib/navigation';

import { SeenTick } from './SeenTick';

function GroupShelf({ group, onPress }: { group: Group; onPress: (speciesId: string) => void }) {
  const { t } = useTranslation();
  const mine = useMyAnimals();
  const all = useGuide((guide) => guide.species).filter((species) => species.group === group);
  const found = all.filter(({ id }) => mine.has(id));
  const drawn = useScreenfulFirst();
  if (all.length === 0) return null;
  const title = t(`common.groups.${group}`);
  return (
    <View className="gap-2 border-b border-line px-4 py-3">
      <View className="flex-row items-baseline justify-between gap-3">
        <Heading level={3}>{title}</Heading>
        <Text size="sm" color="body">
          {t('mine.animals.share', { found: found.length, all: all.length })}
        </Text>
      </View>
      <ProgressBar label={title} share={found.length / all.length} />
      {found.length > 0 && (
        <View className="-mx-1.5 flex-row flex-wrap">
          {found.slice(0, drawn).map((species) => (
            <View key={species.id} className="w-1/3">
              <SpeciesTile species={species} onPress={() => onPress(species.id)}>
                <View className="absolute -top-6 left-1">
                  <SeenTick speciesId={species.id} />
                </View>
                {mine.get(species.id) === 'waiting' && (
                  <Text size="xs" color="muted">
                    {t('mine.animals.waitingHint')}
                  </Text>
                )}
              </SpeciesTile>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

function Shelves({ title, onClose }: { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const unlisted = new Set(
    useRecords('sightings').flatMap(
      ({ record }) => (record.state === 'approved' && record.taxonName) || [],
    ),
  );
  function open(speciesId: string) {
    onClose();
    openSpecies(speciesId);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View tabIndex={0}>
        {GROUPS.map((group) => (
          <GroupShelf key={group} group={group} onPress={open} />
        ))}
        <View className="gap-2 px-4 py-3">
          {unlisted.size > 0 && (
            <Text>{t('mine.animals.unlisted', { names: [...unlisted].join(', ') })}</Text>
          )}
          <Text size="sm" color="muted">
            {t('mine.animals.hint')}
          </Text>
        </View>
      </View>
    </Sheet>
  );
}

/** How much of the guide this person has reported. It is compared with nobody else's. */
export function MyAnimals() {
  const { t } = useTranslation();
  const all = useGuide((guide) => guide.species);
  const mine = useMyAnimals();
  const [open, setOpen] = useState(false);
  if (all.length === 0) return null;
  const found = all.filter(({ id }) => mine.has(id)).length;
  const title = t('mine.animals.count', { found, all: all.length });
  return (
    <>
      <Row icon="paw" title={title} onPress={() => setOpen(true)}>
        <View aria-hidden className="mt-1.5">
          <ProgressBar label={title} share={found / all.length} />
        </View>
      </Row>
      {open && <Shelves title={title} onClose={() => setOpen(false)} />}
    </>
  );
}
