import type { User } from '@field-guide/core';

import type { Db } from '../../models/database';
import { invalid } from '../refusals';
import { requireUser, updateUser } from '../sources/people';

/** Confirming lifts the quotas from a teacher and their students. */
export function confirmTeacher(db: Db, id: string, confirmed = true): User {
  if (requireUser(db, id).role !== 'teacher') throw invalid('Only a teacher can be confirmed.');
  return updateUser(db, id, { confirmed });
}
