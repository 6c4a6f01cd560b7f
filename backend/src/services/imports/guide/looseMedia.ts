import { posix } from 'node:path';

import { mediaKindsFor, type MediaKind, type Species } from '@field-guide/core';
import type { UnusedReason } from '@field-guide/core/imports';

import { extensionOf, stemOf } from '../files/sourceFile';
import type { SpeciesIndex } from '../speciesIndex';

const IMAGE = /^(jpe?g|png|webp|svg|gif|tiff?|avif|hei[cf])$/;
const RECORDING = /^(mp3|m4a|mp4|wav|aac|ogg|oga|opus|webm|flac|aiff?|caf|amr|3gp|wma)$/;
const TRACK = /\b(tracks?|(foot|paw|hoof)?prints?)\b/;
const SPOKEN = /\b(names?|words?|pronunciation|spoken)\b/;
/** The nations' names are also those of places where an animal may have been recorded. */
const PLACE = /\b(salish|kootenai) (river|falls|creek|lake|mountains?|national|college)\b/g;
const LANGUAGES: [MediaKind, RegExp][] = [
  ['nameSalish', /\bsalish\b/],
  ['nameKootenai', /\b(kootenai|kootenay|kutenai)\b/],
];
const VOICES: [MediaKind, RegExp][] = [
  ['song', /\b(songs?|singing)\b/],
  ['call', /\b(calls?|calling|chorus)\b/],
  ['sound', /\b(sounds?|(howl|growl|bark)(s|ing)?|bugle|bugling)\b/],
];

export const isMediaFile = (name: string) =>
  IMAGE.test(extensionOf(name)) || RECORDING.test(extensionOf(name));

const wordsOf = (name: string) =>
  name
    .normalize('NFKC')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .toLowerCase()
    .match(/[\p{L}\p{M}]+/gu) ?? [];

/** The species that the words name, longest name first, and the words that are left. */
function takeSpecies(words: string[], index: SpeciesIndex<Species>) {
  const named = new Set<Species>();
  const rest: string[] = [];
  for (let start = 0; start < words.length;) {
    const upTo = (end: number) => index.byAnyName(words.slice(start, end).join(' '));
    let end = words.length;
    while (end > start && upTo(end).length === 0) end--;
    if (end === start) rest.push(words[end++]!);
    else for (const species of upTo(end)) named.add(species);
    start = end;
  }
  return { named: [...named], rest };
}

function kindOfRecording(words: string, suited: MediaKind[]): MediaKind | UnusedReason {
  const said = (kinds: [MediaKind, RegExp][]) =>
    kinds.filter(([, pattern]) => pattern.test(words.replace(PLACE, ''))).map(([kind]) => kind);
  const [languages, voices] = [said(LANGUAGES), said(VOICES)];
  if (languages.length > 0 && voices.length > 0) return 'unclearRecording';
  if (languages.length === 1) return languages[0]!;
  if (languages.length > 1 || SPOKEN.test(words)) return 'unclearLanguage';

  // Words that we do not know may say that it is a person speaking.
  if (voices.length === 0 && words !== '') return 'unclearRecording';
  // Only birds have songs and calls. Any other voice is a sound.
  const [only = 'sound', ...others] = voices.filter(
    (kind) => kind !== 'sound' && suited.includes(kind),
  );
  return others.length === 0 ? only : 'unclearRecording';
}

const isKind = (found: MediaKind | UnusedReason, suited: MediaKind[]): found is MediaKind =>
  suited.includes(found as MediaKind);

/** Whose photo or recording a file is, and of what kind, by its name and those of its folders. */
export function matchByName(
  path: string,
  index: SpeciesIndex<Species>,
): { species: Species; kind: MediaKind } | UnusedReason {
  const inName = takeSpecies(wordsOf(stemOf(path)), index);
  const inFolders = takeSpecies(wordsOf(posix.dirname(path)), index);
  const [species, ...others] = inName.named.length > 0 ? inName.named : inFolders.named;
  if (!species) return 'noSpecies';
  if (others.length > 0) return 'severalSpecies';

  const words = [...inFolders.rest, ...inName.rest].join(' ');
  const suited = mediaKindsFor(species.group);
  if (IMAGE.test(extensionOf(path))) {
    const kind = TRACK.test(words) ? 'track' : 'photo';
    return suited.includes(kind) ? { species, kind } : 'unsuitedKind';
  }
  const found = kindOfRecording(words, suited);
  return isKind(found, suited) ? { species, kind: found } : found;
}
