/** Runs one of the web build's own scripts on a photo. The service worker keeps them for offline. */
export function askWorker<Answer extends object>(script: string, photo: Blob): Promise<Answer> {
  const worker = new Worker(`${process.env.EXPO_BASE_URL}/${script}`);
  return new Promise<Answer>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Answer | { problem: string }>) =>
      'problem' in data ? reject(new Error(data.problem)) : resolve(data);
    worker.onerror = () => reject(new Error(`${script} did not start.`));
    worker.postMessage(photo);
  }).finally(() => worker.terminate());
}
