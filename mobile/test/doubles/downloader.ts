// expo-file-system's legacy downloader. It stores any status's body, may leave part of a file
// behind, resolves with nothing once cancelled, and keeps its listener until it is cancelled.

import { File } from './fileSystem';

interface Answer {
  status?: number;
  type?: string;
  body: string | Uint8Array;
}

export const downloader = {
  answer: (_url: string, _headers: Record<string, string>): Promise<Answer> =>
    Promise.reject(new Error('No network')),
  listeners: new Set<object>(),
};

export const FileSystemSessionType = { BACKGROUND: 0, FOREGROUND: 1 };

export function createDownloadResumable(url: string, uri: string, { headers = {} }) {
  let cancel = () => {};
  const task = {
    async downloadAsync() {
      downloader.listeners.add(task);
      new File(uri).write('part');
      const cancelled = new Promise<null>((resolve) => (cancel = () => resolve(null)));
      const answer = await Promise.race([downloader.answer(url, headers), cancelled]);
      if (!answer) return null;
      new File(uri).write(answer.body);
      const type = answer.type ?? 'application/octet-stream';
      return { uri, status: answer.status ?? 200, headers: { 'Content-Type': type } };
    },
    async cancelAsync() {
      downloader.listeners.delete(task);
      cancel();
    },
  };
  return task;
}
