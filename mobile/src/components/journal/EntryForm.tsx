import { journalEntryFields, LIMITS, type JournalEntry } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaChoice } from '~/components/forms/AreaChoice';
import { Field } from '~/components/forms/Field';
import { RestoredNotice } from '~/components/forms/RestoredNotice';
import { TextField } from '~/components/forms/TextField';
import { PhotoField } from '~/components/photos/PhotoField';
import { usePhotoPicker } from '~/components/photos/usePhotoPicker';
import { SpeciesPicker } from '~/components/species/SpeciesPicker';
import { SyncProblem } from '~/components/sync/SyncProblem';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useDevice, type RecordView } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { useAutosavedForm } from '~/hooks/useAutosavedForm';
import { useDeletedElsewhere } from '~/hooks/useDeletedElsewhere';
import { useSpeciesName } from '~/hooks/useSpeciesName';
import { goBack } from '~/lib/navigation';
import { askThen } from '~/stores/questions';

export type EntryValues = Pick<
  JournalEntry,
  'id' | 'edits' | 'title' | 'body' | 'speciesIds' | 'areaId'
> & {
  photoUrls: string[];
};

function SpeciesLinks({ ids, onChange }: { ids: string[]; onChange: (ids: string[]) => void }) {
  const { t } = useTranslation();
  const nameOf = useSpeciesName();
  const [picking, setPicking] = useState(false);
  return (
    <Field label={t('journal.species')}>
      <View className="flex-row flex-wrap gap-2">
        {ids.map((id) => (
          <Button
            key={id}
            pill
            icon="close"
            label={nameOf(id)}
            name={t('common.remove', { name: nameOf(id) })}
            onPress={() => onChange(ids.filter((each) => each !== id))}
          />
        ))}
        <Button
          pill
          variant="plain"
          icon="add"
          label={t('journal.linkSpecies')}
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && (
        <SpeciesPicker
          onPick={(id) => id && onChange([...new Set([...ids, id])])}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

export function EntryForm({ id, view }: { id: string; view?: RecordView<'journal-entries'> }) {
  const { t } = useTranslation();
  const { records, newId } = useDevice();
  const stored = view?.record;
  const { autosave, values, isRestored } = useAutosavedForm<EntryValues>(`/entry/${id}`, () =>
    stored
      ? { ...stored, photoUrls: stored.photoUrl ? [stored.photoUrl] : [] }
      : {
          id: newId(),
          edits: [],
          title: '',
          body: '',
          speciesIds: [],
          areaId: null,
          photoUrls: [],
        },
  );
  const photos = usePhotoPicker(autosave, 1);
  const { isDeleted, renewIfDeleted } = useDeletedElsewhere('journal-entries', autosave);
  const { attempt, busy, problem } = useAttempt();
  const errorOf = (name: 'title' | 'body') =>
    problem && journalEntryFields.shape[name].safeParse(values[name]).error?.issues[0]?.message;

  async function leave() {
    await autosave.close();
    goBack();
  }

  const save = () =>
    attempt(async () => {
      if (!(await photos.whenAdded())) throw new Error(t('sightings.photos.notAdded'));
      await renewIfDeleted();
      const latest = autosave.latest();
      const fields = { ...latest, photoUrl: latest.photoUrls[0] ?? null };
      await records.save('journal-entries', latest.id, fields, { basedOn: latest.edits });
      await leave();
    });
  const remove = () =>
    askThen(
      {
        title: t('journal.deleteTitle'),
        message: t('journal.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
      () => records.remove('journal-entries', values.id).then(leave),
    );

  const footer = (
    <>
      {isDeleted && <Notice tone="warn" message={t('sightings.deletedMeanwhile')} />}
      {problem && <Notice tone="bad" message={problem} />}
      <Button variant="primary" label={t('common.save')} busy={busy} onPress={save} />
    </>
  );
  return (
    <Screen title={t(stored ? 'journal.edit' : 'journal.add')} footer={footer}>
      {view?.sync === 'failed' && (
        <Section>
          <SyncProblem view={view} onDone={() => goBack()} />
          {view.unsentVersion && (
            <Text selectable color="body">
              {t('journal.unsent', {
                title: view.unsentVersion.title,
                body: view.unsentVersion.body,
              })}
            </Text>
          )}
        </Section>
      )}
      <Section>
        {isRestored && (
          <RestoredNotice message={t('journal.restored')} onStartOver={autosave.startOver} />
        )}
        <TextField
          label={t('journal.title')}
          value={values.title}
          error={errorOf('title')}
          onChangeText={(title) => autosave.change({ title })}
        />
        <TextField
          multiline
          className="min-h-52"
          label={t('journal.body')}
          hint={t('journal.length', {
            length: values.body.length,
            limit: LIMITS.journalBodyLength,
          })}
          value={values.body}
          error={errorOf('body')}
          onChangeText={(body) => autosave.change({ body })}
        />
        <PhotoField label={t('journal.photo')} urls={values.photoUrls} picker={photos} />
        <SpeciesLinks
          ids={values.speciesIds}
          onChange={(speciesIds) => autosave.change({ speciesIds })}
        />
        <AreaChoice
          label={t('journal.area')}
          value={values.areaId}
          onChange={(areaId) => autosave.change({ areaId })}
        />
        {stored && <Button variant="danger" label={t('journal.delete')} onPress={remove} />}
      </Section>
    </Screen>
  );
}
