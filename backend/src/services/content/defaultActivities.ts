import { ACTIVITY_KINDS, type ActivityKind, type ContentFields } from '@field-guide/core';

import type { Context } from '../../context';
import { findContentRow } from '../sources/content';
import { transact } from '../sources/transaction';
import { saveContent } from './write';

type Wording = Pick<ContentFields<'activities'>, 'title' | 'gradeBand' | 'instructions'>;

const WORDING: Record<ActivityKind, Wording> = {
  count: {
    title: 'Count species',
    gradeBand: '3–8',
    instructions:
      'Pick a spot by the water and stay quiet for ten minutes. Add one to the tally for each animal that you see or hear. Try not to count the same animal twice.',
  },
  tracks: {
    title: 'Identify tracks',
    gradeBand: '3–8',
    instructions:
      'Look at the track and choose the animal that made it. Count the toes, look for claw marks and webbing, and check the size. Then look for real tracks in mud, sand or snow.',
  },
  adopt: {
    title: 'Adopt an area',
    gradeBand: '4–12',
    instructions:
      'Your class looks after one area. Read about it and listen to its name. Visit in different seasons, report the animals that you find, and notice what changes.',
  },
  names: {
    title: 'Learn the names',
    gradeBand: 'K–12',
    instructions:
      'Choose Salish or Kootenai. Listen to the name, say it aloud, and choose the animal that it belongs to. Play it as often as you like.',
  },
  journal: {
    title: 'Keep a journal',
    gradeBand: '3–12',
    instructions:
      'Write down where you were, what the weather was like, and what you saw and heard. End with one thing that you wonder about. Only you can read your journal.',
  },
  fun: {
    title: 'Streamside scavenger hunt',
    gradeBand: 'K–6',
    instructions:
      'Tick each thing when you find it. Leave everything where it is, give animals room, and stay where your teacher can see you.',
  },
};

const THINGS_TO_FIND = [
  'A track in mud or sand',
  'A feather',
  'A stick that an animal has chewed',
  'A hole that could be a home',
  'An insect on the water',
  'A bird that you hear before you see it',
  'A shady pool where a fish could rest',
  'A sunny log or rock where a turtle could bask',
  'Three leaves of different shapes',
  'Seeds or berries that an animal could eat',
];

/** The same on every server, so that an exported guide updates these instead of doubling them. */
export const defaultActivityId = (kind: ActivityKind) =>
  `ac710000-0000-4000-8000-00000000000${ACTIVITY_KINDS.indexOf(kind) + 1}`;

export function addDefaultActivities(context: Context): void {
  const absent = ACTIVITY_KINDS.filter(
    (kind) => !findContentRow(context.db, defaultActivityId(kind)),
  );
  if (absent.length === 0) return;
  transact(context, () => {
    for (const kind of absent) {
      const fields = { kind, ...WORDING[kind], items: kind === 'fun' ? THINGS_TO_FIND : [] };
      saveContent(context, 'activities', { id: defaultActivityId(kind), fields });
    }
  });
}
