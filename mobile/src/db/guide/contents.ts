import {
  ACTIVITY_KINDS,
  CONTENT_KINDS,
  DEFAULT_SETTINGS,
  type FileRef,
  type GuideActivity,
  type GuideArea,
  type GuideContent,
  type GuideLayer,
  type GuideMedia,
  type GuideNote,
  type GuideSpecies,
  type GuideUpdate,
  type ServiceSettings,
} from '@field-guide/core';

/** The guide's text as it is stored: already sorted, so that a start only has to index it. */
export interface GuideText {
  server: string;
  version: string;
  settings: ServiceSettings;
  content: GuideContent;
}

export interface Guide {
  /** Null until the text has been downloaded. */
  version: string | null;
  settings: ServiceSettings;
  species: GuideSpecies[];
  areas: GuideArea[];
  activities: GuideActivity[];
  layers: GuideLayer[];
  media: GuideMedia[];
  notes: GuideNote[];
  speciesById: Map<string, GuideSpecies>;
  areaById: Map<string, GuideArea>;
  mediaBySpecies: Map<string, GuideMedia[]>;
  mediaByArea: Map<string, GuideMedia[]>;
  notesBySpecies: Map<string, GuideNote[]>;
}

const NO_CONTENT: GuideContent = {
  species: [],
  areas: [],
  'media-assets': [],
  'cultural-notes': [],
  activities: [],
  'map-layers': [],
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
  };
}

/** A kind that the update does not touch keeps its array. */
export function applyUpdate(old: GuideContent | undefined, update: GuideUpdate): GuideContent {
  const base = (!update.full && old) || NO_CONTENT;
  const orderOf = orders();
  const lists = CONTENT_KINDS.map((kind) => {
    const before: { id: string }[] = base[kind];
    const changed: { id: string }[] = update.changed[kind];
    const outdated = new Set([...update.removed, ...changed.map(({ id }) => id)]);
    const unchanged = before.filter(({ id }) => !outdated.has(id));
    if (changed.length === 0 && unchanged.length === before.length) return [kind, before];
    const order = orderOf[kind] as Order<{ id: string }>;
    return [kind, [...unchanged, ...changed].sort((a, b) => order(a, b) || (a.id < b.id ? -1 : 1))];
  });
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

export function indexGuide(text: Omit<GuideText, 'server'> | null): Guide {
  const content = text?.content ?? NO_CONTENT;
  const { species, areas, activities, 'media-assets': media, 'cultural-notes': notes } = content;
  return {
    version: text?.version ?? null,
    settings: text?.settings ?? DEFAULT_SETTINGS,
    species,
    areas,
    activities,
    layers: content['map-layers'],
    media,
    notes,
    speciesById: new Map(species.map((one) => [one.id, one])),
    areaById: new Map(areas.map((area) => [area.id, area])),
    mediaBySpecies: groupBy(media, ({ speciesId }) => speciesId),
    mediaByArea: groupBy(media, ({ areaId }) => areaId),
    notesBySpecies: groupBy(notes, ({ speciesId }) => speciesId),
  };
}

/** Every file that the guide names, the most useful first: thumbnails, then maps, then the rest. */
export function filesOf({ species, layers, media }: Guide): FileRef[] {
  return [
    ...media.map(({ thumbnail }) => thumbnail),
    ...layers.map(({ shapeFile }) => shapeFile),
    ...species.flatMap(({ rangeFile, densityFile }) => [rangeFile, densityFile]),
    ...media.map(({ file }) => file),
  ].filter((file) => file !== null);
}
