import { defineTask } from 'expo-task-manager';

import { files } from '~/lib/platform/files';

import { storedValues } from '../doubles/asyncStorage';
import { disk, File, Paths } from '../doubles/fileSystem';
import { sensors } from '../doubles/sensors';
import { createWorld, RIVER } from '../support/world';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
}));

afterEach(() => jest.useRealTimers());

const sighting = (fields = {}) => ({
  count: 1,
  observedAt: new Date().toISOString(),
  ...RIVER,
  ...fields,
});

async function queueOffline(world) {
  const device = await world.phoneOf(world.student);
  sensors.setConnected(false);
  const taken = new File(Paths.cache, 'taken.jpg');
  taken.write('the photo');
  const photo = await device.photos.add(taken.uri);
  await device.records.save('sightings', device.newId(), sighting({ photoUrls: [photo] }));
  return photo;
}

test('a queued photo shows and uploads after the folder moves and caches are emptied', async () => {
  const world = createWorld();
  const photo = await queueOffline(world);
  disk.moveContainer();
  const device = await world.launch();
  expect(await new File((await device.photos.open(photo))!.uri).text()).toBe('the photo');

  sensors.setConnected(true);
  await device.sync.now();
  const [url] = world.store.live('sightings')[0].photoUrls;
  expect(Buffer.from(world.store.files.get(url)!.bytes).toString()).toBe('the photo');
});

test('the background task sends the queue with no screen open', async () => {
  const world = createWorld();
  await queueOffline(world);
  await world.launch();
  sensors.isConnected = true;
  require('~/lib/platform/backgroundSync');
  expect(await jest.mocked(defineTask).mock.calls[0][1]({} as never)).toBe(1);
  expect(world.store.live('sightings')).toHaveLength(1);
});

test("a large guide and years of records stay within AsyncStorage's limits", async () => {
  const world = createWorld();
  for (let made = 0; made < 400; made++) {
    world.addSpecies({ description: 'x'.repeat(9000) });
    world.save('journal-entries', world.student, { title: 'Entry', body: 'x'.repeat(5000) });
  }
  await world.phoneOf(world.student);
  sensors.setConnected(false);
  const device = await world.launch();
  expect(device.guide.store.getState().species).toHaveLength(400);
  expect(device.records.list('journal-entries')).toHaveLength(400);
  expect([...storedValues.values()].join('').length).toBeLessThan(10_000);
});

test('a file is wholly old or wholly new, wherever a kill or a full disk stops its write', async () => {
  const found = new Set();
  for (let changes = 0; changes <= 4; changes++) {
    await files.write('folder/a.json', 'old text');
    disk.changesToLive = changes;
    await files.write('folder/a.json', 'new text').catch(() => {});
    disk.changesToLive = Infinity;
    found.add(await files.readText('folder/a.json'));
    expect(await files.list('folder')).toEqual(['folder/a.json']);
  }
  expect([...found]).toEqual(['old text', 'new text']);
  disk.isFull = true;
  await expect(files.write('folder/a.json', 'newest text')).rejects.toThrow();
  expect(await files.readText('folder/a.json')).toBe('new text');
});

test('a store of version 1 opens whole, and its queue is sent', async () => {
  // A sighting over a year old is refused, so it is the day on which the store was written.
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z'), advanceTimers: true });
  const world = createWorld();
  const fixture = require('../fixtures/store-1.json');
  for (const [key, text] of Object.entries<string>(fixture.values)) storedValues.set(key, text);
  for (const [name, text] of Object.entries<string>(fixture.files)) await files.write(name, text);
  sensors.isConnected = false;

  const device = await world.launch();
  expect(device.session.getState()).toMatchObject({
    user: { displayName: 'Student' },
    pending: 2,
    hasPin: true,
  });
  expect(
    device.records
      .list('sightings')
      .map(({ record, sync }) => [record.note, sync])
      .sort(),
  ).toEqual([
    ['queued', 'pending'],
    ['synced', 'synced'],
  ]);
  expect(device.guide.store.getState().species).toMatchObject([{ commonName: 'Beaver' }]);
  expect(device.screenState.get('form//entry/new')).toMatchObject({
    values: { title: 'Half written' },
  });
  expect(device.preferences.store.getState().theme).toBe('dark');

  sensors.setConnected(true);
  await device.sync.now();
  await world.signIn(device, world.student);
  expect(world.store.live('sightings')).toMatchObject([
    { note: 'queued', photoUrls: [expect.any(String)] },
  ]);
  expect(world.store.live('journal-entries')).toMatchObject([{ title: 'Queued entry' }]);
});

test('a store from a newer release is refused and left untouched', async () => {
  storedValues.set('version', '99').set('accounts', 'a format from the future');
  const before = [...storedValues];
  const device = await createWorld().launch();
  expect(device.startup.getState()).toMatchObject({
    ready: false,
    problem: expect.stringContaining('newer version'),
  });
  expect([...storedValues]).toEqual(before);
});
