import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { STORE_VERSION } from '~/db/storage/version';

import { sightingFields } from '../../backend/test/harness';
import type { Link } from './tablet';
import { useTablet } from './useTablet';

const school = useTablet();
const guide = () => school.tablet.device.guide.store.getState();
const names = () => guide().species.map(({ commonName }) => commonName);
const direct: Link = (_request, send) => send();

/** The real server, with its answers changed into those of another release. */
function otherRelease(changes: { guide?; sync?; record? }): Link {
  return async ({ path, method }, send) => {
    const answer: any = await send();
    if (path === '/guide' && answer) changes.guide?.(answer);
    if (path === '/sync') {
      for (const { record } of answer.items) changes.record?.(record);
      changes.sync?.(answer);
    }
    if (method === 'PUT') changes.record?.(answer);
    return answer;
  };
}

function rewriteFile(ending: string, change: (stored: any) => void) {
  const { files } = school.tablet;
  const name = [...files.keys()].find((each) => each.endsWith(ending))!;
  const stored = JSON.parse(files.get(name)!.toString());
  change(stored);
  files.set(name, Buffer.from(JSON.stringify(stored)));
}

function rewriteQueue(change: (stored: any) => void) {
  const { values } = school.tablet;
  for (const [key, text] of values) {
    if (!key.includes('/queue/')) continue;
    const stored = JSON.parse(text);
    change(stored);
    values.set(key, JSON.stringify(stored));
  }
}

/** Starts the app on a store that a release with other schemas left. */
async function updateApp() {
  for (const file of ['text.json', 'confirmed.json']) {
    rewriteFile(file, (stored) => (stored.schemas = 'those of the release before'));
  }
  await school.tablet.start();
  await school.tablet.syncIfDue();
}

test('unknown kinds and values in the guide are skipped, removals apply, and an update fetches the rest', async () => {
  const { tablet, reviewer } = school;
  const regrouped = await reviewer.addSpecies({ commonName: 'Regrouped' });
  const withdrawn = await reviewer.addSpecies({ commonName: 'Withdrawn' });
  const url = await reviewer.addPhoto();
  await reviewer.save('media-assets', { speciesId: regrouped.id, kind: 'photo', url });
  await tablet.sync();
  expect(guide()).toMatchObject({ needsNewerApp: false, media: [{ kind: 'photo' }] });

  tablet.link = otherRelease({
    guide({ changed }) {
      changed.weather = [{ id: 'a-forecast' }];
      for (const species of changed.species) {
        species.wingspanCm = 30;
        if (species.id === regrouped.id) species.group = 'insect';
      }
    },
  });
  await reviewer.save('species', { ...regrouped, description: 'Six legs.' });
  await reviewer.save('species', { ...withdrawn, published: false });
  await reviewer.addSpecies({ commonName: 'Added' });
  await tablet.sync();
  expect(names()).toEqual(['Added']);
  expect(guide()).toMatchObject({ needsNewerApp: true, media: [] });

  tablet.link = direct;
  await tablet.start();
  await tablet.sync();
  expect(guide()).toMatchObject({ needsNewerApp: true, species: [{ commonName: 'Added' }] });

  await updateApp();
  expect(names()).toEqual(['Added', 'Regrouped']);
  expect(guide()).toMatchObject({ needsNewerApp: false, media: [{ kind: 'photo' }] });
  tablet.requests = [];
  await tablet.sync();
  expect(tablet.sent('GET', '/guide')[0].query).toEqual({ after: guide().version });
});

test('unknown kinds and values in a sync hold up nothing, and an update shows the record again', async () => {
  const { tablet, student } = school;
  const flagged = await tablet.report({}, 1);
  await tablet.sync();
  const [stored] = await school.onServer();
  await student.save('sightings', { ...stored, note: 'Flagged' });

  tablet.link = otherRelease({
    sync(page) {
      page.user.role = 'elder';
      page.items.push({ kind: 'badges', record: { id: randomUUID(), edits: [randomUUID()] } });
    },
    record: (record) => record.id === flagged.id && (record.state = 'flagged'),
  });
  const { id } = await tablet.report();
  await tablet.sync();
  expect(tablet.view(id)!.sync).toBe('synced');
  expect(tablet.view(flagged.id)).toBeUndefined();
  expect(tablet.session).toMatchObject({ needsNewerApp: true, user: { role: 'student' } });
  await expect(tablet.device.records.save('sightings', flagged.id, flagged)).rejects.toThrow(
    'Update the app',
  );
  expect([...tablet.files.keys()].filter((name) => name.includes('/photos/'))).toHaveLength(1);

  tablet.link = direct;
  await updateApp();
  expect(tablet.view(flagged.id)!.record).toMatchObject({ note: 'Flagged', state: 'submitted' });
});

