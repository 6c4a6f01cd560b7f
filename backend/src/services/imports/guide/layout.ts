import {
  activityFields,
  areaFields,
  CLIMATE_LEVELS,
  CONSERVATION_STATUSES,
  culturalNoteFields,
  GROUPS,
  mapLayerFields,
  MEDIA_KINDS,
  mediaAssetFields,
  RANGE_KINDS,
  rangeFields,
  speciesFields,
  type ContentKind,
} from '@field-guide/core';

import { oneOf, taxonKey } from './cells';
import { columnsOf, NO_COLUMN, REFERENCE, type Columns } from './columns';
import { lookAlikes, marks, months } from './identificationCells';

interface SheetLayout {
  /** The file's or tab's name. Exports use the first. */
  names: [string, ...string[]];
  columns: Columns;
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
const RANGE_WORDS = {
  'all year': 'yearRound',
  resident: 'yearRound',
  breeding: 'summer',
  nonbreeding: 'winter',
  passage: 'migration',
};
const SPECIES_HEADINGS = { species: 'scientificName', 'Latin name': 'scientificName' };

/** The guide folder's sheets, in the order that lets later ones refer to earlier ones. */
export const SHEETS: Record<ContentKind, SheetLayout> = {
  species: {
    names: ['species'],
    columns: {
      ...columnsOf(speciesFields, {
        group: oneOf(GROUPS, { fishes: 'fish' }),
        conservationStatus: oneOf(CONSERVATION_STATUSES, STATUS_WORDS),
        climateSensitivity: oneOf(CLIMATE_LEVELS, { medium: 'moderate' }),
        rangePolygon: REFERENCE,
        gbifTaxonKey: taxonKey,
        months,
        lookAlikes,
      }),
      id: REFERENCE,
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
    columns: { ...columnsOf(areaFields, { polygon: REFERENCE }), id: REFERENCE },
    headings: { 'Salish name': 'nameSalish', acreage: 'acres', shape: 'polygon' },
  },
  'media-assets': {
    names: ['media', 'media-assets'],
    columns: {
      file: REFERENCE,
      scientificName: REFERENCE,
      area: REFERENCE,
      ...columnsOf(mediaAssetFields, {
        kind: oneOf(MEDIA_KINDS, MEDIA_WORDS),
        marks,
        months,
        url: NO_COLUMN,
        durationSec: NO_COLUMN,
        speciesId: NO_COLUMN,
        areaId: NO_COLUMN,
      }),
      // Ids come last, out of a reader's way.
      speciesId: REFERENCE,
      areaId: REFERENCE,
      id: REFERENCE,
    },
    headings: { ...SPECIES_HEADINGS, commonName: 'scientificName', 'file name': 'file' },
  },
  'cultural-notes': {
    names: ['cultural-notes', 'notes'],
    columns: {
      scientificName: REFERENCE,
      ...columnsOf(culturalNoteFields, { months, speciesId: NO_COLUMN }),
      speciesId: REFERENCE,
      id: REFERENCE,
    },
    headings: { ...SPECIES_HEADINGS, commonName: 'scientificName', note: 'body' },
  },
  activities: {
    names: ['activities'],
    columns: { ...columnsOf(activityFields, {}), id: REFERENCE },
    headings: {},
  },
  'map-layers': {
    names: ['map-layers', 'layers'],
    columns: {
      ...columnsOf(mapLayerFields, { geometry: REFERENCE, labels: NO_COLUMN }),
      id: REFERENCE,
    },
    headings: { shape: 'geometry' },
  },
  ranges: {
    names: ['ranges'],
    columns: {
      scientificName: REFERENCE,
      ...columnsOf(rangeFields, {
        kind: oneOf(RANGE_KINDS, RANGE_WORDS),
        geometry: REFERENCE,
        speciesId: NO_COLUMN,
      }),
      speciesId: REFERENCE,
      id: REFERENCE,
    },
    headings: {
      ...SPECIES_HEADINGS,
      commonName: 'scientificName',
      season: 'kind',
      shape: 'geometry',
      source: 'credit',
    },
  },
};
