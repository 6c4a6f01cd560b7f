import type { ContentKind, FileRef, MapLayer, Species } from '@field-guide/core';
import { and, eq, sql } from 'drizzle-orm';

import { guideFiles } from '../../models/content';
import type { Db } from '../../models/database';
import { perDatabase, rowWriter } from '../../models/statements';
import { sha256 } from '../hash';

// Ranges and layers are large, so they are kept apart from their records, as the files that
// devices fetch.

type Part = typeof guideFiles.$inferSelect.part;

const writeFile = rowWriter(guideFiles, [guideFiles.contentId, guideFiles.part]);

const statements = perDatabase((db) => {
  const isIt = and(
    eq(guideFiles.contentId, sql.placeholder('contentId')),
    eq(guideFiles.part, sql.placeholder('part')),
  );
  const { sha256, bytes, json } = guideFiles;
  return {
    describe: db.select({ sha256, bytes }).from(guideFiles).where(isIt).prepare(),
    read: db.select({ json }).from(guideFiles).where(isIt).prepare(),
    remove: db.delete(guideFiles).where(isIt).prepare(),
  };
});

export function guideFileRef(db: Db, contentId: string, part: Part): FileRef | null {
  const file = statements(db).describe.get({ contentId, part });
  return file ? { url: `/guide/files/${contentId}/${file.sha256}.json`, ...file } : null;
}

export function writeGuideFile(db: Db, contentId: string, part: Part, value: object | null): void {
  if (!value) return void statements(db).remove.run({ contentId, part });
  const json = JSON.stringify(value);
  const hash = sha256(json);
  if (guideFileRef(db, contentId, part)?.sha256 === hash) return;
  writeFile(db, { contentId, part, sha256: hash, bytes: Buffer.byteLength(json), json });
}

export function splitShape(kind: ContentKind, record: object) {
  if (kind === 'species') {
    const { rangePolygon, ...body } = record as Species;
    return { body, shape: rangePolygon };
  }
  if (kind === 'map-layers') {
    const { geometry, labels, ...body } = record as MapLayer;
    return { body, shape: { geometry, labels } };
  }
  return { body: record, shape: null };
}

export function joinShape(db: Db, kind: ContentKind, contentId: string, body: object): object {
  if (kind !== 'species' && kind !== 'map-layers') return body;
  const file = statements(db).read.get({ contentId, part: 'shape' });
  const shape = file ? (JSON.parse(file.json) as object) : null;
  return kind === 'species' ? { ...body, rangePolygon: shape } : { ...body, ...shape };
}
