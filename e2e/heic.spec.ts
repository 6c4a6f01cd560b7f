import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  AT_THE_RIVER,
  button,
  chooseFile,
  expect,
  goOffline,
  shown,
  syncBadge,
  test,
} from './support/fixtures';

const HEIC = join(import.meta.dirname, '../backend/test/fixtures/media/red-and-blue.heic');

test("a student's HEIC photo is opened offline, and sent as a JPEG", async ({
  deviceOf,
  student,
}) => {
  const page = await deviceOf(student, AT_THE_RIVER);
  await goOffline(page);
  await button(page, 'Report sighting').click();
  await expect(shown(page, 'GPS within 8 m')).toBeVisible();
  await chooseFile(page, 'Choose photo', 'IMG_1.HEIC', readFileSync(HEIC));
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(syncBadge(page)).toHaveText(/Pending 1/);
  await page.context().setOffline(false);
  await expect(syncBadge(page)).toHaveText(/Synced/);
  expect((await student.get('/sightings')).items).toMatchObject([
    { photoUrls: [expect.stringMatching(/\.jpg$/)] },
  ]);
});
