import { randomUUID } from 'node:crypto';

import { sightingSchema, syncPageSchema } from '@field-guide/core';
import { describe, expect, test } from 'vitest';

import { renewEpoch } from '../src/services/sources/serverState';
import { makePhoto, sightingFields } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();
const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
const resend = (record: any) => school.student.put(`/sightings/${record.id}`, record);

describe('sending twice', () => {
  test('a lost reply and a retry leave one sighting and one copy of the photo', async () => {
    const { student, server } = school;
    const photo = await makePhoto();
    const { url } = (await student.upload(photo)).body;
    const saved = await student.addSighting({ photoUrls: [url] });

    expect((await student.upload(photo)).body.url).toBe(url);
    expect((await resend(saved)).body).toEqual(sightingSchema.parse(saved));
    expect((await student.get('/sightings')).body.items).toHaveLength(1);
    expect(server.mediaFiles()).toHaveLength(1);
  });

  test('an edit made before the retry is what the one sighting holds', async () => {
    const { student } = school;
    await student.save('sightings', { ...(await student.addSighting()), count: 4 });
    expect((await student.get('/sightings')).body.items).toMatchObject([{ count: 4 }]);
  });

  test.each([
    ['approve', 'approved'],
    ['reject', 'rejected'],
  ])('a retry after "%s" succeeds and the decision stands', async (decision, state) => {
    const sighting = await school.student.addSighting();
    await school.reviewer.review(sighting, decision, { reason: 'Too blurry' });
    expect(await resend(sighting)).toMatchObject({ status: 200, body: { state } });
  });

  test('a late request undoes neither an edit nor a delete', async () => {
    const { student } = school;
    const first = await student.addSighting();
    const second = await student.save('sightings', { ...first, count: 2 });
    expect((await resend(first)).body.count).toBe(2);
    expect((await student.delete(`/sightings/${first.id}?edits=${first.edits}`)).body.count).toBe(
      2,
    );

    const deletion = (await student.remove('sightings', second)).body;
    expect(deletion).toEqual({
      id: first.id,
      edits: [...second.edits, expect.any(String)],
      deleted: true,
    });
    expect((await student.remove('sightings', second)).body).toEqual(deletion);
    expect((await resend(second)).status).toBe(410);
  });

  test('a delete that overtakes its record keeps it away', async () => {
    const record = { ...sightingFields(), id: randomUUID(), edits: [randomUUID()] };
    await school.student.remove('sightings', record);
    expect((await resend(record)).status).toBe(410);
  });

  test('of two devices, the one with more edits does not win in silence', async () => {
    const { student } = school;
    const base = await student.addSighting();
    const current = await student.save('sightings', { ...base, note: 'From the tablet' });
    const busier = {
      ...base,
      note: 'From the phone',
      edits: [...base.edits, randomUUID(), randomUUID()],
    };
    for (const answer of [await resend(busier), await student.remove('sightings', busier)]) {
      expect(answer).toMatchObject({ status: 409, body: { code: 'conflict', current } });
    }
  });

  test('an id belongs to one kind', async () => {
    const { student, reviewer } = school;
    const { id } = await student.addSighting();
    const species = await reviewer.addSpecies();
    for (const taken of [id, species.id]) {
      expect((await student.trySave('journal-entries', { id: taken, title: 'A' })).body.code).toBe(
        'id_taken',
      );
    }
    expect((await reviewer.trySave('species', { ...species, id })).body.code).toBe('id_taken');
  });
});

