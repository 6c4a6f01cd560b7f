import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CONTENT_KINDS } from '@field-guide/core';
import { expect, test } from 'vitest';

import { startServer as runCommand } from '../../e2e/support/server';
import { fieldGuide, scratchFolder } from './command';
import { useSchool } from './useSchool';

const school = useSchool();
const oneLine = (pattern: RegExp) => ({
  code: 1,
  errors: expect.stringMatching(new RegExp(`^[^\\n]*${pattern.source}[^\\n]*\\n$`)),
});

test('--help names every command', async () => {
  const { output } = await fieldGuide(['--help']);
  for (const name of [
    'serve',
    'demo',
    'add-reviewer',
    'import',
    'export-guide',
    'backup',
    'restore',
  ])
    expect(output).toMatch(new RegExp(`^  ${name} .* \\w+`, 'm'));
});

test('a bad setting, a taken port or an unwritable folder stops the start with one line', async () => {
  const DATA_DIR = scratchFolder();
  const PORT = new URL(await school.server.listen()).port;
  writeFileSync(join(DATA_DIR, 'file'), '');
  expect(await fieldGuide(['serve'], { DATA_DIR, TIME_ZONE: 'Montana' })).toMatchObject(
    oneLine(/TIME_ZONE must be/),
  );
  expect(await fieldGuide(['serve'], { DATA_DIR, PORT })).toMatchObject(oneLine(/already in use/));
  expect(await fieldGuide(['serve'], { DATA_DIR: join(DATA_DIR, 'file', 'data') })).toMatchObject(
    oneLine(/DATA_DIR must be/),
  );
});

test('add-reviewer, import and export-guide work beside a running server', async () => {
  const env = { DATA_DIR: school.server.dataDir };
  const folder = scratchFolder();
  const sheet = join(folder, 'species.csv');
  expect((await fieldGuide(['add-reviewer', 'New@Example.org'], env)).code).toBe(0);
  expect((await school.server.signIn('teacher', { email: 'new@example.org' })).user.role).toBe(
    'reviewer',
  );

  writeFileSync(
    sheet,
    'group,commonName,scientificName,conservationStatus,climateSensitivity\nbird,Osprey,Pandion haliaetus,LC,hot',
  );
  expect(await fieldGuide(['import', sheet], env)).toMatchObject({
    code: 1,
    errors: expect.stringContaining('row 2, column climateSensitivity'),
  });
  writeFileSync(
    sheet,
    'group,commonName,scientificName,conservationStatus,climateSensitivity\nbird,Osprey,Pandion haliaetus,LC,low',
  );
  expect((await fieldGuide(['import', folder, '--publish'], env)).output).toContain('Added 1');
  expect(await school.student.listAll('/species')).toMatchObject([{ commonName: 'Osprey' }]);

  expect(await fieldGuide(['export-guide', folder], env)).toMatchObject(oneLine(/is not empty/));
  await fieldGuide(['export-guide', join(folder, 'out')], env);
  expect(readdirSync(join(folder, 'out'))).toHaveLength(CONTENT_KINDS.length);
});

test('demo sign-in exists in the demo alone, which leaves DATA_DIR untouched and stops cleanly', async () => {
  expect((await school.server.nobody.post('/demo/sign-in', { role: 'reviewer' })).status).toBe(404);
  const demo = await runCommand('demo', { HOST: '::1' });
  const answer = await fetch(`${demo.url}/demo/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ role: 'student' }),
  });
  const headers = { authorization: `Bearer ${(await answer.json()).token}` };
  const { changed } = await (await fetch(`${demo.url}/guide`, { headers })).json();
  expect(
    changed.species.filter(({ nameSalish, nameKootenai }) => !nameSalish && !nameKootenai),
  ).toHaveLength(100);
  expect(readdirSync(demo.dataDir)).toEqual([]);
  expect(await demo.stop()).toBe(0);
});
