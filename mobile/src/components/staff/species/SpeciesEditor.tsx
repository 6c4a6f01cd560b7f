import { mediaKindsFor, type Species } from '@field-guide/core';
import { splitTaxonName } from '@field-guide/core/rules/taxonomy';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesPage } from '~/components/species/SpeciesPage';
import { EditorScreen } from '~/components/staff/editing/EditorScreen';
import { MediaRows } from '~/components/staff/editing/MediaRows';
import { Button } from '~/components/ui/Button';
import { Fetched } from '~/components/ui/Fetched';
import { Notice } from '~/components/ui/Notice';
import { ListHeading } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import type { Guide } from '~/hooks/device';
import { newSpeciesPathFor, useAdoption } from '~/hooks/staff/useAdoption';
import { useContentForm } from '~/hooks/staff/useContentForm';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';
import { toastError } from '~/stores/toasts';

import { StoredInRoute } from '../editing/Stored';
import { MergeSection } from './MergeSection';
import { NoteRows } from './NoteRows';
import { RangeRows } from './RangeRows';
import { SpeciesFields } from './SpeciesFields';

function partsOf(
  { speciesById, mediaBySpecies, notesBySpecies, rangesBySpecies }: Guide,
  id: string,
) {
  return {
    species: speciesById.get(id),
    media: mediaBySpecies.get(id) ?? [],
    notes: notesBySpecies.get(id) ?? [],
    ranges: rangesBySpecies.get(id),
  };
}

function Attachments({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <Fetched query={useDraftGuide()}>
      {(guide) => {
        const { species, media, notes } = partsOf(guide, id);
        if (!species) return null;
        return (
          <>
            <ListHeading title={t('staff.media.title')} />
            <MediaRows
              owner={{ speciesId: id }}
              kinds={mediaKindsFor(species.group)}
              media={media}
              addLabel={t('staff.media.add')}
            />
            <ListHeading title={t('staff.notes.title')} />
            <NoteRows speciesId={id} notes={notes} />
            <ListHeading title={t('staff.ranges.title')} />
            <RangeRows species={species} ranges={guide.rangesBySpecies.get(id) ?? []} />
          </>
        );
      }}
    </Fetched>
  );
}

function Preview({ id, unsaved, onClose }: { id: string; unsaved: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('staff.species.previewTitle')} onClose={onClose}>
      {unsaved && <Notice tone="warn" className="m-4" message={t('staff.species.previewSaved')} />}
      <Fetched query={useDraftGuide()}>
        {(guide) => {
          const { species, ...parts } = partsOf(guide, id);
          return species && <SpeciesPage stacked species={species} {...parts} />;
        }}
      </Fetched>
    </Sheet>
  );
}

function namesOf(taxonName: string) {
  const { commonName, scientificName } = splitTaxonName(taxonName);
  return { commonName, scientificName: scientificName ?? '' };
}

function SpeciesForm({ stored }: { stored: Species | undefined }) {
  const { t } = useTranslation();
  const [previewing, setPreviewing] = useState(false);
  const adopt = useAdoption();
  const params = useLocalSearchParams<{ unlisted?: string }>();
  const unlisted = stored ? undefined : params.unlisted;
  const { control, state } = useContentForm(
    'species',
    stored,
    { conservationStatus: 'NE', ...(unlisted && namesOf(unlisted)) },
    unlisted && newSpeciesPathFor(unlisted),
  );

  function onCreated(id: string) {
    // If this fails, the name stays listed, and its sightings can be moved from there.
    if (unlisted) void adopt(unlisted, id).catch(toastError);
    router.replace(`/staff/species/${id}`);
  }

  return (
    <EditorScreen
      title={stored?.commonName ?? t('staff.species.new')}
      state={state}
      onCreated={onCreated}
      actions={
        stored && (
          <Button
            pill
            variant="plain"
            icon="eye-outline"
            label={t('staff.species.preview')}
            onPress={() => setPreviewing(true)}
          />
        )
      }
      first={
        <>
          {unlisted && (
            <Notice className="m-4" message={t('naming.unlisted.willFollow', { name: unlisted })} />
          )}
          {stored && <Attachments id={stored.id} />}
          <SpeciesFields section="names" control={control} />
          <SpeciesFields section="knowing" control={control} />
        </>
      }
      second={
        <>
          <SpeciesFields section="account" control={control} />
          <SpeciesFields section="climate" control={control} />
          <SpeciesFields section="here" control={control} />
          <SpeciesFields section="range" control={control} />
          <SpeciesFields section="publishing" control={control} />
          {!stored && <Notice className="m-4" message={t('staff.species.saveFirst')} />}
          {stored && <MergeSection id={stored.id} unsaved={state.isDirty} />}
          {stored && previewing && (
            <Preview id={stored.id} unsaved={state.isDirty} onClose={() => setPreviewing(false)} />
          )}
        </>
      }
    />
  );
}

export function SpeciesEditor() {
  return (
    <StoredInRoute kind="species">{(stored) => <SpeciesForm stored={stored} />}</StoredInRoute>
  );
}
