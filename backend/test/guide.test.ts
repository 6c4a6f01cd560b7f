import { randomUUID } from 'node:crypto';

import { ACTIVITY_KINDS, guideUpdateSchema } from '@field-guide/core';
import { describe, expect, test } from 'vitest';

import { deleteContent } from '../src/services/content/write';
import { sha256 } from '../src/services/hash';
import { transact } from '../src/services/sources/transaction';
import { makeRecording, OUTSIDE_AREAS, square } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

async function guide(after = '') {
  const { body } = await school.student.get(`/guide?after=${after}`);
  expect(guideUpdateSchema.parse(body)).toEqual(body);
  return body;
}

async function speciesWithEverything() {
  const { reviewer } = school;
  const species = await reviewer.addSpecies({ rangePolygon: square(-115, 47, 1) });
  const speciesId = species.id;
  const photo = await reviewer.save('media-assets', {
    speciesId,
    kind: 'photo',
    url: await reviewer.addPhoto(),
  });
  const noteFields = {
    speciesId,
    nation: 'salish',
    body: 'Test note text.',
    approvedBy: 'Test approver',
  };
  return { species, photo, note: await reviewer.save('cultural-notes', noteFields) };
}

describe('updates', () => {
  test('an empty server has the six activities, and a restart keeps their edits', async () => {
    const { reviewer, server } = school;
    const { species, activities } = (await guide()).changed;
    expect([species, activities.map((activity: any) => activity.kind)]).toEqual([
      [],
      ACTIVITY_KINDS,
    ]);
    const [first] = (await reviewer.get('/activities')).body.items;
    await reviewer.save('activities', { ...first, title: 'Edited' });
    await server.restart();
    expect((await guide()).changed.activities[0].title).toBe('Edited');
  });

  test('it answers 304 until something that students see changes', async () => {
    const { student, reviewer, server } = school;
    const { body, headers } = await student.get('/guide');
    await reviewer.addSpecies({ published: false });
    await server.restart();
    expect((await student.get(`/guide?after=${body.version}`)).status).toBe(304);
    expect((await student.get('/guide', { 'if-none-match': headers.etag })).status).toBe(304);
    expect((await reviewer.get('/guide?drafts=true')).body.changed.species).toHaveLength(1);
  });

  test("an edit to one species' text sends that species alone", async () => {
    const { species } = await speciesWithEverything();
    await school.reviewer.addSpecies();
    const before = await guide();
    await school.reviewer.save('species', { ...species, description: 'Flat tail. '.repeat(200) });

    const update = await guide(before.version);
    const { rangeFile } = before.changed.species.find(({ id }: any) => id === species.id);
    expect(Object.values(update.changed).flat()).toMatchObject([{ id: species.id, rangeFile }]);
    expect(update.full).toBe(false);
    expect(JSON.stringify(update).length).toBeLessThan(10_000);
  });

  test('every file matches its hash and size', async () => {
    const { species } = await speciesWithEverything();
    const geometry = { type: 'MultiPoint', coordinates: [[-114, 47]] };
    await school.reviewer.save('map-layers', {
      name: 'Towns',
      kind: 'place',
      geometry,
      labels: ['Tëst'],
    });
    await school.reviewer.approve(await school.student.addSighting({ speciesId: species.id }));
    const { changed } = await guide();
    const [{ rangeFile, densityFile }] = changed.species;
    const [{ file, thumbnail }] = changed['media-assets'];
    for (const ref of [
      rangeFile,
      densityFile,
      file,
      thumbnail,
      changed['map-layers'][0].shapeFile,
    ]) {
      const { bytes } = await school.student.get(ref.url);
      expect({ url: ref.url, sha256: sha256(bytes), bytes: bytes.length }).toEqual(ref);
    }
  });

  test('an unpublished species leaves with its media and notes, and returns with them', async () => {
    const { reviewer, student } = school;
    const { species, photo, note } = await speciesWithEverything();
    const before = await guide();
    const draft = await reviewer.save('species', { ...species, published: false });

    const update = await guide(before.version);
    expect(update.removed.sort()).toEqual([species.id, photo.id, note.id].sort());
    for (const url of [
      photo.url,
      before.changed.species[0].rangeFile.url,
      `/cultural-notes/${note.id}`,
    ]) {
      expect((await student.get(url)).status).toBe(404);
    }
    await reviewer.save('species', { ...draft, published: true });
    expect(Object.values((await guide(update.version)).changed).flat()).toHaveLength(3);
  });

  test('a deleted species takes its media and notes off the server', async () => {
    const { reviewer, server } = school;
    const { species, note } = await speciesWithEverything();
    const before = await guide();
    await reviewer.remove('species', species);
    expect((await guide(before.version)).removed).toHaveLength(3);
    await server.restart();
    expect([server.mediaFiles(), server.databaseHolds(note.body)]).toEqual([[], false]);
  });

  test('new settings reach devices in a whole guide', async () => {
    const { version } = await guide();
    await school.server.restart({ TIME_ZONE: 'America/Chicago' });
    expect(await guide(version)).toMatchObject({
      full: true,
      settings: { timeZone: 'America/Chicago' },
    });
  });
});

