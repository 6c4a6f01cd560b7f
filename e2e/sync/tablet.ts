import { createHash, randomUUID } from 'node:crypto';

import { createLocalLock } from '@field-guide/core/tasks';

import { createDevice, type Device } from '~/db/device';
import type { Files, Ports, Values } from '~/db/ports';
import { httpClient } from '~/lib/api/httpClient';
import type { ApiRequest } from '~/lib/api/types';

import { makePhoto, sightingFields, type TestServer } from '../../backend/test/harness';

/** Stands between the device and the server, and may drop, delay or spoil what passes. */
export type Link = (request: ApiRequest, send: () => Promise<unknown>) => Promise<unknown>;

const NEVER = new Promise<never>(() => {});
/** A photo or a sound is kept ready to send, as a browser keeps it. */
const blobs = new WeakMap<Uint8Array, Blob>();
export const PIN = '1234';

/** The app's real engine over storage in memory, talking HTTP to the real server. */
export class Tablet {
  device!: Device;
  link: Link = (_request, send) => send();
  requests: ApiRequest[] = [];
  readonly values = new Map<string, string>();
  readonly files = new Map<string, Uint8Array>();
  isFull = false;
  /** The app is killed once it has made this many more storage and network steps. */
  stepsToLive = Infinity;
  killed!: Promise<void>;
  private kill!: () => void;
  private isOnline = true;
  private onNetwork = (_hasNetwork: boolean) => {};
  private timers = new Set<{ at: number; task: () => void }>();
  private clockOffset = 0;

  constructor(readonly server: TestServer) {}

  now = () => Date.now() + this.clockOffset;

  private storage(): { values: Values; files: Files } {
    const { values, files } = this;
    const room = () => {
      if (this.isFull) throw new Error('No space left on device');
    };
    const write = async (name: string, content: string | Uint8Array) => {
      room();
      const bytes = Buffer.from(content);
      files.set(name, bytes);
      if (name.includes('/photos/')) blobs.set(bytes, new Blob([bytes]));
    };
    return {
      values: {
        get: async (key) => values.get(key) ?? null,
        getAll: async (prefix) => [...values].filter(([key]) => key.startsWith(prefix)),
        set: async (key, text) => void (room(), values.set(key, text)),
        remove: async (key) => void values.delete(key),
      },
      files: {
        write,
        has: async (name) => files.has(name),
        readText: async (name) => files.get(name)?.toString() ?? null,
        copyIn: (uri, name) => write(name, Buffer.from(uri.split(',')[1], 'base64')),
        remove: async (name) => void files.delete(name),
        list: async (folder) => [...files.keys()].filter((name) => name.startsWith(`${folder}/`)),
        uriOf: async (name) => (files.has(name) ? `memory:${name}` : null),
        asUpload: async (name) =>
          files.has(name) ? { uri: '', name, file: blobs.get(files.get(name)!) } : null,
        openBytes: async (name) => ({ uri: `bytes:${name}`, release() {} }),
      },
    };
  }

  /** Opens the app, as after a kill: nothing that the last one had under way goes on. */
  async start() {
    this.kill?.();
    let isAlive = true;
    this.stepsToLive = Infinity;
    this.killed = new Promise((resolve) => {
      this.kill = () => {
        isAlive = false;
        resolve();
      };
    });
    const mortal =
      (step) =>
      async (...args) => {
        if (!isAlive) return NEVER;
        const outcome = step(...args);
        await outcome.catch(() => {});
        if (isAlive && --this.stepsToLive <= 0) this.kill();
        return isAlive ? outcome : NEVER;
      };
    const allMortal = (port) =>
      Object.fromEntries(Object.entries(port).map(([name, step]) => [name, mortal(step)])) as any;
    const { values, files } = this.storage();
    const timers = (this.timers = new Set());

    const ports: Ports = {
      values: allMortal(values),
      files: allMortal(files),
      api: mortal((caller, request) => {
        this.requests.push(request);
        return this.link(request, () => httpClient(caller, request));
      }),
      fixedServer: this.server.url,
      lock: createLocalLock(),
      peers: null,
      secrets: null,
      hasNetwork: {
        read: async () => this.isOnline,
        watch: (listener) => ((this.onNetwork = listener), () => {}),
      },
      inForeground: { read: async () => true, watch: () => () => {} },
      clock: {
        now: this.now,
        after: (delayMs, task) => {
          const timer = { at: this.now() + delayMs, task };
          timers.add(timer);
          return () => void timers.delete(timer);
        },
      },
      newId: randomUUID,
      sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    };
    this.device = createDevice(ports);
    await this.device.start();
    return this;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.onNetwork(isOnline);
  }

  /** Waits for the sync that is under way or due. It does not hurry a retry. */
  syncIfDue = () => this.device.sync.whenDue();
  sync = () => this.device.sync.now();

  async reconnect() {
    this.setOnline(true);
    await this.sync();
  }

  /** Moves the clock on, and lets the device's own timers do the rest. */
  async wait(ms: number) {
    this.clockOffset += ms;
    const due = [...this.timers].filter(({ at }) => at <= this.now());
    for (const timer of due) if (this.timers.delete(timer)) timer.task();
    if (due.length > 0) await this.syncIfDue();
  }

  async signIn(email: string, details = {}) {
    const { accounts } = this.device;
    await accounts.requestCode(email);
    const code = await this.server.codeFor(email);
    const user = await accounts.verify({
      email,
      code,
      role: 'student',
      displayName: email.split('@')[0].slice(0, 30),
      ...details,
    });
    if (user.role === 'student') await accounts.setPin(PIN);
    await this.syncIfDue();
    return user;
  }

  async switchTo(displayName: string) {
    const { accounts } = this.device;
    if (this.session.user) await accounts.handOver();
    await accounts.unlock(
      this.session.switchable.find((student) => student.displayName === displayName)!.key,
      PIN,
    );
  }

  get session() {
    return this.device.session.getState();
  }

  get status() {
    return this.device.sync.status.getState();
  }

  view = (id: string) => this.device.records.get('sightings', id);
  sent = (method: string, start: string) =>
    this.requests.filter((each) => each.method === method && each.path.startsWith(start));

  async addPhoto(photo?: Buffer) {
    const bytes = photo ?? (await makePhoto(16, 12));
    return this.device.photos.add(`data:image/jpeg;base64,${bytes.toString('base64')}`);
  }

  async report(fields = {}, photoCount = 0, id: string = randomUUID()) {
    const photoUrls: string[] = [];
    while (photoUrls.length < photoCount) photoUrls.push(await this.addPhoto());
    return this.device.records.save('sightings', id, sightingFields({ photoUrls, ...fields }));
  }

  edit(id: string, changes) {
    const { record } = this.view(id)!;
    return this.device.records.save(
      'sightings',
      id,
      { ...record, state: 'submitted', ...changes },
      { basedOn: record.edits },
    );
  }
}
