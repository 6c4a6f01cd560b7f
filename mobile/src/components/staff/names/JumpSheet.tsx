import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '~/components/ui/EmptyState';
import { Row } from '~/components/ui/Row';
import { SearchField } from '~/components/ui/SearchField';
import { Sheet } from '~/components/ui/Sheet';
import type { ListedName } from '~/db/names/nameList';
import { useNameTakes } from '~/hooks/device';
import { keyOf, progressOf, type Sitting } from '~/lib/names/sitting';

import { ProgressTag } from './ProgressTag';

interface Props {
  sitting: Sitting;
  steps: ListedName[];
  onChoose: (step: string) => void;
  onClose: () => void;
}

export function JumpSheet({ sitting, steps, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const takes = useNameTakes();
  const [query, setQuery] = useState('');
  const sought = query.trim().toLowerCase();
  const found = steps.filter(({ title, scientificName }) =>
    `${title} ${scientificName}`.toLowerCase().includes(sought),
  );
  return (
    <Sheet
      tall
      title={t('names.jump')}
      onClose={onClose}
      footer={<SearchField label={t('names.search')} value={query} onChange={setQuery} />}
    >
      <FlatList
        data={found}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search" title={t('names.noMatch')} />}
        renderItem={({ item }) => (
          <Row
            title={item.title}
            detail={item.scientificName || t(`takes.slots.${item.slot}`)}
            selected={keyOf(item) === sitting.at}
            tags={<ProgressTag progress={progressOf(item, sitting, takes).progress} />}
            onPress={() => onChoose(keyOf(item))}
          />
        )}
      />
    </Sheet>
  );
}
