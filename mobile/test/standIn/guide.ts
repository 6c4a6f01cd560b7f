import { CONTENT_KINDS, DEFAULT_SETTINGS, isImageKind, isRestricted } from '@field-guide/core';

import { sha256, type Store } from './store';

function entryOf(store: Store, kind: string, { edits, createdAt, updatedAt, ...body }) {
  const asFile = (shape) =>
    shape && store.addFile(null, Buffer.from(JSON.stringify(shape)), 'json');
  if (kind === 'species') {
    const { rangePolygon, ...rest } = body;
    return { ...rest, rangeFile: asFile(rangePolygon), densityFile: null, densityCount: 0 };
  }
  if (kind === 'map-layers' || kind === 'ranges') {
    const { geometry, labels, ...rest } = body;
    return { ...rest, shapeFile: asFile({ geometry, labels }) };
  }
  if (kind === 'media-assets') {
    const { url, consent: _consent, ...rest } = body;
    const { bytes } = store.files.get(url)!;
    const file = { url, sha256: sha256(bytes), bytes: bytes.length };
    return { ...rest, file, thumbnail: isImageKind(body.kind) ? file : null };
  }
  return kind === 'areas' ? { ...body, speciesSeen: [] } : body;
}

/** Always the whole guide, which the contract allows. It has no density grids or area lists. */
export function readGuide(store: Store, user, query: Record<string, unknown>) {
  const { after, drafts, restricted } = query;
  const isInPart = (body) =>
    restricted ? isRestricted(body) && store.mayHave(user, body) : !isRestricted(body);
  const lists = CONTENT_KINDS.map((kind) => {
    const shown = store
      .live(kind)
      .filter((body) => drafts || (store.isPublished(body) && isInPart(body)));
    return [kind, shown.map((body) => entryOf(store, kind, body))];
  });
  const version = sha256(JSON.stringify(lists));
  if (version === after) return undefined;
  return {
    version,
    full: true,
    settings: DEFAULT_SETTINGS,
    changed: Object.fromEntries(lists),
    removed: [],
  };
}

export function restrictedVersion(store: Store, user): string | undefined {
  const { changed, version } = readGuide(store, user, { restricted: true })!;
  return Object.values(changed).flat().length > 0 ? version : undefined;
}
