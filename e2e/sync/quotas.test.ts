import { randomUUID } from 'node:crypto';

import { QUOTAS } from '@field-guide/core/quotas';
import { expect, test } from 'vitest';

import { noConnection } from '~/lib/api/ApiError';

import { confirm, fillStorage } from '../../backend/test/quotas';
import { useTablet } from './useTablet';

const school = useTablet();

test('work past a quota waits on the device, says why, and goes once there is room', async () => {
  const { tablet, server, reviewer, teacher } = school;
  fillStorage(server, teacher, QUOTAS.teacher.bytes);
  const { id } = await tablet.report({}, 1);
  await tablet.syncIfDue();
  expect(tablet.view(id)).toMatchObject({ sync: 'pending', problem: { code: 'quota' } });

  await confirm(reviewer, teacher);
  await tablet.wait(5000);
  expect(tablet.view(id)!.sync).toBe('synced');
  expect(await school.onServer()).toMatchObject([{ id, photoUrls: [expect.any(String)] }]);
});

test('deleting a sighting that never arrived removes its uploaded photo', async () => {
  const { tablet, server, student, teacher } = school;
  const others = await student.addPhoto();
  await teacher.delete(others);
  tablet.link = (request, send) =>
    request.method === 'PUT' ? Promise.reject(noConnection()) : send();
  const { id } = await tablet.report({}, 1);
  await tablet.syncIfDue();
  expect(server.mediaFiles()).toHaveLength(2);

  await tablet.device.records.remove('sightings', id);
  await tablet.reconnect();
  expect(server.mediaFiles().map((name) => `/media/${name}`)).toEqual([others]);
});

test('a record that can be saved no more can be deleted, even after a refused save', async () => {
  const { tablet, student } = school;
  const edits = Array.from({ length: 1999 }, () => randomUUID());
  const sighting = await student.addSighting({ edits });
  await tablet.reconnect();
  await tablet.report({ note: 'Once more' }, 0, sighting.id);
  await tablet.syncIfDue();
  expect(tablet.view(sighting.id)!.sync).toBe('failed');

  await tablet.device.records.remove('sightings', sighting.id);
  await tablet.syncIfDue();
  expect(tablet.view(sighting.id)).toBeUndefined();
  expect(await school.onServer()).toEqual([]);
});
