import type { Page } from '@playwright/test';

import {
  addArea,
  addMedia,
  addSpecies,
  button,
  checkAccess,
  expect,
  listenToAudio,
  openTab,
  picture,
  shown,
  square,
  test,
  tone,
} from './support/fixtures';

const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).last();

async function listenForStarts(page: Page) {
  const audio = await listenToAudio(page);
  return async () => (await audio()).filter((line) => line.startsWith('started'));
}

test('a Salish place name that is recorded again plays first, and a far area stays unpublished', async ({
  deviceOf,
  reviewer,
  expectedConsole,
}) => {
  expectedConsole.push(/status of 400/);
  const { id: areaId } = await addArea(reviewer);
  await addMedia(reviewer, tone(1), { areaId, kind: 'placeName', position: 0 });
  await addMedia(reviewer, tone(2), { areaId, kind: 'placeName', position: 1, credit: 'Voice B' });
  const polygon = square({ lat: -47.3, lng: 114.3 });
  const far = await addArea(reviewer, { name: 'Far', polygon, published: false });
  const page = await deviceOf(reviewer);
  await page.goto(`/app/staff/areas/${areaId}`);
  const inEditor = await listenForStarts(page);

  await button(page, /^Salish place name/).click();
  await inSheet(page, 'Delete this file').click();
  await expect(shown(page, 'Delete this file?')).toBeVisible();
  await inSheet(page, 'Delete').click();
  await expect(button(page, 'Add the Salish clip')).toBeVisible();
  await expect(button(page, 'Add the English clip')).toHaveCount(0);
  await button(page, 'Play: English translation').click();
  await expect.poll(inEditor).toEqual(['started 2']);
  await button(page, 'Add the Salish clip').click();
  await expect(page.getByRole('radio', { name: 'Salish' })).toBeChecked();
  const chooser = page.waitForEvent('filechooser');
  await inSheet(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'a.wav', mimeType: 'audio/wav', buffer: tone(0.5) });
  await inSheet(page, 'Play').click();
  await expect.poll(inEditor).toEqual(['started 2', 'started 0.5']);
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await inSheet(page, 'Save').click();
  await expect(button(page, 'Play: Salish place name')).toBeVisible();

  await page.goto(`/app/staff/areas/${far.id}`);
  await page.getByRole('switch', { name: 'Published' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, /lies outside the region/)).toBeVisible();

  await page.goto('/app/');
  const inGuide = await listenForStarts(page);
  await openTab(page, 'Areas');
  await button(page, /^Example Bend/).click();
  await button(page, /^Salish, then English/).click();
  await expect.poll(inGuide).toEqual(['started 0.5', 'started 2']);
});

test('a small phone offers each speaker, a true bar for a wide track, and room for a photo', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const { id: speciesId } = await addSpecies(reviewer, { nameSalish: 'zzqq' });
  const add = (bytes: Buffer, fields: object) =>
    addMedia(reviewer, bytes, { speciesId, ...fields });
  await add(tone(1), { kind: 'nameSalish', position: 0, credit: 'Voice A' });
  await add(tone(2), { kind: 'nameSalish', position: 1, credit: 'Voice B' });
  await add(await picture(), { kind: 'photo', caption: 'Look for the flat tail. '.repeat(20) });
  await add(await picture('#555555', 1600, 900), { kind: 'track', trackSizeMm: 150 });
  const page = await deviceOf(student, { viewport: { width: 320, height: 568 } });
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Largest' }).click();
  await button(page, 'Back').click();
  const started = await listenForStarts(page);
  await button(page, /^Beaver/).click();

  await button(page, /^Salish, speaker 2.*Voice B/).click();
  await expect.poll(started).toEqual(['started 2']);

  const track = button(page, /^The print/)
    .locator('img')
    .last();
  await track.scrollIntoViewIfNeeded();
  const drawnHeight = () =>
    track.evaluate((image: HTMLImageElement) => {
      const { width, height } = image.getBoundingClientRect();
      const pick = getComputedStyle(image).objectFit === 'cover' ? Math.max : Math.min;
      return pick(height, (width * image.naturalHeight) / image.naturalWidth);
    });
  const bar = (await page.getByTestId('track-bar').boundingBox())!;
  await expect.poll(async () => bar.height / (await drawnHeight())).toBeCloseTo(0.8, 1);
  await expect(page.getByTestId('track-bar')).toBeInViewport({ ratio: 0.99 });

  await button(page, /Picture 1/).click();
  const photo = page.getByRole('dialog').getByRole('application');
  await expect.poll(async () => (await photo.boundingBox())?.height).toBeGreaterThan(568 / 2);
  await checkAccess(page);
});
