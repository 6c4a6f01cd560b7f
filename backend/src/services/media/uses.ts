import { eq, sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { mediaUses } from '../../models/derived';
import { media } from '../../models/media';
import { perDatabase, rowFinder } from '../../models/statements';

export const findMedia = rowFinder(media, media.url);

const statements = perDatabase((db) => {
  const url = sql.placeholder('url');
  const usedBy = sql.placeholder('usedBy');
  return {
    add: db.insert(mediaUses).values({ url, usedBy }).onConflictDoNothing().prepare(),
    clear: db.delete(mediaUses).where(eq(mediaUses.usedBy, usedBy)).returning().prepare(),
    release: db.update(media).set({ released: true }).where(eq(media.url, url)).prepare(),
    users: db.select().from(mediaUses).where(eq(mediaUses.url, url)).prepare(),
  };
});

/** The ids of the records and media assets that name a file. */
export function usersOf(db: Db, url: string): string[] {
  return statements(db)
    .users.all({ url })
    .map((use) => use.usedBy);
}

/** Records which files a record or media asset names now. */
export function setMediaUses(db: Db, usedBy: string, urls: string[]): void {
  const { add, clear, release } = statements(db);
  for (const { url } of clear.all({ usedBy })) {
    if (!urls.includes(url)) release.run({ url });
  }
  for (const url of urls) add.run({ url, usedBy });
}
