import type { Lock } from '@field-guide/core/tasks';

import type { ApiClient, PickedFile } from '~/lib/api/types';

// All that the device's engine needs from a platform. `lib/platform` supplies it.

type Unsubscribe = () => void;

/** Small texts by key. A write happens whole or not at all. */
export interface Values {
  get(key: string): Promise<string | null>;
  getAll(keyPrefix: string): Promise<[key: string, text: string][]>;
  set(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Something to show or play, which may hold memory until it is released. */
export interface OpenFile {
  uri: string;
  release(): void;
}

/** Files by relative name, such as `guide/text.json`. A write happens whole or not at all. */
export interface Files {
  has(name: string): Promise<boolean>;
  readText(name: string): Promise<string | null>;
  write(name: string, content: string | Uint8Array): Promise<void>;
  copyIn(uri: string, name: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** The full names of the files in a folder that has no subfolders. */
  list(folder: string): Promise<string[]>;
  /** Good for this launch only. Null when there is no such file. */
  uriOf(name: string): Promise<string | null>;
  asUpload(name: string): Promise<PickedFile | null>;
  /** Gives bytes a URI without keeping them. The name only tells their type. */
  openBytes(name: string, bytes: Uint8Array): Promise<OpenFile>;
}

/** Other browser tabs over the same storage. */
export interface Peers {
  announce(topic: string): void;
  listen(listener: (topic: string) => void): Unsubscribe;
}

/** Encryption under a key that the system keeps, and that never leaves the device. */
export interface Secrets {
  encrypt(text: string): Promise<string>;
  /** Null when the key is lost. */
  decrypt(encrypted: string): Promise<string | null>;
}

export interface Signal {
  read(): Promise<boolean>;
  watch(listener: (value: boolean) => void): Unsubscribe;
}

export interface Clock {
  now(): number;
  after(delayMs: number, task: () => void): Unsubscribe;
}

export interface Ports {
  api: ApiClient;
  /** Null when the user has to enter the server's address. */
  fixedServer: string | null;
  values: Values;
  files: Files;
  secrets: Secrets | null;
  /** Holds across everything that shares the storage. */
  lock: Lock;
  peers: Peers | null;
  hasNetwork: Signal;
  inForeground: Signal;
  clock: Clock;
  newId(): string;
  /** In hexadecimal. */
  sha256(bytes: Uint8Array): Promise<string>;
}
