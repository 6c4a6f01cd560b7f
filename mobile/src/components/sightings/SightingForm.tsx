import { EVIDENCE, LIMITS, spellDateTime, type Sighting } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '~/components/forms/DateTimeField';
import { Field } from '~/components/forms/Field';
import { RestoredNotice } from '~/components/forms/RestoredNotice';
import { Stepper } from '~/components/forms/Stepper';
import { TextField } from '~/components/forms/TextField';
import { AnimalKey } from '~/components/key/AnimalKey';
import { Described } from '~/components/key/Described';
import { namedFinding, NOTHING_FOUND, type Finding } from '~/components/key/progress';
import { PhotoField } from '~/components/photos/PhotoField';
import { usePhotoPicker } from '~/components/photos/usePhotoPicker';
import { DangerNotice } from '~/components/species/Danger';
import { SpeciesPicker } from '~/components/species/SpeciesPicker';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { Button } from '~/components/ui/Button';
import { Columns } from '~/components/ui/Columns';
import { FullScreen } from '~/components/ui/FullScreen';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import { useDevice, useGuide, useRecord } from '~/hooks/device';
import { newReportHref } from '~/hooks/sightings/newReport';
import { useGpsPlace } from '~/hooks/sightings/useGpsPlace';
import { usePhotoOrigin } from '~/hooks/sightings/usePhotoOrigin';
import { usePublicSources } from '~/hooks/sightings/usePublicSources';
import {
  blankValues,
  fieldsOf,
  monthOf,
  problemsOf,
  readingOf,
  valuesOf,
  type SightingProblems,
} from '~/hooks/sightings/values';
import { useAttempt } from '~/hooks/useAttempt';
import { useAutosavedForm } from '~/hooks/useAutosavedForm';
import { useDeletedElsewhere } from '~/hooks/useDeletedElsewhere';
import { askToDiscard } from '~/hooks/useLeaveGuard';
import { useSpeciesName } from '~/hooks/useSpeciesName';
import { successFeedback } from '~/lib/haptics';
import { goBack, goToTab } from '~/lib/navigation';
import { toast } from '~/stores/toasts';

import { Consent } from './Consent';
import { MoreDetails } from './MoreDetails';
import { PhotoOriginNotice } from './PhotoOriginNotice';
import { PlaceField } from './PlaceField';
import { SoundField, useSoundRecorder } from './SoundField';

type Goal = 'draft' | 'submitted';

interface Props {
  /** The sighting to edit. It is not `stored` if only an unfinished edit of it is left. */
  id?: string;
  stored?: Sighting;
  /** What a new report starts with. */
  start?: Finding;
}

