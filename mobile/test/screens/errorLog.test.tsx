import { Share } from 'react-native';

import { storing } from '~/db/storage/writeFailures';
import { createErrorLog, errorLog } from '~/lib/errors/errorLog';
import { logStore } from '~/lib/errors/logStore';
import { logUncaughtErrors } from '~/lib/errors/uncaught';
import { getDevice } from '~/lib/platform/device';
import { files } from '~/lib/platform/files';

import { storedValues } from '../doubles/asyncStorage';
import { disk, File } from '../doubles/fileSystem';
import { openApp, press, see } from '../support/app';
import { createWorld } from '../support/world';

afterEach(() => jest.restoreAllMocks());

async function sharedLog() {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press(/Share the error log/);
  return share.mock.lastCall![0].message;
}

test('Settings shares the log, with uncaught errors, even when the disk is full', async () => {
  const world = createWorld();
  await world.phoneOf(world.student);
  await openApp('/settings');

  const original = ErrorUtils.getGlobalHandler();
  const endApp = jest.fn();
  ErrorUtils.setGlobalHandler(endApp);
  logUncaughtErrors();
  const error = new TypeError(`Cannot read ${world.student.email}`);
  ErrorUtils.getGlobalHandler()(error, true);
  ErrorUtils.setGlobalHandler(original);
  expect(endApp).toHaveBeenCalledWith(error, true);

  disk.isFull = true;
  expect(await sharedLog()).toContain('app.uncaught: TypeError "cannot read …"');
});

test('an app that cannot open its store, or cannot draw, still shares the log', async () => {
  storedValues.set('version', '999');
  await createWorld().launch();
  const app = await openApp();
  await see(/newer version of the app/);
  expect(await sharedLog()).toContain('app.start: Refusal 409 newer_store');
  app.unmount();

  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(getDevice).mockImplementation(() => {
    throw new Error("Cannot find native module 'ExpoCrypto'");
  });
  await openApp();
  expect(await sharedLog()).toContain('app.render: Error "cannot find native module …"');
});

test('the log outlives a restart, and a full disk costs none of what it held', () => {
  const log = createErrorLog();
  log.storeIn(logStore);
  log.add('sync.run', 'failed');
  disk.isFull = true;
  log.add('action', 'failed');

  const afterRestart = createErrorLog();
  afterRestart.storeIn(logStore);
  expect(afterRestart.read()).toEqual([expect.stringContaining('sync.run: "failed"')]);
});

test('a full disk is recognised on a phone that reports it in another language', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No se puede guardar el archivo.');
  });
  const write = () => storing(files.write('a.txt', 'text'));
  await expect(write()).rejects.toMatchObject({ code: 'storage_failed' });
  disk.isFull = true;
  await expect(write()).rejects.toMatchObject({ code: 'storage_full' });
  expect(errorLog.read().join()).toContain('storage_full');
});
