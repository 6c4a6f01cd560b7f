import dayjs from 'dayjs';

import { boxContains } from '../geometry/shapes';
import type { Box, Point } from '../geometry/types';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type { Sighting } from '../schemas/records';
import { rejectReasonSchema, type ReviewRequest } from '../schemas/review';
import type { SightingState } from '../vocabulary';

type MaybePoint = Pick<Sighting, 'lat' | 'lng'>;

export function pointOf({ lat, lng }: MaybePoint): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function placeProblem(place: MaybePoint, serviceBox: Box): string | null {
  const point = pointOf(place);
  if (!point) return 'Place a pin on the map to show where you saw it.';
  if (!boxContains(serviceBox, point)) {
    return 'That place is outside the area this guide covers. Move the pin closer to the reservation.';
  }
  return null;
}

export function timeProblem(observedAt: string, now: Date): string | null {
  const observed = dayjs(observedAt);
  if (observed.isAfter(dayjs(now).add(LIMITS.clockSkewMinutes, 'minute'))) {
    return 'The date and time cannot be in the future.';
  }
  if (observed.isBefore(dayjs(now).subtract(1, 'year'))) {
    return 'The date cannot be more than 1 year ago.';
  }
  return null;
}

export const canEditSighting = (state: SightingState) => state !== 'approved';

export const canDeleteSighting = (state: SightingState) =>
  state === 'draft' || state === 'submitted';

/** The sighting after a reviewer's decision. */
export function applyReview(
  sighting: Sighting,
  review: ReviewRequest,
  reviewerId: string,
  now: Date,
): Sighting {
  const updatedAt = now.toISOString();
  const conflict = (code: string, message: string) => new Refusal(409, code, message, sighting);

  if (review.decision === 'withdraw') {
    if (sighting.state !== 'approved') {
      throw conflict('not_approved', 'Only an approved sighting can be taken down.');
    }
    return { ...sighting, withdrawnAt: sighting.withdrawnAt ?? updatedAt, updatedAt };
  }

  if (!review.lastEdit) {
    throw new Refusal(400, 'invalid', 'lastEdit is needed, to say which version was reviewed.');
  }
  if (sighting.state !== 'submitted') {
    throw conflict('not_submitted', `This sighting is already ${sighting.state}.`);
  }
  if (review.lastEdit !== sighting.edits[sighting.edits.length - 1]) {
    throw conflict('edited', 'The student changed this sighting. Look at it again first.');
  }

  const reviewed = { ...sighting, reviewedBy: reviewerId, updatedAt };
  if (review.decision === 'approve') {
    return { ...reviewed, state: 'approved', speciesId: review.speciesId ?? sighting.speciesId };
  }
  const reason = rejectReasonSchema.safeParse(review.reason ?? '');
  if (!reason.success) throw new Refusal(400, 'invalid', reason.error.issues[0]!.message);
  return { ...reviewed, state: 'rejected', rejectReason: reason.data };
}
