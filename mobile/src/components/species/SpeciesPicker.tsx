import type { Group, GuideSpecies } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyEntry } from '~/components/key/KeyEntry';
import { EmptyState } from '~/components/ui/EmptyState';
import { Row } from '~/components/ui/Row';
import { SearchField } from '~/components/ui/SearchField';
import { ListHeading } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import { useGuide, useRecords } from '~/hooks/device';
import { useSpeciesSearch } from '~/hooks/useSpeciesSearch';

import { GroupChips } from './GroupChips';
import { HiddenMatches } from './HiddenMatches';
import { SpeciesList } from './SpeciesList';
import { SpeciesRow } from './SpeciesRow';
import { SpeciesThumbnail } from './SpeciesThumbnail';

const RECENT_SHOWN = 3;

export interface SpeciesChoices {
  species: GuideSpecies[];
  speciesById: ReadonlyMap<string, GuideSpecies>;
}

interface Props {
  /** In place of this device's guide, for a reviewer who may choose an unpublished species. */
  guide?: SpeciesChoices;
  /** What to call choosing no species. Left out, one must be chosen. */
  noneLabel?: string;
  onPick: (speciesId: string | null) => void;
  /** Given, the list begins with the way into the key. */
  onOpenKey?: () => void;
  onClose: () => void;
}

export function SpeciesPicker({ guide, noneLabel, onPick, onOpenKey, onClose }: Props) {
  const { t } = useTranslation();
  const published = useGuide((guide) => guide);
  const { species: all, speciesById: byId } = guide ?? published;
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<Group | null>(null);
  const matches = useSpeciesSearch(all, query);
  const listed = matches.filter(({ species }) => !group || species.group === group);
  const reported = useRecords('sightings').flatMap(
    ({ record }) => byId.get(record.speciesId ?? '') ?? [],
  );
  const recent = query || group ? [] : [...new Set(reported)].slice(0, RECENT_SHOWN);

  function pick(speciesId: string | null) {
    onPick(speciesId);
    onClose();
  }

  const header = (
    <>
      {onOpenKey && !query && all.length > 0 && <KeyEntry onPress={onOpenKey} />}
      {noneLabel && (
        <Row
          leading={<SpeciesThumbnail speciesId={null} />}
          title={noneLabel}
          onPress={() => pick(null)}
        />
      )}
      {query.trim() !== '' && (
        <HiddenMatches count={matches.length - listed.length} onShow={() => setGroup(null)} />
      )}
      {recent.length > 0 && <ListHeading title={t('species.recent')} />}
      {recent.map((species) => (
        <SpeciesRow key={species.id} species={species} onPress={pick} />
      ))}
    </>
  );
  return (
    <Sheet
      tall
      title={t('species.choose')}
      onClose={onClose}
      footer={
        <>
          <GroupChips matches={matches} group={group} onChange={setGroup} />
          <SearchField label={t('species.search')} value={query} onChange={setQuery} />
        </>
      }
    >
      <SpeciesList
        matches={listed}
        asked={JSON.stringify([query, group])}
        grouped={!query.trim()}
        header={header}
        empty={
          <EmptyState
            icon="search-outline"
            title={t(all.length > 0 ? 'species.noMatch' : 'species.none')}
          />
        }
        onPress={pick}
      />
    </Sheet>
  );
}
