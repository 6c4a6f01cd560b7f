import { randomUUID } from 'node:crypto';

import { CLASS, REVIEWER, SIGNED_IN, type Actor, type Call, type Cast, type Rule } from './cast';
import { areaFields, sightingFields, speciesFields, square } from './harness';

// The four routes that each kind of record or content has.

interface Kind {
  author: Actor;
  readers: readonly Actor[];
  fields: (cast: Cast) => object | Promise<object>;
}

const personal = (fields: object): Kind => ({
  author: 'owner',
  readers: ['owner'],
  fields: () => fields,
});
const guide = (readers: readonly Actor[], fields: Kind['fields']): Kind => ({
  author: 'reviewer',
  readers,
  fields,
});
export const draftSpeciesId = async ({ reviewer }: Cast) =>
  (await reviewer.addSpecies({ published: false })).id;

export const KINDS: Record<string, Kind> = {
  classes: { author: 'teacher', readers: ['teacher'], fields: () => ({ name: 'Room 6' }) },
  trips: {
    author: 'teacher',
    readers: CLASS,
    fields: ({ schoolClass }) => ({ classId: schoolClass.id, date: '2027-05-04' }),
  },
  sightings: {
    author: 'owner',
    readers: ['owner', 'teacher', 'reviewer'],
    fields: () => sightingFields(),
  },
  counts: {
    author: 'owner',
    readers: ['owner', 'teacher'],
    fields: () => ({ tripDate: '2027-05-04', tallies: { [randomUUID()]: 2 } }),
  },
  'journal-entries': personal({ title: 'By the river', body: 'It was cold.' }),
  'quiz-results': personal({ kind: 'tracks', score: 3, total: 4, at: '2027-05-04T16:30:00Z' }),
  'scavenger-lists': personal({ activityId: randomUUID(), found: ['A feather'] }),
  species: guide(REVIEWER, () =>
    speciesFields({ published: false, rangePolygon: square(-115, 47, 1) }),
  ),
  areas: guide(REVIEWER, () => areaFields({ published: false })),
  'media-assets': guide(REVIEWER, async (cast) => ({
    speciesId: await draftSpeciesId(cast),
    kind: 'photo',
    url: await cast.reviewer.addPhoto(),
  })),
  'cultural-notes': guide(REVIEWER, async (cast) => ({
    speciesId: await draftSpeciesId(cast),
    nation: 'salish',
    body: 'Test text.',
    approvedBy: 'Test approver',
  })),
  ranges: guide(REVIEWER, async (cast) => ({
    speciesId: await draftSpeciesId(cast),
    kind: 'summer',
    geometry: square(-115, 47, 1),
  })),
  activities: guide(SIGNED_IN, () => ({ kind: 'fun', title: 'Winter hunt' })),
  'map-layers': guide(SIGNED_IN, () => ({
    name: 'Pond',
    kind: 'water',
    geometry: square(-114, 47, 0.1),
  })),
};

export function resourceRules(kind: string): [string, Rule][] {
  const { author, readers, fields } = KINDS[kind]!;
  const about = (toCall: (record: any, edits: string[]) => Call) => async (cast: Cast) => {
    const record = await cast[author].save(kind, await fields(cast));
    return toCall(record, [...record.edits, randomUUID()]);
  };
  const rules: Record<string, Rule> = {
    [`GET /${kind}`]: {
      may: SIGNED_IN,
      sees: readers,
      call: about(({ id }) => ({ url: `/${kind}`, id })),
    },
    [`GET /${kind}/:id`]: { may: readers, call: about(({ id }) => ({ url: `/${kind}/${id}` })) },
    [`PUT /${kind}/:id`]: {
      may: [author],
      call: about((record, edits) => ({
        url: `/${kind}/${record.id}`,
        body: { ...record, edits },
      })),
    },
    [`DELETE /${kind}/:id`]: {
      may: [author],
      call: about(({ id }, edits) => ({ url: `/${kind}/${id}?edits=${edits}` })),
    },
  };
  return Object.entries(rules);
}
