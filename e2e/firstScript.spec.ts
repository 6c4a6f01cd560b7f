import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, test } from '@playwright/test';

const read = (name: string) => readFileSync(path.join(import.meta.dirname, '..', name), 'utf8');
const captured = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, part]) => part);

test("a student's first screen takes under 780 KB of script, which needs none of the staff's words", () => {
  const names = new Set(captured(read('dist/web/index.html'), /"\/app\/([^"]+\.(?:js|css))"/g));
  const code = [...names].map((name) => read(`dist/web/${name}`)).join('');
  const keysOf = (topic: string) => captured(code, new RegExp(`["'\`](${topic}\\.[\\w$.]+)`, 'g'));
  expect(keysOf('species')).toContain('species.tracks.all');

  const staffTopics = captured(read('mobile/src/i18n/staffWords.ts'), /'\.\/en\/(\w+)'/g);
  expect(staffTopics).toContain('review');
  expect(staffTopics.flatMap(keysOf)).toEqual([]);
  expect(gzipSync(code).length).toBeLessThan(780_000);
});
