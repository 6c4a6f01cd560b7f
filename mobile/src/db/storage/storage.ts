import { logError } from '~/lib/errors/errorLog';

import type { Ports } from '../ports';
import { storing } from './writeFailures';

const SET_ASIDE_FOLDER = 'set-aside';

/** Tells a stored value from a damaged one. It runs at every start, so it has to be cheap. */
export type Check<Value> = (value: Partial<Value>) => unknown;

/** JSON over the platform's values and files. What cannot be read is set aside, never overwritten. */
export function createStorage({ values, files, newId }: Ports) {
  async function parse<Value>(
    name: string,
    text: string | null,
    check: Check<Value>,
    remove: (name: string) => Promise<void>,
  ): Promise<Value | null> {
    if (text === null) return null;
    try {
      const value = JSON.parse(text) as Value;
      if (check(value)) return value;
      logError('storage.damaged', new Error('A value has an unexpected format.'));
    } catch (error) {
      logError('storage.damaged', error);
    }
    await storing(files.write(`${SET_ASIDE_FOLDER}/${newId()}.txt`, `${name}\n${text}`));
    await remove(name);
    return null;
  }

  return {
    async read<Value>(key: string, check: Check<Value>) {
      return parse(key, await values.get(key), check, values.remove);
    },

    /** By the rest of their keys. */
    async readAll<Value>(keyPrefix: string, check: Check<Value>) {
      const found = new Map<string, Value>();
      for (const [key, text] of await values.getAll(keyPrefix)) {
        const value = await parse(key, text, check, values.remove);
        if (value !== null) found.set(key.slice(keyPrefix.length), value);
      }
      return found;
    },

    write: (key: string, value: unknown) => storing(values.set(key, JSON.stringify(value))),

    async readFile<Value>(name: string, check: Check<Value>) {
      return parse(name, await files.readText(name), check, files.remove);
    },

    writeFile: (name: string, value: unknown) => storing(files.write(name, JSON.stringify(value))),

    /** Each text starts with the key or the file name that it had. */
    async readSetAside() {
      const names = await files.list(SET_ASIDE_FOLDER);
      return Promise.all(
        names.map(async (name) => ({ name, text: (await files.readText(name)) ?? '' })),
      );
    },
  };
}

export type Storage = ReturnType<typeof createStorage>;
