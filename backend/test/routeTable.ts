import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { CONTENT_KINDS, RECORD_KINDS } from '@field-guide/core';

import { ACTORS, REVIEWER, SIGNED_IN, STAFF, type Call, type Cast, type Rule } from './cast';
import { formWith, makePhoto, square } from './harness';
import { sendFiles } from './imports/files';
import { draftSpeciesId, KINDS, resourceRules } from './resourceRules';

// Every route of the server, with a valid request to it and who may make that request.

const at = (url: string, body?: any) => () => ({ url, body });
const newEmail = () => `${randomUUID()}@example.org`;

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

const aboutHolder =
  (call: (card: any) => Call) =>
  async ({ teacher, schoolClass }: Cast) => {
    const added = await teacher.post(`/classes/${schoolClass.id}/students`, { names: ['Sam'] });
    return call(added.body.items[0]);
  };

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
  'POST /classes/:id/students': {
    may: ['teacher'],
    call: (cast) => ({ ...aboutClass('students')(cast), body: { names: ['Sam'] } }),
  },
  'GET /classes/:id/cards': { may: ['teacher'], call: aboutClass('cards') },
  'POST /auth/card': {
    may: ACTORS,
    call: aboutHolder(({ cardCode }) => ({ url: '/auth/card', body: { code: cardCode } })),
  },
  'POST /cards': {
    may: ['teacher'],
    call: aboutHolder(({ user }) => ({ url: '/cards', body: { userIds: [user.id] } })),
  },
  'POST /cards/sign-ins': {
    may: ['teacher'],
    call: aboutHolder(({ user }) => ({ url: '/cards/sign-ins', body: { userIds: [user.id] } })),
  },
  'PUT /cards/:id/permission': {
    may: ['teacher'],
    call: aboutHolder(({ user }) => ({
      url: `/cards/${user.id}/permission`,
      body: { nameAllowed: true },
    })),
  },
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
