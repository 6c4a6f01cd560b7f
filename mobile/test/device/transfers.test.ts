import { exportsApi } from '@field-guide/core/api/exports';
import axios from 'axios';
import { shareAsync } from 'expo-sharing';
import PhoneFormData from 'react-native/Libraries/Network/FormData';

import { createDevice } from '~/db/device';
import type { ApiClient } from '~/lib/api/types';
import { platformPorts } from '~/lib/platform/ports';
import { saveFile } from '~/lib/saveFile';

import { downloader } from '../doubles/downloader';
import { disk, File } from '../doubles/fileSystem';
import { createWorld, SERVER } from '../support/world';

const { api } = platformPorts();
const caller = { server: SERVER, token: 'secret' };
const fetchFile = (options = {}) =>
  api(caller, { method: 'GET', path: '/file', wantsBytes: true, toFile: true, ...options });
const leftovers = () => [...disk.files.keys()].filter((uri) => uri.includes('/downloads/'));

let viaXhr: jest.SpyInstance;
beforeEach(() => {
  viaXhr = jest.spyOn(axios, 'request').mockResolvedValue({ status: 204 });
});
afterEach(() => viaXhr.mockRestore());

test("the guide's files and an export go straight to the disk", async () => {
  const world = createWorld();
  world.addMedia({ speciesId: world.addSpecies().id, kind: 'photo' });
  downloader.answer = async (url, { Authorization }) => {
    if (url === `${SERVER}/exports/guide`) return { body: 'the zip' };
    const from = { server: SERVER, token: Authorization.replace('Bearer ', '') };
    const path = url.slice(SERVER.length);
    return { body: (await world.api(from, { method: 'GET', path, wantsBytes: true })) as Buffer };
  };
  const both: ApiClient = (from, request) => (request.wantsBytes ? api : world.api)(from, request);
  const device = createDevice({ ...platformPorts(), api: both, fixedServer: SERVER });
  await device.start();
  try {
    await world.signIn(device, world.reviewer);
    expect(device.guide.download.getState().state).toBe('complete');
    const opened = await device.guide.open(device.guide.store.getState().media[0].file);
    expect(opened!.uri).toContain('/documents/guide/files/');

    let shared = '';
    jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
      shared = `${new File(uri).name}: ${new File(uri).textSync()}`;
    });
    await saveFile('guide.zip', 'application/zip', await device.api.download(exportsApi.guide));
    expect(shared).toBe('guide.zip: the zip');
  } finally {
    device.stop();
  }
  expect(viaXhr).not.toHaveBeenCalled();
  expect(leftovers()).toEqual([]);
  expect(downloader.listeners.size).toBe(0);
});

test('a download that fails names the cause and leaves no file', async () => {
  const body = JSON.stringify({ code: 'signed_out', message: 'Sign in again.' });
  downloader.answer = async () => ({ status: 401, body });
  await expect(fetchFile()).rejects.toMatchObject({ status: 401, message: 'Sign in again.' });
  downloader.answer = async () => ({ type: 'text/html', body: '<p>Wi-Fi login' });
  await expect(fetchFile()).rejects.toMatchObject({ code: 'no_connection' });

  downloader.answer = () => new Promise(() => {});
  await expect(fetchFile({ timeoutMs: 1 })).rejects.toMatchObject({ code: 'timeout' });
  const controller = new AbortController();
  const calledOff = fetchFile({ signal: controller.signal });
  controller.abort();
  await expect(calledOff).rejects.toMatchObject({ code: 'no_connection' });

  disk.isFull = true;
  await expect(fetchFile()).rejects.toMatchObject({ code: 'storage_full' });
  expect(leftovers()).toEqual([]);
});

test("an upload's true name goes before the part whose name React Native encodes", async () => {
  const original = globalThis.FormData;
  globalThis.FormData = PhoneFormData as never;
  const upload = { uri: 'file:///picked', name: 'River Otter.kml' };
  await api(caller, { method: 'POST', path: '/imports/occurrences', upload }).finally(() => {
    globalThis.FormData = original;
  });
  expect(viaXhr.mock.lastCall[0].data.getParts()).toMatchObject([
    { fieldName: 'name', string: 'River Otter.kml' },
    { headers: { 'content-disposition': expect.stringContaining('"River%20Otter.kml"') } },
  ]);
});
