import { ignore } from '@field-guide/core/tasks';

import { logAs } from '~/lib/errors/errorLog';

import type { Ports } from '../ports';
import { readStoreVersion } from './version';
import { storing } from './writeFailures';

export interface Section {
  /** Loads it, if it was never loaded or another tab has changed it. */
  refresh(): Promise<void>;
  /** Runs a task that writes, alone and on what is stored now. */
  change<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** Parts of the storage that are mirrored in memory, and kept true across browser tabs. */
export function createSections({ values, lock, peers, newId }: Ports) {
  const sections = new Map<string, Section>();

  const revisionKeyOf = (name: string) => `revision/${name}`;

  /** For a migration, which writes a part without loading it. Other tabs then load it afresh. */
  function changeStored(name: string, task: () => Promise<void>) {
    return lock(name, async () => {
      if (peers) await storing(values.set(revisionKeyOf(name), newId()));
      await task();
    });
  }

  function define(name: string, load: () => Promise<void>): Section {
    const revisionKey = revisionKeyOf(name);
    let loadedRevision: string | null | undefined;

    async function catchUp() {
      const revision = peers && (await values.get(revisionKey));
      if (revision === loadedRevision) return;
      await load();
      loadedRevision = revision;
    }

    const section: Section = {
      refresh: () => lock(name, catchUp),
      change: (task) =>
        lock(name, async () => {
          // A newer release in another tab may have migrated the store.
          if (peers) await readStoreVersion(values);
          await catchUp();
          if (!peers) return task();
          // Written first, so that a tab closed halfway through still makes the others reload.
          loadedRevision = newId();
          await storing(values.set(revisionKey, loadedRevision));
          return task().finally(() => peers.announce(name));
        }),
    };
    sections.set(name, section);
    return section;
  }

  const followPeers = () =>
    peers?.listen((name) => void sections.get(name)?.refresh().catch(logAs('storage.read'))) ??
    ignore;

  return { define, changeStored, followPeers };
}

export type Sections = ReturnType<typeof createSections>;
