import { basename } from 'node:path';

import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { mediaUses } from '../../models/derived';
import { media } from '../../models/media';
import { perDatabase } from '../../models/statements';
import { mediaUrlOf } from '../media/files';
import { findSpeciesFacts } from '../sources/content';
import { isStudentPagePaused } from '../sources/serverState';

export interface Picture {
  /** Its thumbnail's, in the media folder. */
  name: string;
  credit: string;
}

const statements = perDatabase((db) => ({
  firstPhoto: db
    .select({ thumbnail: media.thumbnail, credit: sql<string>`${content.body} ->> 'credit'` })
    .from(content)
    .innerJoin(media, eq(media.url, sql`${content.body} ->> 'url'`))
    .where(
      and(
        eq(content.parentId, sql.placeholder('speciesId')),
        eq(content.deleted, false),
        sql`${content.body} ->> 'kind' = 'photo'`,
        isNotNull(media.thumbnail),
      ),
    )
    .orderBy(sql`${content.body} ->> 'position'`, content.id)
    .prepare(),
  owners: db
    .select({ id: content.parentId })
    .from(mediaUses)
    .innerJoin(content, eq(content.id, mediaUses.usedBy))
    .where(eq(mediaUses.url, sql.placeholder('url')))
    .prepare(),
}));

/** The first photo of a published species. No other file is ever open to the public. */
export function publicPictureOf(db: Db, speciesId: string | null): Picture | null {
  if (!findSpeciesFacts(db, speciesId)?.published) return null;
  const photo = statements(db).firstPhoto.get({ speciesId });
  return photo?.thumbnail ? { name: basename(photo.thumbnail.url), credit: photo.credit } : null;
}

export function isPublicPicture(db: Db, name: string): boolean {
  if (isStudentPagePaused(db)) return false;
  const owners = statements(db).owners.all({ url: mediaUrlOf(name) });
  return owners.some(({ id }) => publicPictureOf(db, id)?.name === name);
}
