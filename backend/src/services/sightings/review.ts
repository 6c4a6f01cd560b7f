import { isDeepStrictEqual } from 'node:util';

import {
  applyReview,
  firstNameOf,
  Refusal,
  type CreditedSighting,
  type ReviewRequest,
  type Sighting,
  type User,
} from '@field-guide/core';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { findUser } from '../accounts/users';
import { findSpeciesFacts } from '../content/read';
import { findClass } from '../records/classes';
import { readRecord } from '../records/read';
import { storeRecord } from '../records/store';
import { transact } from '../transaction';
import { findSightingRow } from './indexing';

/** An approved sighting keeps the byline that its reviewer saw; others follow the present names. */
export function credit(db: Db, sighting: Sighting): CreditedSighting {
  const stored = sighting.state === 'approved' ? findSightingRow(db, sighting.id)?.byline : null;
  const byline = stored ?? {
    firstName: firstNameOf(findUser(db, sighting.userId)?.displayName ?? ''),
    className: (sighting.classId && findClass(db, sighting.classId)?.name) ?? null,
  };
  return { ...sighting, byline };
}

export function reviewSighting(
  context: Context,
  id: string,
  reviewer: User,
  review: ReviewRequest,
): CreditedSighting {
  const { db } = context;
  return transact(context, () => {
    const current = credit(db, readRecord(db, 'sightings', id, reviewer));
    const reviewed = applyReview(current, review, reviewer.id, context.now());
    const { byline, ...sighting } = reviewed as CreditedSighting;
    if (review.decision === 'approve') {
      if (review.byline && !isDeepStrictEqual({ ...review.byline }, byline)) {
        const message = "The student's name or class has changed. Look at the public line again.";
        throw new Refusal(409, 'byline_changed', message, current);
      }
      if (sighting.speciesId && !findSpeciesFacts(db, sighting.speciesId)) {
        throw new Refusal(400, 'species_missing', 'That species is not in the guide.');
      }
    }
    storeRecord(context, 'sightings', sighting, sighting.state === 'approved' ? byline : undefined);
    return { ...sighting, byline };
  });
}
