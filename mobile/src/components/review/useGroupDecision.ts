import type { ReviewRequest, SightingWithByline } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { isRefused } from '~/lib/api/ApiError';
import { logError } from '~/lib/errors/errorLog';
import { messageOf } from '~/lib/messageOf';
import { toast } from '~/stores/toasts';

import { useSendReview, type DecisionListeners } from './useDecision';

type GroupReview = ReviewRequest & { decision: 'approve' | 'reject' | 'reopen' };

/** Decides several reports, each on the version that was shown, and says how many that worked for. */
export function useGroupDecision({ onAnswer, onUndone }: DecisionListeners) {
  const { t } = useTranslation();
  const send = useSendReview();

  async function sendEach(sightings: SightingWithByline[], review: GroupReview) {
    const decided: SightingWithByline[] = [];
    const changed: SightingWithByline[] = [];
    let problem: string | undefined;
    for (const sighting of sightings) {
      try {
        decided.push(await send(sighting, { ...review, byline: sighting.byline }));
      } catch (error) {
        logError('action', error);
        problem = messageOf(error);
        // With no answer to one, the rest would each wait as long.
        if (!isRefused(error)) break;
        if (error.current) changed.push(error.current as SightingWithByline);
      }
    }
    const counts = { n: decided.length, total: sightings.length };
    const done = t(`review.aids.together.done.${review.decision}`, counts);
    const message = problem ? t('review.aids.together.partly', { done, problem }) : done;
    return { decided, changed, message };
  }

  async function undo(sightings: SightingWithByline[]) {
    const { decided, message } = await sendEach(sightings, { decision: 'reopen' });
    toast(message);
    for (const sighting of decided.reverse()) onUndone(sighting);
  }

  /** Tells whether every one was decided. */
  return async function decideAll(sightings: SightingWithByline[], review: GroupReview) {
    const { decided, changed, message } = await sendEach(sightings, review);
    if (decided.length + changed.length === 0) throw new Error(message);
    const action = { label: t('review.undo'), onPress: () => undo(decided) };
    toast(message, decided.length > 0 ? action : undefined);
    onAnswer(...decided, ...changed);
    return decided.length === sightings.length;
  };
}
