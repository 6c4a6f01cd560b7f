import { randomUUID } from 'node:crypto';

import type { DensityGrid } from '@field-guide/core';
import { expect, test, vi } from 'vitest';

import { ApiError, noConnection } from '~/lib/api/ApiError';
import { httpClient } from '~/lib/api/httpClient';

import { square } from '../../backend/test/harness';
import type { Link } from './tablet';
import { useTablet } from './useTablet';

const school = useTablet();
const download = () => school.tablet.device.guide.download.getState();
const reaches = (state: string) => expect.poll(() => download().state).toBe(state);
const clear: Link = (_request, send) => send();
const hang = () => new Promise<never>(() => {});

/** Publishes eight ranges, and spoils every request for the first few that the tablet asks for. */
async function spoilFirst(count: number, spoil: () => Promise<never>) {
  const { tablet, reviewer } = school;
  for (let size = 1; size <= 8; size++)
    await reviewer.addSpecies({ rangePolygon: square(-115, 47, size) });
  const spoiled = new Set<string>();
  tablet.link = ({ wantsBytes, path }, send) => {
    if (wantsBytes && spoiled.size < count) spoiled.add(path);
    return spoiled.has(path) ? spoil() : send();
  };
  await tablet.sync();
  await expect.poll(() => spoiled.size).toBe(count);
}

test('Pause and Resume get past files that hang', async () => {
  const { tablet } = school;
  await spoilFirst(3, hang);
  tablet.device.guide.pause();
  tablet.link = clear;
  void tablet.device.guide.resume();
  await reaches('complete');
});

test('files that hang are given up, so that the rest arrive', async () => {
  await spoilFirst(3, hang);
  await school.tablet.wait(31_000);
  await expect.poll(download).toMatchObject({ state: 'failed', filesDone: 5 });
});

test.each([
  ['a 500', new ApiError(500, 'internal', 'Something went wrong.')],
  ['a 404', new ApiError(404, 'not_found', 'That file was not found.')],
  ["a proxy's page", noConnection()],
])('a file that answers with %s holds up no other, and is tried again', async (_, error) => {
  const { tablet } = school;
  await spoilFirst(1, () => Promise.reject(error));
  await expect.poll(download).toMatchObject({ state: 'failed', filesDone: 7 });
  tablet.link = clear;
  await tablet.wait(31_000);
  await reaches('complete');
});

async function shownRecords() {
  const { guide } = school.tablet.device;
  const grid = await guide.readJson<DensityGrid>(guide.store.getState().species[0].densityFile!);
  return grid && grid.cells.reduce((sum, cell) => sum + cell[3], 0);
}

/** The tablet holds squares of two records, and the squares of three cannot be fetched. */
async function awaitNewSquares() {
  const { tablet, reviewer, student } = school;
  const species = await reviewer.addSpecies();
  const approveOne = async () =>
    reviewer.approve(await student.addSighting({ speciesId: species.id }));
  const sightings = [await approveOne(), await approveOne()];
  await tablet.sync();
  await tablet.device.guide.resume();
  const [oldFile] = [...tablet.files.keys()].filter((name) => name.startsWith('guide/files/'));
  tablet.link = (request, send) => (request.wantsBytes ? Promise.reject(noConnection()) : send());
  await approveOne();
  await tablet.sync();
  await tablet.device.guide.resume();
  return { species, sightings, oldFile };
}

test('old squares stay, through a restart, until the new ones are here', async () => {
  const { tablet } = school;
  const { oldFile } = await awaitNewSquares();
  await tablet.start();
  await tablet.device.guide.resume();
  expect(await shownRecords()).toBe(2);
  expect(download().state).toBe('failed');

  tablet.link = clear;
  await tablet.device.guide.resume();
  expect(await shownRecords()).toBe(3);
  await expect.poll(() => tablet.files.has(oldFile)).toBe(false);
});

test.each(['the species becomes sensitive', 'a record is withdrawn'])(
  'old squares go at once when %s',
  async (change) => {
    const { tablet, reviewer, student } = school;
    const { species, sightings, oldFile } = await awaitNewSquares();
    if (change.includes('sensitive')) {
      await reviewer.save('species', { ...species, sensitiveLocation: true });
      await reviewer.approve(await student.addSighting({ speciesId: species.id }));
    } else {
      for (const sighting of sightings) await reviewer.review(sighting, 'withdraw');
    }
    await tablet.sync();
    await expect.poll(() => tablet.files.has(oldFile)).toBe(false);
    expect(await shownRecords()).toBeNull();
  },
);

test("a phone's file is matched to its species, though React Native encodes its name", async () => {
  const { reviewer, server } = school;
  await reviewer.addSpecies({ commonName: 'River Otter' });
  const text = JSON.stringify(square(-115, 47, 1));
  // What React Native's FormData makes of a part that it streams from the disk.
  class PhoneFormData extends FormData {
    append(field: string, part: any) {
      if (typeof part === 'string') super.append(field, part);
      else super.append(field, new Blob([text]), encodeURIComponent(part.name));
    }
  }
  const path = `/imports/uploads/${randomUUID()}`;
  const upload = { uri: 'file:///picked', name: 'River Otter.geojson' };
  vi.stubGlobal('FormData', PhoneFormData);
  const caller = { server: server.url, token: reviewer.token };
  await httpClient(caller, { method: 'POST', path, upload }).finally(vi.unstubAllGlobals);
  const { body } = await reviewer.post(`${path}/plan`, { publish: false });
  expect(body.faultCount).toBe(0);
  expect(body.changes).toMatchObject([{ kind: 'species', name: 'River Otter' }]);
  expect(JSON.stringify(body)).not.toContain('%20');
});
