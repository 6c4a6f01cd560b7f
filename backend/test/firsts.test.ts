import { beforeEach, expect, test } from 'vitest';

import { OUTSIDE_AREAS, square, type Client } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();
const firstsOf = async (person: Client) => (await person.get('/sync')).body.firstIds;
let year: number;

beforeEach(() => {
  year = new Date().getUTCFullYear();
  school.server.setTime(`${year}-07-01T18:00:00Z`);
});

async function approved(author: Client, observedAt: string, fields: object) {
  return school.reviewer.approve(await author.addSighting({ observedAt, ...fields }));
}

test('a first at an area follows every later decision, on anyone’s sighting', async () => {
  const { student, teacher, reviewer } = school;
  await reviewer.addArea();
  const { id: speciesId } = await reviewer.addSpecies();
  const muskrat = await reviewer.addSpecies({ commonName: 'Muskrat' });
  const earlier = await teacher.addSighting({ speciesId, observedAt: `${year}-05-01T18:00:00Z` });
  const own = await student.addSighting({ speciesId, observedAt: `${year}-06-01T18:00:00Z` });
  const holders = async () => [await firstsOf(student), await firstsOf(teacher)];
  expect(await holders()).toEqual([[], []]);

  await reviewer.approve(own);
  expect(await holders()).toEqual([[own.id], []]);
  await reviewer.approve(earlier);
  expect(await holders()).toEqual([[], [earlier.id]]);
  await reviewer.review(earlier, 'correct', { speciesId: muskrat.id });
  expect(await holders()).toEqual([[own.id], [earlier.id]]);
  await reviewer.review(earlier, 'correct', { speciesId });
  await reviewer.review(earlier, 'reopen');
  expect(await holders()).toEqual([[own.id], []]);
  await reviewer.approve(earlier);
  await reviewer.review(earlier, 'withdraw');
  expect(await holders()).toEqual([[own.id], []]);
  await reviewer.review(own, 'withdraw');
  expect(await holders()).toEqual([[], []]);
});

test('the year is the local one, each area has its own first, and a tie is shared', async () => {
  const { student, teacher, reviewer } = school;
  await reviewer.addArea();
  await reviewer.addArea({ name: 'Other bend', polygon: square(-114.15, 47.65, 0.1) });
  const { id: speciesId } = await reviewer.addSpecies();
  // Still New Year's Eve in Montana.
  await approved(student, `${year}-01-01T06:59:00Z`, { speciesId });
  const here = await approved(student, `${year}-01-01T07:00:00Z`, { speciesId });
  const beside = await approved(teacher, `${year}-01-01T00:00:00-07:00`, { speciesId });
  const there = await approved(student, `${year}-03-01T18:00:00Z`, { speciesId, ...OUTSIDE_AREAS });
  await approved(student, `${year}-04-01T18:00:00Z`, { speciesId });
  expect(await firstsOf(student)).toEqual([here.id, there.id]);
  expect(await firstsOf(teacher)).toEqual([beside.id]);
});

test('nothing sensitive, unnamed or outside a published area is a first', async () => {
  const { student, reviewer } = school;
  const area = await reviewer.addArea();
  const beaver = await reviewer.addSpecies();
  const duck = await reviewer.addSpecies({ commonName: 'Mallard', group: 'bird' });
  const bear = await reviewer.addSpecies({ commonName: 'Bear', sensitiveLocation: true });
  const [may, june] = [`${year}-05-01T18:00:00Z`, `${year}-06-01T18:00:00Z`];
  await approved(student, may, { speciesId: bear.id });
  await approved(student, may, { speciesId: null });
  await approved(student, may, { speciesId: beaver.id, ...OUTSIDE_AREAS });
  await approved(student, may, { speciesId: duck.id, evidence: ['nest'], publicConsent: false });
  await approved(student, june, { speciesId: duck.id });
  const first = await approved(student, june, { speciesId: beaver.id });
  expect(await firstsOf(student)).toEqual([first.id]);

  const hidden = await reviewer.save('species', { ...beaver, sensitiveLocation: true });
  expect(await firstsOf(student)).toEqual([]);
  await reviewer.save('species', { ...hidden, sensitiveLocation: false });
  expect(await firstsOf(student)).toEqual([first.id]);
  await reviewer.save('areas', { ...area, published: false });
  expect(await firstsOf(student)).toEqual([]);
});