export function SightingForm({ id, stored, start = NOTHING_FOUND }: Props) {
  const { t } = useTranslation();
  const { records, newId } = useDevice();
  const settings = useGuide((guide) => guide.settings);
  const speciesById = useGuide((guide) => guide.speciesById);
  const nameOf = useSpeciesName();
  const { autosave, values, isRestored } = useAutosavedForm(
    id ? `/sighting/${id}/edit` : newReportHref(start),
    () => (stored ? valuesOf(stored) : blankValues(newId(), start)),
  );
  const gps = useGpsPlace(autosave, !stored && !isRestored);
  const photoOrigin = usePhotoOrigin(autosave, gps, Boolean(stored));
  const photos = usePhotoPicker(autosave, LIMITS.photosPerSighting, photoOrigin);
  const recorder = useSoundRecorder(autosave);
  const preview = usePublicSources(values);
  const { attempt, busy, problem } = useAttempt();
  const [naming, setNaming] = useState<'picker' | 'key' | null>(null);
  const [goal, setGoal] = useState<Goal | null>(null);
  const current = useRecord('sightings', values.id)?.record;
  const isApproved = current?.state === 'approved';
  const { isDeleted, renewIfDeleted } = useDeletedElsewhere('sightings', autosave);
  // Submit answers a rejection, so one that arrives now shows beside that button.
  const newRejection = current?.rejectReason !== stored?.rejectReason && current?.rejectReason;
  const problems: SightingProblems = goal ? problemsOf(values, settings, goal === 'draft') : {};
  const obstacle = Object.values(problems).find(Boolean) ?? problem;

  const save = (state: Goal) =>
    attempt(async () => {
      setGoal(state);
      if (!(await photos.whenAdded())) throw new Error(t('sightings.photos.notAdded'));
      if (!(await recorder.finish())) throw new Error(t('recordings.sound.notAdded'));
      await renewIfDeleted();
      const latest = autosave.latest();
      if (Object.values(problemsOf(latest, settings, state === 'draft')).some(Boolean)) return;
      const { agreedLine } = preview.sighting;
      const fields = { ...fieldsOf(latest, settings.timeZone), state, agreedLine };
      await records.save('sightings', latest.id, fields, { basedOn: latest.edits });
      await autosave.close();
      successFeedback();
      toast(t(`sightings.saved.${state}`));
      goToTab('/sightings');
    });

  async function startOver() {
    await recorder.finish();
    await autosave.startOver();
    setGoal(null);
    if (!stored) gps.follow();
  }

  function takeFinding(finding: Finding) {
    const found = [...values.evidence, ...finding.evidence];
    const evidence = EVIDENCE.filter((kind) => found.includes(kind));
    void autosave.change({ ...finding, evidence, ...(finding.speciesId && { guess: '' }) });
    setNaming(null);
  }

  const tooLate = (
    <>
      <Notice tone="warn" message={t('sightings.approvedMeanwhile')} />
      <Button
        variant="danger"
        label={t('sync.discard')}
        onPress={async () => (await askToDiscard()) && autosave.close().then(goBack)}
      />
    </>
  );
  const footer = (
    <>
      {isDeleted && <Notice tone="warn" message={t('sightings.deletedMeanwhile')} />}
      {newRejection && (
        <Notice tone="warn" message={t('sightings.rejected', { reason: newRejection })} />
      )}
      {obstacle && <Notice tone="bad" message={obstacle} />}
      <View className="flex-row gap-2">
        {(!current || current.state === 'draft') && (
          <Button
            className="shrink"
            label={t('sightings.saveDraft')}
            disabled={busy}
            onPress={() => save('draft')}
          />
        )}
        <Button
          className="grow"
          variant="primary"
          label={t('sightings.submit')}
          busy={busy}
          onPress={() => save('submitted')}
        />
      </View>
    </>
  );
  const restored = t('sightings.restored', {
    time: spellDateTime(values.observedAt, settings.timeZone),
  });

  const whatAndWhen = (
    <>
      <DangerNotice species={speciesById.get(values.speciesId ?? '')} />
      {(isRestored || stored?.rejectReason) && (
        <Section>
          {stored?.rejectReason && (
            <Notice
              tone="warn"
              message={t('sightings.rejected', { reason: stored.rejectReason })}
            />
          )}
          {isRestored && <RestoredNotice message={restored} onStartOver={startOver} />}
        </Section>
      )}
      <Row
        leading={<SpeciesThumbnail speciesId={values.speciesId} />}
        title={nameOf(values.speciesId)}
        detail={t(values.speciesId ? 'sightings.changeSpecies' : 'species.choose')}
        onPress={() => setNaming('picker')}
      />
      <Section>
        {values.keyAnswers.length > 0 && <Described description={values} />}
        <Field label={t('sightings.count')} error={problems.count}>
          <Stepper
            label={t('sightings.count')}
            value={values.count}
            min={LIMITS.countMin}
            max={LIMITS.countMax}
            invalid={Boolean(problems.count)}
            onChange={(count) => autosave.change({ count })}
          />
        </Field>
        <DateTimeField
          withTime
          label={t('sightings.when')}
          value={readingOf(values, settings.timeZone)}
          error={problems.observedAt}
          onChange={(reading) => autosave.change({ reading })}
        />
        {values.photoNews && (
          <PhotoOriginNotice news={values.photoNews} values={values} actions={photoOrigin} />
        )}
        <PhotoField
          label={t('sightings.photos.label', { most: photos.most })}
          urls={values.photoUrls}
          picker={photos}
        />
        <SoundField
          url={values.soundUrl}
          recorder={recorder}
          onRemove={() => autosave.change({ soundUrl: null })}
        />
      </Section>
      <MoreDetails autosave={autosave} values={values} />
    </>
  );
  const where = (
    <>
      <Section>
        <PlaceField values={values} gps={gps} error={problems.place} />
      </Section>
      <Section>
        <TextField
          multiline
          label={t('sightings.note')}
          hint={t('sightings.noteHint', { length: values.note.length, limit: LIMITS.noteLength })}
          value={values.note}
          error={problems.note}
          onChangeText={(note) => autosave.change({ note })}
        />
      </Section>
      <Section>
        <Consent
          sources={preview}
          onChange={(publicConsent) => autosave.change({ publicConsent })}
        />
      </Section>
    </>
  );

  return (
    <Screen
      title={t(stored ? 'sightings.edit' : 'sightings.report')}
      width="twoColumns"
      footer={isApproved ? tooLate : footer}
    >
      <Columns first={whatAndWhen} second={where} />
      {naming === 'picker' && (
        <SpeciesPicker
          noneLabel={t('common.unknownSpecies')}
          onPick={(speciesId) =>
            speciesId
              ? takeFinding(namedFinding(speciesId, values))
              : autosave.change({ speciesId })
          }
          onOpenKey={() => setNaming('key')}
          onClose={() => setNaming(null)}
        />
      )}
      {naming === 'key' && (
        <FullScreen title={t('key.title')} onClose={() => setNaming(null)}>
          <AnimalKey month={monthOf(values, settings.timeZone)} onFind={takeFinding} />
        </FullScreen>
      )}
    </Screen>
  );
}
