import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeEach, expect, test } from 'vitest';

import type { NameSlot, Speaker } from '~/db/names/take';
import { noConnection } from '~/lib/api/ApiError';

import { exportGuide } from '../../backend/src/services/imports/guide/exportGuide';
import { expectOk, makeRecording } from '../../backend/test/harness';
import type { Tablet } from './tablet';
import { useTablet } from './useTablet';

const SPEAKER: Speaker = {
  credit: 'Test speaker',
  consent: 'Agreed aloud',
  audience: 'everyone',
  months: [],
};

const school = useTablet();
let tablet: Tablet;
let beaver: { id: string };

beforeEach(async () => {
  beaver = await school.reviewer.addSpecies();
  tablet = await school.newTablet(school.reviewer.user.email, { role: 'reviewer' });
});

const takes = () => tablet.device.names().takes;
const soundsHere = () => [...tablet.files.keys()].filter((name) => name.includes('/photos/'));
const recordings = () => school.reviewer.listAll('/media-assets');
const stored = async (path: string) => expectOk(await school.reviewer.get(path));

async function record(subjectId = beaver.id, slot: NameSlot = 'nameSalish', more = {}) {
  const { bytes = makeRecording(), speaker = SPEAKER } = more as any;
  const uri = `data:audio/wav;base64,${bytes.toString('base64')}`;
  await takes().store({ subjectId, slot, title: 'Name' }, speaker, { uri, extension: 'wav' });
  return tablet.session.takes.find((take) => take.subjectId === subjectId && !take.isKept)!;
}

const keep = ({ id }, text = '', goesOnPage = true) =>
  takes().keep(id, text ? { text, was: '', goesOnPage } : null);

test('a take is stored before Keep, outlasts a failed second take, and is sent only once kept', async () => {
  const bytes = makeRecording();
  await record();
  await record(beaver.id, 'nameSalish', { bytes });
  tablet.isFull = true;
  await expect(record()).rejects.toMatchObject({ code: 'storage_full' });
  tablet.isFull = false;

  await tablet.start();
  await tablet.wait(48 * 3_600_000);
  await tablet.sync();
  expect(soundsHere()).toHaveLength(1);
  expect(await recordings()).toEqual([]);
  expect(tablet.status).toMatchObject({ badge: 'pending', pending: 1 });

  await keep(tablet.session.takes[0]);
  await tablet.syncIfDue();
  const [recording] = await recordings();
  expect(recording).toMatchObject({ ...SPEAKER, kind: 'nameSalish', speciesId: beaver.id });
  expect((await school.reviewer.get(recording.url)).bytes).toEqual(bytes);
  expect(tablet.status.badge).toBe('synced');
  expect(soundsHere()).toEqual([]);
});

test('kept takes wait through no signal, a kill and a sign-out, and a place gets both clips', async () => {
  const area = await school.reviewer.addArea();
  tablet.setOnline(false);
  await keep(await record(area.id, 'english'), 'Test bend');
  await keep(await record(area.id, 'salish'), 'zzqq');
  await tablet.device.accounts.signOut();
  await tablet.start();
  await tablet.reconnect();
  expect(tablet.status.others).toMatchObject([{ pending: 2, needs: 'signIn' }]);

  await tablet.signIn(school.reviewer.user.email, { role: 'reviewer' });
  await tablet.sync();
  expect((await recordings()).map(({ language }) => language).sort()).toEqual([
    'english',
    'salish',
  ]);
  expect(await stored(`/areas/${area.id}`)).toMatchObject({
    nameSalish: 'zzqq',
    translation: 'Test bend',
  });
  expect(tablet.status.badge).toBe('synced');
});

test('every reply can be lost, and the take still arrives once', async () => {
  const answered = new Set<string>();
  tablet.link = async (request, send) => {
    const answer = await send();
    if (request.method === 'GET' || answered.has(request.path)) return answer;
    answered.add(request.path);
    throw noConnection();
  };
  await keep(await record(), 'zzqq');
  await tablet.syncIfDue();
  expect(tablet.status.badge).toBe('pending');
  for (let tries = 0; tries < 3; tries++) await tablet.wait(600_000);

  expect(answered.size).toBe(3);
  expect(await recordings()).toMatchObject([{ edits: [expect.any(String)] }]);
  const species = await stored(`/species/${beaver.id}`);
  expect([species.nameSalish, species.edits.length]).toEqual(['zzqq', 2]);
  expect(tablet.status.badge).toBe('synced');
});

