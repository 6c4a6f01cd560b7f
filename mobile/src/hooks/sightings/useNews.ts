import type { Sighting } from '@field-guide/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useDevice, useRecords, useScreenState } from '~/hooks/device';
import { logAs } from '~/lib/errors/errorLog';

const READ_REVIEWS = 'readReviews';

/** The `answerOf` each sighting as it was last read, by its id. */
type ReadReviews = Record<string, string>;

/** Differs whenever there is something else to tell. A take-down tells nothing new. */
const answerOf = (sighting: Sighting) =>
  JSON.stringify([
    sighting.edits[sighting.edits.length - 1],
    sighting.speciesId,
    sighting.taxonName,
    sighting.reviewNote,
    sighting.rejectReason,
  ]);

/** The answers to this person's reports that they have not yet read on this device. */
export function useNews() {
  const { session, screenState } = useDevice();
  const since = useStore(session, ({ newsSince }) => newsSince);
  const read = useScreenState<ReadReviews>(READ_REVIEWS);
  const views = useRecords('sightings');

  function isUnread(sighting: Sighting): boolean {
    const { id, state, reviewedAt, reviewedBy, userId } = sighting;
    const isAnswered = (state === 'approved' || state === 'rejected') && reviewedBy !== userId;
    if (!isAnswered || !reviewedAt || since === null) return false;
    return Date.parse(reviewedAt) >= since && read?.[id] !== answerOf(sighting);
  }

  function markRead(sightings: Sighting[]): void {
    const answers = Object.fromEntries(sightings.map((each) => [each.id, answerOf(each)]));
    screenState
      .set(READ_REVIEWS, { ...screenState.get<ReadReviews>(READ_REVIEWS), ...answers })
      .catch(logAs('storage.write'));
  }

  return { unread: views.map(({ record }) => record).filter(isUnread), isUnread, markRead };
}

/** For the screen that shows a sighting's answer whole. */
export function useReadingAnswer(sighting: Sighting): void {
  const { isUnread, markRead } = useNews();
  const isBeingRead = useIsFocused() && isUnread(sighting);
  const finish = useEffectEvent(() => markRead([sighting]));
  useEffect(() => {
    if (isBeingRead) finish();
  }, [isBeingRead]);
}
