import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { CONTENT_KINDS, RECORD_KINDS } from '@field-guide/core';

import {
  areaFields,
  formWith,
  makePhoto,
  sightingFields,
  speciesFields,
  square,
  type Client,
  type TestServer,
} from './harness';
import { sendFiles } from './imports/files';

// Every route of the server, with a valid request to it and who may make that request.

export const ACTORS = [
  'nobody',
  'owner',
  'classmate',
  'teacher',
  'otherTeacher',
  'reviewer',
] as const;
export type Actor = (typeof ACTORS)[number];
export type Cast = Record<Actor, Client> & { server: TestServer; schoolClass: any };

export async function makeCast(server: TestServer): Promise<Cast> {
  const { student: owner, ...school } = await server.school();
  const classmate = await server.signIn('student', { joinCode: school.schoolClass.joinCode });
  const otherTeacher = await server.signIn('teacher');
  await otherTeacher.addClass();
  return { ...school, server, nobody: server.nobody, owner, classmate, otherTeacher };
}

export interface Call {
  url: string;
  body?: any;
  /** The id that a list shows to those in `sees`, and to nobody else. */
  id?: string;
}

export interface Rule {
  may: readonly Actor[];
  sees?: readonly Actor[];
  /** The status for those who may, if it is not 200. */
  status?: number;
  call: (cast: Cast) => Call | Promise<Call>;
}

const SIGNED_IN = ACTORS.filter((actor) => actor !== 'nobody');
const CLASS: Actor[] = ['owner', 'classmate', 'teacher'];
const REVIEWER: Actor[] = ['reviewer'];
const STAFF: Actor[] = ['teacher', 'otherTeacher', 'reviewer'];

const at = (url: string, body?: any) => () => ({ url, body });
const newEmail = () => `${randomUUID()}@example.org`;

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
const draftSpeciesId = async ({ reviewer }: Cast) =>
  (await reviewer.addSpecies({ published: false })).id;