test('the message goes once the unknown things are deleted, and an unknown field raises none', async () => {
  const { tablet } = school;
  const badge = { id: randomUUID(), edits: [randomUUID()] };
  const sending = (record) =>
    otherRelease({ sync: ({ items }) => items.push({ kind: 'badges', record }) });
  tablet.link = sending(badge);
  await tablet.sync();
  expect(tablet.session.needsNewerApp).toBe(true);
  tablet.link = sending({ ...badge, deleted: true });
  await tablet.sync();
  expect(tablet.session.needsNewerApp).toBe(false);

  tablet.link = otherRelease({ record: (record) => (record.windKph = 12) });
  const { id } = await tablet.report();
  await tablet.sync();
  expect(tablet.view(id)!.sync).toBe('synced');
  expect(tablet.session.needsNewerApp).toBe(false);
});

test('an edit sends back the fields that the app does not know', async () => {
  const { tablet } = school;
  tablet.link = otherRelease({ record: (record) => (record.windKph = 12) });
  const { id } = await tablet.report();
  await tablet.sync();
  tablet.setOnline(false);
  await tablet.device.records.save('sightings', id, sightingFields({ count: 7 }));
  await tablet.start();
  await tablet.reconnect();
  expect(tablet.sent('PUT', '/sightings').at(-1)!.body).toMatchObject({ count: 7, windKph: 12 });
});

test('the queue is sent even when no sync can be read at all', async () => {
  const { tablet } = school;
  tablet.link = otherRelease({ sync: (page) => (page.items = 'elsewhere') });
  await tablet.report();
  await tablet.sync();
  expect(await school.onServer()).toHaveLength(1);
});

test("an older server's answers get the defaults", async () => {
  const { tablet, reviewer } = school;
  tablet.link = otherRelease({
    guide({ changed }) {
      delete changed['map-layers'];
      for (const species of changed.species) delete species.aliases;
    },
    record: (record) => delete record.photoUrls,
  });
  await reviewer.addSpecies();
  const { id } = await tablet.report();
  await tablet.sync();
  expect(guide()).toMatchObject({ needsNewerApp: false, layers: [], species: [{ aliases: [] }] });
  expect(tablet.view(id)).toMatchObject({ sync: 'synced', record: { photoUrls: [] } });
});

test('new fields and kinds show their defaults on an offline start, even with a full disk', async () => {
  const { tablet, reviewer } = school;
  await reviewer.addSpecies();
  await tablet.report();
  await tablet.sync();
  tablet.setOnline(false);
  await tablet.report();
  rewriteFile('text.json', ({ content }) => {
    delete content['map-layers'];
    delete content.species[0].aliases;
  });
  rewriteFile('confirmed.json', ({ items }) => {
    for (const { record } of Object.values<any>(items)) delete record.photoUrls;
  });
  rewriteQueue(({ record }) => delete record.photoUrls);

  tablet.isFull = true;
  await updateApp();
  expect(guide()).toMatchObject({ layers: [], species: [{ aliases: [] }] });
  expect(tablet.session.records.sightings).toMatchObject([
    { sync: 'pending', record: { photoUrls: [] } },
    { sync: 'synced', record: { photoUrls: [] } },
  ]);
});

test('a store of version 1 is migrated whole, wherever the app is killed', async () => {
  const { tablet } = school;
  tablet.link = otherRelease({ record: (record) => (record.windKph = 12) });
  const ids = [(await tablet.report()).id, (await tablet.report()).id];
  await tablet.sync();
  tablet.setOnline(false);
  for (const id of ids) await tablet.edit(id, { count: 7 });
  rewriteQueue(({ record }) => delete record.windKph);
  const versionOne = new Map(tablet.values).set('version', '1');

  let killsBeforeTheEnd = 0;
  for (let steps = 1; steps === killsBeforeTheEnd + 1; steps++) {
    for (const [key, text] of versionOne) tablet.values.set(key, text);
    void tablet.start();
    tablet.stepsToLive = steps;
    await tablet.killed;
    if (tablet.values.get('version') === '1') killsBeforeTheEnd++;

    await tablet.start();
    expect(tablet.values.get('version')).toBe(String(STORE_VERSION));
    const whole = { sync: 'pending', record: { count: 7, windKph: 12 } };
    expect(tablet.session.records.sightings).toMatchObject([whole, whole]);
  }
  expect(killsBeforeTheEnd).toBeGreaterThan(4);
});
