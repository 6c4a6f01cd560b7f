import { Refusal } from '@field-guide/core';
import { expect, test } from 'vitest';
import * as z from 'zod';

import { storing } from '~/db/storage/writeFailures';
import { describeError } from '~/lib/errors/describe';
import { createErrorLog, errorLog, MOST_ENTRIES, type LogStore } from '~/lib/errors/errorLog';

function memoryStore(text: string | null = null): LogStore {
  return { read: () => text, write: (next) => void (text = next) };
}

function logIn(store: LogStore, now?: () => number) {
  const log = createErrorLog(now);
  log.storeIn(store);
  return log;
}

const SECRETS = [
  'Maribel',
  'maribel@example.org',
  'Den behind grandma’s barn',
  '47.61234,-114.10987',
  'Bearer Zq8xKp3LmN0vT5wY',
  'https://guide.example.org/sightings/5f0c2a1e-77aa-4c1b-9d3e-0123456789ab?after=Zq8x',
  'x\n    at Maribel (https://guide.example.org/maribel.js:47:114)',
];

test.each(SECRETS)('the log is the same whatever an error quotes: %j', (secret) => {
  const quoting = (text: string) => [
    text,
    new TypeError(`Cannot read ${text}`),
    new Error('failed', { cause: new Error(text) }),
    new Refusal(409, text, text, { note: text }),
    { name: text, code: text, message: text, config: { url: text } },
    z.object({ note: z.number() }).safeParse({ note: text }).error,
    z.record(z.string(), z.number()).safeParse({ [text]: text }).error,
    z.strictObject({}).safeParse({ [text]: text }).error,
  ];
  const [stored, harmless] = [secret, '? Xyz'].map((text) => {
    const store = memoryStore();
    const log = logIn(store, () => 0);
    quoting(text).forEach((error) => log.add('action', error));
    return store.read();
  });
  expect(stored).toBe(harmless);
  expect(stored).toContain('cannot read …');
});

test('an entry gives the class, code, fixed words and script positions of each cause', () => {
  const cause = Object.assign(new TypeError("Cannot read property 'x' of undefined"), {
    code: 'ERR_UNEXPECTED',
    stack: [
      "TypeError: Cannot read property 'x' of undefined",
      '    at save (address at index.android.bundle:1:48213)',
      'save@https://guide.example.org/app/entry-1f.js:12:34',
    ].join('\n'),
  });
  expect(describeError(Object.assign(new Refusal(500, 'storage_failed', ''), { cause }))).toEqual([
    'Refusal 500 storage_failed',
    'TypeError ERR_UNEXPECTED "cannot read property … of undefined" at index.android.bundle:1:48213 at entry-1f.js:12:34',
  ]);
});

test('the log is bounded, folds repeats, and is shared by tabs and restarts', () => {
  const store = memoryStore();
  let time = 0;
  const tabs = [0, 1].map(() => logIn(store, () => (time += 60_000)));
  for (let status = 0; status < MOST_ENTRIES + 50; status++) {
    tabs[status % 2].add('action', new Refusal(status, 'invalid', ''));
    tabs[0].add('sync.run', new Refusal(0, 'no_connection', ''));
  }
  const entries = logIn(store).read();
  expect(entries).toHaveLength(MOST_ENTRIES);
  expect(entries[0]).toMatch(/first at 1970-01-01T00:02.*\n.*no_connection/);
  expect(entries[1]).toContain('Refusal 149 invalid');
  expect(entries.at(-1)).toContain('Refusal 51 invalid');
});

test('a log that can be neither read nor written still gives this launch’s errors', () => {
  const log = logIn({
    read: () => '[{"te',
    write() {
      throw new Error('No space left on device');
    },
  });
  log.add('app.start', new Error('failed'));
  const text = log.read().join('\n');
  for (const event of ['app.start', 'log.read', 'log.write']) expect(text).toContain(event);
});

test.each([
  ['storage_full', new DOMException('', 'QuotaExceededError')],
  ['storage_full', new Error('database or disk is full (code 13 SQLITE_FULL)')],
  ['storage_full', new Error('java.io.IOException: write failed: ENOSPC')],
  ['storage_full', new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "…"')],
  ['storage_failed', new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=513')],
  ['storage_failed', new DOMException('The database connection is closing.', 'InvalidStateError')],
  ['storage_failed', new Error('open failed: EACCES (Permission denied)')],
  ['storage_failed', null],
])('a write is refused as %s when it fails with %s', async (code, cause) => {
  const refusal = await storing(Promise.reject(cause)).catch((error) => error);
  expect(refusal).toMatchObject({ code, cause });
  expect(refusal.message.includes('is full')).toBe(code === 'storage_full');
  expect(errorLog.read().join('\n')).toContain(`${code}\n  caused by ${describeError(cause)[0]}`);
});
