import { Refusal, type User } from '@field-guide/core';
import type { FollowUp } from '@field-guide/core/api/followUps';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { readRecord } from '../records/read';
import { findFollowUp, storeFollowUp } from '../sources/followUps';
import { transact } from '../sources/transaction';

const NOTHING_YET: FollowUp = { note: '', followedUp: false, revision: 0 };

export function readFollowUp(db: Db, sightingId: string, reviewer: User): FollowUp {
  const { id } = readRecord(db, 'sightings', sightingId, reviewer);
  return findFollowUp(db, id) ?? NOTHING_YET;
}

export function saveFollowUp(context: Context, sightingId: string, reviewer: User, sent: FollowUp) {
  return transact(context, (): FollowUp => {
    const stored = readFollowUp(context.db, sightingId, reviewer);
    if (sent.note === stored.note && sent.followedUp === stored.followedUp) return stored;
    if (sent.revision !== stored.revision) {
      const message = 'Another reviewer has changed this. Read their note, then save again.';
      throw new Refusal(409, 'changed', message, stored);
    }
    const saved = { ...sent, revision: stored.revision + 1 };
    storeFollowUp(context.db, { sightingId, ...saved });
    return saved;
  });
}