const KINDS: Record<string, Kind> = {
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

function resourceRules(kind: string): [string, Rule][] {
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

const aboutSomeone =
  (path: string, body?: object) =>
  async ({ server }: Cast) => ({
    url: `/users/${(await server.signIn('teacher')).user.id}${path}`,
    body,
  });

const aboutClass =
  (path: string) =>
  ({ schoolClass, classmate }: Cast) => ({
    url: `/classes/${schoolClass.id}/${path.replace(':userId', classmate.user.id)}`,
  });

const aboutUpload =
  (path: string, body?: object) =>
  async ({ reviewer }: Cast) => ({
    url: `${await sendFiles(reviewer, { 'pond.geojson': JSON.stringify(square(-114, 47, 1)) })}/${path}`,
    body,
  });

const aboutTable =
  (path: string) =>
  async ({ reviewer }: Cast) => ({
    url: `${await sendFiles(reviewer, { 'a.csv': 'species,lat,lng' })}/${path}`,
    body: { projection: 'degrees' },
  });

/** Any folder with an index.html will do for the web app's route. */
export const WEB_DIR = join(import.meta.dirname, '../../mobile/public');

export const ROUTE_TABLE: Record<string, Rule> = {
  ...Object.fromEntries([...RECORD_KINDS, ...CONTENT_KINDS].flatMap(resourceRules)),

  'GET /health': { may: ACTORS, call: at('/health') },
  'GET /openapi.json': { may: ACTORS, call: at('/openapi.json') },
  'GET /docs/': { may: ACTORS, call: at('/docs') },
  'GET /': { may: ACTORS, status: 302, call: at('/') },
  'GET /app': { may: ACTORS, status: 302, call: at('/app') },
  'GET /app/*': { may: ACTORS, call: at('/app/species/any') },
  'GET /students': { may: ACTORS, call: at('/students') },
  'GET /students.json': { may: ACTORS, call: at('/students.json') },
  'GET /students/pictures/:name': {
    may: ACTORS,
    call: async ({ reviewer }) => {
      const [{ id }, url] = [await reviewer.addSpecies(), await reviewer.addPhoto()];
      await reviewer.save('media-assets', { speciesId: id, kind: 'photo', url });
      return { url: url.replace('/media/', '/students/pictures/thumb-') };
    },
  },
  'GET /student-page': { may: REVIEWER, call: at('/student-page') },
  'PUT /student-page': { may: REVIEWER, call: at('/student-page', { paused: false }) },
  'GET /exports/sightings': { may: REVIEWER, call: at('/exports/sightings') },
  'GET /exports/sightings/check': { may: REVIEWER, call: at('/exports/sightings/check') },
  'GET /results': {
    may: ['teacher', 'reviewer'],
    call: (cast) => ({ url: `/results?classId=${cast.schoolClass.id}` }),
  },
  'GET /results/csv': { may: STAFF, call: at('/results/csv') },
  'GET /results/page': { may: STAFF, call: at('/results/page') },
  'GET /results/classes': {
    may: STAFF,
    sees: ['teacher', 'reviewer'],
    call: (cast) => ({ url: '/results/classes', id: cast.schoolClass.id }),
  },
  'GET /exports/guide': { may: REVIEWER, call: at('/exports/guide') },
  'POST /species/publish': {
    may: REVIEWER,
    call: async (cast) => ({
      url: '/species/publish',
      body: { ids: [await draftSpeciesId(cast)], published: false },
    }),
  },
  'GET /unlisted-animals': { may: REVIEWER, call: at('/unlisted-animals') },
  'POST /species/:id/adopt': {
    may: REVIEWER,
    call: async (cast) => {
      const sighting = await cast.owner.addSighting();
      await cast.reviewer.approve(sighting, { taxonName: 'Bullfrog', note: 'A big one!' });
      return {
        url: `/species/${await draftSpeciesId(cast)}/adopt`,
        body: { taxonName: 'Bullfrog' },
      };
    },
  },
  'POST /species/:id/merge': {
    may: REVIEWER,
    call: async (cast) => ({
      url: `/species/${await draftSpeciesId(cast)}/merge`,
      body: { intoId: await draftSpeciesId(cast) },
    }),
  },
  'GET /jobs/:id': { may: REVIEWER, call: at(`/jobs/${randomUUID()}`) },
  'DELETE /jobs/:id': { may: REVIEWER, call: at(`/jobs/${randomUUID()}`) },
  'POST /imports/starter/plan': { may: REVIEWER, call: at('/imports/starter/plan') },
  'POST /imports/starter': { may: REVIEWER, call: at('/imports/starter') },
  'POST /imports/uploads/:id': {
    may: REVIEWER,
    call: () => ({ url: `/imports/uploads/${randomUUID()}`, body: formWith('text', 'a.csv') }),
  },
  'GET /imports/uploads/:id/layers': { may: REVIEWER, call: aboutUpload('layers?purpose=range') },
  'POST /imports/uploads/:id/shape': {
    may: REVIEWER,
    call: aboutUpload('shape?purpose=range', { layer: 0, features: [0] }),
  },
  'POST /imports/uploads/:id/plan': {
    may: REVIEWER,
    call: aboutUpload('plan', { publish: false }),
  },
  'POST /imports/uploads/:id/apply': {
    may: REVIEWER,
    call: aboutUpload('apply', { publish: false }),
  },
  'POST /imports/uploads/:id/points': { may: REVIEWER, call: aboutTable('points') },
  'POST /imports/uploads/:id/occurrences': { may: REVIEWER, call: aboutTable('occurrences') },
  'GET /imports/occurrences': { may: REVIEWER, call: at('/imports/occurrences') },
  'POST /imports/occurrences': {
    may: REVIEWER,
    call: () => ({ url: '/imports/occurrences', body: formWith('species,lat,lng', 'a.csv') }),
  },
  'DELETE /imports/occurrences/:id': {
    may: REVIEWER,
    call: async ({ reviewer }) => {
      const { scientificName } = await reviewer.addSpecies({
        scientificName: randomUUID(),
        published: false,
      });
      const { body } = await reviewer.post(
        '/imports/occurrences',
        formWith(`species,lat,lng\n${scientificName},47.31,-114.31`, 'a.csv'),
      );
      return { url: `/imports/occurrences/${body.id}` };
    },
  },
  'POST /auth/code': {
    may: ACTORS,
    call: () => ({ url: '/auth/code', body: { email: newEmail() } }),
  },
  'POST /auth/verify': {
    may: ACTORS,
    call: async ({ server, schoolClass: { joinCode } }) => {
      const email = newEmail();
      const code = await server.requestCode(email);
      return {
        url: '/auth/verify',
        body: { email, code, role: 'student', displayName: 'A', joinCode },
      };
    },
  },
  'POST /auth/invite': { may: ACTORS, call: at('/auth/invite', { invite: 'any' }) },
  'POST /auth/sign-out': { may: SIGNED_IN, call: at('/auth/sign-out') },

  'GET /me': { may: SIGNED_IN, call: at('/me') },
  'GET /me/classes': { may: SIGNED_IN, call: at('/me/classes') },
  'PATCH /me': { may: SIGNED_IN, call: at('/me', { displayName: 'Renamed' }) },
  'DELETE /me': {
    may: SIGNED_IN,
    call: async ({ server }) => {
      await server.signIn('reviewer');
      return { url: '/me' };
    },
  },
  'POST /me/class': {
    may: ['owner', 'classmate'],
    call: ({ schoolClass: { joinCode } }) => ({ url: '/me/class', body: { joinCode } }),
  },

  'GET /users': { may: REVIEWER, call: at('/users') },
  'POST /users': { may: REVIEWER, call: () => ({ url: '/users', body: { email: newEmail() } }) },
  'PATCH /users/:id': { may: REVIEWER, call: aboutSomeone('', { role: 'reviewer' }) },
  'PUT /users/:id/confirmed': {
    may: REVIEWER,
    call: async ({ teacher }) => ({
      url: `/users/${teacher.user.id}/confirmed`,
      body: { confirmed: true },
    }),
  },
  'POST /users/:id/sign-out': { may: REVIEWER, call: aboutSomeone('/sign-out') },
  'GET /users/:id/classes': { may: REVIEWER, call: aboutSomeone('/classes') },
  'POST /classes/:id/teacher': {
    may: REVIEWER,
    call: async ({ teacher, otherTeacher }) => ({
      url: `/classes/${(await teacher.addClass()).id}/teacher`,
      body: { email: otherTeacher.user.email },
    }),
  },
  'DELETE /users/:id': { may: REVIEWER, call: aboutSomeone('') },

  'GET /classes/:id/roster': { may: ['teacher'], call: aboutClass('roster') },
  'DELETE /classes/:id/roster/:userId': { may: ['teacher'], call: aboutClass('roster/:userId') },
  'GET /classes/:id/count-days': { may: ['teacher'], call: aboutClass('count-days') },
  'GET /classes/:id/sheets': { may: ['teacher'], call: aboutClass('sheets?tripDate=2027-05-04') },
  'POST /counts/:id/set-aside': {
    may: ['teacher'],
    call: async ({ owner }) => {
      const { id } = await owner.save('counts', { tripDate: '2027-05-04', tallies: {} });
      return { url: `/counts/${id}/set-aside`, body: { setAside: true } };
    },
  },
  'POST /classes/:id/join-code': { may: ['teacher'], call: aboutClass('join-code') },

  'GET /sightings/:id/follow-up': {
    may: REVIEWER,
    call: async ({ owner }) => ({ url: `/sightings/${(await owner.addSighting()).id}/follow-up` }),
  },
  'PUT /sightings/:id/follow-up': {
    may: REVIEWER,
    call: async ({ owner }) => ({
      url: `/sightings/${(await owner.addSighting()).id}/follow-up`,
      body: { note: 'Called the warden', followedUp: true, revision: 0 },
    }),
  },
  'POST /sightings/:id/review': {
    may: REVIEWER,
    call: async ({ owner }) => {
      const { id, edits } = await owner.addSighting();
      const body = { decision: 'approve', lastEdit: edits[0], reason: '', speciesId: null };
      return { url: `/sightings/${id}/review`, body };
    },
  },

  'POST /media': {
    may: SIGNED_IN,
    call: async () => ({ url: '/media', body: formWith(await makePhoto(), 'photo.jpg') }),
  },
  'DELETE /media/:name': { may: SIGNED_IN, call: at('/media/none.jpg') },
  'GET /media/:name': {
    may: ['owner', 'teacher', 'reviewer'],
    call: async ({ owner }) => {
      const url = await owner.addPhoto();
      await owner.addSighting({ photoUrls: [url] });
      return { url };
    },
  },

  'GET /sync': {
    may: SIGNED_IN,
    sees: ['owner'],
    call: async ({ owner }) => ({ url: '/sync', id: (await owner.addSighting()).id }),
  },
  'GET /guide': {
    may: SIGNED_IN,
    sees: [],
    call: async (cast) => ({ url: '/guide', id: await draftSpeciesId(cast) }),
  },
  'GET /guide/files/:id/:name': {
    may: REVIEWER,
    call: async (cast) => {
      const { id } = await cast.reviewer.save('species', await KINDS.species!.fields(cast));
      const { changed } = (await cast.reviewer.get('/guide?drafts=true')).body;
      return { url: changed.species.find((species: any) => species.id === id).rangeFile.url };
    },
  },
};
