import type { PlaceNameLanguage, Sharing } from '@field-guide/core';

import type { Problem } from '../records/change';

/** Which name: a species' in one language, or one of a place's two clips. */
export type NameSlot = 'nameSalish' | 'nameKootenai' | PlaceNameLanguage;

/** The content that each name belongs to, its field for the spelling, and what its clip states. */
export const SLOTS = {
  nameSalish: { owner: 'species', field: 'nameSalish', clip: { kind: 'nameSalish' } },
  nameKootenai: { owner: 'species', field: 'nameKootenai', clip: { kind: 'nameKootenai' } },
  salish: {
    owner: 'areas',
    field: 'nameSalish',
    clip: { kind: 'placeName', language: 'salish', position: 0 },
  },
  english: {
    owner: 'areas',
    field: 'translation',
    clip: { kind: 'placeName', language: 'english', position: 1 },
  },
} as const satisfies Record<NameSlot, object>;

export interface NameToRecord {
  /** A species or an area. */
  subjectId: string;
  slot: NameSlot;
  title: string;
}

export interface Speaker extends Sharing {
  credit: string;
  consent: string;
}

export interface Spelling {
  text: string;
  /** What the guide had when the typing began. Anything else there is another reviewer's. */
  was: string;
  /** Otherwise it is only the recording's caption, which goes no further than the recording. */
  goesOnPage: boolean;
}

/** A recorded name that the server does not have in full yet. */
export interface NameTake extends NameToRecord {
  /** Also the recording's id on the server, and the one edit that sending it makes. */
  id: string;
  /** Among the account's attachments. */
  file: string;
  speaker: Speaker;
  recordedAt: number;
  /** Only a kept take is sent. */
  isKept: boolean;
  spelling: Spelling | null;
  /** The server has the recording, so only the spelling is left. */
  isUploaded: boolean;
  failed: boolean;
  problem: Problem | null;
  /** What another reviewer has spelled meanwhile, when that is why it failed. */
  theirSpelling?: string;
  tries: number;
  nextTryAt: number | null;
}

export const UNTRIED = { failed: false, problem: null, tries: 0, nextTryAt: null };

export const isSameName = (a: NameToRecord, b: NameToRecord) =>
  a.subjectId === b.subjectId && a.slot === b.slot;

export const oldestFirst = (takes: ReadonlyMap<string, NameTake>) =>
  [...takes.values()].sort((a, b) => a.recordedAt - b.recordedAt);