describe('what the server decides', () => {
  test('it sets the author, the area and the review fields itself', async () => {
    const { student, reviewer } = school;
    const area = await reviewer.addArea();
    const forged = { userId: reviewer.user.id, areaId: randomUUID(), reviewedBy: reviewer.user.id };
    const expected = { userId: student.user.id, areaId: area.id, reviewedBy: null };
    expect(await student.addSighting(forged)).toMatchObject(expected);
    expect((await student.trySave('sightings', sightingFields({ state: 'approved' }))).status).toBe(
      403,
    );
  });

  test.each([
    [{ count: 0 }, /from 1 to 999/],
    [{ count: 1000 }, /from 1 to 999/],
    [{ lat: 0, lng: 0 }, /outside the area/],
    [{ lat: null }, /Place a pin/],
    [{ observedAt: inMinutes(-367 * 24 * 60) }, /more than 1 year/],
    [{ note: 'n'.repeat(501) }, /at most 500/],
    [{ photoUrls: ['a', 'b', 'c', 'd'] }, /at most 3 photos/],
    [{ speciesId: randomUUID() }, /no longer in the guide/],
  ])('an invalid sighting is refused with its cause (%#)', async (changes, message) => {
    const answer = await school.student.trySave('sightings', sightingFields(changes));
    expect(answer).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(message) },
    });
  });

  test('"now" on a fast clock or in another zone is accepted; tomorrow is not', async () => {
    const send = (observedAt: string) =>
      school.student.trySave('sightings', sightingFields({ observedAt }));
    const now = new Date();
    const inTokyo = new Date(now.getTime() + 9 * 3_600_000).toISOString().replace('Z', '+09:00');
    expect((await send(inMinutes(5))).status).toBe(200);
    expect((await send(inTokyo)).body.observedAt).toBe(now.toISOString());
    expect((await send(inMinutes(24 * 60))).body.message).toMatch(/future/);
  });

  test('a record stays with the class that it was made in', async () => {
    const { student, teacher, schoolClass, server } = school;
    const nextTeacher = await server.signIn('teacher');
    const [next, neverJoined] = [await nextTeacher.addClass(), await nextTeacher.addClass()];
    const createdAt = server.now().toISOString();
    server.advance(60_000);
    await student.post('/me/class', { joinCode: next.joinCode });

    const late = await student.addSighting({ classId: schoolClass.id, createdAt });
    expect((await student.addSighting({ classId: neverJoined.id })).classId).toBeNull();
    await student.save('sightings', { ...late, classId: next.id });
    expect((await teacher.get('/sightings')).body.items).toMatchObject([{ id: late.id }]);
    expect((await nextTeacher.get('/sightings')).body.items).toEqual([]);
  });
});

describe('sync', () => {
  const sync = async (after = '') =>
    syncPageSchema.parse((await school.student.get(`/sync?after=${after}`)).body);
  const idsOf = (page: any) => page.items.map((item: any) => item.record.id);

  test('it brings reviews and deletions, and is tiny when nothing is new', async () => {
    const { student, reviewer } = school;
    const [kept, dropped] = [await student.addSighting(), await student.addSighting()];
    const first = await sync();
    await reviewer.approve(kept);
    const deletion = (await student.remove('sightings', dropped)).body;

    const second = await sync(first.cursor);
    expect(second.items.map((item) => item.record)).toEqual([
      expect.objectContaining({ state: 'approved' }),
      deletion,
    ]);
    const idle = await student.get(`/sync?after=${second.cursor}`);
    expect(idle.body.items).toEqual([]);
    expect(idle.bytes.length).toBeLessThan(500);
  });

  test('a sync that stops halfway deletes nothing and can go on', async () => {
    const { student } = school;
    for (let made = 0; made < 230; made++)
      await student.save('journal-entries', { title: 'Entry' });
    const half = await sync();
    expect(await student.listAll('/journal-entries')).toHaveLength(230);
    const rest = await sync(half.next!);
    expect(rest.next).toBeNull();
    expect(new Set([...idsOf(half), ...idsOf(rest)]).size).toBe(231);
  });

  test('a student who changes class gets the new one and its earlier trips', async () => {
    const { student, teacher } = school;
    const next = await teacher.addClass();
    const trip = await teacher.save('trips', { classId: next.id, date: '2027-05-04' });
    await student.addSighting();
    const before = await sync();

    await student.post('/me/class', { joinCode: next.joinCode });
    const after = await sync(before.cursor);
    expect([after.user.classId, idsOf(after)]).toEqual([next.id, [next.id, trip.id]]);
    await teacher.remove('trips', trip);
    expect((await sync(after.cursor)).items).toMatchObject([
      { kind: 'trips', record: { deleted: true } },
    ]);
  });

  test('a cursor from another epoch starts again', async () => {
    await school.student.addSighting();
    const before = await sync();
    renewEpoch(school.server.context.db);
    const after = await sync(before.cursor);
    expect(after.epoch).not.toBe(before.epoch);
    expect(after.items).toEqual(before.items);
  });
});
