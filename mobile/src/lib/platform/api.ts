import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
// Only the legacy downloader can be cancelled, tells its progress and gives a refusal's body.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';

import { meansNoSpace, storing } from '~/db/storage/writeFailures';
import { noConnection, timedOut } from '~/lib/api/ApiError';
import { checkAnswer, DEFAULT_TIMEOUT_MS, httpClient, urlOf } from '~/lib/api/httpClient';
import type { ApiClient, ApiRequest, Caller, DownloadedFile } from '~/lib/api/types';
import { logAs } from '~/lib/errors/errorLog';

let hasSwept = false;

/** The first of a launch also removes what a kill has left behind. */
function newTemporaryFile(): File {
  const folder = new Directory(Paths.cache, 'downloads');
  folder.create({ idempotent: true });
  if (!hasSwept) folder.list().forEach((leftover) => leftover.delete());
  hasSwept = true;
  return new File(folder, randomUUID());
}

async function transfer(caller: Caller, request: ApiRequest, file: File) {
  const options = {
    headers: caller.token ? { Authorization: `Bearer ${caller.token}` } : undefined,
    // An iOS background session would wait for a lost connection instead of failing.
    sessionType: FileSystemSessionType.FOREGROUND,
  };
  const task = createDownloadResumable(
    urlOf(caller, request),
    file.uri,
    options,
    request.onProgress,
  );
  const cancel = () => void task.cancelAsync().catch(logAs('guide.download'));
  let isLate = false;
  const timer = setTimeout(() => {
    isLate = true;
    cancel();
  }, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  request.signal?.addEventListener('abort', cancel);

  try {
    const result = await task.downloadAsync();
    if (!result) throw new Error('The download was cancelled.');
    return result;
  } catch (error) {
    if (meansNoSpace(error)) return await storing(Promise.reject(error));
    throw isLate ? timedOut() : noConnection(error);
  } finally {
    clearTimeout(timer);
    // A task keeps its progress listener until it is cancelled, even one that has finished.
    cancel();
  }
}

async function downloadToFile(caller: Caller, request: ApiRequest): Promise<DownloadedFile> {
  const file = newTemporaryFile();
  function discard() {
    if (file.exists) file.delete();
  }
  try {
    const { status, headers } = await transfer(caller, request, file);
    const type = Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type');
    checkAnswer(status, type?.[1], () => file.textSync());
    return { uri: file.uri, bytes: () => file.bytes(), discard };
  } catch (error) {
    discard();
    throw error;
  }
}

/** Bytes from XMLHttpRequest cross as base64 and are decoded in JavaScript, which freezes the app. */
export const api: ApiClient = (caller, request) =>
  request.toFile ? downloadToFile(caller, request) : httpClient(caller, request);