test('a kill at any step of sending loses nothing and doubles nothing', async () => {
  for (let steps = 1; steps <= 25; steps += 2) {
    tablet.setOnline(false);
    await keep(await record());
    tablet.stepsToLive = steps;
    await Promise.race([tablet.reconnect(), tablet.killed]);
    await tablet.start();
    await tablet.sync();
    expect(await recordings()).toHaveLength((steps + 1) / 2);
  }
  expect(tablet.status.badge).toBe('synced');
}, 30_000);

test("a spelling leaves other reviewers' changes, and waits for a choice if it clashes", async () => {
  const otter = await school.reviewer.addSpecies({ scientificName: 'Lontra canadensis' });
  tablet.setOnline(false);
  await keep(await record(), 'zzqq');
  await keep(await record(otter.id), 'qqzz');
  await school.reviewer.save('species', { ...beaver, description: 'Changed meanwhile' });
  await school.reviewer.save('species', { ...otter, nameSalish: 'xxvv' });
  await tablet.reconnect();

  expect(await stored(`/species/${beaver.id}`)).toMatchObject({
    nameSalish: 'zzqq',
    description: 'Changed meanwhile',
  });
  expect((await stored(`/species/${otter.id}`)).nameSalish).toBe('xxvv');
  const [clashed] = tablet.session.takes;
  expect(clashed).toMatchObject({ failed: true, isUploaded: true, theirSpelling: 'xxvv' });

  await takes().retry(clashed.id);
  await tablet.syncIfDue();
  expect((await stored(`/species/${otter.id}`)).nameSalish).toBe('qqzz');
  expect(await recordings()).toHaveLength(2);
});

test('students get neither a spelling that was held back, nor the consent that an export has', async () => {
  const speaker = { ...SPEAKER, audience: 'draft' };
  await keep(await record(beaver.id, 'nameSalish', { speaker }), 'zzqq', false);
  await keep(await record(beaver.id, 'nameKootenai'));
  await tablet.sync();

  const all = await recordings();
  expect(all.map(({ caption }) => caption).sort()).toEqual(['', 'zzqq']);
  const open = all.find(({ kind }) => kind === 'nameKootenai');
  const paths = ['/guide', '/guide?restricted=true', '/species', '/media-assets'];
  const answers = await Promise.all(
    [...paths, `/media-assets/${open.id}`].map(async (path) =>
      expectOk(await school.student.get(path)),
    ),
  );
  expect(JSON.stringify(answers)).toContain(SPEAKER.credit);
  expect(JSON.stringify(answers)).not.toMatch(/zzqq|Agreed aloud/);

  const folder = join(school.server.dataDir, 'exported');
  await exportGuide(school.server.context, folder);
  expect(readFileSync(join(folder, 'media.csv'), 'utf8')).toContain(SPEAKER.consent);
});

test('a refused take stays with its reason and its sound until it is discarded', async () => {
  const { reviewer, server } = school;
  const otter = await reviewer.addSpecies({ scientificName: 'Lontra canadensis' });
  const mink = await reviewer.addSpecies({ scientificName: 'Neogale vison' });
  tablet.setOnline(false);
  await keep(await record(otter.id));
  await keep(await record(mink.id));
  await keep(await record(beaver.id, 'nameSalish', { bytes: Buffer.from('not a sound') }));
  expectOk(await reviewer.remove('species', otter));
  expectOk(await reviewer.post(`/species/${mink.id}/merge`, { intoId: beaver.id }));
  await tablet.reconnect();
  await tablet.start();
  await tablet.sync();

  const refused = tablet.session.takes;
  expect(refused.map(({ problem }) => problem?.code).sort()).toEqual([
    'media_unsupported',
    'species_missing',
    'species_missing',
  ]);
  expect(tablet.status).toMatchObject({ badge: 'failed', failed: 3 });
  expect(server.mediaFiles()).toEqual([]);
  expect((await takes().fileOf(refused[0])).file!.size).toBeGreaterThan(0);

  for (const take of refused) await takes().discard(take);
  expect(tablet.status.badge).toBe('synced');
  expect(soundsHere()).toEqual([]);
});
