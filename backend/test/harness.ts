import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Role, User } from '@field-guide/core';
import type { InjectOptions, RouteOptions } from 'fastify';

import type { App } from '../src/api/routing';
import { buildApp } from '../src/app';
import type { Context } from '../src/context';
import { DATABASE_FILE } from '../src/installation';
import { appointReviewer } from '../src/services/accounts/users';
import { readSettings } from '../src/settings';
import { openStore, type StoreOptions } from '../src/startup/openStore';
import { areaFields, formWith, makePhoto, sightingFields, speciesFields } from './samples';

export * from './samples';

export interface Answer {
  status: number;
  /** Parsed when it is JSON, otherwise the text. */
  body: any;
  bytes: Buffer;
  headers: Record<string, any>;
}

export function expectOk(answer: Answer) {
  if (answer.status !== 200) throw new Error(`${answer.status} ${JSON.stringify(answer.body)}`);
  return answer.body;
}

/** Calls the API as one person, or as nobody. */
export class Client {
  constructor(
    private readonly server: TestServer,
    readonly token = '',
    public user: User = undefined as never,
  ) {}

  async send(method: string, url: string, payload?: any, headers = {}): Promise<Answer> {
    const response = await this.server.app.inject({
      method: method as InjectOptions['method'],
      url,
      payload,
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...headers },
    });
    const isJson = String(response.headers['content-type']).includes('json');
    const isReadable = isJson && response.body !== '' && !response.headers['content-encoding'];
    const body = isReadable ? response.json() : response.body;
    return {
      status: response.statusCode,
      body,
      bytes: response.rawPayload,
      headers: response.headers,
    };
  }

  get = (url: string, headers = {}) => this.send('GET', url, undefined, headers);
  post = (url: string, body?: any) => this.send('POST', url, body);
  put = (url: string, body?: any) => this.send('PUT', url, body);
  patch = (url: string, body?: any) => this.send('PATCH', url, body);
  delete = (url: string) => this.send('DELETE', url);

  /** Every item of a list, across its pages. */
  async listAll(url: string, after = ''): Promise<any[]> {
    const page = expectOk(await this.get(`${url}${url.includes('?') ? '&' : '?'}after=${after}`));
    return page.next ? [...page.items, ...(await this.listAll(url, page.next))] : page.items;
  }

  upload(bytes: Uint8Array, name = 'photo.jpg', url = '/media') {
    return this.post(url, formWith(bytes, name));
  }

  /** PUTs new fields, or a stored record with changes, with one more edit. */
  trySave(kind: string, { id = randomUUID(), edits = [], ...fields }: any) {
    return this.put(`/${kind}/${id}`, { ...fields, edits: [...edits, randomUUID()] });
  }

  save = async (kind: string, record: any) => expectOk(await this.trySave(kind, record));

  remove(kind: string, { id, edits }: any) {
    return this.delete(`/${kind}/${id}?edits=${[...edits, randomUUID()].join(',')}`);
  }

  review(sighting: any, decision: string, more = {}) {
    const body = { decision, lastEdit: sighting.edits.at(-1), ...more };
    return this.post(`/sightings/${sighting.id}/review`, body);
  }

  approve = async (sighting: any, more = {}) =>
    expectOk(await this.review(sighting, 'approve', more));

  addPhoto = async (): Promise<string> => expectOk(await this.upload(await makePhoto())).url;
  addClass = (fields = {}) => this.save('classes', { name: 'Room 5', ...fields });
  addSpecies = (fields = {}) => this.save('species', speciesFields(fields));
  addArea = (fields = {}) => this.save('areas', areaFields(fields));
  addSighting = (fields = {}) =>
    this.save(
      'sightings',
      sightingFields({ observedAt: this.server.now().toISOString(), ...fields }),
    );
}

export interface ServerOptions extends StoreOptions {
  /** Settings, as in the environment. Without DATA_DIR, a folder is made and later removed. */
  env?: Record<string, string>;
}

/** The real server on a folder of its own. */
export class TestServer {
  app!: App;
  context!: Context;
  /** Set by `listen`, and kept across restarts. */
  url = '';
  readonly dataDir: string;
  readonly nobody = new Client(this);
  readonly printed: string[] = [];
  routes: RouteOptions[] = [];
  private clockOffset = 0;

  constructor(private readonly options: ServerOptions) {
    this.dataDir = options.env?.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'field-guide-test-'));
  }

  now = () => new Date(Date.now() + this.clockOffset);
  advance = (ms: number) => void (this.clockOffset += ms);
  setTime = (instant: string) => void (this.clockOffset = Date.parse(instant) - Date.now());

  async start(env = {}) {
    const settings = readSettings({ ...this.options.env, ...env, DATA_DIR: this.dataDir });
    const print = (line: string) => void this.printed.push(line);
    this.context = await openStore(settings, { now: this.now, print, ...this.options });
    this.routes = [];
    this.app = await buildApp(this.context, { onRoute: (route) => this.routes.push(route) });
    await (this.url ? this.listen() : this.app.ready());
  }

  async listen(): Promise<string> {
    const port = this.url ? Number(new URL(this.url).port) : 0;
    return (this.url = await this.app.listen({ host: '127.0.0.1', port }));
  }

  async stop() {
    this.app.server.closeAllConnections();
    await this.app.close();
    this.context.close();
  }

  async restart(env = {}) {
    await this.stop();
    await this.start(env);
  }

  async close() {
    await this.stop();
    if (!this.options.env?.DATA_DIR) rmSync(this.dataDir, { recursive: true, force: true });
  }

  mediaFiles = () => readdirSync(this.context.mediaDir);

  /** Looks in the file itself, free pages included. Restart first, so that it holds every write. */
  databaseHolds = (text: string) => readFileSync(join(this.dataDir, DATABASE_FILE)).includes(text);

  /** The newest sign-in code that was printed for an address. */
  codeFor(email: string): string {
    const start = `Sign-in code for ${email}: `;
    return this.printed.findLast((line) => line.startsWith(start))!.slice(start.length);
  }

  async requestCode(email: string): Promise<string> {
    expectOk(await this.nobody.post('/auth/code', { email }));
    return this.codeFor(email);
  }

  async signIn(role: Role, details: Record<string, string> = {}): Promise<Client> {
    const { email = `${role}-${randomUUID().slice(0, 8)}@example.org` } = details;
    if (role === 'reviewer') appointReviewer(this.context, email);
    const request = {
      email,
      role,
      code: await this.requestCode(email),
      displayName: role,
      ...details,
    };
    const { token, user } = expectOk(await this.nobody.post('/auth/verify', request));
    return new Client(this, token, user);
  }

  /** A reviewer, and a teacher with a class that has one student. */
  async school() {
    const reviewer = await this.signIn('reviewer');
    const teacher = await this.signIn('teacher');
    const schoolClass = await teacher.addClass();
    const { joinCode } = schoolClass;
    const student = await this.signIn('student', { joinCode, displayName: 'StudentA' });
    return { reviewer, teacher, student, schoolClass };
  }
}

export async function startServer(options: ServerOptions = {}): Promise<TestServer> {
  const server = new TestServer(options);
  await server.start();
  return server;
}
