import { randomUUID } from 'node:crypto';

import { sightingWithBylineSchema } from '@field-guide/core';
import { describe, expect, test } from 'vitest';

import { OUTSIDE_AREAS, square } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

describe('decisions', () => {
  test('acceptance 9: a rejection needs a reason, and an edit submits it again', async () => {
    const { student, reviewer } = school;
    const sighting = await student.addSighting();
    expect((await reviewer.review(sighting, 'reject', { reason: 'No' })).body.message).toMatch(
      /at least 5/,
    );
    await reviewer.review(sighting, 'reject', { reason: 'Too blurry' });

    const rejected = (await student.get(`/sightings/${sighting.id}`)).body;
    expect(rejected).toMatchObject({ state: 'rejected', rejectReason: 'Too blurry' });
    expect(await student.save('sightings', rejected)).toMatchObject({
      state: 'submitted',
      rejectReason: null,
    });
  });

  test('an approved sighting is read-only, and cannot be decided twice', async () => {
    const { student, reviewer } = school;
    const sighting = await student.addSighting();
    sightingWithBylineSchema.parse(await reviewer.approve(sighting));
    for (const answer of [
      await student.trySave('sightings', sighting),
      await student.remove('sightings', sighting),
    ]) {
      expect(answer).toMatchObject({ status: 409, body: { current: { state: 'approved' } } });
    }
    expect((await reviewer.review(sighting, 'reject', { reason: 'Too late' })).body.code).toBe(
      'not_submitted',
    );
  });

  test('only the version that was seen can be approved', async () => {
    const { student, reviewer } = school;
    const seen = await student.addSighting();
    await student.save('sightings', { ...seen, count: 9 });
    const { status, body } = await reviewer.review(seen, 'approve');
    expect([status, body.current.state, body.current.count]).toEqual([409, 'submitted', 9]);
    sightingWithBylineSchema.parse(body.current);
  });

  test('a name changed since the reviewer looked is not published', async () => {
    const { student, reviewer } = school;
    await student.addSighting();
    const [seen] = (await reviewer.get('/sightings?state=submitted')).body.items;
    await student.patch('/me', { displayName: 'Changed' });
    const { body } = await reviewer.review(seen, 'approve', { byline: seen.byline });
    expect(body).toMatchObject({
      code: 'byline_changed',
      current: { byline: { firstName: 'Changed' } },
    });
    await reviewer.approve(seen, { byline: body.current.byline });
  });

  test('a rename after approval leaves the byline as the reviewer saw it', async () => {
    const { student, teacher, reviewer, schoolClass } = school;
    await reviewer.approve(await student.addSighting());
    await student.patch('/me', { displayName: 'Changed' });
    await teacher.save('classes', { ...schoolClass, name: 'Changed' });
    await reviewer.addArea();
    const [{ byline }] = (await reviewer.get('/sightings')).body.items;
    expect(byline).toEqual({ firstName: 'StudentA', className: 'Room 5' });
  });

  test('a reviewer names an Unknown while approving, with a species that exists', async () => {
    const { student, reviewer } = school;
    const sighting = await student.addSighting();
    const speciesId = (await reviewer.addSpecies()).id;
    expect(
      (await reviewer.review(sighting, 'approve', { speciesId: randomUUID() })).body.code,
    ).toBe('species_missing');
    expect(await reviewer.approve(sighting, { speciesId })).toMatchObject({
      speciesId,
      edits: sighting.edits,
    });
  });
});

describe('lists', () => {
  test('the queue comes as it arrived and the feed newest first, each sighting once', async () => {
    const { student, teacher, reviewer } = school;
    const start = Date.now();
    const waiting: string[] = [];
    for (let made = 0; made < 120; made++) {
      const observedAt = new Date(start - (made % 7) * 60_000).toISOString();
      const sighting = await (made % 10 ? student : teacher).addSighting({ observedAt });
      if (made % 3 === 0) await reviewer.approve(sighting);
      else waiting.push(sighting.id);
    }
    const queue = await reviewer.listAll('/sightings?state=submitted');
    const feed = await teacher.listAll('/sightings');
    const times = (items: any[]) => items.map((item) => item.observedAt);
    expect([queue, feed].map((items) => new Set(items.map((item) => item.id)).size)).toEqual([
      80, 120,
    ]);
    expect(queue.map(({ id }) => id)).toEqual(waiting);
    expect(times(feed)).toEqual(times(feed).sort().reverse());
  });

  test('filters narrow it, and follow a species to another group', async () => {
    const { student, reviewer } = school;
    const [species, area] = [await reviewer.addSpecies(), await reviewer.addArea()];
    const { id } = await student.addSighting({ speciesId: species.id });
    await student.addSighting(OUTSIDE_AREAS);
    await reviewer.save('species', { ...species, group: 'bird' });
    for (const filter of [
      `speciesId=${species.id}`,
      `areaId=${area.id}`,
      'group=bird',
      `group=bird&areaId=${area.id}`,
    ]) {
      expect(await reviewer.listAll(`/sightings?${filter}`), filter).toMatchObject([{ id }]);
    }
    expect(await reviewer.listAll('/sightings?group=mammal')).toEqual([]);
  });
});

test("a sighting's area follows the areas as they are published, redrawn and deleted", async () => {
  const { student, reviewer } = school;
  await reviewer.approve(await student.addSighting());
  let { cursor } = (await student.get('/sync')).body;
  const syncedAreas = async () => {
    const { body } = await student.get(`/sync?after=${cursor}`);
    cursor = body.cursor;
    return body.items.map((item: any) => item.record.areaId);
  };

  const draft = await reviewer.addArea({ published: false });
  expect(await syncedAreas()).toEqual([]);
  const area = await reviewer.save('areas', { ...draft, published: true });
  expect(await syncedAreas()).toEqual([area.id]);
  const inner = await reviewer.addArea({ acres: 5 });
  expect(await syncedAreas()).toEqual([inner.id]);
  await reviewer.remove('areas', inner);
  expect(await syncedAreas()).toEqual([area.id]);
  await reviewer.save('areas', { ...area, polygon: square(-114, 47, 0.1) });
  expect(await syncedAreas()).toEqual([null]);
});
