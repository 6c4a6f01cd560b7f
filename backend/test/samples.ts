import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { tone } from '../src/services/demo/tone';

/** Inside the service box and inside the area of `areaFields`. */
export const IN_AREA = { lat: 47.351, lng: -114.311 };
export const OUTSIDE_AREAS = { lat: 47.701, lng: -114.101 };

export function square(west: number, south: number, size: number) {
  const [east, north] = [west + size, south + size];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon' as const, coordinates: [ring] };
}

export const speciesFields = (changes = {}) => ({
  group: 'mammal',
  commonName: 'American beaver',
  scientificName: 'Castor canadensis',
  conservationStatus: 'LC',
  climateSensitivity: 'low',
  published: true,
  ...changes,
});

export const areaFields = (changes = {}) => ({
  name: 'Example bend',
  acres: 120,
  polygon: square(-114.35, 47.3, 0.1),
  published: true,
  ...changes,
});

export const sightingFields = (changes = {}) => ({
  count: 1,
  observedAt: new Date().toISOString(),
  ...IN_AREA,
  publicConsent: true,
  ...changes,
});

/** Random pixels, so that no two are the same file. */
export function noise(width: number, height: number) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

export const makePhoto = (width = 64, height = 48) => noise(width, height).jpeg().toBuffer();

/** At a random pitch, so that no two are the same file. */
export const makeRecording = (seconds = 0.5) => tone(seconds, 200 + 800 * Math.random());

export function formWith(bytes: Uint8Array | string, name: string): FormData {
  const form = new FormData();
  form.append('file', new Blob([bytes as string]), name);
  return form;
}
