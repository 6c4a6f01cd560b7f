import type { User } from '../schemas/people';
import type { AnyRecord, RecordKind, SchoolClass, Sighting, Trip } from '../schemas/records';

export interface Viewer {
  user: User;
  teaches: (classId: string) => boolean;
}

export function ownerOf(record: AnyRecord): string {
  return 'teacherId' in record ? record.teacherId : record.userId;
}

/** Who may read a record and its photos. Only its owner may ever write it. */
export function canRead(kind: RecordKind, record: AnyRecord, { user, teaches }: Viewer): boolean {
  if (ownerOf(record) === user.id) return true;
  const isItsTeacher = 'classId' in record && record.classId !== null && teaches(record.classId);
  switch (kind) {
    case 'sightings':
      return (record as Sighting).state !== 'draft' && (user.role === 'reviewer' || isItsTeacher);
    case 'counts':
      return isItsTeacher;
    case 'classes':
      return user.classId === record.id;
    case 'trips':
      return user.classId === (record as Trip).classId;
    case 'journal-entries':
    case 'quiz-results':
    case 'scavenger-lists':
      return false;
  }
}

/** A renewed join code must not reach the students that it was renewed against. */
export function classAsSeenBy(schoolClass: SchoolClass, user: User): SchoolClass {
  return schoolClass.teacherId === user.id ? schoolClass : { ...schoolClass, joinCode: null };
}
