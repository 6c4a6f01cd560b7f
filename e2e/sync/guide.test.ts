import { expect, test } from 'vitest';

import { noConnection } from '~/lib/api/ApiError';

import { square } from '../../backend/test/harness';
import { useTablet } from './useTablet';

const school = useTablet();
const download = () => school.tablet.device.guide.download.getState();
const storedFiles = () =>
  [...school.tablet.files.keys()].filter((name) => name.startsWith('guide/files/'));
const fetchedFiles = () =>
  [...school.tablet.sent('GET', '/media/'), ...school.tablet.sent('GET', '/guide/files/')].map(
    ({ path }) => path,
  );
const reaches = (state: string) => expect.poll(() => download().state).toBe(state);

/** Each has a range, a photo and its thumbnail. */
async function addSpecies(count: number) {
  const { reviewer } = school;
  const all: any[] = [];
  while (all.length < count) {
    const species = await reviewer.addSpecies({ rangePolygon: square(-115, 47, 1 + all.length) });
    await reviewer.save('media-assets', {
      speciesId: species.id,
      kind: 'photo',
      url: await reviewer.addPhoto(),
    });
    all.push(species);
  }
  return all;
}

test('thumbnails come first, and a dropped link and a kill cost no finished file', async () => {
  const { tablet } = school;
  await addSpecies(4);
  let allowed = 5;
  tablet.link = (request, send) =>
    request.wantsBytes && allowed-- <= 0 ? Promise.reject(noConnection()) : send();
  await tablet.sync();
  await expect.poll(download).toMatchObject({ state: 'waiting', filesDone: 5, filesTotal: 12 });
  expect(
    tablet.requests
      .filter(({ wantsBytes }) => wantsBytes)
      .slice(0, 4)
      .every(({ path }) => path.includes('thumb')),
  ).toBe(true);

  tablet.link = (_request, send) => send();
  tablet.requests = [];
  await tablet.start();
  await reaches('complete');
  expect(fetchedFiles()).toHaveLength(7);
});

test('an update fetches only what changed, and removes what was withdrawn', async () => {
  const { tablet, reviewer } = school;
  const [remaining, withdrawn] = await addSpecies(2);
  await tablet.sync();
  await expect.poll(storedFiles).toHaveLength(6);
  tablet.requests = [];
  await reviewer.save('species', { ...remaining, description: 'Rewritten.' });
  await reviewer.save('species', { ...withdrawn, published: false });
  await tablet.sync();
  await expect.poll(storedFiles).toHaveLength(3);
  expect(tablet.device.guide.store.getState().species).toMatchObject([
    { id: remaining.id, description: 'Rewritten.' },
  ]);
  expect(fetchedFiles()).toEqual([]);

  tablet.requests = [];
  await tablet.sync();
  expect(tablet.requests).toHaveLength(2);
});

test('a damaged file is not kept, a pause holds, and a full disk is named', async () => {
  const { tablet } = school;
  const { guide } = tablet.device;
  await addSpecies(1);
  guide.pause();
  await tablet.sync();
  await reaches('paused');
  expect(storedFiles()).toEqual([]);

  tablet.link = (request, send) =>
    request.wantsBytes ? Promise.resolve(new Uint8Array(3)) : send();
  await guide.resume();
  expect(download()).toMatchObject({
    state: 'failed',
    problem: '3 files of the guide could not be downloaded. The app will try again.',
  });
  expect(storedFiles()).toEqual([]);

  tablet.link = (_request, send) => send();
  tablet.isFull = true;
  await guide.resume();
  expect(download().problem).toContain('storage is full');
  tablet.isFull = false;
  await guide.resume();
  await reaches('complete');
});
