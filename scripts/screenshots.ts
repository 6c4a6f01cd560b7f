// Renews the pictures of the README and the docs from the demo. Usage: make screenshots
import path from 'node:path';

import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import sharp from 'sharp';

import { button, chooseFile, openTab } from '../e2e/support/app';
import { launchOptions, PHONE } from '../e2e/support/browser';
import { startServer } from '../e2e/support/server';

const IMAGES = path.join(import.meta.dirname, '../docs/images');
const GAP = 16;
const DRAWING_MS = 1500;

const server = await startServer('demo');
const browser = await chromium.launch(launchOptions);

async function openAs(role: string, options: BrowserContextOptions) {
  const page = await browser.newPage({ ...PHONE, ...options });
  await page.goto(server.url);
  await button(page, `Try as a ${role}`).click();
  await button(page, /^Brook Trout/).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  return page;
}

async function shoot(page: Page) {
  await page.evaluate('document.activeElement.blur()');
  await page.waitForTimeout(DRAWING_MS);
  return page.screenshot();
}

try {
  const phone = await openAs('student', {});
  const shots = [await shoot(phone)];
  await button(phone, /^What did I see/).click();
  await button(phone, 'Bird')
    .or(phone.getByRole('radio', { name: 'Bird' }))
    .last()
    .click();
  shots.push(await shoot(phone));
  await phone.goto(server.url);
  await phone.getByRole('searchbox').or(phone.getByRole('textbox')).fill('osprey');
  await button(phone, /^Osprey/).click();
  shots.push(await shoot(phone));
  await phone.getByRole('radio', { name: 'Whole range' }).click();
  await phone.getByRole('heading', { name: 'Range', exact: true }).evaluate((heading) => {
    heading.scrollIntoView();
  });
  shots.push(await shoot(phone));

  const { width, height } = PHONE.viewport;
  const size = { width: shots.length * (width + GAP) + GAP, height: height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#F5EBD9' } })
    .composite(
      shots.map((input, index) => ({ input, left: GAP + index * (width + GAP), top: GAP })),
    )
    .png({ palette: true })
    .toFile(path.join(IMAGES, 'phone.png'));

  const desk = await openAs('reviewer', { viewport: { width: 1280, height: 720 } });
  const save = async (name: string) =>
    sharp(await shoot(desk))
      .png({ palette: true })
      .toFile(path.join(IMAGES, name));
  await openTab(desk, 'Review');
  await save('review.png');
  await button(desk, /^Results/).click();
  await save('results.png');
  await desk.goto(`${server.url}/app/staff/species`);
  await button(desk, /^Mallard/).click();
  await save('editor.png');
  await desk.goto(`${server.url}/app/staff/import`);
  const sheet = 'scientificName,months,voice\nPandion haliaetus,Mar-Oct,\n';
  await chooseFile(desk, 'Choose guide files', 'species.csv', sheet);
  await button(desk, 'Import').waitFor();
  await save('plan.png');
} finally {
  await browser.close();
  await server.stop();
}
