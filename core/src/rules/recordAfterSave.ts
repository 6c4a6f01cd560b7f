import type { Box } from '../geometry/types';
import { Refusal } from '../refusal';
import type { User } from '../schemas/people';
import type {
  AgreedLine,
  AnyRecord,
  RecordFields,
  RecordKind,
  RecordOf,
  Sighting,
} from '../schemas/records';
import { areaAt, type AreaShape } from './areas';
import { placeProblem, pointOf, timeProblem } from './sightings';
import { isNameWithheld } from './cardHolders';

/** What the rules need to know of the world. The server, its stand-in and the device each supply it. */
export interface WriteContext {
  author: User;
  now: Date;
  serviceBox: Box;
  areas: () => AreaShape[];
  hasSpecies: (speciesId: string) => boolean;
  /** Whether the author teaches the class, is in it, or still was at that time. */
  belongedTo: (classId: string, time: string) => boolean;
  teaches: (classId: string) => boolean;
  newJoinCode: () => string | null;
  /** What the page would show of it now, for a sighting that does not say what was agreed. */
  lineToAgree: (sighting: Sighting) => AgreedLine | null;
}

type Bookkeeping = Pick<AnyRecord, 'id' | 'edits' | 'createdAt' | 'updatedAt'>;

type Rule<Kind extends RecordKind> = (
  sent: RecordFields<Kind> & Bookkeeping,
  stored: RecordOf<Kind> | undefined,
  context: WriteContext,
  /** When the writer says that it was made, if it says. */
  madeAt: string | undefined,
) => RecordOf<Kind>;

/** A record keeps the class in which it was made. */
function classOf(
  sent: { classId?: string | null; madeAt: string },
  stored: { classId: string | null } | undefined,
  context: WriteContext,
): string | null {
  if (stored) return stored.classId;
  const classId = sent.classId === undefined ? context.author.classId : sent.classId;
  return classId && context.belongedTo(classId, sent.madeAt) ? classId : null;
}

/** In any time zone. */
const lastMomentOf = (date: string) => `${date}T23:59:59-12:00`;

/** A review adds no edit, so the lists of edits cannot tell that a save would wipe one unread. */
function requireRejectionSeen(stored: Sighting | undefined, seen: string | null | undefined) {
  if (stored?.state !== 'rejected' || seen === undefined || seen === stored.rejectReason) return;
  const message = `Staff rejected this sighting before your change arrived: ${stored.rejectReason}`;
  throw new Refusal(409, 'conflict', message, stored);
}

const sightingRule: Rule<'sightings'> = (fields, stored, context, madeAt = fields.observedAt) => {
  const { seenRejection, ...sent } = fields;
  requireRejectionSeen(stored, seenRejection);
  if (sent.state === 'approved') {
    throw new Refusal(403, 'forbidden', 'Only a reviewer can approve a sighting.');
  }
  const staysDraft = sent.state === 'draft' && (!stored || stored.state === 'draft');
  if (!staysDraft) {
    const problem =
      timeProblem(sent.observedAt, context.now) ?? placeProblem(sent, context.serviceBox);
    if (problem) throw new Refusal(400, 'invalid', problem);
  }
  if (sent.speciesId && !context.hasSpecies(sent.speciesId)) {
    const message = 'That species is no longer in the guide. Choose another, or Unknown.';
    throw new Refusal(400, 'species_missing', message);
  }
  const sighting: Sighting = {
    ...sent,
    observedAt: new Date(sent.observedAt).toISOString(),
    userId: context.author.id,
    classId: classOf({ ...sent, madeAt }, stored, context),
    areaId: areaAt(context.areas(), pointOf(sent))?.id ?? null,
    state: staysDraft ? 'draft' : 'submitted',
    rejectReason: null,
    reviewedBy: null,
    withdrawnAt: null,
    offPage: stored?.offPage ?? false,
    taxonName: null,
    reviewNote: null,
    reviewedAt: null,
    reportedSpeciesId: null,
  };
  if (!sent.publicConsent || staysDraft) return { ...sighting, agreedLine: null };
  const agreedLine = sent.agreedLine ?? context.lineToAgree(sighting);
  if (!agreedLine || !isNameWithheld(context.author)) return { ...sighting, agreedLine };
  return { ...sighting, agreedLine: { ...agreedLine, firstName: null } };
};

const RULES: { [Kind in RecordKind]: Rule<Kind> } = {
  sightings: sightingRule,
  counts: (sent, stored, context, madeAt = lastMomentOf(sent.tripDate)) => ({
    ...sent,
    userId: context.author.id,
    classId: classOf({ ...sent, madeAt }, stored, context),
    setAside: stored?.setAside ?? false,
  }),
  'journal-entries': (sent, _stored, { author }) => ({ ...sent, userId: author.id }),
  'scavenger-lists': (sent, _stored, { author }) => ({ ...sent, userId: author.id }),
  'quiz-results': (sent, _stored, { author }) => {
    if (sent.score > sent.total) {
      throw new Refusal(400, 'invalid', 'The score cannot be more than the total.');
    }
    return { ...sent, userId: author.id };
  },
  classes: (sent, stored, { author, newJoinCode }) => {
    if (author.role !== 'teacher') {
      throw new Refusal(403, 'forbidden', 'Only a teacher can make or change a class.');
    }
    return { ...sent, teacherId: author.id, joinCode: stored?.joinCode ?? newJoinCode() };
  },
  trips: (sent, stored, { author, teaches }) => {
    const classId = stored?.classId ?? sent.classId;
    if (!teaches(classId)) {
      throw new Refusal(403, 'forbidden', "Only the class's teacher can plan its trips.");
    }
    return { ...sent, classId, userId: author.id };
  },
};

/** The record that a save produces, with the fields that its author may not set. Throws a Refusal. */
export function recordAfterSave<Kind extends RecordKind>(
  kind: Kind,
  write: { id: string; edits: string[]; fields: RecordFields<Kind> },
  stored: RecordOf<Kind> | undefined,
  context: WriteContext,
): RecordOf<Kind> {
  const { id, edits, fields } = write;
  const updatedAt = context.now.toISOString();
  const madeAt = 'createdAt' in fields ? fields.createdAt : undefined;
  const createdAt = stored?.createdAt ?? new Date(madeAt ?? context.now).toISOString();
  const rule: Rule<Kind> = RULES[kind];
  return rule({ ...fields, id, edits, createdAt, updatedAt }, stored, context, madeAt);
}