describe('authoring', () => {
  test('two reviewers cannot overwrite each other', async () => {
    const { reviewer, server } = school;
    const species = await reviewer.addSpecies({ rangePolygon: square(-115, 47, 1) });
    const current = await reviewer.save('species', { ...species, description: 'First' });
    const late = await (await server.signIn('reviewer')).trySave('species', species);
    expect(late).toMatchObject({ status: 409, body: { current } });
  });

  test('a species with sightings cannot be deleted, and takes reports while unpublished', async () => {
    const { reviewer, student } = school;
    const species = await reviewer.addSpecies({ published: false });
    await student.addSighting({ speciesId: species.id });
    expect((await reviewer.remove('species', species)).body.code).toBe('species_in_use');
  });

  test('media must suit the group, the file and a later change of group', async () => {
    const { reviewer } = school;
    const [species, area] = [await reviewer.addSpecies(), await reviewer.addArea()];
    const image = await reviewer.addPhoto();
    const sound = (await reviewer.upload(makeRecording(2))).body.url;
    const add = async (kind: string, url: string, more = {}) =>
      (await reviewer.trySave('media-assets', { speciesId: species.id, kind, url, ...more })).body;

    expect((await add('song', sound)).message).toBe('A song does not suit a mammal.');
    expect((await add('track', sound)).message).toMatch(/needs an image/);
    expect((await add('sound', image)).message).toMatch(/needs a recording/);
    expect((await add('photo', image, { areaId: area.id })).message).toMatch(
      /one species or to one area/,
    );
    expect((await add('photo', image, { speciesId: randomUUID() })).code).toBe('species_missing');
    expect(
      (await add('placeName', sound, { speciesId: null, areaId: area.id, durationSec: 9 }))
        .durationSec,
    ).toBe(2);
    await add('track', image);
    expect((await reviewer.trySave('species', { ...species, group: 'bird' })).body.message).toMatch(
      /track does not suit a bird/,
    );
  });

  test('a change that is rolled back loses no file', async () => {
    const { context } = school.server;
    const { species, photo } = await speciesWithEverything();
    const failing = () => {
      deleteContent(context, 'species', species.id);
      throw new Error('A later row is bad');
    };
    expect(() => transact(context, failing)).toThrow('A later row is bad');
    expect((await school.student.get(photo.url)).status).toBe(200);
  });
});

describe('density and species seen', () => {
  async function approvedInArea(fields = {}) {
    const { reviewer, student } = school;
    const species = await reviewer.addSpecies(fields);
    return {
      species,
      area: await reviewer.addArea(),
      sighting: await reviewer.approve(await student.addSighting({ speciesId: species.id })),
    };
  }

  async function shown() {
    const { species, areas } = (await guide()).changed;
    const url = species[0]?.densityFile?.url;
    return {
      url,
      cells: url && (await school.student.get(url)).body.cells.map((cell) => cell.slice(0, 4)),
      seen: areas[0].speciesSeen,
    };
  }

  test('they count approved sightings only, until one is taken down', async () => {
    const { reviewer, student } = school;
    const { species, sighting } = await approvedInArea();
    const speciesId = species.id;
    await student.addSighting({ speciesId });
    await reviewer.approve(
      await student.addSighting({ speciesId, publicConsent: false, ...OUTSIDE_AREAS }),
    );
    const outside = [-114.1, 47.7, 0.02, 1];
    expect(await shown()).toMatchObject({
      cells: [[-114.32, 47.34, 0.02, 1], outside],
      seen: [speciesId],
    });

    await reviewer.review(sighting, 'withdraw');
    await reviewer.review(sighting, 'withdraw');
    expect(await shown()).toMatchObject({ cells: [outside], seen: [] });
  });

  test("an area's list follows its shape, and a line that loses its area loses its fine square", async () => {
    const { reviewer } = school;
    const { species, area } = await approvedInArea();
    const before = await shown();
    expect(before).toMatchObject({ cells: [[-114.32, 47.34, 0.02, 1]], seen: [species.id] });

    const moved = await reviewer.save('areas', { ...area, polygon: square(-114, 47, 0.1) });
    expect(await shown()).toMatchObject({ cells: [[-114.4, 47.2, 0.2, 1]], seen: [] });

    await reviewer.save('areas', { ...moved, polygon: area.polygon });
    expect(await shown()).toEqual(before);
  });

  test('a sensitive species is in no area list or fine cell', async () => {
    await approvedInArea({ conservationStatus: 'VU' });
    expect(await shown()).toMatchObject({ cells: [[-114.4, 47.2, 0.2, 1]], seen: [] });
  });

  test.each([
    [{ sensitiveLocation: true }, [[-114.4, 47.2, 0.2, 1]]],
    [{ published: false }, undefined],
  ])(
    'area lists and density cells follow %j at once, and the finer grid is gone',
    async (change, cells) => {
      const { species } = await approvedInArea();
      const before = await shown();
      await school.reviewer.save('species', { ...species, ...change });
      expect((await school.student.get(before.url)).status).toBe(404);
      expect(await shown()).toMatchObject({ cells, seen: [] });
    },
  );
});
