import { isSensitive, spellObserver, type SightingWithByline } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToggleField } from '~/components/forms/ToggleField';
import { PublicLinePreview } from '~/components/sightings/PublicLinePreview';
import { SightingFacts } from '~/components/sightings/SightingFacts';
import { SpeciesPicker } from '~/components/species/SpeciesPicker';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { Button } from '~/components/ui/Button';
import { FormScroll } from '~/components/ui/keyboard';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { Section } from '~/components/ui/Section';
import { Tag } from '~/components/ui/Tag';
import type { Guide } from '~/db/guide/contents';
import { useGuide } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { askThen } from '~/stores/questions';
import { useIsWide } from '~/theme/theme';

import { hasShownPlace, NameAndNote } from './NameAndNote';
import { Doubts } from './Doubts';
import { FollowUpSection } from './FollowUpSection';
import { LookAlikeRows } from './LookAlikeRows';
import { RejectSheet } from './RejectSheet';
import { SameAnimal } from './SameAnimal';
import { useDecision, type DecisionListeners } from './useDecision';
import { useShortcuts } from './useShortcuts';

interface Props extends DecisionListeners {
  sighting: SightingWithByline;
  /** With the unpublished species. */
  guide: Guide;
  keysOn: boolean;
  /** A correction has sent it to the queue's other section, where it is decided. */
  hasMoved: boolean;
  onMoveOn: () => void;
  newest: (listed: SightingWithByline) => SightingWithByline;
}

export function ReviewPane(props: Props) {
  const { sighting, guide, keysOn, hasMoved, onMoveOn, newest, ...listeners } = props;
  const { t } = useTranslation();
  const wide = useIsWide();
  const { settings, areaById } = useGuide((guide) => guide);
  const { attempt, busy, problem } = useAttempt();
  const decide = useDecision(sighting, listeners);
  const [open, setOpen] = useState<'species' | 'reject' | null>(null);
  const { state, byline, withdrawnAt, speciesId, offPage } = sighting;
  const isWaiting = state === 'submitted';
  const canDecide = isWaiting && !hasMoved;
  const species = guide.speciesById.get(speciesId ?? '');
  const name = species?.commonName ?? sighting.taxonName ?? t('common.unknownSpecies');

  const act = (...decision: Parameters<typeof decide>) =>
    busy || attempt(() => decide(...decision));
  const approve = () => act({ decision: 'approve', byline }, t('review.done.approve', { name }));
  const reopen = () => act({ decision: 'reopen' }, t('review.done.reopen', { name }));

  function correct(chosenId: string | null) {
    const chosen = guide.speciesById.get(chosenId ?? '');
    if (!chosen) return;
    const leavesPage = hasShownPlace(sighting) && isSensitive(chosen);
    void act(
      { decision: 'correct', speciesId: chosen.id, offPage: offPage || leavesPage },
      t('review.done.correct', { from: name, name: chosen.commonName }),
    );
  }

  const withdraw = () =>
    askThen(
      {
        title: t('review.withdrawTitle'),
        message: t('review.withdrawMessage'),
        confirmLabel: t('review.withdraw'),
        destructive: true,
      },
      () => decide({ decision: 'withdraw' }, t('review.done.withdraw', { name })),
    );
  useShortcuts(keysOn && !busy, {
    a: canDecide ? approve : undefined,
    r: canDecide ? () => setOpen('reject') : undefined,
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
      <FormScroll>
        <Row
          leading={<SpeciesThumbnail speciesId={speciesId} />}
          title={t('sightings.heading', { name, n: sighting.count })}
          detail={spellObserver(byline)}
          tags={
            species?.alert && <Tag tone="bad" icon="alert-circle" label={t('review.aids.alert')} />
          }
        />
        <Section>
          {species && (
            <Doubts
              sighting={sighting}
              species={species}
              ranges={guide.rangesBySpecies.get(species.id)}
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
          {sighting.publicConsent && isWaiting && (
            <ToggleField
              label={t('review.offPage')}
              hint={t('review.offPageHint')}
              value={offPage}
              onChange={(value) => act({ decision: 'correct', offPage: value })}
            />
          )}
          {offPage && state === 'approved' && !withdrawnAt && (
            <Notice icon="eye-off-outline" message={t('review.keptOffPage')} />
          )}
        </Section>
        <SightingFacts sighting={sighting} species={species} sideBySide={wide} />
        <Section>
          <NameAndNote
            sighting={sighting}
            name={name}
            canDecide={canDecide}
            busy={busy}
            decide={decide}
          >
            <Button
              pill
              label={t(speciesId ? 'review.correct' : 'review.nameIt')}
              disabled={busy}
              onPress={() => setOpen('species')}
            />
          </NameAndNote>
          {canDecide && species && sighting.classId && (
            <SameAnimal
              sighting={sighting}
              classId={sighting.classId}
              species={species}
              newest={newest}
              {...listeners}
            />
          )}
        </Section>
        {(species?.alert || sighting.followedUp !== undefined) && (
          <FollowUpSection sightingId={sighting.id} />
        )}
        {species && <LookAlikeRows species={species} all={guide.species} onPick={correct} />}
      </FormScroll>
      <View className="gap-2 border-t border-line bg-surface px-4 py-2">
        {problem && <Notice tone="bad" message={problem} />}
        {hasMoved && (
          <>
            <Notice message={t(sighting.sensitive ? 'review.movedApart' : 'review.movedBack')} />
            <Button variant="primary" label={t('review.moveOn')} onPress={onMoveOn} />
          </>
        )}
        {canDecide && (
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
        {!isWaiting && (
          <View className="flex-row gap-2">
            {state === 'approved' && !withdrawnAt && (
              <Button
                className="flex-1"
                variant="danger"
                label={t('review.withdraw')}
                onPress={withdraw}
              />
            )}
            <Button
              className="flex-1"
              label={t('review.reviewAgain')}
              disabled={busy}
              onPress={reopen}
            />
          </View>
        )}
      </View>
      {open === 'species' && (
        <SpeciesPicker guide={guide} onPick={correct} onClose={() => setOpen(null)} />
      )}
      {open === 'reject' && (
        <RejectSheet
          sightingId={sighting.id}
          title={t('review.rejectTitle')}
          onReject={(reason) =>
            decide({ decision: 'reject', reason }, t('review.done.reject', { name }))
          }
          onClose={() => setOpen(null)}
        />
      )}
    </View>
  );
}
