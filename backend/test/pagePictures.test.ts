import { basename } from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { expectOk, makePhoto } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

const publish = async (fields) => school.reviewer.approve(await school.student.addSighting(fields));
const page = async () => expectOk(await school.server.nobody.get('/students')) as string;
const picturesOn = (html: string) => [...html.matchAll(/ src="([^"]+)"/g)].map(([, url]) => url);
const fetchPicture = (name: string) => school.server.nobody.get(`/students/pictures/${name}`);
const thumbnailOf = (url: string) => `thumb-${basename(url)}`;

async function addPicture(fields) {
  const { url } = expectOk(await school.reviewer.upload(await makePhoto(800, 600)));
  return school.reviewer.save('media-assets', { kind: 'photo', url, ...fields });
}

test("a line has its species' first picture with its credit, and no other file is served", async () => {
  const { reviewer, student } = school;
  const beaver = await reviewer.addSpecies();
  const speciesId = beaver.id;
  const second = await addPicture({ speciesId, position: 10 });
  const first = await addPicture({ speciesId, position: 2, credit: 'The <b>department' });
  const track = await addPicture({ speciesId, kind: 'track' });
  const studentsPhoto = await student.addPhoto();
  await publish({ speciesId, photoUrls: [studentsPhoto] });
  await publish({ speciesId: null });

  const name = thumbnailOf(first.url);
  expect(picturesOn(await page())).toEqual([`/students/pictures/${name}`]);
  expect(await page()).toContain('American beaver: <bdi>The &#60;b&#62;department</bdi>');
  expect(await page()).not.toMatch(/<script|https?:|[\da-f]{8}-[\da-f]{4}/);
  expect(await sharp((await fetchPicture(name)).bytes).metadata()).toMatchObject({ width: 320 });

  const others = [second.url, track.url, studentsPhoto, await reviewer.addPhoto()];
  const refused = [
    ...others.map(thumbnailOf),
    ...[first.url, ...others].map((url) => basename(url)),
  ];
  for (const other of [...refused, `..%2Fmedia%2F${name}`]) {
    expect((await fetchPicture(other)).status, other).toBe(404);
  }

  await reviewer.put('/student-page', { paused: true });
  expect((await fetchPicture(name)).status).toBe(404);
  await reviewer.put('/student-page', { paused: false });

  await reviewer.remove('media-assets', first);
  expect((await fetchPicture(name)).status).toBe(404);
  expect((await fetchPicture(thumbnailOf(second.url))).status).toBe(200);

  await reviewer.save('species', { ...beaver, published: false });
  expect(picturesOn(await page())).toEqual([]);
  expect((await fetchPicture(thumbnailOf(second.url))).status).toBe(404);
});

test("the summary counts the page's lines in each of twelve local months", async () => {
  const { reviewer, server } = school;
  server.setTime('2027-11-10T18:00:00Z');
  const beaver = await reviewer.addSpecies();
  const osprey = await reviewer.addSpecies({
    group: 'bird',
    commonName: 'Osprey',
    scientificName: 'Pandion haliaetus',
    sensitiveLocation: true,
  });
  const months = async (query = '') =>
    expectOk(await server.nobody.get(`/students.json${query}`)).months;
  expect(await months()).toEqual([]);

  // The last evening of September in Montana.
  await publish({ speciesId: beaver.id, observedAt: '2027-10-01T03:00:00Z' });
  await publish({ speciesId: beaver.id, observedAt: '2026-11-15T18:00:00Z' });
  for (const speciesId of [beaver.id, beaver.id, osprey.id, null]) await publish({ speciesId });
  await publish({ speciesId: beaver.id, publicConsent: false });
  const mistake = await publish({ speciesId: osprey.id, observedAt: '2027-10-10T18:00:00Z' });
  await reviewer.review(mistake, 'withdraw');

  expect(await months()).toEqual([
    { month: '2027-09', sightings: 1, species: 1 },
    { month: '2027-10', sightings: 0, species: 0 },
    { month: '2027-11', sightings: 4, species: 2 },
  ]);
  expect(await months('?group=bird')).toEqual([{ month: '2027-11', sightings: 1, species: 1 }]);
  expect(await page()).toMatch(/September 2027<.*?width="25%".*?<span>1</s);
});
