import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseBuffer } from 'music-metadata';
import { expect, test } from 'vitest';

import { findUsage } from '../src/services/derived/usage';
import { expectOk, makePhoto, makeRecording, sightingFields } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

const addClassmate = () =>
  school.server.signIn('student', { joinCode: school.schoolClass.joinCode });
const fixture = (name: string) => readFileSync(join(import.meta.dirname, 'fixtures/media', name));

/** A WAV whose INFO list names its maker. */
function taggedSound(artist: string): Buffer {
  const chunk = (id: string, body: Buffer) => {
    const length = Buffer.alloc(4);
    length.writeUInt32LE(body.length);
    return Buffer.concat([Buffer.from(id), length, body]);
  };
  const info = Buffer.concat([Buffer.from('INFO'), chunk('IART', Buffer.from(`${artist}\0`))]);
  return chunk(
    'RIFF',
    Buffer.concat([Buffer.from(makeRecording()).subarray(8), chunk('LIST', info)]),
  );
}

test('a sound is kept only as a bare MP3, counts against the quota, and goes with its report', async () => {
  const { student, server } = school;
  const original = taggedSound('At my house');
  expect((await parseBuffer(original)).common.artist).toBe('At my house');
  const used = () => findUsage(server.context.db, student.user.id)!.bytes;
  const before = used();

  const { url } = expectOk(await student.upload(original));
  expect(expectOk(await student.upload(original)).url).toBe(url);
  const { bytes, headers } = await student.get(url);
  expect(headers['content-type']).toBe('audio/mpeg');
  expect(bytes.includes('At my house')).toBe(false);
  expect(server.mediaFiles()).toHaveLength(1);
  expect(used() - before).toBe(bytes.length);

  const sighting = await student.save('sightings', sightingFields({ soundUrl: url }));
  await student.remove('sightings', sighting);
  expect(server.mediaFiles()).toEqual([]);
});

test('a sound is heard only by those who may read its report', async () => {
  const { student, teacher, reviewer } = school;
  const classmate = await addClassmate();
  const { url } = expectOk(await student.upload(fixture('opus.webm')));
  const statuses = () =>
    Promise.all(
      [student, teacher, reviewer, classmate].map(async (each) => (await each.get(url)).status),
    );
  const draft = await student.save('sightings', sightingFields({ soundUrl: url, state: 'draft' }));
  expect(await statuses()).toEqual([200, 404, 404, 404]);
  await student.save('sightings', { ...draft, state: 'submitted' });
  expect(await statuses()).toEqual([200, 200, 200, 404]);
});

test('a sound of 30 seconds can be sent again as it was stored, and a longer one leaves no file', async () => {
  const { student, server } = school;
  expect((await student.upload(makeRecording(30.2))).body.message).toMatch(/most 30 seconds/);
  expect(server.mediaFiles()).toEqual([]);
  const { url } = expectOk(await student.upload(makeRecording(30)));
  expectOk(await student.upload((await student.get(url)).bytes));
});

test("a sound, a photo and the guide's recordings cannot stand in for each other", async () => {
  const { student, reviewer } = school;
  const classmate = await addClassmate();
  const sound = expectOk(await student.upload(fixture('android.m4a'))).url;
  const photo = expectOk(await student.upload(await makePhoto())).url;
  const recording = expectOk(await reviewer.upload(makeRecording(31))).url;
  const report = (author, fields) => author.save('sightings', sightingFields(fields));
  await expect(report(student, { photoUrls: [sound] })).rejects.toThrow(/used as a photo/);
  await expect(report(student, { soundUrl: photo })).rejects.toThrow(/The sound must/);
  await expect(report(reviewer, { soundUrl: recording })).rejects.toThrow(/The sound must/);
  await expect(report(classmate, { soundUrl: sound })).rejects.toThrow(/does not have that file/);

  await report(student, { soundUrl: sound });
  const asset = { speciesId: (await reviewer.addSpecies()).id, kind: 'nameSalish' };
  const own = expectOk(await reviewer.upload(makeRecording(), 'a.wav', '/media?for=record')).url;
  await report(reviewer, { soundUrl: own });
  for (const url of [sound, own]) {
    expect((await reviewer.trySave('media-assets', { ...asset, url })).body.code).toBe(
      'media_missing',
    );
  }
});
