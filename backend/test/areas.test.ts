import { placeNameClips } from '@field-guide/core';
import { expect, test } from 'vitest';

import { expectOk, makeRecording, square } from './harness';
import { sendFiles } from './imports/files';
import { useSchool } from './useSchool';

const school = useSchool();

async function addClip(areaId: string, caption: string, fields: object) {
  const { url } = expectOk(await school.reviewer.upload(makeRecording()));
  const clip = { areaId, kind: 'placeName', url, caption, ...fields };
  return school.reviewer.save('media-assets', clip);
}

async function heard(areaId: string) {
  const { changed } = expectOk(await school.student.get('/guide'));
  const clips: any[] = changed['media-assets'].filter((clip: any) => clip.areaId === areaId);
  return placeNameClips(clips).map(({ caption, language }) => `${caption} ${language}`);
}

async function importSheet(name: string, text: string) {
  const upload = await sendFiles(school.reviewer, { [name]: text });
  return expectOk(await school.reviewer.post(`${upload}/apply`, {}));
}

test.each([0, 1, 10])(
  'clips with only a position, from %i, play in order and keep their language when one is redone',
  async (first) => {
    const { id } = await school.reviewer.addArea();
    await addClip(id, 'B', { position: first + 1 });
    const salish = await addClip(id, 'A', { position: first });
    expect(await heard(id)).toEqual(['A salish', 'B english']);

    await school.reviewer.remove('media-assets', salish);
    expect(await heard(id)).toEqual(['B english']);
    await addClip(id, 'C', { position: first + 2, language: 'salish' });
    expect(await heard(id)).toEqual(['C salish', 'B english']);
  },
);

test('a save or a sheet with no language keeps it, and one that moves the clips reorders them', async () => {
  const { id } = await school.reviewer.addArea();
  const english = await addClip(id, 'B', { position: 0, language: 'english' });
  const salish = await addClip(id, 'A', { position: 1, language: 'salish' });
  await school.reviewer.save('media-assets', { ...salish, language: undefined });
  await importSheet('media.csv', `id,position,credit\n${english.id},0,Test credit`);
  expect(await heard(id)).toEqual(['A salish', 'B english']);

  await importSheet('media.csv', `id,position\n${english.id},3\n${salish.id},4`);
  expect(await heard(id)).toEqual(['B salish', 'A english']);
  await importSheet('media.csv', `id,language\n${english.id},English\n${salish.id},Salish`);
  expect(await heard(id)).toEqual(['A salish', 'B english']);
});

test('an area outside the service box can be kept as a draft, and not published', async () => {
  const { reviewer } = school;
  const [near, far] = [square(-114.35, 47.3, 0.1), square(114.35, 47.3, 0.1)];
  const draft = await reviewer.addArea({ polygon: far, published: false });
  const both = { type: 'MultiPolygon', coordinates: [near.coordinates, far.coordinates] };
  const message = expect.stringContaining('outside the region');
  for (const polygon of [far, both]) {
    const refused = await reviewer.trySave('areas', { ...draft, polygon, published: true });
    expect(refused).toMatchObject({ status: 400, body: { message } });
  }
  const { faults } = await importSheet('areas.csv', `id,published\n${draft.id},yes`);
  expect(faults).toMatchObject([{ row: 2, message }]);

  const overTheEdge = { ...draft, polygon: square(-115.05, 47.3, 0.1), published: true };
  expect((await reviewer.save('areas', overTheEdge)).published).toBe(true);
});
