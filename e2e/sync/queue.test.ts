import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';

import { expect, test } from 'vitest';

import { ApiError, timedOut } from '~/lib/api/ApiError';
import { httpClient } from '~/lib/api/httpClient';

import { sightingFields } from '../../backend/test/harness';
import type { Link } from './tablet';
import { useTablet } from './useTablet';

const school = useTablet();
const { onServer } = school;
const pass: Link = (_request, send) => send();
const loseRepliesTo =
  (method: string): Link =>
  async (request, send) => {
    const answer = await send();
    if (request.method !== method) return answer;
    school.tablet.setOnline(false);
    throw timedOut();
  };

/** A sighting that the server has saved, and that the tablet, now offline, thinks is unsent. */
async function reportAndLoseTheReply(photoCount = 0) {
  const { tablet } = school;
  tablet.link = loseRepliesTo('PUT');
  const { id } = await tablet.report({ note: 'first' }, photoCount);
  await tablet.syncIfDue();
  expect(tablet.view(id)!.sync).toBe('pending');
  tablet.link = pass;
  return id;
}

async function syncedSighting() {
  const { id } = await school.tablet.report({ note: 'first' });
  await school.tablet.syncIfDue();
  return school.tablet.view(id)!.record;
}

test('a lost reply leaves one sighting and one copy of each photo', async () => {
  const { tablet, server } = school;
  tablet.link = loseRepliesTo('POST');
  await tablet.report({}, 1);
  await tablet.syncIfDue();
  tablet.link = pass;
  await tablet.reconnect();
  await reportAndLoseTheReply(2);
  await tablet.reconnect();
  expect(await onServer()).toHaveLength(2);
  expect(server.mediaFiles()).toHaveLength(3);
  expect(tablet.session).toMatchObject({ pending: 0, failed: 0 });
});

test('an edit made before the retry is what the one sighting holds', async () => {
  const id = await reportAndLoseTheReply();
  await school.tablet.edit(id, { note: 'second' });
  await school.tablet.reconnect();
  expect(await onServer()).toMatchObject([{ id, note: 'second' }]);
});

test.each([
  ['approve', 'approved'],
  ['reject', 'rejected'],
])('a decision to %s before the retry stands, and nothing fails', async (decision, state) => {
  const id = await reportAndLoseTheReply();
  await school.reviewer.review((await onServer())[0], decision, { reason: 'Look again.' });
  await school.tablet.reconnect();
  expect(school.tablet.view(id)).toMatchObject({ sync: 'synced', record: { state } });
});

test('killed after any storage or network step, the app converges', async () => {
  const { tablet, server } = school;
  let steps = 0;
  for (let wasKilled = true; wasKilled;) {
    const id = randomUUID();
    const photoUrls = [await tablet.addPhoto(), await tablet.addPhoto()];
    let isSaved = false;
    tablet.stepsToLive = ++steps;
    const working = tablet
      .report({ photoUrls }, 0, id)
      .then(() => ((isSaved = true), tablet.syncIfDue()));
    wasKilled = await Promise.race([tablet.killed.then(() => true), working.then(() => false)]);
    await tablet.start();
    await tablet.sync();

    const copies = (await onServer()).filter((each) => each.id === id);
    expect(copies).toHaveLength(isSaved || tablet.view(id) ? 1 : 0);
    expect(tablet.session).toMatchObject({ pending: 0, failed: 0 });
  }
  expect(steps).toBeGreaterThan(10);
  expect(server.mediaFiles()).toHaveLength(2 * (await onServer()).length);
});

test('only the photo that failed is sent again, after 5 s, 30 s, 2 min, then every 10 min', async () => {
  const { tablet } = school;
  const photoUrls = [await tablet.addPhoto(), await tablet.addPhoto(), await tablet.addPhoto()];
  tablet.link = (request, send) =>
    request.upload?.name.includes(photoUrls[1].slice('local:'.length))
      ? Promise.reject(new ApiError(500, 'server_error', 'No.'))
      : send();
  const { id } = await tablet.report({ photoUrls });
  await tablet.syncIfDue();

  for (const [tries, seconds] of [5, 30, 120, 600, 600].entries()) {
    await tablet.wait(seconds * 1000 - 2500);
    expect(tablet.sent('POST', '/media')).toHaveLength(3 + tries);
    await tablet.wait(2600);
    expect(tablet.sent('POST', '/media')).toHaveLength(4 + tries);
    expect(tablet.view(id)!.sync).toBe('pending');
  }
  expect(await onServer()).toEqual([]);
  tablet.link = pass;
  await tablet.wait(600_000);
  expect((await onServer())[0].photoUrls).toHaveLength(3);
});

