import type { Place } from './basemap';

/** Says where home is, until the view is close enough to name its towns. */
export const HOME: Place = {
  name: 'Flathead Reservation',
  lng: -114.26,
  lat: 47.45,
  kind: 'home',
  from: 0,
  until: 70,
};

const country = (name: string, lng: number, lat: number): Place => ({
  name,
  lng,
  lat,
  kind: 'state',
  from: 0,
  until: 7,
});

const water = (name: string, lng: number, lat: number, from: number, until?: number): Place => ({
  name,
  lng,
  lat,
  kind: 'water',
  from,
  until,
});

/** Names that the bundled data lacks: for views too wide for states, and for the great waters. */
export const LANDMARKS: Place[] = [
  country('Canada', -106, 59),
  country('United States', -98, 37),
  country('Mexico', -102, 23),
  country('Alaska', -152, 65),
  water('Pacific Ocean', -146, 38, 0, 7),
  water('Pacific Ocean', -131, 44, 7, 30),
  water('Atlantic Ocean', -54, 31, 0, 30),
  water('Flathead Lake', -114.12, 47.9, 130),
];
