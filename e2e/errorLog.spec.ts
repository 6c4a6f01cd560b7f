import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { button, checkAccess, expect, shown, test } from './support/fixtures';

async function downloadLog(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, /Share the error log/).click();
  return readFile(await (await download).path(), 'utf8');
}

test('the error log keeps causes across a restart, and is offered when the app cannot start', async ({
  deviceOf,
  student,
  expectedConsole,
}) => {
  expectedConsole.push(/Cannot read student@/);
  const page = await deviceOf(student);
  await button(page, 'Settings').click();
  await page.evaluate((email) => {
    void Promise.reject(new RangeError(`Cannot read ${email}`));
    setTimeout(() => {
      throw new TypeError(`Cannot read ${email}`);
    });
    // The request fails, not the call, as adding a key that is there already does.
    IDBObjectStore.prototype.put = function (value) {
      return this.add(value, 'version');
    };
  }, student.user.email);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(shown(page, /could not be saved on this device/)).toBeVisible();

  await page.reload();
  const log = await downloadLog(page);
  expect(log).toContain('app.uncaught: TypeError "cannot read …"');
  expect(log).toContain('app.unhandledRejection: RangeError');
  expect(log).toMatch(/storage_failed\n {2}caused by ConstraintError/);
  expect(log).not.toContain(student.user.email);

  await page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new DOMException('Access to the database is denied.', 'SecurityError');
    };
  });
  await page.reload();
  await expect(shown(page, /cannot open this device's storage/)).toBeVisible();
  await checkAccess(page);
  expect(await downloadLog(page)).toMatch(/app.start: SecurityError.*denied[^]*app.uncaught/);
});
