export const ROLES = ['student', 'teacher', 'reviewer'] as const;
export const GROUPS = ['fish', 'reptile', 'amphibian', 'mammal', 'bird'] as const;
export const CONSERVATION_STATUSES = ['LC', 'NT', 'VU', 'EN', 'CR', 'DD', 'NE'] as const;
export const CLIMATE_LEVELS = ['low', 'moderate', 'high'] as const;
export const ORIGINS = ['native', 'introduced', 'invasive'] as const;
export const ABUNDANCES = ['common', 'uncommon', 'rare'] as const;
export const LOCAL_STATUSES = ['secure', 'concern', 'threatened', 'endangered'] as const;
export const TRACK_PARTS = ['front', 'hind', 'trail'] as const;
export const NATIONS = ['salish', 'kootenai'] as const;
/** In the order that they are played. */
export const PLACE_NAME_LANGUAGES = ['salish', 'english'] as const;
export const SIGHTING_STATES = ['draft', 'submitted', 'approved', 'rejected'] as const;
/** What a report found. `nest` is also a den, and `sign` is any other than a track. */
export const EVIDENCE = [
  'seen',
  'heard',
  'track',
  'sign',
  'nest',
  'eggs',
  'young',
  'dead',
] as const;
export const ACTIVITY_KINDS = ['count', 'tracks', 'adopt', 'names', 'journal', 'fun'] as const;
export const QUIZ_KINDS = ['tracks', 'names'] as const;
export const LAYER_KINDS = ['boundary', 'water', 'road', 'place'] as const;
export const MEDIA_KINDS = [
  'photo',
  'track',
  'sound',
  'song',
  'call',
  'nameSalish',
  'nameKootenai',
  'placeName',
] as const;

export type Role = (typeof ROLES)[number];
export type Group = (typeof GROUPS)[number];
export type ConservationStatus = (typeof CONSERVATION_STATUSES)[number];
export type ClimateLevel = (typeof CLIMATE_LEVELS)[number];
export type Origin = (typeof ORIGINS)[number];
export type Abundance = (typeof ABUNDANCES)[number];
export type LocalStatus = (typeof LOCAL_STATUSES)[number];
export type TrackPart = (typeof TRACK_PARTS)[number];
export type Nation = (typeof NATIONS)[number];
export type PlaceNameLanguage = (typeof PLACE_NAME_LANGUAGES)[number];
export type SightingState = (typeof SIGHTING_STATES)[number];
export type Evidence = (typeof EVIDENCE)[number];
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];
export type QuizKind = (typeof QUIZ_KINDS)[number];
export type LayerKind = (typeof LAYER_KINDS)[number];
export type MediaKind = (typeof MEDIA_KINDS)[number];
