import { existsSync } from 'node:fs';
import path from 'node:path';

/** The shell comes first, as it opens a page in half the time. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** CHROMIUM_PATH, or a browser on PATH. Undefined leaves Playwright to use its own. */
function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return process.env.CHROMIUM_PATH || candidates.find((file) => existsSync(file));
}

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'America/Denver',
  locale: 'en-US',
};
