import {
  instantOfWallClock,
  placeProblem,
  sightingFields,
  timeProblem,
  wallClock,
  type ServiceSettings,
  type Sighting,
} from '@field-guide/core';
import { t } from 'i18next';

import type { Finding } from '~/components/key/progress';

import type { PhotoNews } from './usePhotoOrigin';
import { celsiusOf, waterProblem, type WaterReading } from './water';

type Written =
  | keyof Finding
  | 'observedAt'
  | 'lat'
  | 'lng'
  | 'accuracyM'
  | 'pinUncertaintyM'
  | 'note'
  | 'placeFromPhoto'
  | 'guess'
  | 'soundUrl'
  | 'waterTempC'
  | 'photoUrls'
  | 'publicConsent';

/** What the sighting form holds. */
export interface SightingValues extends Pick<Sighting, 'id' | 'edits' | Written> {
  count: string;
  /** The clock reading that the student chose. Until then, `observedAt` stands. */
  reading: string | null;
  /** Likewise, until it is typed `waterTempC` stands. */
  waterReading: WaterReading | null;
  photoNews: PhotoNews | null;
}

export type SightingProblems = Partial<
  Record<'count' | 'observedAt' | 'place' | 'note' | 'water', string>
>;

export const valuesOf = (sighting: Sighting): SightingValues => ({
  ...sighting,
  count: String(sighting.count),
  reading: null,
  waterReading: null,
  photoNews: null,
});

export function blankValues(id: string, start: Finding): SightingValues {
  return {
    id,
    edits: [],
    guess: '',
    soundUrl: null,
    waterTempC: null,
    ...start,
    count: '1',
    observedAt: new Date().toISOString(),
    reading: null,
    waterReading: null,
    photoNews: null,
    placeFromPhoto: false,
    lat: null,
    lng: null,
    accuracyM: null,
    pinUncertaintyM: null,
    note: '',
    photoUrls: [],
    publicConsent: false,
  };
}

export const readingOf = ({ reading, observedAt }: SightingValues, timeZone: string) =>
  reading ?? wallClock(observedAt, timeZone).format('YYYY-MM-DDTHH:mm');

/** A browser's field takes any year from 1 to 275760, and is empty while a date is half typed. */
const isUsable = (reading: string) => /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d/.test(reading);

export function fieldsOf(values: SightingValues, timeZone: string) {
  const { count, reading, observedAt, waterReading } = values;
  const waterTempC = waterReading ? celsiusOf(waterReading) : values.waterTempC;
  const chosen = reading && (isUsable(reading) ? instantOfWallClock(reading, timeZone) : '');
  return { ...values, count: Number(count), observedAt: chosen ?? observedAt, waterTempC };
}

/** From 1 to 12. While the date is half typed, the one that it had stands. */
export const monthOf = (values: SightingValues, timeZone: string) =>
  wallClock(fieldsOf(values, timeZone).observedAt || values.observedAt, timeZone).month() + 1;

/** By the same rules as the server's. A draft may lack a place, and its time is not judged yet. */
export function problemsOf(values: SightingValues, settings: ServiceSettings, isDraft: boolean) {
  const fields = fieldsOf(values, settings.timeZone);
  const problems: SightingProblems = {};
  for (const name of ['count', 'note'] as const) {
    problems[name] = sightingFields.shape[name].safeParse(fields[name]).error?.issues[0]?.message;
  }
  problems.water = waterProblem(values.waterReading);
  if (!fields.observedAt) {
    const year = new Date().getFullYear();
    problems.observedAt = values.reading ? t('sightings.badYear', { year }) : t('sightings.noTime');
  }
  if (isDraft) return problems;
  problems.observedAt ??= timeProblem(fields.observedAt, new Date()) ?? undefined;
  problems.place = placeProblem(fields, settings.serviceBox) ?? undefined;
  return problems;
}
