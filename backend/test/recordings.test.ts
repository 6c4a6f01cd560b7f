import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import decodeMp3 from '@audio/decode-mp3';
import { playableUrlOf } from '@field-guide/core';
import { describe, expect, onTestFinished, test } from 'vitest';

import { convertStoredRecordings } from '../src/services/content/storedRecordings';
import { tone } from '../src/services/demo/tone';
import { exportGuide } from '../src/services/imports/guide/exportGuide';
import { mediaPath } from '../src/services/media/files';
import { convertRecording } from '../src/services/media/sound/convert';
import { evenLoudness, levelOf } from '../src/services/media/sound/loudness';
import { mixedToMono, type Sound } from '../src/services/media/sound/pcm';
import { fieldGuide, killedAtRename, scratchFolder } from './command';
import { Client, expectOk, startServer } from './harness';
import { FIRST_RELEASE } from './released/fixtures';
import { useSchool } from './useSchool';

const school = useSchool();

/** Half a second at 440 Hz, as each encoder writes it. */
const fixture = (name: string) => readFileSync(join(import.meta.dirname, 'fixtures/media', name));

const heard = async (mp3: Buffer) => mixedToMono(await decodeMp3(mp3));
const decibelsOf = (sound: Sound) => 20 * Math.log10(levelOf(sound));
const recordingsOf = async (client: Client) =>
  (await client.get('/guide')).body.changed['media-assets'].filter((each) => each.durationSec);

function pitchOf({ samples, sampleRate }: Sound): number {
  const middle = samples.subarray(0.2 * sampleRate, 0.4 * sampleRate);
  return middle.filter((sample, at) => sample >= 0 && middle[at - 1]! < 0).length / 0.2;
}

