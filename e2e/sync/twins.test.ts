import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { oneSheetADay } from '../../backend/src/models/migrations/09-oneSheetADay';
import { storeRecord } from '../../backend/src/services/sources/records';
import type { Tablet } from './tablet';
import { useTablet } from './useTablet';

const school = useTablet();
const [beaver, mink, moose, activityId] = Array.from({ length: 4 }, () => randomUUID());
const tripDate = '2027-05-04';

const held = (tablet: Tablet, kind) => tablet.device.records.list(kind) as any[];

async function mark(tablet: Tablet, tallies: object, found: string[]) {
  const { records } = tablet.device;
  const idOf = (kind) => held(tablet, kind)[0]?.record.id ?? randomUUID();
  await records.save('counts', idOf('counts'), { tripDate, tallies } as any);
  await records.save('scavenger-lists', idOf('scavenger-lists'), { activityId, found });
}

async function expectEverywhere(tablets: Tablet[], tallies: object, found: string[]) {
  for (const tablet of [...tablets, ...tablets]) await tablet.reconnect();
  const { student } = school;
  const copies = [[await student.listAll('/counts'), await student.listAll('/scavenger-lists')]];
  for (const tablet of tablets) {
    const views = [held(tablet, 'counts'), held(tablet, 'scavenger-lists')];
    expect(views.flat().map(({ sync }) => sync)).toEqual(['synced', 'synced']);
    copies.push(views.map((list) => list.map(({ record }) => record)));
  }
  for (const [sheets, lists] of copies) {
    expect(sheets.map((sheet) => sheet.tallies)).toEqual([tallies]);
    expect(lists.map((list) => list.found.toSorted())).toEqual([found]);
  }
}

/** As a server that did not merge would have stored them. */
async function storeTwins() {
  const { server, student } = school;
  const sheet = await student.save('counts', { tripDate, tallies: { [beaver]: 2 } });
  const list = await student.save('scavenger-lists', { activityId, found: ['Feather'] });
  const tallies = { [beaver]: 2, [mink]: 1 };
  storeRecord(server.context.db, 'counts', { ...sheet, id: randomUUID(), tallies });
  storeRecord(server.context.db, 'scavenger-lists', { ...list, id: randomUUID(), found: ['Nest'] });
  return tallies;
}

test('two tablets make one sheet and one list, and later corrections on each hold', async () => {
  const tablets = [school.tablet, await school.newTablet()];
  for (const tablet of tablets) tablet.setOnline(false);
  await mark(tablets[0], { [beaver]: 2, [moose]: 99 }, ['Feather']);
  await mark(tablets[1], { [beaver]: 2, [mink]: 1 }, ['Nest']);
  await expectEverywhere(tablets, { [beaver]: 2, [mink]: 1, [moose]: 99 }, ['Feather', 'Nest']);

  for (const tablet of tablets) tablet.setOnline(false);
  await mark(tablets[0], { [beaver]: 2, [mink]: 1, [moose]: 9 }, ['Nest', 'Track']);
  await mark(tablets[1], { [beaver]: 1, [mink]: 1, [moose]: 99 }, ['Feather', 'Nest', 'Web']);
  const tallies = { [beaver]: 1, [mink]: 1, [moose]: 9 };
  await expectEverywhere(tablets, tallies, ['Nest', 'Track', 'Web']);
});

test('the server merges a second sheet, and a change to the one replaced still arrives', async () => {
  const { tablet, student } = school;
  await mark(tablet, { [beaver]: 2 }, ['Feather']);
  await tablet.sync();
  tablet.setOnline(false);
  await mark(tablet, { [beaver]: 2, [moose]: 1 }, ['Feather', 'Web']);
  await student.save('counts', { tripDate, tallies: { [beaver]: 2, [mink]: 1 } });
  await student.save('scavenger-lists', { activityId, found: ['Nest'] });
  expect(await student.listAll('/counts')).toHaveLength(1);
  const tallies = { [beaver]: 2, [mink]: 1, [moose]: 1 };
  await expectEverywhere([tablet], tallies, ['Feather', 'Nest', 'Web']);
});

test("a server's stored twins are merged by its upgrade, apart from others' sheets", async () => {
  const { server, student, teacher, schoolClass, tablet } = school;
  tablet.setOnline(false);
  const tallies = await storeTwins();
  await teacher.save('counts', { classId: schoolClass.id, tripDate, tallies: { [moose]: 3 } });
  oneSheetADay(server.context.db.$client);
  expect(await student.listAll('/counts')).toMatchObject([{ tallies }]);
  expect(await student.listAll('/scavenger-lists')).toMatchObject([{ found: { length: 2 } }]);
  expect(await teacher.listAll('/counts')).toHaveLength(2);
  await expectEverywhere([tablet], tallies, ['Feather', 'Nest']);
});

test("a device's stored twins are merged as it opens, with no signal", async () => {
  const { tablet } = school;
  tablet.setOnline(false);
  await mark(tablet, { [beaver]: 2 }, ['Feather']);
  const { records } = tablet.device;
  const tallies = { [beaver]: 2, [mink]: 1 };
  await records.save('counts', randomUUID(), { tripDate, tallies });
  await records.save('scavenger-lists', randomUUID(), { activityId, found: ['Nest'] });
  await tablet.start();
  await expect.poll(() => held(tablet, 'counts')).toMatchObject([{ record: { tallies } }]);
  await expectEverywhere([tablet], tallies, ['Feather', 'Nest']);
});

test('a sheet stays set aside when its author changes it or starts another', async () => {
  const { student, teacher } = school;
  const sheet = await student.save('counts', { tripDate, tallies: { [moose]: 99 } });
  await teacher.post(`/counts/${sheet.id}/set-aside`, { setAside: true });
  expect(await student.save('counts', { ...sheet, setAside: false })).toMatchObject({
    setAside: true,
  });
  expect(await student.save('counts', { tripDate, tallies: {} })).toMatchObject({ setAside: true });
});
