import type { Locator, Page } from '@playwright/test';

import {
  AT_THE_RIVER,
  button,
  checkAccess,
  expect,
  field,
  goOffline,
  openTab,
  shown,
  syncBadge,
  test,
} from './support/fixtures';

test.use({ command: 'demo' });

const LONGER_THAN_A_DOUBLE_TAP = 550;
const DOUBLE_TAP_REACH = 32;

/** The kind that is tapped first, then what the child noticed, in the tiles' words. */
const SEEN = {
  'Brook Trout': ['Fish', 'Like a trout', 'Like a hand', 'Green', 'Orange fins', 'Spots'],
  'Prairie Rattlesnake': ['Reptile', 'Snake', 'Like a desk', 'Tan', 'On dry land', 'Rattle'],
  'Western Toad': ['Amphibian', 'Toad', 'Like a hand', 'Brown', 'On dry land', 'Warts'],
  Raccoon: ['Mammal', 'Round body', 'Like an arm', 'Grey', 'Ringed tail', 'Face mask'],
  'Mallard, Hen': [
    'Bird',
    'Duck',
    'Like an arm',
    'Brown',
    'Mottled',
    'Pond or lake',
    'Flat bill',
    'Brown head',
    'Brown chest',
    'Wing patch',
  ],
  'Beaver, Hind foot': ['A track', 'Five toes', 'Like a hand', 'Claw marks', 'Webbed'],
};

/** Taps as a child does, who never means two things by a double tap. */
function fingerOn(page: Page) {
  let last = { x: 0, y: 0 };
  return async (control: Locator) => {
    const box = (await control.boundingBox())!;
    const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const isNear = Math.hypot(point.x - last.x, point.y - last.y) <= DOUBLE_TAP_REACH;
    if (isNear) await page.waitForTimeout(LONGER_THAN_A_DOUBLE_TAP);
    last = point;
    await control.click();
  };
}

test('"What did I see?" leads to a report offline, for each group, a track and an Unknown', async ({
  newDevice,
  expectedConsole,
}) => {
  test.slow();
  expectedConsole.push(/ERR_INTERNET_DISCONNECTED/);
  const page = await newDevice({ ...AT_THE_RIVER, viewport: { width: 360, height: 640 } });
  const tap = fingerOn(page);
  const tile = (name: string | RegExp) =>
    page
      .getByRole('radio', { name, exact: true })
      .or(page.getByRole('checkbox', { name, exact: true }));
  const bestMatches = page
    .getByRole('group', { name: /Best matches so far|You might meet/ })
    .getByRole('button');
  const results = page.getByRole('heading', { name: 'It could be one of these' });

  async function answerFrom(noticed: string[]) {
    const seen = tile(new RegExp(`^(${noticed.join('|')})$`));
    if ((await seen.count()) === 0) return tap(button(page, 'Not sure'));
    await tap(seen.first());
    if (
      await seen
        .first()
        .and(page.getByRole('checkbox', { checked: true }))
        .isVisible()
    ) {
      await tap(button(page, 'Next'));
    }
  }

  await page.goto('/app/');
  await button(page, 'Try as a student').click();
  await expect(syncBadge(page)).toHaveText(/Synced/);
  await goOffline(page, 60_000);

  for (const [form, [kind, ...noticed]] of Object.entries(SEEN)) {
    const name = form.split(',')[0]!;
    await tap(button(page, /^What did I see/));
    await tap(tile(new RegExp(`^${kind}\\.`)));
    const leader = bestMatches.first().and(button(page, new RegExp(`^${form}`)));
    do {
      await expect(bestMatches.last()).toBeInViewport({ ratio: 1 });
      await answerFrom(noticed);
    } while (!(await leader.or(results).isVisible()));
    if (await leader.isVisible()) await tap(button(page, /See all/));

    const best = button(page, /Fits: /).first();
    await expect(best).toContainText(form.replace(', ', ''));
    await expect(best.locator('img')).toHaveJSProperty('complete', true);
    await expect(best.getByText('Danger')).toHaveCount(kind === 'Reptile' ? 1 : 0);
    await tap(best);
    await expect(page.getByRole('dialog', { name: `Could it be: ${name}?` })).toBeVisible();
    if (kind === 'Reptile') {
      await expect(page.getByRole('alert')).toContainText(/Tell an adult now.*not call for help/s);
      await checkAccess(page);
    }
    await tap(button(page, 'Report this one'));
    await expect(shown(page, /GPS within/)).toBeVisible();
    await tap(button(page, 'Submit'));
    await expect(button(page, new RegExp(`^${name} × 1.*Pending`))).toBeVisible();
    await openTab(page, 'Species');
  }

  // From a half-filled form, by keyboard.
  await button(page, 'Report sighting').click();
  await field(page, 'Habitat note').fill('Under the bridge');
  await tap(button(page, /Choose a species/));
  await tap(button(page, /^What did I see/).last());
  await checkAccess(page);
  async function press(control: Locator, key: string) {
    await page.waitForTimeout(LONGER_THAN_A_DOUBLE_TAP);
    await control.press(key);
  }
  await press(tile(/^Mammal/), 'Enter');
  await press(button(page, 'Kind: Mammal. Change'), 'Enter');
  await expect(tile(/^Mammal/)).toBeChecked();
  await press(tile(/^Bird/), 'Space');
  await expect(page.locator(':focus').getByRole('heading')).toHaveText(/\?$/);
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveAttribute('role', /radio|checkbox/);
  await expect(page.locator('[aria-live]', { hasText: /^Best matches: \w/ })).toHaveCount(1);
  while (!(await tile('Pink').isVisible())) await press(button(page, 'Not sure'), 'Enter');
  await press(tile('Pink'), 'Space');
  await press(tile('Blue'), 'Space');
  await checkAccess(page);
  await press(button(page, /See all/), 'Enter');
  await checkAccess(page);
  await press(button(page, 'None of these'), 'Enter');
  await expect(field(page, 'Habitat note')).toHaveValue('Under the bridge');
  await button(page, 'Submit').click();
  await page.context().setOffline(false);
  await expect(syncBadge(page)).toHaveText(/Synced/);

  const desk = await newDevice({ viewport: { width: 1280, height: 800 } });
  await desk.goto('/app/');
  await button(desk, 'Try as a reviewer').click();
  await openTab(desk, 'Review');
  await button(desk, /^Unknown × 1/)
    .last()
    .click();
  for (const words of ['Under the bridge', 'Kind: Bird', 'Colour: Pink, Blue']) {
    await expect(shown(desk, words)).toBeVisible();
  }
});

test('a question whose answers overflow a small phone says that there are more', async ({
  newDevice,
}) => {
  const page = await newDevice({ viewport: { width: 360, height: 640 } });
  const tap = fingerOn(page);
  await page.goto('/app/');
  await button(page, 'Try as a student').click();
  await tap(button(page, /^What did I see/));
  const bird = page.getByRole('radio', { name: /^Bird\./ });
  await expect(bird).toBeVisible();
  await expect(button(page, 'More answers')).toHaveCount(0);

  await tap(bird);
  const last = page
    .getByRole('radiogroup', { name: /Which shape/ })
    .getByRole('radio')
    .last();
  await expect(last).not.toBeInViewport();
  await tap(button(page, 'More answers'));
  await expect(last).toBeInViewport();
  await expect(button(page, 'More answers')).toHaveCount(0);
});
