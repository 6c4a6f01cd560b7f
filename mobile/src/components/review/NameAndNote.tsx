import { reviewNoteSchema, type SightingWithByline } from '@field-guide/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';

import { UnfinishedTextSheet } from './UnfinishedTextSheet';
import { UnlistedNameSheet } from './UnlistedNameSheet';
import type { useDecision } from './useDecision';

interface Props {
  sighting: SightingWithByline;
  /** What the pane calls the animal. */
  name: string;
  canDecide: boolean;
  busy: boolean;
  decide: ReturnType<typeof useDecision>;
  /** The button that chooses a species of the guide. */
  children: ReactNode;
}

/** A line that has shown its place would give that place away by turning into a protected animal. */
export const hasShownPlace = ({ state, publicConsent, sensitive }: SightingWithByline) =>
  state === 'approved' && publicConsent && !sensitive;

/** Names an animal that is not in the guide, and writes to the student. */
export function NameAndNote({ sighting, name, canDecide, busy, decide, children }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'name' | 'note' | null>(null);
  const { byline, offPage, reviewNote, state, taxonName } = sighting;
  const close = () => setOpen(null);

  const giveName = (chosen: string) =>
    decide(
      { decision: 'correct', taxonName: chosen, offPage: offPage || hasShownPlace(sighting) },
      t('review.done.correct', { from: name, name: chosen }),
    );
  const sendNote = (note: string) =>
    canDecide
      ? decide({ decision: 'approve', byline, note }, t('review.done.approve', { name }))
      : decide({ decision: 'correct', note }, t('naming.note.saved'));
  const noteAction = reviewNote ? 'change' : 'add';

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {children}
        <Button
          pill
          label={t(taxonName ? 'naming.rename' : 'naming.notInGuide')}
          disabled={busy}
          onPress={() => setOpen('name')}
        />
        {(canDecide || state === 'approved') && (
          <Button
            pill
            label={t(`naming.note.${canDecide ? 'approveWith' : noteAction}`)}
            disabled={busy}
            onPress={() => setOpen('note')}
          />
        )}
      </View>
      {reviewNote && (
        <Notice icon="chatbubble-outline" message={t('naming.note.shown', { note: reviewNote })} />
      )}
      {open === 'name' && (
        <UnlistedNameSheet initial={taxonName ?? ''} onName={giveName} onClose={close} />
      )}
      {open === 'note' && (
        <UnfinishedTextSheet
          keptAs={`reviewNote/${sighting.id}`}
          title={t('naming.note.title')}
          label={t('naming.note.label')}
          hint={t('naming.note.hint')}
          placeholder={t('naming.note.example')}
          autoCorrect
          initial={reviewNote ?? ''}
          schema={reviewNoteSchema}
          submitLabel={t(canDecide ? 'review.approve' : 'naming.note.save')}
          onSubmit={sendNote}
          onClose={close}
        />
      )}
    </>
  );
}
