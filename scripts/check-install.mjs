// Installs the committed package into empty folders, from a tarball and from git, and runs it.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

const root = path.join(import.meta.dirname, '..');
const scratch = mkdtempSync(path.join(tmpdir(), 'field-guide-install-'));
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'inherit' });

async function whileRunning(folder, command, check) {
  const server = spawn(path.join(folder, 'node_modules/.bin/field-guide'), [command], {
    cwd: folder,
    env: { ...process.env, PORT: '0', HOST: '', DATA_DIR: '', WEB_DIR: '', SMTP_URL: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  let address;
  for await (const line of createInterface({ input: server.stdout })) {
    address = /http:\/\/[\d.:]+/.exec(line)?.[0];
    if (address) break;
  }
  server.stdout.resume();
  try {
    assert.ok(address, `field-guide ${command} did not start.`);
    await check((url) => fetch(address + url));
  } finally {
    server.kill('SIGTERM');
  }
  assert.deepEqual(await exited, [0, null]);
}

async function checkWebApp(get) {
  const page = await (await get('/')).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, url]) => url);
  assert.ok(scripts.length > 0);
  // Each file that the service worker lists must be there, or the app cannot start offline.
  const kept = [...(await (await get('/app/sw.js')).text()).matchAll(/url:"([^"]+)"/g)];
  assert.ok(kept.some(([, url]) => url.endsWith('.ttf')));
  for (const url of [...scripts, ...kept.map(([, name]) => `/app/${name}`)])
    assert.equal((await get(url)).status, 200, url);
}

async function checkInstall(name, source) {
  console.log(`==> Installing from ${name}`);
  const folder = path.join(scratch, name);
  mkdirSync(folder);
  writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(folder, 'install', source);
  await whileRunning(folder, 'serve', checkWebApp);
  await whileRunning(folder, 'demo', async (get) => {
    assert.ok((await (await get('/students.json')).json()).totals.species >= 100);
  });
  console.log(`==> Installed from ${name}, and both serve and demo run.`);
}

try {
  npm(root, 'pack', '--loglevel', 'warn', '--pack-destination', scratch);
  await checkInstall('tarball', path.join(scratch, readdirSync(scratch)[0]));
  await checkInstall('git', `git+${pathToFileURL(root)}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
