import { describe, expect, test } from 'vitest';

import { useSchool } from './useSchool';

const school = useSchool();

describe('people', () => {
  test('a reviewer appoints another, who need not have signed in, and finds them', async () => {
    const { reviewer, server } = school;
    const email = 'biologist@example.org';
    await reviewer.post('/users', { email: 'Biologist@example.org' });
    expect((await server.signIn('teacher', { email })).user.role).toBe('reviewer');
    expect((await reviewer.get('/users?q=BIOLOG')).body.items).toMatchObject([{ email }]);
    expect((await reviewer.get('/users?q=%25')).body.items).toEqual([]);
  });

  test('the last reviewer stays', async () => {
    const { reviewer, teacher } = school;
    const url = `/users/${reviewer.user.id}`;
    const tries = [
      reviewer.patch(url, { role: 'teacher' }),
      reviewer.delete(url),
      reviewer.delete('/me'),
    ];
    for (const answer of await Promise.all(tries)) expect(answer.body.code).toBe('last_reviewer');

    await reviewer.patch(`/users/${teacher.user.id}`, { role: 'reviewer' });
    expect((await reviewer.patch(url, { role: 'teacher' })).status).toBe(200);
    expect((await reviewer.get('/users')).status).toBe(403);
  });

  test('a reviewer signs a person out everywhere', async () => {
    const { reviewer, student, server } = school;
    const second = await server.signIn('student', { email: student.user.email });
    await reviewer.post(`/users/${student.user.id}/sign-out`);
    for (const device of [student, second]) expect((await device.get('/me')).status).toBe(401);
  });

  test('a deleted person leaves no record, photo or trace in the guide', async () => {
    const { reviewer, student, server } = school;
    const speciesId = (await reviewer.addSpecies()).id;
    await reviewer.approve(
      await student.addSighting({ speciesId, photoUrls: [await student.addPhoto()] }),
    );
    await student.save('journal-entries', { title: 'A private thought' });
    await student.addPhoto();

    await student.delete('/me');
    expect((await reviewer.get('/sightings')).body.items).toEqual([]);
    expect((await reviewer.get('/guide')).body.changed.species[0].densityFile).toBeNull();
    expect(server.mediaFiles()).toEqual([]);
    await server.restart();
    for (const text of ['A private thought', 'StudentA'])
      expect(server.databaseHolds(text)).toBe(false);
  });

  test("a deleted reviewer's files stay in the guide, for the others to edit", async () => {
    const { reviewer, student, server } = school;
    const leaver = await server.signIn('reviewer');
    const speciesId = (await leaver.addSpecies()).id;
    const asset = await leaver.save('media-assets', {
      speciesId,
      kind: 'photo',
      url: await leaver.addPhoto(),
    });
    await reviewer.delete(`/users/${leaver.user.id}`);
    await reviewer.save('media-assets', { ...asset, caption: 'Flat tail' });
    expect((await student.get(asset.url)).status).toBe(200);
  });
});

describe('classes', () => {
  test('the roster holds no address, and a removed student keeps their records', async () => {
    const { teacher, student, schoolClass } = school;
    const roster = `/classes/${schoolClass.id}/roster`;
    await student.addSighting();
    expect((await teacher.get(roster)).body.items).toEqual([
      { id: student.user.id, displayName: 'StudentA' },
    ]);

    await teacher.delete(`${roster}/${student.user.id}`);
    expect((await teacher.get(roster)).body.items).toEqual([]);
    expect((await student.get('/me')).body.classId).toBeNull();
    expect((await student.get('/sightings')).body.items).toHaveLength(1);
  });

  test("a teacher cannot remove another class's student through their own roster", async () => {
    const { student, schoolClass, server } = school;
    const other = await server.signIn('teacher');
    await other.delete(`/classes/${(await other.addClass()).id}/roster/${student.user.id}`);
    expect((await student.get('/me')).body.classId).toBe(schoolClass.id);
  });

  test('a renewed join code ends the old one, adds no edit and never reaches students', async () => {
    const { teacher, student, schoolClass } = school;
    const renewed = (await teacher.post(`/classes/${schoolClass.id}/join-code`)).body;
    expect(renewed.edits).toEqual(schoolClass.edits);
    expect((await student.post('/me/class', { joinCode: schoolClass.joinCode })).status).toBe(404);
    expect((await teacher.save('classes', schoolClass)).joinCode).toBe(renewed.joinCode);
    for (const url of ['/sync', '/classes', `/classes/${schoolClass.id}`]) {
      const { bytes } = await student.get(url);
      expect([bytes.includes(schoolClass.name), bytes.includes(renewed.joinCode)]).toEqual([
        true,
        false,
      ]);
    }
  });

  test('a deleted class takes its trips and frees its students', async () => {
    const { teacher, student, schoolClass } = school;
    await teacher.save('trips', { classId: schoolClass.id, date: '2027-05-04' });
    await teacher.remove('classes', schoolClass);
    expect((await teacher.get('/trips')).body.items).toEqual([]);
    expect((await student.get('/me')).body.classId).toBeNull();
    expect((await student.post('/me/class', { joinCode: schoolClass.joinCode })).status).toBe(404);
  });

  test('counts are listed by class and trip date', async () => {
    const { teacher, student, schoolClass } = school;
    const { id } = await student.save('counts', { tripDate: '2027-05-04', tallies: {} });
    await student.save('counts', { tripDate: '2027-05-05', tallies: {} });
    const { body } = await teacher.get(`/counts?classId=${schoolClass.id}&tripDate=2027-05-04`);
    expect(body.items).toMatchObject([{ id }]);
  });
});
