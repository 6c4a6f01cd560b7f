import type { GuideSpecies } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ClimateMeter } from '~/components/species/ClimateMeter';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { EmptyState } from '~/components/ui/EmptyState';
import { Row } from '~/components/ui/Row';
import { Sheet } from '~/components/ui/Sheet';
import { openSpecies } from '~/lib/navigation';

import { OutlookTag } from './parts';

export interface AnimalSet {
  title: string;
  animals: GuideSpecies[];
}

/** Every animal of a cause, a level or a count, each with its reason. */
export function AnimalsSheet({ title, animals, onClose }: AnimalSet & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet tall title={title} onClose={onClose}>
      <FlatList
        data={animals}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<EmptyState icon="paw-outline" title={t('climate.noAnimals')} />}
        renderItem={({ item }) => (
          <Row
            leading={<SpeciesThumbnail speciesId={item.id} />}
            title={item.commonName}
            detail={item.climateNote}
            onPress={() => {
              onClose();
              openSpecies(item.id);
            }}
          >
            <View className="mt-1 flex-row flex-wrap items-center gap-x-3">
              <ClimateMeter level={item.climateSensitivity} />
              <OutlookTag outlook={item.climateOutlook} />
            </View>
          </Row>
        )}
      />
    </Sheet>
  );
}
