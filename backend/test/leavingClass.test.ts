import { localDate } from '@field-guide/core';
import { expect, test } from 'vitest';

import { expectOk } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

test('only what a removed student made while in the class joins it', async () => {
  const { server, teacher, student, schoolClass } = school;
  const classId = schoolClass.id;
  const before = server.now().toISOString();
  server.advance(60_000);
  expectOk(await teacher.delete(`/classes/${classId}/roster/${student.user.id}`));
  server.advance(60_000);
  const after = server.now().toISOString();
  const tally = { classId, tripDate: localDate(after, 'America/Denver'), tallies: {} };
  const classOf = async (saving: Promise<any>) => (await saving).classId;

  expect(await classOf(student.addSighting({ classId, createdAt: before }))).toBe(classId);
  expect(await classOf(student.addSighting({ classId, observedAt: before }))).toBe(classId);
  expect(await classOf(student.save('counts', { ...tally, createdAt: before }))).toBe(classId);

  const backdated = { classId, createdAt: after, observedAt: before };
  expect(await classOf(student.addSighting(backdated))).toBeNull();
  expect(await classOf(student.addSighting({ classId }))).toBeNull();
  expect(await classOf(student.save('counts', { ...tally, createdAt: after }))).toBeNull();
  expect(await classOf(student.save('counts', tally))).toBeNull();
});
