import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import sharp from 'sharp';

import {
  addArea,
  answer,
  button,
  checkAccess,
  chooseFile,
  expect,
  field,
  goOffline,
  listenToAudio,
  openTab,
  shown,
  syncBadge,
  test,
} from './support/fixtures';

const AT_HOME = {
  geolocation: { latitude: 47.6, longitude: -114.1, accuracy: 8 },
  permissions: ['geolocation', 'microphone'],
};
/** Inside the example area. */
const POND = { lat: 47.3525, lng: -114.3025 };
const DAY = new Date(Date.now() - 3 * 86_400_000).toISOString().slice(0, 10);
const NAME = 'Bullfrog (Lithobates catesbeianus)';
const NOTE = 'You found bullfrog eggs.';

const photoFromThePond = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: '#6b8f71' } })
    .jpeg()
    .withExif({
      IFD2: { DateTimeOriginal: `${DAY.replaceAll('-', ':')} 10:30:00` },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '47/1 21/1 9/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '114/1 18/1 9/1',
      },
    })
    .toBuffer();

const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();

async function record(page: Page) {
  await button(page, 'Record sound').click();
  await expect(shown(page, /^([2-9]|1\d) of 30 seconds/)).toBeVisible();
}

async function expectToPlay(page: Page) {
  const heard = await listenToAudio(page);
  await button(page, 'Play sound').click();
  await expect.poll(heard).toContainEqual(expect.stringMatching(/^started/));
}

async function exportArchive(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const files = unzipSync(await readFile(await (await download).path()));
  const table = /<location>(.*)<\/location>/.exec(strFromU8(files['meta.xml']))![1];
  const options = { header: true, skipEmptyLines: true };
  return {
    rows: Papa.parse(strFromU8(files[table]), options).data,
    text: [files['eml.xml'], files[table]].map((file) => strFromU8(file)).join('\n'),
  };
}

test("an unlisted frog's eggs reach the department from an offline report, and their place stays private", async ({
  deviceOf,
  server,
  student,
  reviewer,
}) => {
  const area = await addArea(reviewer);
  const phone = await deviceOf(student, AT_HOME);

  await test.step('the child reports it offline', async () => {
    await goOffline(phone);
    await button(phone, 'Report sighting').click();
    await chooseFile(phone, 'Choose photo', 'pond.jpg', await photoFromThePond());
    await expect(shown(phone, "Using the photo's time and place")).toBeVisible();
    await record(phone);
    await checkAccess(phone);
    await button(phone, 'Stop recording').click();
    await expect(button(phone, 'Play sound')).toBeVisible();
    await button(phone, 'More details (optional)').click();
    await choose(phone, 'Amphibian');
    await phone.getByRole('checkbox', { name: 'Eggs' }).click();
    await phone.getByRole('switch', { name: 'Show on student page' }).click();
    await expect(shown(phone, 'Place withheld')).toBeVisible();

    await phone.reload();
    await expectToPlay(phone);
    await button(phone, 'Remove sound').click();
    // Submit ends this take, and keeps it.
    await record(phone);
    await button(phone, 'Submit').click();
    await expect(syncBadge(phone)).toHaveText(/Pending 1/);
    await phone.context().setOffline(false);
    await expect(syncBadge(phone)).toHaveText(/Synced/);
  });
  const [sighting] = (await student.get('/sightings')).items;
  expect(sighting).toMatchObject({
    ...POND,
    areaId: area.id,
    evidence: ['eggs'],
    photoUrls: [expect.any(String)],
    soundUrl: expect.stringMatching(/\.mp3$/),
  });

  const desk = await deviceOf(reviewer);
  await test.step('a reviewer listens, names it and writes back', async () => {
    await openTab(desk, 'Review');
    await button(desk, 'Open sensitive reports').click();
    await button(desk, /^Unknown.* ×\s1/).click();
    await expectToPlay(desk);
    await button(desk, 'Not in the guide').click();
    await field(desk, 'Its name').fill(NAME);
    await answer(desk, 'Name it');
    await expect(button(desk, 'Retype its name')).toBeVisible();
    await button(desk, 'Approve with a note').click();
    await field(desk, 'Note').fill(NOTE);
    await answer(desk, 'Approve');
    await expect
      .poll(() => student.get(`/sightings/${sighting.id}`))
      .toMatchObject({ state: 'approved' });

    await phone.reload();
    await openTab(phone, 'My Sightings');
    await expect(shown(phone, NOTE).first()).toBeVisible();
  });

  await test.step('Results counts it', async () => {
    await desk.goto('/app/results');
    await expect(shown(desk, /Bullfrog/).first()).toBeVisible();
    await expect(shown(desk, /not a census/)).toBeVisible();
  });

  await desk.goto('/app/staff/export');
  await choose(desk, 'Darwin Core Archive');
  await field(desk, 'Title').fill('Streamside animals');
  await field(desk, 'Organization').fill('Example department');
  await field(desk, 'Contact e-mail address').fill('data@example.org');
  await choose(desk, 'CC BY 4.0');
  const shared = await exportArchive(desk);
  await choose(desk, /^Exact/);
  expect((await exportArchive(desk)).rows).toMatchObject([
    {
      scientificName: 'Lithobates catesbeianus',
      lifeStage: 'egg',
      decimalLatitude: String(POND.lat),
      decimalLongitude: String(POND.lng),
      dynamicProperties: expect.stringContaining('"soundRecorded":true'),
    },
  ]);

  await test.step('no public output has its place, day or files', async () => {
    const fetchText = async (path: string) => (await fetch(server.url + path)).text();
    const outputs = [await fetchText('/students'), await fetchText('/students.json'), shared.text];
    const secrets = ['47.35', '114.302', area.name, DAY, NOTE, '/media/'];
    for (const output of outputs) {
      expect(output).toContain('Bullfrog');
      expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
    }
    expect(shared.rows).toMatchObject([{ eventDate: DAY.slice(0, 7) }]);
    expect(JSON.stringify(await student.get('/guide'))).not.toMatch(/Bullfrog|47\.3525/);
    for (const url of [sighting.soundUrl, ...sighting.photoUrls]) {
      expect((await fetch(server.url + url)).status).toBe(401);
    }
  });
});
