import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ACTORS, makeCast } from './cast';
import { startServer, type TestServer } from './harness';
import { ROUTE_TABLE, WEB_DIR } from './routeTable';

let server: TestServer;
beforeAll(async () => void (server = await startServer({ env: { WEB_DIR } })));
afterAll(() => server.close());

test('the table holds every route, and no other', () => {
  const routes = server.routes
    .flatMap(({ method, url }) => [method].flat().map((one) => `${one} ${url}`))
    // A HEAD runs its GET's checks, and the files of the docs page are the library's.
    .filter((route) => !route.startsWith('HEAD ') && !/^GET \/docs\/./.test(route));
  expect([...new Set(routes)].sort()).toEqual(Object.keys(ROUTE_TABLE).sort());
});

describe('as nobody, the owner, a classmate, the teacher, another teacher and a reviewer', () => {
  test.each(Object.entries(ROUTE_TABLE))('%s', async (route, { may, sees, status = 200, call }) => {
    const cast = await makeCast(server);
    for (const actor of ACTORS) {
      const { url, body, id } = await call(cast);
      const answer = await cast[actor].send(route.split(' ')[0]!, url, body);
      if (may.includes(actor)) {
        expect(answer.status, actor).toBe(status);
        if (sees) expect(answer.bytes.includes(id!), actor).toBe(sees.includes(actor));
      } else {
        expect(actor === 'nobody' ? [401] : [403, 404], actor).toContain(answer.status);
        expect(Object.keys(answer.body), actor).toEqual(['code', 'message']);
      }
    }
  });
});

test("a draft, a journal entry and their photos are their author's alone", async () => {
  const { owner, classmate, teacher, reviewer } = await makeCast(server);
  const photos = [await owner.addPhoto(), await owner.addPhoto(), await owner.addPhoto()];
  const draft = await owner.addSighting({ state: 'draft', photoUrls: [photos[0]] });
  await owner.save('journal-entries', { title: 'Mine', photoUrl: photos[1] });

  for (const url of [...photos, `/sightings/${draft.id}`]) {
    expect((await owner.get(url)).status).toBe(200);
    for (const other of [classmate, teacher, reviewer])
      expect((await other.get(url)).status).toBe(404);
  }
  for (const other of [teacher, reviewer]) {
    for (const url of ['/sightings', '/sightings?state=draft']) {
      expect((await other.get(url)).bytes.includes(draft.id)).toBe(false);
    }
  }
  expect((await reviewer.review(draft, 'approve')).status).toBe(404);
});

test("nobody gains another person's photo by naming its URL", async () => {
  const { owner, classmate, reviewer } = await makeCast(server);
  const url = await owner.addPhoto();
  await owner.addSighting({ photoUrls: [url] });
  const speciesId = (await reviewer.addSpecies()).id;

  const inJournal = await classmate.trySave('journal-entries', { title: 'Taken', photoUrl: url });
  const inGuide = await reviewer.trySave('media-assets', { speciesId, kind: 'photo', url });
  expect([inJournal.body.code, inGuide.body.code]).toEqual(['media_missing', 'media_missing']);
});

test("a filter does not widen what a teacher sees, and a demoted one loses the class's work", async () => {
  const { owner, teacher, otherTeacher, reviewer, schoolClass } = await makeCast(server);
  await owner.addSighting();
  await owner.save('counts', { tripDate: '2027-05-04', tallies: {} });
  const urls = ['sightings', 'counts'].map((kind) => `/${kind}?classId=${schoolClass.id}`);

  for (const url of urls) {
    expect((await teacher.get(url)).body.items).toHaveLength(1);
    expect((await otherTeacher.get(url)).body.items).toEqual([]);
  }
  await reviewer.patch(`/users/${teacher.user.id}`, { role: 'student' });
  for (const url of urls) expect((await teacher.get(url)).body.items).toEqual([]);
});

test('only a reviewer reads the drafts of the guide, and only a teacher makes a class', async () => {
  const { owner, teacher } = await makeCast(server);
  expect((await teacher.get('/guide?drafts=true')).status).toBe(403);
  expect((await owner.trySave('classes', { name: 'Mine' })).status).toBe(403);
});
