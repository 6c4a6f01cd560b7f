import {
  ACTIVITY_KINDS,
  CONTENT_KINDS,
  DEFAULT_SETTINGS,
  guideUpdateSchema,
  isInSeason,
  RANGE_KINDS,
  serviceSettingsSchema,
  withDefaults,
  type FileRef,
  type GuideActivity,
  type GuideArea,
  type GuideContent,
  type GuideLayer,
  type GuideMedia,
  type GuideNote,
  type GuideRange,
  type GuideSpecies,
  type ServiceSettings,
} from '@field-guide/core';

import { SETTINGS_ID, type ReadUpdate } from './updates';

/** The guide's text as it is stored: already sorted, so that a start only has to index it. */
export interface GuideText {
  version: string;
  settings: ServiceSettings;
  content: GuideContent;
  /** What the server has, and this release cannot read. */
  skippedIds: string[];
  /** By species: the older squares that its map shows until the new ones are on the device. */
  previousSquares?: Record<string, FileRef>;
}

export interface Guide {
  /** Null until the text has been downloaded. */
  version: string | null;
  /** Whether part of it is left out until the app is updated. */
  needsNewerApp: boolean;
  settings: ServiceSettings;
  species: GuideSpecies[];
  areas: GuideArea[];
  activities: GuideActivity[];
  layers: GuideLayer[];
  media: GuideMedia[];
  notes: GuideNote[];
  ranges: GuideRange[];
  speciesById: Map<string, GuideSpecies>;
  areaById: Map<string, GuideArea>;
  mediaBySpecies: Map<string, GuideMedia[]>;
  mediaByArea: Map<string, GuideMedia[]>;
  notesBySpecies: Map<string, GuideNote[]>;
  /** In the order of `RANGE_KINDS`, then by label. */
  rangesBySpecies: Map<string, GuideRange[]>;
  /** The replacements of the squares that are held. */
  awaitedSquares: FileRef[];
  /** Of the restricted recordings of everyone on the device, whether shown now or not. */
  restrictedFiles: FileRef[];
}

const NO_CONTENT: GuideContent = {
  species: [],
  areas: [],
  'media-assets': [],
  'cultural-notes': [],
  activities: [],
  'map-layers': [],
  ranges: [],
};

type Order<Item> = (a: Item, b: Item) => number;

function orders(): { [Kind in keyof GuideContent]: Order<GuideContent[Kind][number]> } {
  const { compare } = new Intl.Collator('en');
  return {
    species: (a, b) => compare(a.commonName, b.commonName),
    areas: (a, b) => compare(a.name, b.name),
    'media-assets': (a, b) => a.position - b.position,
    'cultural-notes': (a, b) => compare(b.nation, a.nation),
    activities: (a, b) => ACTIVITY_KINDS.indexOf(a.kind) - ACTIVITY_KINDS.indexOf(b.kind),
    'map-layers': (a, b) => compare(a.name, b.name),
    ranges: (a, b) =>
      RANGE_KINDS.indexOf(a.kind) - RANGE_KINDS.indexOf(b.kind) || compare(a.label, b.label),
  };
}

/** A kind that the update does not touch keeps its array. */
function updatedContent(
  base: GuideContent,
  update: Pick<ReadUpdate, 'changed' | 'removed' | 'skippedIds'>,
): GuideContent {
  const gone = [...update.removed, ...update.skippedIds];
  const orderOf = orders();
  const lists = CONTENT_KINDS.map((kind) => {
    const before: { id: string }[] = base[kind];
    const changed: { id: string }[] = update.changed[kind];
    const outdated = new Set([...gone, ...changed.map(({ id }) => id)]);
    const unchanged = before.filter(({ id }) => !outdated.has(id));
    if (changed.length === 0 && unchanged.length === before.length) return [kind, before];
    const order = orderOf[kind] as Order<{ id: string }>;
    return [kind, [...unchanged, ...changed].sort((a, b) => order(a, b) || (a.id < b.id ? -1 : 1))];
  });
  return Object.fromEntries(lists) as GuideContent;
}

