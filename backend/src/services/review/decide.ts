import { isDeepStrictEqual } from 'node:util';

import {
  applyReview,
  firstNameOf,
  isSensitiveReport,
  Refusal,
  type SightingWithByline,
  type ReviewRequest,
  type Sighting,
  type User,
} from '@field-guide/core';
import { withPermission } from '@field-guide/core/rules/cardHolders';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { findClass } from '../derived/classes';
import { indexRecord } from '../derived/follow';
import { readRecord } from '../records/read';
import { findSpeciesFacts } from '../sources/content';
import { presentSpeciesId } from '../sources/merges';
import { findUser } from '../sources/people';
import { findRecordRow, storeRecord } from '../sources/records';
import { transact } from '../sources/transaction';
import { unlistedNameOf } from './unlisted';

/** An approved sighting keeps the byline that its reviewer saw; others follow the present names. */
export function withByline(db: Db, sighting: Sighting): SightingWithByline {
  const stored = findRecordRow(db, sighting.id)?.approval?.byline;
  const author = findUser(db, sighting.userId);
  const names = stored ?? {
    firstName: firstNameOf(author?.displayName ?? ''),
    className: (sighting.classId && findClass(db, sighting.classId)?.name) ?? null,
  };
  const byline = withPermission(names, author);
  const species = findSpeciesFacts(db, sighting.speciesId);
  return { ...sighting, byline, sensitive: isSensitiveReport({ sighting, species }) };
}

function withPresentNames(db: Db, review: ReviewRequest): ReviewRequest {
  const { speciesId, taxonName } = review;
  return {
    ...review,
    speciesId: speciesId && presentSpeciesId(db, speciesId),
    taxonName: taxonName && unlistedNameOf(db, taxonName),
  };
}

export function reviewSighting(
  context: Context,
  id: string,
  reviewer: User,
  review: ReviewRequest,
): SightingWithByline {
  const { db } = context;
  return transact(context, () => {
    const current = withByline(db, readRecord(db, 'sightings', id, reviewer));
    const reviewed = applyReview(current, withPresentNames(db, review), reviewer.id, context.now());
    const { byline, sensitive: _, ...sighting } = reviewed as SightingWithByline;
    if (review.decision === 'approve') {
      if (review.byline && !isDeepStrictEqual({ ...review.byline }, byline)) {
        const message = "The student's name or class has changed. Look at the public line again.";
        throw new Refusal(409, 'byline_changed', message, current);
      }
    }
    const namesSpecies = review.decision === 'approve' || review.decision === 'correct';
    if (namesSpecies && sighting.speciesId && !findSpeciesFacts(db, sighting.speciesId)) {
      throw new Refusal(400, 'species_missing', 'That species is not in the guide.');
    }
    const approval = sighting.state === 'approved' ? { byline } : null;
    indexRecord(context, storeRecord(db, 'sightings', sighting, approval));
    return withByline(db, sighting);
  });
}
