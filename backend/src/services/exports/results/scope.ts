import type { User } from '@field-guide/core';
import type { ResultFilters } from '@field-guide/core/schemas/results';

import type { Db } from '../../../models/database';
import { classes } from '../../../models/derived';
import { classesOfTeacher } from '../../derived/classes';
import { forbidden, notFound } from '../../refusals';

/** The filters, narrowed to what the reader may see. */
export interface Scope extends Omit<ResultFilters, 'classId'> {
  /** Left out, it is everyone's reports, those made in no class too. */
  classIds?: string[];
}

export function readableClasses(db: Db, user: User) {
  if (user.role === 'student') throw forbidden('Only teachers and reviewers can see results.');
  const all =
    user.role === 'reviewer' ? db.select().from(classes).all() : classesOfTeacher(db, user.id);
  return all.map(({ id, name }) => ({ id, name })).sort((a, b) => a.name.localeCompare(b.name));
}

export function scopeOf(db: Db, user: User, { classId, ...filters }: ResultFilters): Scope {
  const readable = readableClasses(db, user).map(({ id }) => id);
  if (!classId) return user.role === 'reviewer' ? filters : { ...filters, classIds: readable };
  if (!readable.includes(classId)) throw notFound('That class');
  return { ...filters, classIds: [classId] };
}
