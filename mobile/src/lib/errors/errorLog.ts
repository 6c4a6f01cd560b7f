import * as z from 'zod';

import { describeError } from './describe';
import type { ErrorEvent } from './events';

export const MOST_ENTRIES = 100;
/** With no signal, one screen of pictures fails dozens of times. */
const REPEAT_AFTER_MS = 60_000;

/** Synchronous, so that an error which ends the app is stored before it ends. */
export interface LogStore {
  read(): string | null;
  write(text: string): void;
}

const entriesSchema = z.array(
  z.object({ text: z.string(), firstAt: z.number(), lastAt: z.number() }),
);
type Entry = z.infer<typeof entriesSchema>[number];

/** The newest entries, with each repeated failure as one, so that it crowds out no other. */
function merge(entries: Entry[]): Entry[] {
  const byText = new Map<string, Entry>();
  for (const entry of entries) {
    const same = byText.get(entry.text) ?? entry;
    byText.delete(entry.text);
    byText.set(entry.text, {
      text: entry.text,
      firstAt: Math.min(same.firstAt, entry.firstAt),
      lastAt: Math.max(same.lastAt, entry.lastAt),
    });
  }
  return [...byText.values()].sort((a, b) => a.lastAt - b.lastAt).slice(-MOST_ENTRIES);
}

function format({ text, firstAt, lastAt }: Entry): string {
  const since = firstAt === lastAt ? '' : ` (first at ${new Date(firstAt).toISOString()})`;
  return `${new Date(lastAt).toISOString()}${since}\n  ${text}`;
}

/** It lives apart from the device's store, and in memory too, as storage may be what has failed. */
export function createErrorLog(now = () => Date.now()) {
  let entries: Entry[] = [];
  let store: LogStore | undefined;
  const logged = new WeakSet<object>();

  function entryOf(event: ErrorEvent, error: unknown): Entry {
    const time = now();
    const text = `${event}: ${describeError(error).join('\n  caused by ')}`;
    return { text, firstAt: time, lastAt: time };
  }

  function remember(event: ErrorEvent, error: unknown) {
    entries = merge([...entries, entryOf(event, error)]);
  }

  /** Takes in what earlier launches and other browser tabs have stored. */
  function load() {
    try {
      const stored = entriesSchema.parse(JSON.parse(store?.read() ?? '[]'));
      entries = merge([...stored, ...entries]);
    } catch (error) {
      remember('log.read', error);
    }
  }

  function save() {
    load();
    try {
      store?.write(JSON.stringify(entries));
    } catch (error) {
      remember('log.write', error);
    }
  }

  return {
    storeIn(next: LogStore) {
      store = next;
      if (entries.length > 0) save();
    },

    /** An error that is passed upwards is logged once, where it was first seen. */
    add(event: ErrorEvent, error: unknown) {
      if (typeof error === 'object' && error !== null) {
        if (logged.has(error)) return;
        logged.add(error);
      }
      const entry = entryOf(event, error);
      const same = entries.find(({ text }) => text === entry.text);
      if (same && Math.abs(entry.lastAt - same.lastAt) < REPEAT_AFTER_MS) return;
      entries = merge([...entries, entry]);
      save();
    },

    /** Newest first. */
    read(): string[] {
      load();
      return entries.map(format).reverse();
    },
  };
}

export const errorLog = createErrorLog();

export const logError = errorLog.add;

/** For `.catch`, where the work can do without what failed. */
export function logAs(event: ErrorEvent): (error: unknown) => undefined;
export function logAs<Fallback>(
  event: ErrorEvent,
  fallback: Fallback,
): (error: unknown) => Fallback;
export function logAs(event: ErrorEvent, fallback?: unknown) {
  return (error: unknown) => {
    logError(event, error);
    return fallback;
  };
}
