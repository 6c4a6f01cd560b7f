import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createBackup } from '../../backend/src/services/backup/create';
import { restoreBackup } from '../../backend/src/startup/restore';
import { makeRecording } from '../../backend/test/harness';
import type { Tablet } from './tablet';
import { useTablet } from './useTablet';

const school = useTablet();

async function reportSound(tablet: Tablet) {
  const uri = `data:audio/wav;base64,${Buffer.from(makeRecording()).toString('base64')}`;
  return tablet.report({ soundUrl: await tablet.device.photos.add(uri, 'wav') }, 1);
}

test('a sound waits offline through a restart, is resent after a restore, and goes with its report', async () => {
  const { tablet, server, student } = school;
  tablet.setOnline(false);
  const first = await reportSound(tablet);
  await tablet.start();
  await tablet.reconnect();
  expect(await school.onServer()).toMatchObject([{ soundUrl: expect.stringMatching(/\.mp3$/) }]);
  const backup = join(server.dataDir, 'backup.zip');
  await createBackup(server.context.db.$client, server.dataDir, backup);
  const second = await reportSound(tablet);
  await tablet.syncIfDue();

  await server.stop();
  await restoreBackup(server.context.settings, backup, true);
  await server.start();
  expect(server.mediaFiles()).toHaveLength(2);
  await expect.poll(() => tablet.sync().then(() => tablet.session.user)).toBeNull();
  await tablet.signIn(student.user.email);
  const reviewer = await server.signIn('reviewer');
  const restored = await reviewer.listAll('/sightings');
  const heard = await Promise.all(restored.map(({ soundUrl }) => reviewer.get(soundUrl)));
  expect(heard.map(({ headers }) => headers['content-type'])).toEqual(['audio/mpeg', 'audio/mpeg']);

  for (const { id } of [first, second]) await tablet.device.records.remove('sightings', id);
  await tablet.sync();
  expect(server.mediaFiles()).toEqual([]);
  expect(await tablet.device.photos.open(second.soundUrl!)).toBeNull();
});
