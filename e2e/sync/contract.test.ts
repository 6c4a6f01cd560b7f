import { randomUUID } from 'node:crypto';

import {
  sightingWithBylineSchema,
  guideUpdateSchema,
  healthSchema,
  sightingSchema,
  signInSchema,
  syncPageSchema,
} from '@field-guide/core';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { httpClient } from '~/lib/api/httpClient';

import { appointReviewer } from '../../backend/src/services/accounts/users';
import {
  areaFields,
  makePhoto,
  makeRecording,
  sightingFields,
  speciesFields,
  square,
  startServer,
} from '../../backend/test/harness';
import { createStandIn } from '../../mobile/test/standIn/standIn';

const BACKENDS = {
  async 'the real server'() {
    const server = await startServer();
    const url = await server.listen();
    return {
      url,
      api: httpClient,
      codeFor: (email: string) => server.codeFor(email),
      appoint: (email: string) => appointReviewer(server.context, email),
      close: () => server.close(),
    };
  },
  'the stand-in': async () => ({ ...createStandIn(), url: '', close() {} }),
};

describe.each(Object.entries(BACKENDS))('%s', (_name, open) => {
  let backend, reviewer, teacher, student, schoolClass;

  function callerWith(token?: string) {
    const call = (method, path, more = {}): Promise<any> =>
      backend.api({ server: backend.url, token }, { method, path, ...more });
    const put = (kind, { id = randomUUID(), edits = [], ...fields }: any, added = [randomUUID()]) =>
      call('PUT', `/${kind}/${id}`, { body: { ...fields, edits: [...edits, ...added] } });
    return {
      call,
      put,
      get: (path, query?) => call('GET', path, { query }),
      upload: async (name: string, bytes): Promise<string> =>
        (await call('POST', '/media', { upload: { uri: '', name, file: new Blob([bytes]) } })).url,
      remove: (kind, { id, edits }) =>
        call('DELETE', `/${kind}/${id}`, { query: { edits: [...edits, randomUUID()].join() } }),
      post: (path, body?) => call('POST', path, { body }),
    };
  }

  async function verify(email: string, details) {
    await callerWith().post('/auth/code', { email });
    return callerWith().post('/auth/verify', {
      email,
      code: backend.codeFor(email),
      displayName: 'Tester',
      ...details,
    });
  }
  const signIn = async (email: string, details) =>
    callerWith(signInSchema.parse(await verify(email, details)).token);
  const refusal = (status: number, code: string) => expect.objectContaining({ status, code });
  const review = (sighting, body) =>
    reviewer.post(`/sightings/${sighting.id}/review`, { lastEdit: sighting.edits.at(-1), ...body });

  beforeEach(async () => {
    backend = await open();
    backend.appoint('reviewer@example.org');
    reviewer = await signIn('reviewer@example.org', { role: 'student' });
    teacher = await signIn('teacher@example.org', { role: 'teacher' });
    schoolClass = await teacher.put('classes', { name: 'Room 5' });
    student = await signIn('student@example.org', {
      role: 'student',
      joinCode: schoolClass.joinCode.toLowerCase(),
    });
  });
  afterEach(() => backend.close());

  test('signs people in and out by the same rules', async () => {
    expect(healthSchema.parse(await callerWith().get('/health')).demo).toBe(false);
    expect(await reviewer.get('/me')).toMatchObject({ role: 'reviewer' });
    await expect(verify('b@example.org', { role: 'reviewer' })).rejects.toEqual(
      refusal(403, 'not_appointed'),
    );
    await expect(verify('b@example.org', { role: 'student' })).rejects.toEqual(
      refusal(400, 'join_code_needed'),
    );
    await expect(verify('b@example.org', { role: 'student', joinCode: '!!!!!!' })).rejects.toThrow(
      'Class not found',
    );
    expect((await teacher.get(`/classes/${schoolClass.id}/roster`)).items).toEqual([
      { id: expect.any(String), displayName: 'Tester' },
    ]);
    await student.post('/auth/sign-out');
    await expect(student.get('/me')).rejects.toEqual(refusal(401, 'signed_out'));
  });

  test('compares edits, and keeps a deleted id deleted', async () => {
    const area = await reviewer.put('areas', areaFields());
    const first = sightingSchema.parse(await student.put('sightings', sightingFields()));
    expect(first).toMatchObject({ state: 'submitted', classId: schoolClass.id, areaId: area.id });
    const second = await student.put('sightings', { ...first, count: 2 });
    expect(await student.put('sightings', first, [])).toEqual(second);
    await expect(student.put('sightings', first)).rejects.toMatchObject({
      status: 409,
      code: 'conflict',
      current: second,
    });
    await expect(student.put('sightings', { ...second, count: 0 })).rejects.toThrow(
      'Count must be a whole number from 1 to 999.',
    );
    await expect(teacher.put('sightings', second)).rejects.toEqual(refusal(403, 'forbidden'));

    const edits = [...second.edits, randomUUID()];
    const deletion = await student.call('DELETE', `/sightings/${first.id}`, {
      query: { edits: edits.join() },
    });
    expect(deletion).toEqual({ id: first.id, edits, deleted: true });
    await expect(student.put('sightings', second)).rejects.toEqual(refusal(410, 'deleted'));
  });

  test('reviews, and tells the student through the sync', async () => {
    const sighting = await student.put('sightings', sightingFields());
    await student.put('sightings', sightingFields({ state: 'draft' }));
    const before = syncPageSchema.parse(await student.get('/sync'));
    expect(before.items.map(({ kind }) => kind)).toEqual(['classes', 'sightings', 'sightings']);
    expect(before.items[0].record.joinCode).toBeNull();

    const { items } = await reviewer.get('/sightings', { state: 'submitted' });
    expect(items.map((item) => sightingWithBylineSchema.parse(item).byline)).toEqual([
      { firstName: 'Tester', className: 'Room 5' },
    ]);
    await expect(review(sighting, { decision: 'reject', reason: 'no' })).rejects.toEqual(
      refusal(400, 'invalid'),
    );
    await review(sighting, { decision: 'approve' });
    await expect(student.put('sightings', sighting)).rejects.toEqual(refusal(409, 'approved'));
    expect((await student.get('/sync', { after: before.cursor })).items).toMatchObject([
      { record: { state: 'approved' } },
    ]);
  });

  test('stores a photo once, and wants it before the record that names it', async () => {
    const bytes = await makePhoto();
    const url = await student.upload('a.jpg', bytes);
    expect(await student.upload('a.jpg', bytes)).toBe(url);
    expect(Buffer.from(await student.call('GET', url, { wantsBytes: true }))).toEqual(bytes);
    await expect(
      student.put('sightings', sightingFields({ photoUrls: ['/media/gone.jpg'] })),
    ).rejects.toEqual(refusal(400, 'media_missing'));
  });

  test('refuses media and notes that do not suit their species, area or file', async () => {
    const bird = await reviewer.put('species', speciesFields({ group: 'bird' }));
    const area = await reviewer.put('areas', areaFields());
    const picture = await reviewer.upload('a.jpg', await makePhoto());
    const recording = await reviewer.upload('a.wav', makeRecording(1));
    const childsPhoto = await student.upload('b.jpg', await makePhoto());
    const addMedia = (changes) =>
      reviewer.put('media-assets', { speciesId: bird.id, kind: 'photo', url: picture, ...changes });

    for (const [changes, message] of [
      [{ kind: 'track' }, 'A track does not suit a bird.'],
      [{ speciesId: null, areaId: area.id }, 'A photo does not suit an area.'],
      [{ areaId: area.id }, 'A file belongs to one species or to one area.'],
      [{ speciesId: randomUUID() }, 'That species is not in the guide.'],
      [{ speciesId: null, areaId: randomUUID() }, 'That area is not in the guide.'],
      [{ kind: 'song' }, 'A song needs a recording, and this file is not one.'],
      [{ url: recording }, 'A photo needs an image, and this file is not one.'],
      [{ url: childsPhoto }, 'The server does not have that file. Upload it again.'],
    ]) {
      await expect(addMedia(changes)).rejects.toMatchObject({ status: 400, message });
    }
    const note = { speciesId: area.id, nation: 'salish', body: 'Test text.', approvedBy: 'Tester' };
    await expect(reviewer.put('cultural-notes', note)).rejects.toEqual(
      refusal(400, 'species_missing'),
    );

    expect(await addMedia({ kind: 'song', url: recording })).toMatchObject({ durationSec: 1 });
    await expect(reviewer.put('species', { ...bird, group: 'fish' })).rejects.toThrow(
      'A song does not suit a fish. Remove it before changing the group.',
    );
  });

  test('deletes a species with its media, unless it has sightings', async () => {
    const species = await reviewer.put('species', speciesFields());
    const url = await reviewer.upload('a.jpg', await makePhoto());
    await reviewer.put('media-assets', { speciesId: species.id, kind: 'track', url });
    const sighting = await student.put('sightings', sightingFields({ speciesId: species.id }));
    await expect(reviewer.remove('species', species)).rejects.toEqual(
      refusal(409, 'species_in_use'),
    );
    await student.remove('sightings', sighting);
    await reviewer.remove('species', species);
    expect((await reviewer.get('/media-assets')).items).toEqual([]);
  });

  test('keeps a location sensitive until a save says otherwise', async () => {
    const marked = await reviewer.put('species', speciesFields({ sensitiveLocation: true }));
    const saved = await reviewer.put('species', { ...marked, sensitiveLocation: undefined });
    expect(saved.sensitiveLocation).toBe(true);
    const cleared = await reviewer.put('species', { ...saved, sensitiveLocation: false });
    expect(cleared.sensitiveLocation).toBe(false);
  });

  test('gives devices the published guide, and nothing when it is unchanged', async () => {
    const range = square(-115, 47, 1);
    const { id } = await reviewer.put(
      'species',
      speciesFields({ conservationStatus: 'VU', rangePolygon: range }),
    );
    await reviewer.put('species', speciesFields({ published: false }));
    const guide = guideUpdateSchema.parse(await student.get('/guide'));
    expect(guide.changed.species).toMatchObject([{ id, sensitiveLocation: true }]);
    const file = await student.call('GET', guide.changed.species[0].rangeFile!.url, {
      wantsBytes: true,
    });
    expect(JSON.parse(Buffer.from(file).toString())).toEqual(range);
    expect(await student.get('/guide', { after: guide.version })).toBeUndefined();
    expect((await reviewer.get('/guide', { drafts: true })).changed.species).toHaveLength(2);
    await expect(student.put('species', speciesFields())).rejects.toEqual(
      refusal(403, 'forbidden'),
    );
  });
});

test.each([
  ['fail', { status: 500, isTemporary: true }],
  ['timeout', { code: 'timeout', isTemporary: true }],
  ['refuse', { status: 400, isTemporary: false }],
] as const)('the stand-in can be set to %s', async (trouble, expected) => {
  const standIn = createStandIn();
  standIn.setTrouble(trouble);
  await expect(
    standIn.api({ server: '' }, { method: 'GET', path: '/health' }),
  ).rejects.toMatchObject(expected);
});