test('what is created and deleted offline never reaches the server', async () => {
  const { tablet } = school;
  tablet.setOnline(false);
  await tablet.device.records.remove('sightings', (await tablet.report({}, 1)).id);
  expect(tablet.session.pending).toBe(0);
  await tablet.reconnect();
  expect([
    ...tablet.sent('POST', '/media'),
    ...tablet.requests.filter(({ path }) => path.startsWith('/sightings')),
  ]).toEqual([]);
  expect([...tablet.files.keys()].filter((name) => name.includes('photos'))).toEqual([]);
});

test('two taps and two syncs at once send one record, once', async () => {
  const { tablet } = school;
  const [id, fields] = [randomUUID(), sightingFields()];
  await Promise.all([1, 2].map(() => tablet.device.records.save('sightings', id, fields)));
  await Promise.all([tablet.sync(), tablet.sync(), tablet.syncIfDue()]);
  expect(tablet.sent('PUT', '/sightings')).toHaveLength(1);
  expect(await onServer()).toHaveLength(1);
});

test.each([200, 403])('an HTML page with status %i counts as no connection', async (status) => {
  const { tablet } = school;
  const portal = createServer((_request, response) =>
    response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Log in</h1>'),
  );
  await new Promise<void>((resolve) => portal.listen(0, '127.0.0.1', resolve));
  const server = `http://127.0.0.1:${(portal.address() as any).port}`;
  for (const spoils of [() => true, (method: string) => method !== 'GET']) {
    tablet.link = (request, send) =>
      spoils(request.method) ? httpClient({ server }, request) : send();
    await tablet.report();
    await tablet.sync();
    expect(tablet.session.failed).toBe(0);
  }
  expect(tablet.session.pending).toBe(2);
  portal.close();
  tablet.link = pass;
  await tablet.sync();
  expect(await onServer()).toHaveLength(2);
});

test('a refused item shows why and can be mended, and the rest move on', async () => {
  const { tablet } = school;
  const { id } = await tablet.report({ speciesId: randomUUID() });
  await tablet.report();
  await tablet.syncIfDue();
  expect(tablet.view(id)).toMatchObject({
    sync: 'failed',
    problem: { message: expect.stringContaining('no longer in the guide') },
  });
  expect(await onServer()).toHaveLength(1);
  await tablet.edit(id, { speciesId: null });
  await tablet.syncIfDue();
  expect(await onServer()).toHaveLength(2);
});

test('a new device that syncs halfway deletes nothing, and later shows all', async () => {
  const { student, newTablet } = school;
  for (let made = 0; made < 205; made++) await student.addSighting();
  const second = await newTablet('other@example.org', { role: 'teacher' });
  second.link = (request, send) =>
    request.query?.after && request.path === '/sync' ? Promise.reject(timedOut()) : send();
  await second.signIn(student.user.email);
  expect(await onServer()).toHaveLength(205);
  second.link = pass;
  await second.sync();
  expect(second.session.records.sightings).toHaveLength(205);
});

test('a full disk fails the save aloud, and an unreadable value is set aside', async () => {
  const { tablet } = school;
  tablet.setOnline(false);
  const [damaged, sound] = [await tablet.report(), await tablet.report()];
  tablet.isFull = true;
  await expect(tablet.report()).rejects.toThrow('storage is full');
  tablet.isFull = false;

  tablet.values.set(
    [...tablet.values.keys()].find((key) => key.endsWith(damaged.id))!,
    '{"half of a rec',
  );
  await tablet.start();
  expect(tablet.session.records.sightings.map(({ record }) => record.id)).toEqual([sound.id]);
  expect(
    [...tablet.files.values()].some((bytes) => bytes.toString().endsWith('{"half of a rec')),
  ).toBe(true);
});

test.each(['edit', 'delete'])(
  'an offline %s loses to an approval, and the student is told',
  async (act) => {
    const { tablet, reviewer } = school;
    const sighting = await syncedSighting();
    tablet.setOnline(false);
    await (act === 'edit'
      ? tablet.edit(sighting.id, { note: 'mine' })
      : tablet.device.records.remove('sightings', sighting.id));
    await reviewer.approve(sighting);
    await tablet.reconnect();
    expect(await onServer()).toMatchObject([{ state: 'approved', note: 'first' }]);
    expect(tablet.view(sighting.id)).toMatchObject({
      sync: 'failed',
      problem: { code: 'approved' },
      record: { state: 'approved' },
      unsentVersion: act === 'edit' ? { note: 'mine' } : null,
    });
  },
);

