import { isDeletion, type SchoolClass } from '@field-guide/core';
import { eq } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { classes } from '../../models/derived';
import { rowFinder, rowWriter } from '../../models/statements';
import type { RecordRow } from '../sources/records';

export const findClass = rowFinder(classes, classes.id);
export const findClassByCode = rowFinder(classes, classes.joinCode);
const writeClass = rowWriter(classes, [classes.id]);

export function classesOfTeacher(db: Db, teacherId: string) {
  return db.select().from(classes).where(eq(classes.teacherId, teacherId)).all();
}

export function indexClass(db: Db, { id, body }: RecordRow): void {
  if (isDeletion(body)) return void db.delete(classes).where(eq(classes.id, id)).run();
  const { teacherId, name, joinCode } = body as SchoolClass;
  writeClass(db, { id, teacherId, name, joinCode: joinCode! });
}
