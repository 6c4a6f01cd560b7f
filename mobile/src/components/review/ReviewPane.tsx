import {
  Refusal,
  rejectReasonSchema,
  spellObserver,
  type SightingWithByline,
  type GuideSpecies,
  type ReviewRequest,
} from '@field-guide/core';
import { sightingsApi } from '@field-guide/core/api/sightings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { OneFieldSheet } from '~/components/forms/OneFieldForm';
import { PublicLinePreview } from '~/components/sightings/PublicLinePreview';
import { SightingFacts } from '~/components/sightings/SightingFacts';
import { SpeciesPicker } from '~/components/species/SpeciesPicker';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useDevice, useGuide } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { askThen } from '~/stores/questions';
import { toast, toastError } from '~/stores/toasts';
import { useIsWide } from '~/theme/theme';

import { useShortcuts } from './useShortcuts';

interface Props {
  sighting: SightingWithByline;
  speciesOf: (id: string | null) => GuideSpecies | undefined;
  keysOn: boolean;
  /** With the sighting as the server now has it. */
  onAnswer: (sighting: SightingWithByline) => void;
}

export function ReviewPane({ sighting, speciesOf, keysOn, onAnswer }: Props) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const wide = useIsWide();
  const { settings, areaById } = useGuide((guide) => guide);
  const { attempt, busy, problem } = useAttempt();
  const [speciesId, setSpeciesId] = useState(sighting.speciesId);
  const [open, setOpen] = useState<'species' | 'reject' | null>(null);
  const { state, byline, withdrawnAt } = sighting;
  const isWaiting = state === 'submitted';
  const species = speciesOf(speciesId);
  const nameOf = (id: string | null) => speciesOf(id)?.commonName ?? t('common.unknownSpecies');
  const name = nameOf(speciesId);

  async function decide(review: ReviewRequest) {
    const lastEdit = sighting.edits[sighting.edits.length - 1];
    await api
      .call(sightingsApi.review, { params: { id: sighting.id }, body: { ...review, lastEdit } })
      .then(
        (answer) => {
          toast(t(`review.done.${review.decision}`, { name }));
          onAnswer(answer);
        },
        (error: unknown) => {
          if (!(error instanceof Refusal) || !error.current) throw error;
          // It changed under the reviewer, who is shown how it stands now.
          toastError(error);
          onAnswer(error.current as SightingWithByline);
        },
      );
  }

  const approve = () => busy || attempt(() => decide({ decision: 'approve', speciesId, byline }));
  const withdraw = () =>
    askThen(
      {
        title: t('review.withdrawTitle'),
        message: t('review.withdrawMessage'),
        confirmLabel: t('review.withdraw'),
        destructive: true,
      },
      () => decide({ decision: 'withdraw' }),
    );
  useShortcuts(keysOn && isWaiting, {
    a: approve,
    r: () => setOpen('reject'),
    s: () => setOpen('species'),
  });

  const sources = {
    sighting,
    species: species ?? null,
    area: areaById.get(sighting.areaId ?? '') ?? null,
    byline,
    settings,
  };
  return (
    <View className="flex-1">
      <ScrollView tabIndex={0}>
        <Row
          leading={<SpeciesThumbnail speciesId={speciesId} />}
          title={t('sightings.heading', { name, n: sighting.count })}
          detail={spellObserver(byline)}
        >
          {speciesId !== sighting.speciesId && (
            <Text size="sm" color="accent-ink">
              {t('review.corrected', { name: nameOf(sighting.speciesId) })}
            </Text>
          )}
        </Row>
        <Section>
          {isWaiting && (
            <Button
              pill
              className="self-start"
              label={t(speciesId ? 'review.correct' : 'review.nameIt')}
              onPress={() => setOpen('species')}
            />
          )}
          {sighting.rejectReason && (
            <Notice message={t('review.rejectedBecause', { reason: sighting.rejectReason })} />
          )}
          {withdrawnAt && <Notice message={t('review.takenDown')} />}
          {!sighting.publicConsent && (
            <Notice icon="eye-off-outline" message={t('review.noConsent')} />
          )}
          {state !== 'rejected' && !withdrawnAt && (
            <PublicLinePreview sources={sources} homeWarning={t('review.home')} />
          )}
        </Section>
        <SightingFacts sighting={sighting} species={species} sideBySide={wide} />
      </ScrollView>
      <View className="gap-2 border-t border-line bg-surface px-4 py-2">
        {problem && <Notice tone="bad" message={problem} />}
        {isWaiting && (
          <View className="flex-row gap-2">
            <Button
              className="flex-1"
              variant="danger"
              label={t('review.reject')}
              disabled={busy}
              onPress={() => setOpen('reject')}
            />
            <Button
              className="flex-1"
              variant="primary"
              label={t('review.approve')}
              busy={busy}
              onPress={approve}
            />
          </View>
        )}
        {state === 'approved' && !withdrawnAt && (
          <Button variant="danger" label={t('review.withdraw')} onPress={withdraw} />
        )}
      </View>
      {open === 'species' && <SpeciesPicker onPick={setSpeciesId} onClose={() => setOpen(null)} />}
      {open === 'reject' && (
        <OneFieldSheet
          title={t('review.rejectTitle')}
          label={t('review.reason')}
          hint={t('review.reasonHint')}
          autoCorrect
          schema={rejectReasonSchema}
          submitLabel={t('review.reject')}
          onSubmit={(reason) => decide({ decision: 'reject', reason })}
          onClose={() => setOpen(null)}
        />
      )}
    </View>
  );
}
