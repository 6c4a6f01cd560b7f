import { Refusal, type ReviewRequest, type SightingWithByline } from '@field-guide/core';
import { sightingsApi } from '@field-guide/core/api/sightings';
import { useTranslation } from 'react-i18next';

import { useDevice } from '~/hooks/device';
import { toast, toastError } from '~/stores/toasts';

import { isGone } from './useUnlistedSighting';

/** A sighting is given as the server now has it. */
export interface DecisionListeners {
  onAnswer: (...sightings: SightingWithByline[]) => void;
  onUndone: (sighting: SightingWithByline) => void;
  onDeleted: () => void;
}

function undoOf(review: ReviewRequest, before: SightingWithByline): ReviewRequest | null {
  if (review.decision === 'approve' || review.decision === 'reject') return { decision: 'reopen' };
  if (review.decision !== 'correct') return null;
  const { speciesId, taxonName, reviewNote, offPage } = before;
  return { decision: 'correct', speciesId, taxonName, note: reviewNote ?? '', offPage };
}

export function useSendReview() {
  const { api } = useDevice();

  return function send({ id, edits, updatedAt }: SightingWithByline, review: ReviewRequest) {
    const body = { ...review, lastEdit: edits[edits.length - 1], updatedAt };
    return api.call(sightingsApi.review, { params: { id }, body });
  };
}

/** Sends a decision on exactly the version that is shown, says `done`, and offers to undo it. */
export function useDecision(sighting: SightingWithByline, listeners: DecisionListeners) {
  const { t } = useTranslation();
  const send = useSendReview();

  async function undo(decided: SightingWithByline, review: ReviewRequest) {
    try {
      listeners.onUndone(await send(decided, review));
      toast(t('review.done.undo'));
    } catch (error) {
      toastError(error);
    }
  }

  /** Tells whether the decision was made. */
  return async function decide(review: ReviewRequest, done?: string) {
    try {
      const answer = await send(sighting, review);
      const reverse = undoOf(review, sighting);
      const action = reverse && { label: t('review.undo'), onPress: () => undo(answer, reverse) };
      if (done) toast(done, action ?? undefined);
      listeners.onAnswer(answer);
      return true;
    } catch (error) {
      if (isGone(error)) {
        toast(t('common.sightingDeleted'));
        listeners.onDeleted();
        return false;
      }
      if (!(error instanceof Refusal) || !error.current) throw error;
      // It changed under the reviewer, who is shown how it stands now.
      toastError(error);
      listeners.onAnswer(error.current as SightingWithByline);
      return false;
    }
  };
}
