import { afterEach, beforeEach, expect, test } from 'vitest';

import { startServer, type TestServer } from './harness';

let server: TestServer;
let school: Awaited<ReturnType<TestServer['school']>>;
beforeEach(async () => {
  server = await startServer();
  school = await server.school();
});
afterEach(() => server.close());

test("a class that was handed over outlasts its first teacher's account", async () => {
  const { reviewer, teacher, student, schoolClass } = school;
  const { id, name, joinCode } = schoolClass;
  const trip = await teacher.save('trips', { classId: id, date: '2027-05-04' });
  const sighting = await student.addSighting();
  const next = await server.signIn('teacher');
  const handTo = ({ user }: typeof next) =>
    reviewer.post(`/classes/${id}/teacher`, { email: user.email });
  const items = [{ id, name, students: 1, trips: 1 }];
  expect((await teacher.get('/me/classes')).body).toEqual({ items });

  expect((await handTo(student)).body.code).toBe('not_a_teacher');
  await handTo(next);
  expect((await teacher.get(`/sightings/${sighting.id}`)).status).toBe(404);
  await teacher.send('DELETE', '/me');
  expect((await teacher.get('/me')).status).toBe(401);
  expect((await reviewer.get(`/users/${next.user.id}/classes`)).body).toEqual({ items });
  expect((await next.get(`/classes/${id}`)).body.joinCode).toBe(joinCode);
  expect((await next.get(`/trips/${trip.id}`)).body.userId).toBe(next.user.id);
  expect((await next.get(`/sightings/${sighting.id}`)).status).toBe(200);
});

test("a student's address is not appointed", async () => {
  const { reviewer, student } = school;
  const answer = await reviewer.post('/users', { email: student.user.email });
  expect(answer).toMatchObject({ status: 409, body: { code: 'is_student' } });
  expect((await student.get('/me')).body.role).toBe('student');
});

test('a class code makes a student of a teacher who has no class, and of nobody else', async () => {
  const { id, joinCode } = school.schoolClass;
  const child = await server.signIn('teacher');
  const asStudent = async ({ user: { email } }: typeof child, details = {}) =>
    (await server.signIn('student', { email, ...details })).user;
  expect((await asStudent(child)).role).toBe('teacher');
  expect(await asStudent(child, { joinCode })).toMatchObject({ role: 'student', classId: id });
  expect((await asStudent(school.teacher, { joinCode })).role).toBe('teacher');
  expect((await asStudent(school.reviewer, { joinCode })).role).toBe('reviewer');
});

test.each(['Élo', 'élo', 'elo'])('searching for "%s" finds Élodie', async (typed) => {
  const { user } = await server.signIn('teacher', { displayName: 'Élodie' });
  const { body } = await school.reviewer.get(`/users?q=${encodeURIComponent(typed)}`);
  expect(body.items).toEqual([user]);
});
