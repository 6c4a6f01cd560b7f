import { Refusal } from '../refusal';
import type { Deletion } from '../schemas/envelopes';

/** How a list of edits stands to the stored one: already in it, built on it, or neither. */
export function compareEdits(stored: string[], sent: string[]): 'known' | 'newer' | 'diverged' {
  const shared = Math.min(stored.length, sent.length);
  for (let index = 0; index < shared; index++) {
    if (stored[index] !== sent[index]) return 'diverged';
  }
  return sent.length > stored.length ? 'newer' : 'known';
}

export function isDeletion(record: object): record is Deletion {
  return 'deleted' in record;
}

/**
 * Whether a PUT or DELETE changes anything. False means that it was already applied, and the
 * answer is what is stored. Only the lists are compared, never the content.
 */
export function shouldApply(
  write: 'put' | 'delete',
  sent: string[],
  stored: { edits: string[]; state?: string } | Deletion | undefined,
): boolean {
  if (!stored) return true;
  if (isDeletion(stored)) {
    if (write === 'delete') return false;
    throw new Refusal(410, 'deleted', 'This was deleted, so it can no longer be changed.');
  }
  const order = compareEdits(stored.edits, sent);
  if (order === 'known') return false;
  if (stored.state === 'approved') {
    const message = 'This sighting has been approved, so it can no longer be changed.';
    throw new Refusal(409, 'approved', message, stored);
  }
  if (order === 'diverged') {
    const message = 'This was changed somewhere else since you opened it.';
    throw new Refusal(409, 'conflict', message, stored);
  }
  return true;
}
