import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { WORKER_LIMITS } from '../../src/workers/limits';
import { stopWorkers } from '../../src/workers/pool';
import { expectOk, square } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles } from './files';

const school = useSchool();

const POND = { 'pond.geojson': JSON.stringify(square(-114, 47, 1)) };
const WAIT = { timeout: 120_000, interval: 20 };

const sheetOf = (rows: number) =>
  [
    'group,commonName,scientificName,description,conservationStatus,climateSensitivity',
    ...Array.from({ length: rows }, (_, at) => `fish,Fish ${at},Piscis n${at},A fish.,LC,low`),
  ].join('\n');

const previewShape = async (files = POND) =>
  school.reviewer.post(`${await sendFiles(school.reviewer, files)}/shape?purpose=range`, {});

async function withLimits(limits: Partial<typeof WORKER_LIMITS>, work: () => Promise<void>) {
  const usual = { ...WORKER_LIMITS };
  await stopWorkers();
  Object.assign(WORKER_LIMITS, limits);
  await work().finally(() => Object.assign(WORKER_LIMITS, usual));
  await stopWorkers();
}

test('a file that needs too much memory is refused, and the next one is read', async () => {
  await withLimits({ memoryMb: 300 }, async () => {
    const points = '[0,0],[1,1],'.repeat(3_000_000);
    const huge = `{"type":"Polygon","coordinates":[[${points}[0,0]]]}`;
    const { status, body } = await previewShape({ 'pond.geojson': huge });
    expect([status, body.message]).toEqual([413, expect.stringContaining('300 MB of memory')]);
    expect(expectOk(await previewShape()).geometry).toEqual(square(-114, 47, 1));
  });
});

test('work past the time limit is refused', async () => {
  await withLimits({ minutes: 0.0001 }, async () => {
    const { status, body } = await previewShape();
    expect([status, body.message]).toEqual([413, expect.stringContaining('minutes')]);
  });
});

test('an import tells its progress, lets others write, and saves nothing once cancelled', async () => {
  const { reviewer, server, student } = school;
  const otherReviewer = await server.signIn('reviewer');
  const before = await reviewer.listAll('/species');
  const path = await sendFiles(reviewer, { 'species.csv': sheetOf(10_000) });
  const id = randomUUID();
  const importing = reviewer.post(`${path}/apply?job=${id}`, { publish: false });

  await vi.waitFor(async () => {
    const { progress } = expectOk(await reviewer.get(`/jobs/${id}`));
    expect(progress).toMatchObject({ step: 'checking', total: 10_000 });
  }, WAIT);
  expect((await student.addSighting()).state).toBe('submitted');
  expect(expectOk(await otherReviewer.delete(`/jobs/${id}`)).progress).toBeNull();
  expect(expectOk(await reviewer.delete(`/jobs/${id}`)).progress.step).toBe('checking');

  expect(await importing).toMatchObject({ status: 409, body: { code: 'cancelled' } });
  expect(await reviewer.listAll('/species')).toEqual(before);
  expect(expectOk(await reviewer.get(`/jobs/${id}`)).progress).toBeNull();
  expectOk(await previewShape());
});
