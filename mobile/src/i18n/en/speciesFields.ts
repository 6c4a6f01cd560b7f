import type { SpeciesField } from '@field-guide/core';

export interface FieldWords {
  label: string;
  hint?: string;
}

export const OPEN_TO_ALL =
  'What you publish is open to everyone who signs in, and anyone can sign in as a teacher.';

export const OPEN_BUT_FOR_AUDIENCES = `${OPEN_TO_ALL} That includes written names. Name recordings and cultural notes go only to their own audience.`;

/** The words of each row of the species editor. */
export default {
  group: { label: 'Group' },
  commonName: { label: 'Common name' },
  scientificName: { label: 'Scientific name' },
  nameSalish: { label: 'Salish name' },
  nameKootenai: { label: 'Kootenai name' },
  aliases: { label: 'Other names', hint: 'One to a line. Search and imports match these too.' },
  gbifTaxonKey: { label: 'GBIF taxon key' },
  description: {
    label: 'Description',
    hint: 'How to know it, where and when to look, and what it is mistaken for.',
  },
  danger: { label: 'Danger', hint: 'What to do on meeting it. Leave it empty if it is no danger.' },
  lengthCm: { label: 'Length in cm', hint: 'Of a usual adult, nose to tail.' },
  voice: { label: 'Voice', hint: 'Its song or call, in words.' },
  traits: {
    label: 'Traits',
    hint: 'Tap all that are true of the animal in its first picture, the most noticeable first.',
  },
  months: { label: 'Months', hint: 'When it can be met here.' },
  abundance: { label: 'How common' },
  origin: { label: 'Origin' },
  lookAlikes: { label: 'Look-alikes' },
  localStatus: { label: 'Status here' },
  conservationStatus: { label: 'Conservation status (global)' },
  localStatusNote: {
    label: 'Local status',
    hint: 'Shown beside the global status, which alone can mislead.',
  },
  climateSensitivity: { label: 'Climate sensitivity' },
  climateNote: { label: 'Climate reason' },
  climateSource: { label: 'Source of the climate rating' },
  climateCauses: { label: 'Climate causes', hint: 'Tap all that touch it, the greatest first.' },
  climateOutlook: { label: 'As the climate warms' },
  climateHelp: { label: 'What helps', hint: 'Things that people here can do.' },
  waterLimitC: { label: 'Water limit in °C', hint: 'The warmest water that it can stand.' },
  waterLimitMeasure: {
    label: 'What the limit measures',
    hint: 'The thermometer compares only figures that measure the same thing.',
  },
  waterLimitSource: { label: 'Source of the water limit', hint: 'The study: authors and year.' },
  rangePolygon: { label: 'Range shape' },
  rangeNote: { label: 'Source of the range' },
  alert: {
    label: 'Alert reviewers',
    hint: 'For a dangerous, invasive or rare animal. Its reports head the queue, and reviewers get an e-mail.',
  },
  sensitiveLocation: {
    label: 'Sensitive location',
    hint: 'The public sees only the species, count and month, and maps use coarse squares.',
  },
  unchecked: { label: 'Text not checked yet', hint: 'Readers are told that it is a draft.' },
  published: { label: 'Published', hint: OPEN_BUT_FOR_AUDIENCES },
} satisfies Record<SpeciesField, FieldWords>;
