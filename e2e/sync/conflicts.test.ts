import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { useTablet } from './useTablet';

const school = useTablet();
const { onServer } = school;

async function reject(reason: string) {
  const [sighting] = await onServer();
  await school.reviewer.review(sighting, 'reject', { reason });
}

/** A sighting that both tablets hold. The second is then offline. */
async function onTwoTablets(fields = {}, photoCount = 0) {
  const { id } = await school.tablet.report(fields, photoCount);
  await school.tablet.syncIfDue();
  const second = await school.newTablet();
  await second.sync();
  second.setOnline(false);
  return { id, first: school.tablet, second };
}

test('an offline edit waits until its author has read a rejection that came meanwhile', async () => {
  const { id, second } = await onTwoTablets();
  await second.edit(id, { note: 'offline' });
  await reject('Check the count.');
  await second.reconnect();
  expect(await onServer()).toMatchObject([{ state: 'rejected', rejectReason: 'Check the count.' }]);
  expect(second.view(id)).toMatchObject({
    sync: 'failed',
    problem: { message: expect.stringContaining('Check the count.') },
    unsentVersion: { note: 'offline' },
  });

  await second.device.records.keepMine('sightings', id);
  await second.syncIfDue();
  expect(await onServer()).toMatchObject([{ state: 'submitted', note: 'offline' }]);

  await reject('Check the place.');
  await second.sync();
  second.setOnline(false);
  for (const note of ['read it', 'mended']) await second.edit(id, { note });
  await second.reconnect();
  expect(await onServer()).toMatchObject([{ state: 'submitted', note: 'mended' }]);
});

test('keeping a draft of a sighting that was submitted elsewhere submits nothing', async () => {
  const { id, first, second } = await onTwoTablets({ state: 'draft' });
  await second.edit(id, { note: 'private', state: 'draft' });
  await first.edit(id, { note: 'for staff' });
  await first.syncIfDue();
  await second.reconnect();
  await second.device.records.keepMine('sightings', id);
  await second.syncIfDue();
  const states = (await onServer()).map(({ note, state }) => `${note}: ${state}`);
  expect(states.sort()).toEqual(['for staff: submitted', 'private: draft']);
});

test('keeping my version of a class leaves the fields that only the other device changed', async () => {
  const { id } = school.schoolClass;
  const first = await school.newTablet(school.teacher.user.email, { role: 'teacher' });
  const second = await school.newTablet(school.teacher.user.email, { role: 'teacher' });
  const change = ({ device: { records } }: typeof first, changes: object) =>
    records.save('classes', id, { ...records.get('classes', id)!.record, ...changes });
  const activityIds = [randomUUID()];
  second.setOnline(false);
  await change(second, { name: 'Renamed offline' });
  await change(first, { name: 'Renamed online', activityIds });
  await first.syncIfDue();
  await second.reconnect();
  await second.device.records.keepMine('classes', id);
  await second.syncIfDue();
  const { body } = await school.teacher.get(`/classes/${id}`);
  expect(body).toMatchObject({ name: 'Renamed offline', activityIds });
});

test('saved as new, a sighting keeps the photo that another tablet took', async () => {
  const { id, first, second } = await onTwoTablets({}, 1);
  await second.edit(id, { note: 'offline' });
  await first.device.records.remove('sightings', id);
  await first.syncIfDue();
  await second.reconnect();
  await second.device.records.saveAsNew('sightings', id);
  await second.syncIfDue();
  expect(await onServer()).toMatchObject([{ note: 'offline', photoUrls: [expect.any(String)] }]);
});