export function applyUpdate(old: GuideText | null, update: ReadUpdate): GuideText {
  const base = update.full ? null : old;
  const readIds = CONTENT_KINDS.flatMap((kind) => update.changed[kind].map(({ id }) => id));
  const mentioned = new Set([SETTINGS_ID, ...readIds, ...update.removed, ...update.skippedIds]);
  const stillSkipped = base?.skippedIds.filter((id) => !mentioned.has(id)) ?? [];
  const isSame = old && JSON.stringify(old.settings) === JSON.stringify(update.settings);
  return {
    version: update.version,
    settings: isSame ? old.settings : update.settings,
    content: updatedContent(base?.content ?? NO_CONTENT, update),
    skippedIds: [...stillSkipped, ...update.skippedIds],
  };
}

/** The shared text with one person's restricted part, as far as it may be shown in that month. */
export function withRestricted(text: GuideText, part: GuideText, month: number): GuideText {
  const { content, skippedIds } = part;
  const items = [...content['media-assets'], ...content['cultural-notes']];
  const isShown = (item: object) => isInSeason(item, month);
  const changed = {
    ...NO_CONTENT,
    'media-assets': content['media-assets'].filter(isShown),
    'cultural-notes': content['cultural-notes'].filter(isShown),
  };
  // The shared text may still hold one from before it was restricted.
  const removed = items.map(({ id }) => id);
  return {
    ...text,
    content: updatedContent(text.content, { changed, removed, skippedIds }),
    skippedIds: [...text.skippedIds, ...skippedIds],
  };
}

export const isGuideText = ({ content, settings }: Partial<GuideText> = {}) =>
  settings && content && Object.values(content).every(Array.isArray);

/** A text that another release stored, with the kinds and fields that it lacks. */
export function adoptText<Text extends GuideText>(text: Text): Text {
  return {
    ...text,
    settings: withDefaults(serviceSettingsSchema, text.settings),
    content: withDefaults(guideUpdateSchema.shape.changed, { ...NO_CONTENT, ...text.content }),
    skippedIds: text.skippedIds ?? [],
  };
}

/** What belongs to a skipped species or area stays stored, as the server will not send it again. */
function shownContent({ content, skippedIds }: GuideText): GuideContent {
  if (skippedIds.length === 0) return content;
  const skipped = new Set<unknown>(skippedIds);
  const isShown = ({ speciesId, areaId }: Record<string, unknown>) =>
    !skipped.has(speciesId) && !skipped.has(areaId);
  const lists = CONTENT_KINDS.map((kind) => [kind, content[kind].filter(isShown)]);
  return Object.fromEntries(lists) as GuideContent;
}

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string | null) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexGuide(text: GuideText | null, restrictedFiles: FileRef[] = []): Guide {
  const content = text ? shownContent(text) : NO_CONTENT;
  const { areas, activities, ranges, 'media-assets': media, 'cultural-notes': notes } = content;
  const previous = text?.previousSquares ?? {};
  const awaiting = content.species.filter(({ id }) => previous[id]);
  const species =
    awaiting.length === 0
      ? content.species
      : content.species.map((one) =>
          previous[one.id] ? { ...one, densityFile: previous[one.id]! } : one,
        );
  return {
    version: text?.version ?? null,
    needsNewerApp: Boolean(text?.skippedIds.length),
    settings: text?.settings ?? DEFAULT_SETTINGS,
    species,
    areas,
    activities,
    layers: content['map-layers'],
    media,
    notes,
    ranges,
    speciesById: new Map(species.map((one) => [one.id, one])),
    areaById: new Map(areas.map((area) => [area.id, area])),
    mediaBySpecies: groupBy(media, ({ speciesId }) => speciesId),
    mediaByArea: groupBy(media, ({ areaId }) => areaId),
    notesBySpecies: groupBy(notes, ({ speciesId }) => speciesId),
    rangesBySpecies: groupBy(ranges, ({ speciesId }) => speciesId),
    awaitedSquares: awaiting.flatMap(({ densityFile }) => densityFile ?? []),
    restrictedFiles,
  };
}

/** Every file that the guide names, the most useful first: thumbnails, then maps, then the rest. */
export function filesOf(guide: Guide): FileRef[] {
  const { species, layers, ranges, media, awaitedSquares, restrictedFiles } = guide;
  return [
    ...media.map(({ thumbnail }) => thumbnail),
    ...layers.map(({ shapeFile }) => shapeFile),
    ...species.flatMap(({ rangeFile, densityFile }) => [rangeFile, densityFile]),
    ...ranges.map(({ shapeFile }) => shapeFile),
    ...awaitedSquares,
    ...media.map(({ file }) => file),
    ...restrictedFiles,
  ].filter((file) => file !== null);
}
