import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { RIVER } from './api';
import type { Server } from './server';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Covered screens stay in the page, so only what shows counts. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

/** Presses the button of that name in the question that is being asked. */
export const answer = (page: Page, name: string) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const syncBadge = (page: Page) => page.getByRole('button', { name: /^Sync: / });

/** Goes through the Sign-in screen, which must be open. */
export async function signIn(page: Page, server: Server, person, timeout?: number) {
  await field(page, 'E-mail address').fill(person.email);
  await button(page, 'Send me a code').click();
  await field(page, 'Six-digit code').fill(await server.codeFor(person.email));
  await page.getByRole('radio', { name: new RegExp(person.role, 'i') }).click();
  if (person.joinCode) await field(page, 'Class code').fill(person.joinCode);
  await button(page, 'Sign in').click();

  const name = field(page, 'Your first name');
  await expect(name.or(syncBadge(page))).toBeVisible();
  if (await name.isVisible()) {
    await name.fill(person.displayName);
    await button(page, 'Start').click();
  }
  await expect(syncBadge(page)).toHaveText(/Synced/, { timeout });
}

/** Chooses a PIN, and leaves the device for the next student. */
export async function handOver(page: Page, pin: string) {
  await button(page, 'Settings').click();
  await button(page, /^Switch student/).click();
  await field(page, 'Four-digit PIN').fill(pin);
  await field(page, 'The same PIN again').fill(pin);
  await button(page, 'Save PIN').click();
  await expect(shown(page, 'Whose turn is it?')).toBeVisible();
}

export const AT_THE_RIVER = {
  geolocation: { latitude: RIVER.lat, longitude: RIVER.lng, accuracy: 8 },
  permissions: ['geolocation'],
};

export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  const mimeType = name.endsWith('.jpg') ? 'image/jpeg' : 'application/octet-stream';
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** From Home: waits until the device holds the app and the guide, cuts the network, and reloads. */
export async function goOffline(page: Page, timeout?: number) {
  await button(page, 'Settings').click();
  await expect(shown(page, /The whole guide is on this device/)).toBeVisible({ timeout });
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(/settings/);
  await page.context().setOffline(true);
  await page.reload();
  await expect(syncBadge(page)).toHaveText(/Offline/);
}

/** Notes each clip that starts or stops, by its length in seconds. */
export async function listenToAudio(page: Page): Promise<() => Promise<string[]>> {
  await page.evaluate(() => {
    const heard: string[] = [];
    const { play } = HTMLMediaElement.prototype;
    // An MP3 is padded by a few hundredths of a second.
    const lengthOf = ({ duration }: HTMLMediaElement) => Math.round(duration * 2) / 2;
    const players = new Set<HTMLMediaElement>();
    HTMLMediaElement.prototype.play = function () {
      if (!players.has(this))
        this.addEventListener('playing', () => heard.push(`started ${lengthOf(this)}`));
      players.add(this);
      return play.call(this);
    };
    (window as any).audioLog = () => [
      ...heard,
      ...[...players]
        .filter(({ paused }) => !paused)
        .map((player) => `playing ${lengthOf(player)}`),
    ];
  });
  return () => page.evaluate(() => (window as any).audioLog());
}

/** Fails on any WCAG 2.2 AA fault that axe-core can find. */
export async function checkAccess(page: Page) {
  await expect(
    page.locator('[aria-modal=true]:not([role=dialog], [aria-hidden=true])'),
  ).toHaveCount(0);
  // The builder would send axe-core's whole source to the page again for each check.
  const isLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isLoaded ? ';' : undefined })
    // Every rule still runs, but only the faults are described in full.
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect(faults, `accessibility of ${page.url()}`).toEqual([]);
}
