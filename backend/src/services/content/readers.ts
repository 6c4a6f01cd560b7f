import { audienceOf, monthAt, type Reader, type User } from '@field-guide/core';

import type { Context } from '../../context';
import { findClass } from '../derived/classes';
import { findUser } from '../sources/people';

/** Worked out at each request, so that a change of class, role or month holds at once. */
export function readerOf({ db, now, settings }: Context, user: User): Reader {
  const schoolClass = user.classId ? findClass(db, user.classId) : undefined;
  const teacher = schoolClass && findUser(db, schoolClass.teacherId);
  return { audience: audienceOf(user, teacher), month: monthAt(now(), settings.timeZone) };
}