/** A field recorder's WAV: stereo, 24 bits, 96 kHz. */
function fieldWav(seconds: number, volume: number): Buffer {
  const samples = Buffer.alloc(seconds * 96_000 * 6);
  for (let at = 0; at < samples.length / 3; at++) {
    const value = volume * Math.sin((2 * Math.PI * 440 * (at >> 1)) / 96_000);
    samples.writeIntLE(Math.round(value * 0x7fffff), at * 3, 3);
  }
  const header = Buffer.from(tone(0));
  header.writeUInt32LE(samples.length + 36, 4);
  header.writeUInt16LE(2, 22);
  header.writeUInt32LE(96_000, 24);
  header.writeUInt32LE(96_000 * 6, 28);
  header.writeUInt16LE(6, 32);
  header.writeUInt16LE(24, 34);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

describe('taking a recording', () => {
  test.each([
    'aac.m4a',
    'android.m4a',
    'safari.m4a',
    'stream.aac',
    'alac-16.m4a',
    'alac-24.m4a',
    'opus.webm',
    'opus.ogg',
    'vorbis.ogg',
    'lossless.flac',
    'adpcm.wav',
    'mu-law.wav',
    'mac.aif',
    'layer-3.mp3',
  ])('%s becomes an MP3 of the same pitch and length, at the common loudness', async (name) => {
    const { url, durationSec } = expectOk(await school.reviewer.upload(fixture(name), 'a.bin'));
    const answer = await school.reviewer.get(playableUrlOf(url));
    const sound = await heard(answer.bytes);
    expect(answer.headers['content-type']).toBe('audio/mpeg');
    expect(Math.abs(durationSec - 0.5)).toBeLessThan(0.07);
    expect(Math.abs(pitchOf(sound) - 440)).toBeLessThanOrEqual(5);
    expect(Math.abs(decibelsOf(sound) + 20)).toBeLessThan(2);
  });

  test("a field recorder's 23 MB reaches devices as 0.3 MB, and only reviewers get the original", async () => {
    const { reviewer, student, server } = school;
    const original = fieldWav(40, 0.01);
    const speciesId = (await reviewer.addSpecies()).id;
    const { url } = expectOk(await reviewer.upload(original));
    const asset = await reviewer.save('media-assets', { speciesId, kind: 'nameSalish', url });
    const [{ file }] = await recordingsOf(student);
    const { bytes } = await student.get(file.url);
    expect(bytes.length).toBeLessThan(330_000);
    expect(Math.abs(decibelsOf(await heard(bytes)) + 20)).toBeLessThan(1);
    expect((await student.get(url)).bytes.equals(bytes)).toBe(true);
    expect((await reviewer.get(url)).bytes.equals(original)).toBe(true);
    await reviewer.remove('media-assets', asset);
    expect(server.mediaFiles()).toEqual([]);
  });

  test('a click does not keep a quiet voice quiet, and nothing clips', () => {
    const samples = Float32Array.from({ length: 80_000 }, (_, at) => 0.02 * Math.sin(at / 3));
    samples[40_000] = 1;
    const sound = { samples, sampleRate: 8000 };
    evenLoudness(sound);
    expect(decibelsOf(sound)).toBeCloseTo(-20, 0);
    expect(samples.every((sample) => Math.abs(sample) < 0.8)).toBe(true);
  });

  test('one that is cut off or too long is refused, and leaves no file', async () => {
    for (const name of ['aac.m4a', 'alac-24.m4a', 'opus.webm']) {
      const answer = await school.reviewer.upload(fixture(name).subarray(0, 200));
      expect(answer.body.code, name).toBe('media_damaged');
    }
    expect((await school.reviewer.upload(tone(1201))).body.message).toMatch(/most 20 minutes/);
    await expect(convertRecording(tone(31), 'wav', 30)).rejects.toThrow(/most 30 seconds/);
    expect(school.server.mediaFiles()).toEqual([]);
  });
});

test('the original and its copy come back from an export and from a backup', async () => {
  const { reviewer, server } = school;
  const original = fixture('alac-24.m4a');
  const speciesId = (await reviewer.addSpecies()).id;
  const { url } = expectOk(await reviewer.upload(original));
  await reviewer.save('media-assets', { speciesId, kind: 'nameKootenai', url });
  const [{ file }] = await recordingsOf(reviewer);
  const folder = scratchFolder();
  const backup = join(scratchFolder(), 'backup.zip');
  await exportGuide(server.context, folder);
  await fieldGuide(['backup', backup], { DATA_DIR: server.dataDir });

  for (const command of [
    ['import', folder],
    ['restore', backup],
  ]) {
    const DATA_DIR = join(scratchFolder(), 'data');
    expect(await fieldGuide(command, { DATA_DIR })).toMatchObject({ code: 0, errors: '' });
    const other = await startServer({ env: { DATA_DIR } });
    onTestFinished(() => other.close());
    const client = await other.signIn('reviewer', { email: reviewer.user.email });
    const [asset] = await client.listAll('/media-assets');
    expect((await client.get(asset.url)).bytes.equals(original)).toBe(true);
    // A restore holds recordings back until a reviewer resumes.
    expectOk(await client.put('/student-page', { paused: false }));
    const [entry] = await recordingsOf(client);
    expect(entry.file.sha256).toBe(file.sha256);
    expect((await client.get(entry.file.url)).bytes).toHaveLength(file.bytes);
  }
});

test("the first release's recordings are converted through a kill, and a broken one is kept", async () => {
  const DATA_DIR = scratchFolder();
  FIRST_RELEASE.unzip('data-folder.zip', DATA_DIR);
  const { token, answers } = FIRST_RELEASE.first('reviewer');
  const stored = answers['/media-assets'].items.filter(({ durationSec }) => durationSec);
  const mediaDir = join(DATA_DIR, 'media');
  const server = await FIRST_RELEASE.startOnItsDay({ DATA_DIR });
  onTestFinished(() => server.close());
  const reviewer = new Client(server, token);
  const { version } = (await reviewer.get('/guide')).body;
  writeFileSync(mediaPath({ mediaDir }, stored[0].url), 'not a sound');
  const originals = () => stored.map(({ url }) => readFileSync(mediaPath({ mediaDir }, url)));
  const before = originals();
  const copies = async () =>
    (await recordingsOf(reviewer)).filter(({ file }) => file.url.endsWith('.mp3'));

  const env = { ...process.env, DATA_DIR, PORT: '0', ...killedAtRename(3) };
  const command = join(import.meta.dirname, '../../dist/field-guide.js');
  const killed = spawn(process.execPath, [command, 'serve'], { env, stdio: 'ignore' });
  onTestFinished(() => void killed.kill());
  await once(killed, 'exit');
  expect(await copies()).toHaveLength(2);

  await convertStoredRecordings(server.context);
  expect(await copies()).toHaveLength((await recordingsOf(reviewer)).length - 1);
  for (const { file } of await copies()) {
    expect((await heard((await reviewer.get(file.url)).bytes)).sampleRate).toBe(44_100);
  }
  const { changed } = (await reviewer.get(`/guide?after=${version}`)).body;
  expect(changed['media-assets']).toEqual(expect.arrayContaining(await copies()));
  expect(originals()).toEqual(before);
  expect((await reviewer.get(playableUrlOf(stored[0].url))).bytes).toEqual(before[0]);
});
