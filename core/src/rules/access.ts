import type { User } from '../schemas/people';
import type { AnyRecord, RecordKind, SchoolClass } from '../schemas/records';
import type { SightingState } from '../vocabulary';

export interface Viewer {
  user: User;
  taughtClassIds: string[];
}

export function ownerOf(record: AnyRecord): string {
  return 'teacherId' in record ? record.teacherId : record.userId;
}

/** A class counts as made in itself. */
export function classIdOf(kind: RecordKind, record: AnyRecord): string | null {
  if (kind === 'classes') return record.id;
  return 'classId' in record ? record.classId : null;
}

/** The records of one owner, or of some classes. With neither, everyone's. */
export interface Scope {
  ownerId?: string;
  classIds?: string[];
}

/** Whose records and photos someone may read. Only its owner may ever write one. */
export function readableScopes(kind: RecordKind, viewer: Viewer, state?: SightingState): Scope[] {
  const { user } = viewer;
  const own = { ownerId: user.id };
  const taught = { classIds: viewer.taughtClassIds };
  switch (kind) {
    case 'sightings':
      if (state === 'draft') return [own];
      return user.role === 'reviewer' ? [{}] : [own, taught];
    case 'counts':
      return [own, taught];
    case 'classes':
    case 'trips':
      return user.classId ? [own, { classIds: [user.classId] }] : [own];
    case 'journal-entries':
    case 'quiz-results':
    case 'scavenger-lists':
      return [own];
  }
}

export function canRead(kind: RecordKind, record: AnyRecord, viewer: Viewer): boolean {
  const classId = classIdOf(kind, record);
  return readableScopes(kind, viewer, 'state' in record ? record.state : undefined).some(
    ({ ownerId, classIds }) =>
      (ownerId === undefined || ownerId === ownerOf(record)) &&
      (classIds === undefined || (classId !== null && classIds.includes(classId))),
  );
}

/** A renewed join code must not reach the students that it was renewed against. */
export function classAsSeenBy(schoolClass: SchoolClass, user: User): SchoolClass {
  return schoolClass.teacherId === user.id ? schoolClass : { ...schoolClass, joinCode: null };
}