test('only the version that the reviewer saw can be approved', async () => {
  const seen = await syncedSighting();
  await school.tablet.edit(seen.id, { note: 'newer' });
  await school.tablet.syncIfDue();
  expect(await school.reviewer.review(seen, 'approve')).toMatchObject({
    status: 409,
    body: { current: { note: 'newer' } },
  });
});

test('a late request undoes neither an edit nor a delete', async () => {
  const { tablet } = school;
  let late!: () => Promise<unknown>;
  tablet.link = (request, send) =>
    request.method === 'PUT' ? ((late = send), Promise.reject(timedOut())) : send();
  const { id } = await tablet.report({ note: 'old' });
  await tablet.syncIfDue();
  tablet.link = pass;
  await tablet.edit(id, { note: 'new' });
  await tablet.syncIfDue();
  await late();
  expect(await onServer()).toMatchObject([{ note: 'new' }]);
  await tablet.device.records.remove('sightings', id);
  await tablet.syncIfDue();
  await expect(late()).rejects.toMatchObject({ status: 410 });
  expect(await onServer()).toEqual([]);
});

test('of two devices that edit one record, the second keeps its text and chooses', async () => {
  const { tablet } = school;
  const { id } = await syncedSighting();
  const second = await school.newTablet();
  second.setOnline(false);
  for (const note of ['one', 'two', 'three']) await second.edit(id, { note });
  await tablet.edit(id, { note: 'from the first' });
  await tablet.syncIfDue();
  await second.reconnect();
  expect(second.view(id)).toMatchObject({
    sync: 'failed',
    record: { note: 'from the first' },
    unsentVersion: { note: 'three' },
  });
  await second.device.records.keepMine('sightings', id);
  await second.syncIfDue();
  expect(await onServer()).toMatchObject([{ note: 'three' }]);
});

test('a record whose photo file is gone is sent with the rest', async () => {
  const { tablet } = school;
  tablet.setOnline(false);
  await tablet.report({}, 2);
  tablet.files.delete([...tablet.files.keys()].find((name) => name.includes('/photos/'))!);
  await tablet.reconnect();
  expect((await onServer())[0].photoUrls).toHaveLength(1);
});

test('a photo that the server swept after 30 days is sent again', async () => {
  const { tablet, server } = school;
  tablet.link = (request, send) => (request.method === 'PUT' ? Promise.reject(timedOut()) : send());
  await tablet.report({}, 1);
  await tablet.syncIfDue();
  server.advance(31 * 86_400_000);
  await server.restart();
  await expect.poll(server.mediaFiles).toEqual([]);
  tablet.link = pass;
  await tablet.sync();
  expect((await onServer())[0].photoUrls).toHaveLength(1);
  expect(server.mediaFiles()).toHaveLength(1);
});

test('a run of taps is sent as one edit after a pause, even if a sync ends meanwhile', async () => {
  const { tablet, student } = school;
  const [id, speciesId] = [randomUUID(), randomUUID()];
  const tap = (tally: number) =>
    tablet.device.records.save('counts', id, {
      tripDate: '2027-05-04',
      tallies: { [speciesId]: tally },
    });
  tablet.link = async (request, send) => {
    if (request.path !== '/guide') return send();
    await expect.poll(() => tablet.sent('PUT', '/sightings')).toHaveLength(1);
    for (const tally of [1, 2, 3]) await tap(tally);
    tablet.link = pass;
    return send();
  };
  await tablet.report();
  await expect.poll(() => tablet.link).toBe(pass);
  await expect.poll(() => tablet.device.sync.store.getState().syncing).toBe(false);
  expect(await student.listAll('/counts')).toEqual([]);

  await tablet.wait(2000);
  expect(await student.listAll('/counts')).toMatchObject([
    { tallies: { [speciesId]: 3 }, edits: [expect.any(String)] },
  ]);
});

test('while one request hangs, what the server has accepted is saved within a second', async () => {
  const { tablet } = school;
  tablet.setOnline(false);
  const [slow, quick] = [await tablet.report(), await tablet.report({}, 1)];
  let isAnswered = false;
  tablet.link = async (request, send) => {
    if (request.path.endsWith(slow.id)) return new Promise(() => {});
    const answer = await send();
    isAnswered ||= request.path.endsWith(quick.id);
    return answer;
  };
  tablet.setOnline(true);
  await expect.poll(() => isAnswered).toBe(true);
  void tablet.wait(1000);
  await expect.poll(() => tablet.view(quick.id)!.sync).toBe('synced');

  tablet.link = pass;
  await tablet.start();
  await tablet.sync();
  expect(await onServer()).toHaveLength(2);
  expect(tablet.sent('POST', '/media')).toHaveLength(1);
});
