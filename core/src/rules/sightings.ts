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

/** Too rough to say where someone is. A pin has no accuracy, and is never rough. */
export const isRoughFix = (accuracyM: number | null) =>
  Math.round(accuracyM ?? 0) > LIMITS.accuracyWarningM;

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

const conflict = (sighting: Sighting, code: string, message: string) =>
  new Refusal(409, code, message, sighting);

function requireDecidable(sighting: Sighting, { decision }: ReviewRequest): void {
  const { state } = sighting;
  if (decision === 'withdraw' && state !== 'approved') {
    throw conflict(sighting, 'not_approved', 'Only an approved sighting can be taken down.');
  }
  if (decision === 'reopen' && state !== 'approved' && state !== 'rejected') {
    throw conflict(sighting, 'not_decided', 'This sighting is already waiting for review.');
  }
  if ((decision === 'approve' || decision === 'reject') && state !== 'submitted') {
    throw conflict(sighting, 'not_submitted', `This sighting is already ${state}.`);
  }
}

function requireSeen(sighting: Sighting, { lastEdit, updatedAt }: ReviewRequest): void {
  if (!lastEdit && sighting.state === 'submitted') {
    throw new Refusal(400, 'invalid', 'lastEdit is needed, to say which version was reviewed.');
  }
  if (lastEdit && lastEdit !== sighting.edits[sighting.edits.length - 1]) {
    throw conflict(
      sighting,
      'edited',
      'The student changed this sighting. Look at it again first.',
    );
  }
  if (updatedAt && updatedAt !== sighting.updatedAt) {
    throw conflict(sighting, 'changed', 'This sighting has changed. Look at it again first.');
  }
}

type Naming = Pick<Sighting, 'speciesId' | 'taxonName'>;

/** An animal is a species of the guide, an unlisted name, or neither. */
function namingAfter(sighting: Naming, { decision, speciesId, taxonName }: ReviewRequest): Naming {
  if (speciesId && taxonName) {
    const message = 'Choose a species or name an animal that is not in the guide, not both.';
    throw new Refusal(400, 'invalid', message);
  }
  if (taxonName) return { speciesId: null, taxonName };
  if (speciesId || (speciesId === null && decision === 'correct')) {
    return { speciesId, taxonName: null };
  }
  return {
    speciesId: sighting.speciesId,
    taxonName: taxonName === undefined ? sighting.taxonName : null,
  };
}

/** A note that was written about another animal does not outlive the name. */
function findingsOf(sighting: Sighting, review: ReviewRequest) {
  const naming = namingAfter(sighting, review);
  const isSame = naming.speciesId === sighting.speciesId && naming.taxonName === sighting.taxonName;
  const { note = isSame ? sighting.reviewNote : null } = review;
  return { ...naming, reviewNote: note || null };
}

/** Whether a reviewer named the animal otherwise than its author did. */
export const wasCorrected = (
  sighting: Naming & Pick<Sighting, 'reviewedAt' | 'reportedSpeciesId'>,
) =>
  sighting.reviewedAt !== null &&
  (sighting.taxonName !== null || sighting.speciesId !== sighting.reportedSpeciesId);

const CORRECTABLE = ['speciesId', 'taxonName', 'note', 'offPage'] as const;

function changesOf(
  sighting: Sighting,
  review: ReviewRequest,
  reviewedBy: string,
  at: string,
): Partial<Sighting> {
  const { offPage = sighting.offPage } = review;
  const findings = () => ({ ...findingsOf(sighting, review), offPage });
  const stamp = {
    reviewedAt: at,
    reportedSpeciesId: sighting.reviewedAt ? sighting.reportedSpeciesId : sighting.speciesId,
  };
  switch (review.decision) {
    case 'approve':
      return { state: 'approved', reviewedBy, ...findings(), ...stamp };
    case 'reject': {
      const reason = rejectReasonSchema.safeParse(review.reason ?? '');
      if (!reason.success) throw new Refusal(400, 'invalid', reason.error.issues[0]!.message);
      return { state: 'rejected', reviewedBy, rejectReason: reason.data, ...stamp };
    }
    case 'withdraw':
      return { withdrawnAt: sighting.withdrawnAt ?? at };
    case 'correct': {
      if (CORRECTABLE.every((field) => review[field] === undefined)) {
        const message = 'A correction needs speciesId, taxonName, note or offPage.';
        throw new Refusal(400, 'invalid', message);
      }
      const found = findings();
      const isNews = (['speciesId', 'taxonName', 'reviewNote'] as const).some(
        (field) => found[field] !== sighting[field],
      );
      return isNews ? { ...found, ...stamp } : found;
    }
    case 'reopen':
      return {
        state: 'submitted',
        reviewedBy: null,
        rejectReason: null,
        withdrawnAt: null,
        reviewNote: null,
      };
  }
}

/** The sighting after a reviewer's decision. */
export function applyReview(
  sighting: Sighting,
  review: ReviewRequest,
  reviewerId: string,
  now: Date,
): Sighting {
  requireDecidable(sighting, review);
  // Taking a line down is safe whatever has changed.
  if (review.decision !== 'withdraw') requireSeen(sighting, review);
  const updatedAt = now.toISOString();
  return { ...sighting, ...changesOf(sighting, review, reviewerId, updatedAt), updatedAt };
}
