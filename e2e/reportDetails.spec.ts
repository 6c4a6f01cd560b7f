import sharp from 'sharp';

import { button, chooseFile, expect, goOffline, shown, syncBadge, test } from './support/fixtures';

const AT_HOME = {
  geolocation: { latitude: 47.6, longitude: -114.1, accuracy: 8 },
  permissions: ['geolocation'],
  viewport: { width: 360, height: 640 },
};
const DAY = new Date(Date.now() - 3 * 86_400_000).toISOString().slice(0, 10);
const TAKEN_AT_THE_RIVER = {
  IFD2: { DateTimeOriginal: `${DAY.replaceAll('-', ':')} 10:30:00`, OffsetTimeOriginal: '-06:00' },
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '47/1 21/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '114/1 18/1 0/1',
  },
};

const picture = (background: string) =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } }).jpeg();

test("a report made offline at home has its photo's time and place, and what was found", async ({
  deviceOf,
  student,
}) => {
  const page = await deviceOf(student, AT_HOME);
  const chip = (name: string) => page.getByRole('checkbox', { name, exact: true });
  const choice = (name: string) => page.getByRole('radio', { name, exact: true });
  await goOffline(page);
  await button(page, 'Report sighting').click();
  await expect(shown(page, 'GPS within 8 m')).toBeVisible();

  await chooseFile(page, 'Choose photo', 'bare.jpg', await picture('red').toBuffer());
  await expect(shown(page, 'Did you see the animal here and now?')).toBeVisible();
  const atTheRiver = await picture('blue').withExif(TAKEN_AT_THE_RIVER).toBuffer();
  await chooseFile(page, 'Choose photo', 'river.jpg', atTheRiver);
  await expect(shown(page, "Using the photo's time and place")).toBeVisible();
  await expect(shown(page, 'here and now?')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(shown(page, 'GPS within 8 m')).toBeVisible();
  await button(page, "Use the photo's").click();
  await expect(shown(page, "From the photo's GPS")).toBeVisible();

  await button(page, 'More details (optional)').click();
  await choice('Amphibian').click();
  await expect(chip('Track')).toBeHidden();
  await page.getByLabel('Your guess').fill('Bullfrog');
  await chip('Eggs').click();
  await chip('Heard').click();
  await page.getByRole('switch', { name: 'Show on student page' }).click();
  await expect(shown(page, 'Place withheld')).toBeVisible();

  await page.getByLabel('Water temperature').fill('59');
  await choice('°C').click();
  await expect(shown(page, 'Give a water temperature from -2 °C to 45 °C')).toBeVisible();
  await choice('°F').click();
  await button(page, 'Submit').click();
  await expect(syncBadge(page)).toHaveText(/Pending 1/);
  await page.context().setOffline(false);
  await expect(syncBadge(page)).toHaveText(/Synced/);
  expect((await student.get('/sightings')).items).toMatchObject([
    {
      observedAt: `${DAY}T16:30:00.000Z`,
      lat: 47.35,
      lng: -114.3,
      accuracyM: null,
      placeFromPhoto: true,
      group: 'amphibian',
      guess: 'Bullfrog',
      evidence: ['heard', 'eggs'],
      waterTempC: 15,
      agreedLine: { day: false, point: false },
    },
  ]);

  await shown(page, 'Unknown ×').click();
  for (const fact of ['Eggs', 'Guess: Bullfrog', 'Water: 59 °F (15 °C)', "From the photo's GPS"]) {
    await expect(shown(page, fact)).toBeVisible();
  }
});
