import type { Page } from '@playwright/test';

import { button, checkAccess, expect, field, syncBadge, test } from './support/fixtures';

test.use({ command: 'demo' });

async function nameSpeaker(page: Page) {
  await field(page, "Speaker's credit").fill('Test speaker');
  await page.getByRole('checkbox', { name: 'The speaker agrees' }).click();
}

// Each walk taps its way through the screens, and each screen on the way is checked.
const WALKS: Record<string, (string | RegExp | typeof nameSpeaker)[][]> = {
  student: [
    [
      '/',
      'Filter',
      'Close',
      'All tracks',
      /^Beaver/,
      /Open full screen/,
      'Close',
      'Show the map full screen',
    ],
    ['/climate'],
    ['/sighting/new', /Choose a species/, /^Brook Trout/, 'Submit'],
    ['/sightings', 'Map of my sightings', /^Painted Turtle/, 'Edit'],
    ['/areas', /^Example Bend/],
    [
      '/activities',
      /^Count species/,
      'Back',
      /^Identify tracks/,
      'Back',
      /^Learn the names/,
      'Back',
      /scavenger/,
    ],
    ['/journal', /^Sync: /, 'Back', 'New entry'],
    ['/settings', /^Switch student/, 'Close', 'Sign out', 'Cancel', 'Credits'],
  ],
  teacher: [
    [
      '/class',
      'Activities for this class',
      /Under way/,
      'Close',
      'Start or plan a trip',
      'Close',
      'Students',
      'Sightings',
      /^Beaver/,
    ],
  ],
  reviewer: [
    ['/review', /^Unknown/, 'Reject'],
    ['/staff', /^Species, media/, /^Beaver/, 'Preview', 'Close', /^Track/],
    ['/staff/areas', /^Example Bend/],
    ['/staff/layers', 'Add a layer'],
    ['/staff/activities', /scavenger/],
    [
      '/staff/names',
      'Kootenai names',
      'Draft',
      nameSpeaker,
      'Begin',
      'Go to a name',
      'Close',
      'Stop for today',
    ],
    ['/staff/import'],
    ['/staff/export'],
    ['/staff/people', /^Teacher/, 'Undo confirmation'],
    ['/../students'],
  ],
};

/** axe-core asks for 24 points; a child's thumb needs 44. */
async function checkTargets(page: Page) {
  const small = await page
    .locator('button, a, input, [role=radio], [role=checkbox], [role=switch], [role=tab]')
    .evaluateAll((controls) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        return width > 0 && Math.min(width, height) < 43.5 ? [control.outerHTML] : [];
      }),
    );
  expect(small, `targets on ${page.url()}`).toEqual([]);
}

/** No word is broken across lines, and no text is cut off by its own box. */
async function checkText(page: Page) {
  const spoiled = await page.evaluate(() => {
    const found: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const [node, box] = [walker.currentNode as Text, walker.currentNode.parentElement!];
      if (!box.checkVisibility({ visibilityProperty: true }) || box.closest('svg')) continue;
      if (box.clientWidth > 0 && box.scrollWidth > box.clientWidth + 1) found.push(node.data);
      for (const { 0: word, index } of node.data.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) found.push(word);
      }
    }
    return found;
  });
  expect(spoiled, `text on ${page.url()}`).toEqual([]);
}

async function check(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await checkAccess(page);
  await checkTargets(page);
  await checkText(page);
}

// The two extremes. The other browser tests use an ordinary phone.
const DEVICES = [
  {
    name: 'a wide screen',
    viewport: { width: 1280, height: 800 },
    colorScheme: 'light',
    textSize: 'Normal',
  },
  {
    name: 'a small phone',
    viewport: { width: 360, height: 640 },
    colorScheme: 'dark',
    textSize: 'Largest',
  },
] as const;

for (const [role, walks] of Object.entries(WALKS)) {
  for (const { name: device, textSize, ...options } of DEVICES) {
    test(`every screen of a ${role} passes axe-core, with large targets and whole text, on ${device}`, async ({
      newDevice,
    }) => {
      test.slow();
      const page = await newDevice({ ...options, reducedMotion: 'reduce' });
      await page.goto('/app/');
      await expect(button(page, `Try as a ${role}`)).toBeVisible();
      await check(page);
      await button(page, `Try as a ${role}`).click();
      await expect(syncBadge(page)).toHaveText(/Synced/);
      await expect(button(page, /^Brook Trout/)).toBeVisible();
      await button(page, 'Settings').click();
      await page.getByRole('radio', { name: textSize }).click();

      for (const [path, ...taps] of walks) {
        await page.goto(`/app${path}`);
        await check(page);
        for (const name of taps) {
          if (typeof name === 'function') {
            await name(page);
            continue;
          }
          await button(page, name)
            .or(page.getByRole('radio', { name, exact: true }))
            .last()
            .click();
          if (!['Back', 'Close', 'Cancel'].includes(name as string)) await check(page);
        }
      }
    });
  }
}
