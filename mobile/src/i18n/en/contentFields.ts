import type { ContentFields, ContentKind } from '@field-guide/core';

import speciesFields from './speciesFields';

type Labels<Kind extends ContentKind> = Record<keyof ContentFields<Kind>, string>;

const species = Object.fromEntries(
  Object.entries(speciesFields).map(([field, { label }]) => [field, label]),
) as Labels<'species'>;

/** What a message calls each field of the guide's content. */
export default {
  species,
  areas: {
    name: 'Name',
    nameSalish: 'Salish place name',
    translation: 'English translation',
    acres: 'Acres',
    polygon: 'Shape',
    description: 'Description',
    published: 'Published',
  },
  'media-assets': {
    speciesId: 'Species',
    areaId: 'Area',
    kind: 'Kind',
    url: 'File',
    caption: 'Caption',
    credit: 'Credit',
    position: 'Place in the order',
    language: 'Language',
    durationSec: 'Duration',
    trackSizeMm: 'Track length in mm',
    gaitNote: 'Gait',
    trackPart: 'Part of the track',
    form: 'Form',
    traits: 'Traits',
    marks: 'Marks',
    consent: 'Consent',
    audience: 'Audience',
    months: 'Months',
  },
  'cultural-notes': {
    speciesId: 'Species',
    nation: 'Nation',
    body: 'Note',
    approvedBy: 'Approved by',
    audience: 'Audience',
    months: 'Months',
  },
  activities: {
    kind: 'Kind',
    title: 'Title',
    instructions: 'Instructions',
    gradeBand: 'Grade band',
    items: 'Things to find',
  },
  'map-layers': {
    name: 'Name',
    kind: 'Draw it as',
    geometry: 'Shape',
    labels: 'Names on the map',
    credit: 'Credit',
  },
  ranges: {
    speciesId: 'Species',
    kind: 'Kind',
    label: 'Label',
    geometry: 'Shape',
    credit: 'Source',
  },
} satisfies { [Kind in ContentKind]: Labels<Kind> };
