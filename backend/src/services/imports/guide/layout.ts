import {
  ACTIVITY_KINDS,
  CLIMATE_LEVELS,
  CONSERVATION_STATUSES,
  GROUPS,
  LAYER_KINDS,
  MEDIA_KINDS,
  NATIONS,
  type ContentKind,
} from '@field-guide/core';

import { flag, list, number, oneOf, taxonKey, text, type CellReader } from './cells';

interface SheetLayout {
  /** The file's or tab's name. Exports use the first. */
  names: [string, ...string[]];
  /** In the order that exports write them. Null marks a column that is no plain field. */
  columns: Record<string, CellReader | null>;
  /** Other headings that people give a column. */
  headings: Record<string, string>;
}

const STATUS_WORDS = {
  'Least Concern': 'LC',
  'Near Threatened': 'NT',
  Vulnerable: 'VU',
  Endangered: 'EN',
  'Critically Endangered': 'CR',
  'Data Deficient': 'DD',
  'Not Evaluated': 'NE',
};
const MEDIA_WORDS = {
  image: 'photo',
  picture: 'photo',
  'Salish name': 'nameSalish',
  'Kootenai name': 'nameKootenai',
};
const SPECIES_HEADINGS = { species: 'scientificName', 'Latin name': 'scientificName' };

/** The guide folder's sheets, in the order that lets later ones refer to earlier ones. */
export const SHEETS: Record<ContentKind, SheetLayout> = {
  species: {
    names: ['species'],
    columns: {
      group: oneOf(GROUPS, { fishes: 'fish' }),
      commonName: text,
      scientificName: text,
      nameSalish: text,
      nameKootenai: text,
      aliases: list,
      description: text,
      conservationStatus: oneOf(CONSERVATION_STATUSES, STATUS_WORDS),
      localStatusNote: text,
      climateSensitivity: oneOf(CLIMATE_LEVELS, { medium: 'moderate' }),
      climateNote: text,
      climateSource: text,
      rangePolygon: null,
      rangeNote: text,
      gbifTaxonKey: taxonKey,
      sensitiveLocation: flag,
      unchecked: flag,
      published: flag,
      id: null,
    },
    headings: {
      ...SPECIES_HEADINGS,
      'Salish name': 'nameSalish',
      'Kootenai name': 'nameKootenai',
      'other names': 'aliases',
      status: 'conservationStatus',
      IUCN: 'conservationStatus',
      range: 'rangePolygon',
    },
  },
  areas: {
    names: ['areas'],
    columns: {
      name: text,
      nameSalish: text,
      translation: text,
      acres: number,
      polygon: null,
      description: text,
      published: flag,
      id: null,
    },
    headings: { 'Salish name': 'nameSalish', acreage: 'acres', shape: 'polygon' },
  },
  'media-assets': {
    names: ['media', 'media-assets'],
    columns: {
      file: null,
      scientificName: null,
      area: null,
      kind: oneOf(MEDIA_KINDS, MEDIA_WORDS),
      caption: text,
      credit: text,
      position: number,
      trackSizeMm: number,
      gaitNote: text,
      speciesId: null,
      areaId: null,
      id: null,
    },
    headings: { ...SPECIES_HEADINGS, commonName: 'scientificName', 'file name': 'file' },
  },
  'cultural-notes': {
    names: ['cultural-notes', 'notes'],
    columns: {
      scientificName: null,
      nation: oneOf(NATIONS),
      body: text,
      approvedBy: text,
      speciesId: null,
      id: null,
    },
    headings: { ...SPECIES_HEADINGS, commonName: 'scientificName', note: 'body' },
  },
  activities: {
    names: ['activities'],
    columns: {
      kind: oneOf(ACTIVITY_KINDS),
      title: text,
      instructions: text,
      gradeBand: text,
      items: list,
      id: null,
    },
    headings: {},
  },
  'map-layers': {
    names: ['map-layers', 'layers'],
    columns: { name: text, kind: oneOf(LAYER_KINDS), geometry: null, credit: text, id: null },
    headings: { shape: 'geometry' },
  },
};
