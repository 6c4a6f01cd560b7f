import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { describe, expect, test } from 'vitest';

import { DATABASE_FILE } from '../src/installation';
import { SCHEMA_VERSION } from '../src/models/database';
import { readSettings } from '../src/settings';
import { openStore } from '../src/startup/openStore';
import { IN_AREA, sightingFields } from './harness';
import { useSchool } from './useSchool';

describe('settings', () => {
  test('an empty value means the default', () => {
    expect(readSettings({ PORT: '', SMTP_URL: ' ' })).toMatchObject({
      port: 8470,
      host: '127.0.0.1',
      mail: null,
      serviceBox: [-115, 46.9, -113.5, 48.1],
      timeZone: 'America/Denver',
    });
  });

  test.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['SMTP_URL', 'mail.example.org'],
    ['SERVICE_BOX', '46.9,-115,48.1,-113.5'],
    ['SERVICE_BOX', '-115,46.9,-113.5'],
    ['TIME_ZONE', 'Montana'],
    ['TRUST_PROXY', 'true'],
  ])('%s=%s is refused in one line', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must [^\\n]+$`));
  });

  test('mail needs a sender', () => {
    expect(() => readSettings({ SMTP_URL: 'smtp://127.0.0.1' })).toThrow(/^MAIL_FROM is needed/);
  });
});

describe('the data folder', () => {
  const school = useSchool();

  test('data from a newer release is refused, untouched', async () => {
    const { server } = school;
    const file = join(server.dataDir, DATABASE_FILE);
    await server.stop();
    const database = new Database(file);
    database.pragma(`user_version = ${SCHEMA_VERSION + 1}`);
    database.close();
    const before = readFileSync(file);

    await expect(server.start()).rejects.toThrow(/newer release/);
    expect(readFileSync(file).equals(before)).toBe(true);
  });

  test('a folder that cannot be made is named', async () => {
    const DATA_DIR = join(school.server.dataDir, DATABASE_FILE, 'inside-a-file');
    await expect(openStore(readSettings({ DATA_DIR }))).rejects.toThrow(
      /^DATA_DIR must be a folder/,
    );
  });

  test('a full database is a 5xx, and the log holds no token or coordinate', async () => {
    const { server, student } = school;
    const client = server.context.db.$client;
    expect(client.pragma('synchronous', { simple: true })).toBe(2);
    client.pragma('max_page_count = 1');
    let answer;
    do answer = await student.trySave('sightings', sightingFields({ note: 'n'.repeat(500) }));
    while (answer.status === 200);

    expect(answer).toMatchObject({ status: 507, body: { code: 'disk_full' } });
    expect(server.printed.at(-1)).toMatch(/^PUT \/sightings\/:id failed/);
    expect(server.printed.join()).not.toMatch(new RegExp(`${student.token}|${IN_AREA.lat}`));
    expect((await student.get('/sightings')).status).toBe(200);
  });
});
