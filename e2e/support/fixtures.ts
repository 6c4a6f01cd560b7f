import { rm } from 'node:fs/promises';
import path from 'node:path';

import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { signInByApi, type Client } from './api';
import { signIn } from './app';
import { loadLocalServer, type LocalServer } from './loadLocalServer';
import { startServer, type Server } from './server';

export { expect };
export * from './api';
export * from './app';
export { tone } from '../../backend/src/services/demo/tone';

interface Fixtures {
  command: 'serve' | 'demo';
  /** Runs the built command in a process of its own, which costs a few seconds more. */
  isBuilt: boolean;
  settings: Record<string, string>;
  /** A new server: empty, unless the command is `demo`. */
  server: Server;
  /** The API as each person. The student is in the teacher's class. */
  reviewer: Client;
  teacher: Client;
  schoolClass: { id: string; name: string; joinCode: string };
  student: Client;
  /** Patterns for console lines that the test provokes on purpose, such as a refused request. */
  expectedConsole: RegExp[];
  /** A browser of its own, with nothing stored, whose console must stay silent. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** A new device on which this person has signed in through the screen. */
  deviceOf: (person: Client, options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  localServer: LocalServer;
  /** Gives the demo's data folder, which is seeded when a test first asks. */
  demoFolder: () => Promise<string>;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  localServer: [
    async ({}, use, { project, workerIndex }) => {
      const loaded = await loadLocalServer(path.join(project.outputDir, `server-${workerIndex}`));
      await use(loaded);
      await loaded.stopWorkers();
    },
    { scope: 'worker' },
  ],
  demoFolder: [
    async ({ localServer }, use) => {
      let seeding: Promise<string> | undefined;
      await use(() => (seeding ??= localServer.seedDemoFolder()));
      if (seeding) await rm(await seeding, { recursive: true });
    },
    { scope: 'worker' },
  ],
  isBuilt: [false, { option: true }],
  command: ['serve', { option: true }],
  settings: {},
  async server({ command, isBuilt, settings, localServer, demoFolder }, use) {
    const server = isBuilt
      ? await startServer(command, settings)
      : await localServer.start(settings, command === 'demo' ? await demoFolder() : undefined);
    await use(server);
    await server.stop();
  },
  async reviewer({ server }, use) {
    const invite = new URL(await server.reviewerLink()).searchParams.get('invite');
    const person = { email: 'reviewer@example.org', role: 'reviewer', displayName: 'Reviewer' };
    await use(await signInByApi(server, { ...person, invite }));
  },
  async teacher({ server }, use) {
    const person = { email: 'teacher@example.org', role: 'teacher', displayName: 'Teacher' };
    await use(await signInByApi(server, person));
  },
  async schoolClass({ teacher }, use) {
    await use(await teacher.put('classes', { name: 'Grade 7 Science' }));
  },
  async student({ server, schoolClass }, use) {
    const person = { email: 'student@example.org', role: 'student', displayName: 'Student' };
    await use(await signInByApi(server, { ...person, joinCode: schoolClass.joinCode }));
  },
  async expectedConsole({}, use) {
    await use([]);
  },
  async newDevice({ browser, server, expectedConsole }, use) {
    const pages: Page[] = [];
    const heard: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      context.on('console', (line) => heard.push(`${line.text()} ${line.location().url}`));
      context.on('weberror', (error) => heard.push(String(error.error().stack)));
      pages.push(await context.newPage());
      return pages.at(-1)!;
    });
    const unexpected = heard.filter((line) => !expectedConsole.some((each) => each.test(line)));
    expect.soft(unexpected, 'the console').toEqual([]);
    await Promise.all(pages.map((page) => page.context().close()));
  },
  async deviceOf({ newDevice, server }, use) {
    await use(async ({ user }, options) => {
      const page = await newDevice(options);
      await page.goto('/app/');
      await signIn(page, server, user);
      return page;
    });
  },
});
