import { expect, test } from 'vitest';

import { mailAlerts } from '../src/services/accounts/alertMail';
import { confirm } from './quotas';
import { useSchool } from './useSchool';

const school = useSchool();
const MINUTE_MS = 60_000;
const NOTE = { note: 'Warden set a trap', followedUp: true, revision: 0 };

const addBear = () => school.reviewer.addSpecies({ commonName: 'Black Bear', alert: true });

/** Confirms the school's teacher, and gives someone whom nobody knows. */
async function addStranger() {
  const { reviewer, teacher, server } = school;
  await confirm(reviewer, teacher);
  return server.signIn('teacher');
}

async function mailsAfter(minutes: number) {
  const { server } = school;
  server.advance(minutes * MINUTE_MS);
  await mailAlerts(server.context);
  return server.printed.splice(0).filter((line) => line.startsWith('Field guide'));
}

test("alerts head the queue across its pages, a confirmed class's first", async () => {
  const { student, reviewer } = school;
  const [stranger, bear] = [await addStranger(), await addBear()];
  const beaver = await reviewer.addSpecies();
  const ordinary = [
    await student.addSighting(),
    await student.addSighting({ speciesId: beaver.id }),
  ];
  const flood = [];
  for (let made = 0; made < 51; made++)
    flood.push(await stranger.addSighting({ speciesId: bear.id }));
  const real = await student.addSighting({ speciesId: bear.id });
  const queue = async () =>
    (await reviewer.listAll('/sightings?state=submitted')).map(({ id }) => id);

  expect(await queue()).toEqual([real, ...flood, ...ordinary].map(({ id }) => id));
  await reviewer.save('species', { ...bear, alert: false });
  expect(await queue()).toEqual([...ordinary, ...flood, real].map(({ id }) => id));
});

test('each section of the queue has its own alerts first, and follows its species', async () => {
  const { student, reviewer } = school;
  const [bear, beaver] = [await addBear(), await reviewer.addSpecies()];
  const report = async (species, evidence = ['seen']) =>
    (await student.addSighting({ speciesId: species.id, evidence })).id;
  const [beaverSeen, beaverDen] = [await report(beaver), await report(beaver, ['nest'])];
  const [bearSeen, bearDen] = [await report(bear), await report(bear, ['nest'])];
  const section = async (sensitive: boolean) =>
    (await reviewer.listAll(`/sightings?state=submitted&sensitive=${sensitive}`)).map(
      ({ id }) => id,
    );

  expect(await section(false)).toEqual([bearSeen, beaverSeen]);
  expect(await section(true)).toEqual([bearDen, beaverDen]);
  await reviewer.save('species', { ...beaver, published: false });
  expect(await section(false)).toEqual([bearSeen]);
  expect(await section(true)).toEqual([bearDen, beaverSeen, beaverDen]);
});

test("each alert is mailed once, and a stranger's do not delay a confirmed class's", async () => {
  const { student, server } = school;
  const [stranger, { id: speciesId }] = [await addStranger(), await addBear()];
  const real = 'Field guide alert: a report needs a look (Black Bear)';
  const doubtful = 'Field guide: a report from an unconfirmed class (Black Bear)';

  const unnamed = await student.addSighting();
  await student.addSighting({ speciesId, state: 'draft' });
  await stranger.addSighting({ speciesId });
  expect(await mailsAfter(0)).toEqual([doubtful]);

  await stranger.addSighting({ speciesId });
  const first = await student.addSighting({ speciesId, note: 'Behind the playground' });
  expect(await mailsAfter(0)).toEqual([real]);

  await student.save('sightings', { ...unnamed, speciesId });
  await server.restart();
  expect(await mailsAfter(9)).toEqual([]);
  expect(await mailsAfter(2)).toEqual([real]);

  await student.save('sightings', { ...first, count: 3 });
  expect(await mailsAfter(60)).toEqual([]);
  expect(await mailsAfter(300)).toEqual([doubtful]);
});

test('a staff note is in no answer to a student, a teacher or the public', async () => {
  const { student, teacher, reviewer } = school;
  const { id: speciesId } = await addBear();
  const sighting = await student.addSighting({ speciesId, publicConsent: true });
  const path = `/sightings/${sighting.id}`;
  const synced = (await student.get('/sync')).body;
  expect((await reviewer.put(`${path}/follow-up`, NOTE)).body).toEqual({ ...NOTE, revision: 1 });
  expect((await student.get('/sync')).body).toEqual(synced);

  const edited = await student.save('sightings', { ...sighting, count: 2 });
  await reviewer.approve(edited);
  const answers = [edited, (await student.trySave('sightings', edited)).body];
  const paths = [path, `${path}/follow-up`, '/sightings', '/sync', '/guide', '/students.json'];
  for (const person of [student, teacher]) {
    for (const each of paths) answers.push((await person.get(each)).body);
  }
  expect(JSON.stringify(answers)).toContain(sighting.id);
  expect(JSON.stringify(answers)).not.toMatch(/Warden|followedUp/);
  expect((await reviewer.get(`${path}/follow-up`)).body.note).toBe(NOTE.note);
  expect(await reviewer.listAll('/sightings')).toMatchObject([{ followedUp: true }]);
});

test("a staff note does not overwrite another's unseen, and goes with its report or author", async () => {
  const { student, reviewer, server } = school;
  const [deleted, kept] = [await student.addSighting(), await student.addSighting()];
  const save = ({ id }: any, changes = {}) =>
    reviewer.put(`/sightings/${id}/follow-up`, { ...NOTE, ...changes });
  await save(kept, { note: 'Phoned the school' });
  await save(deleted);
  expect((await save(deleted)).body.revision).toBe(1);
  expect(await save(deleted, { note: 'Nothing found' })).toMatchObject({
    status: 409,
    body: { current: { note: NOTE.note, revision: 1 } },
  });
  expect((await save(await student.addSighting({ state: 'draft' }))).status).toBe(404);

  await student.remove('sightings', deleted);
  await server.restart();
  expect([NOTE.note, 'Phoned the school'].map(server.databaseHolds)).toEqual([false, true]);
  await student.delete('/me');
  await server.restart();
  expect(server.databaseHolds('Phoned the school')).toBe(false);
});
