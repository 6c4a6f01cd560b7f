import type { FileRef } from '@field-guide/core';
import { eq, sql } from 'drizzle-orm';

import type { JsonFileTable } from '../../models/content';
import type { Db } from '../../models/database';
import { perDatabase, rowFinder, rowWriter } from '../../models/statements';
import { sha256 } from '../hash';

/** Large JSON that belongs to a piece of content, and that devices fetch as a file. */
export function jsonFilesIn(table: JsonFileTable) {
  const writeRow = rowWriter(table, [table.contentId]);
  const findRow = rowFinder(table, table.contentId);
  const statements = perDatabase((db) => {
    const isIt = eq(table.contentId, sql.placeholder('contentId'));
    const { sha256, bytes } = table;
    return {
      describe: db.select({ sha256, bytes }).from(table).where(isIt).prepare(),
      remove: db.delete(table).where(isIt).prepare(),
    };
  });

  function refOf(db: Db, contentId: string): FileRef | null {
    const file = statements(db).describe.get({ contentId });
    return file ? { url: `/guide/files/${contentId}/${file.sha256}.json`, ...file } : null;
  }

  return {
    refOf,
    read: (db: Db, contentId: string) => findRow(db, contentId)?.json,
    /** Null removes the file. */
    write(db: Db, contentId: string, value: object | null): void {
      if (!value) return void statements(db).remove.run({ contentId });
      const json = JSON.stringify(value);
      const hash = sha256(json);
      if (refOf(db, contentId)?.sha256 === hash) return;
      writeRow(db, { contentId, sha256: hash, bytes: Buffer.byteLength(json), json });
    },
  };
}
