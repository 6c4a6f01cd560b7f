import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { useSchool } from './useSchool';

const school = useSchool();

const pageLines = async () => (await school.reviewer.get('/students.json')).body.items;
const queue = async (sensitive: boolean) =>
  (await school.reviewer.listAll(`/sightings?state=submitted&sensitive=${sensitive}`)).map(
    ({ id }: any) => id,
  );

test('an approved sighting is corrected, and a decided one goes back to the queue', async () => {
  const { student, reviewer } = school;
  const wrong = await reviewer.addSpecies();
  const right = await reviewer.addSpecies({ commonName: 'Muskrat' });
  const sighting = await student.addSighting({ speciesId: wrong.id, publicConsent: true });
  expect((await reviewer.review(sighting, 'reopen')).body.code).toBe('not_decided');
  await reviewer.approve(sighting);

  const correct = (speciesId?: string) => reviewer.review(sighting, 'correct', { speciesId });
  expect((await correct(randomUUID())).body.code).toBe('species_missing');
  expect((await correct()).status).toBe(400);
  expect((await correct(right.id)).body).toMatchObject({ state: 'approved', speciesId: right.id });
  expect(await pageLines()).toMatchObject([{ species: 'Muskrat' }]);

  await reviewer.review(sighting, 'reopen');
  expect([await pageLines(), await queue(false)]).toEqual([[], [sighting.id]]);

  await reviewer.review(sighting, 'reject', { reason: 'By mistake' });
  await reviewer.review(sighting, 'reopen');
  expect((await student.get(`/sightings/${sighting.id}`)).body).toMatchObject({
    state: 'submitted',
    rejectReason: null,
    reviewedBy: null,
    edits: sighting.edits,
  });
});

test('a sighting approved off the page has no line, and still counts in its area', async () => {
  const { student, reviewer } = school;
  const [species, area] = [await reviewer.addSpecies(), await reviewer.addArea()];
  const sighting = await student.addSighting({ speciesId: species.id, publicConsent: true });
  const entry = async () =>
    JSON.stringify(
      (await student.get('/guide')).body.changed.areas.find(({ id }: any) => id === area.id),
    );
  expect(await entry()).not.toContain(species.id);

  await reviewer.approve(sighting, { offPage: true });
  await reviewer.review(sighting, 'correct', { speciesId: species.id });
  expect(await pageLines()).toEqual([]);
  expect(await entry()).toContain(species.id);
});

test('a correction is kept in the queue, and refuses a decision made without seeing it', async () => {
  const { student, reviewer } = school;
  const bear = await reviewer.addSpecies({ published: false });
  const sighting = await student.addSighting();
  await reviewer.review(sighting, 'correct', { speciesId: bear.id });
  expect([await queue(false), await queue(true)]).toEqual([[], [sighting.id]]);

  const updatedAt = new Date(0).toISOString();
  expect((await reviewer.review(sighting, 'approve', { updatedAt })).body).toMatchObject({
    code: 'changed',
    current: { state: 'submitted', speciesId: bear.id, sensitive: true },
  });
});

test('sensitive reports queue apart, and follow their species', async () => {
  const { student, reviewer } = school;
  const species = await reviewer.addSpecies();
  const named = await student.addSighting({ speciesId: species.id });
  const unknown = await student.addSighting();
  expect(await queue(true)).toEqual([]);

  const marked = await reviewer.save('species', { ...species, sensitiveLocation: true });
  expect([await queue(false), await queue(true)]).toEqual([[unknown.id], [named.id]]);
  expect(await reviewer.listAll(`/sightings?sensitive=false&group=${species.group}`)).toEqual([]);

  await reviewer.save('species', { ...marked, sensitiveLocation: false });
  expect(await queue(false)).toContain(named.id);
});
