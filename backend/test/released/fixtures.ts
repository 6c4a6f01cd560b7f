import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { unzipSync } from 'fflate';

import { TestServer } from '../harness';

export interface Person {
  /** Null for a card holder. */
  email: string | null;
  role: any;
  token: string;
  cardCode?: string;
  /** What the released server answered, by path. */
  answers: Record<string, any>;
}

interface Written {
  writtenAt: string;
  people: Person[];
  /** What the server keeps though no answer shows it. */
  remembered?: { merge: { goneId: string; keptId: string }; withdrawnNameOf: string };
}

interface Row {
  version: string;
  folder: string;
  backups: string[];
  guides: string[];
}

function load(row: Row) {
  const pathOf = (name: string) => join(import.meta.dirname, '../fixtures', row.folder, name);
  const written: Written = JSON.parse(readFileSync(pathOf('answers.json'), 'utf8'));
  return {
    ...row,
    ...written,
    pathOf,
    first: (role: string) => written.people.find((person) => person.role === role)!,

    unzip(name: string, folder: string): void {
      for (const [path, bytes] of Object.entries(unzipSync(readFileSync(pathOf(name))))) {
        if (path.endsWith('/')) continue;
        mkdirSync(dirname(join(folder, path)), { recursive: true });
        writeFileSync(join(folder, path), bytes);
      }
    },

    /** Tokens lapse and sightings grow too old to send, so it is the day that these were written. */
    async startOnItsDay(env: Record<string, string>): Promise<TestServer> {
      const server = new TestServer({ env });
      server.setTime(written.writtenAt);
      await server.start();
      return server;
    },
  };
}

export type Release = ReturnType<typeof load>;

/** A row for each release, oldest first. */
export const RELEASES = [
  load({
    version: '0.1.0',
    folder: 'schema-1',
    backups: ['backup.zip'],
    guides: ['guide-folder.zip'],
  }),
  load({
    version: '0.2.0',
    folder: '0.2.0',
    backups: ['backup.zip', 'automatic-backup.zip'],
    guides: ['guide-folder.zip', 'guide-workbook.zip'],
  }),
];

export const FIRST_RELEASE = RELEASES[0]!;
export const releaseOf = (version: string) => RELEASES.find((each) => each.version === version)!;
