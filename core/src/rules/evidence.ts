import type { Sighting } from '../schemas/records';
import { EVIDENCE, type Evidence, type Group } from '../vocabulary';

export type Found = Pick<Sighting, 'evidence' | 'keyAnswers'>;

const EGG_ANSWERS: Found['keyAnswers'] = [
  'amphibianShape:eggs',
  'amphibianMark:eggClump',
  'amphibianMark:eggStrings',
];

export const describesEggs = (keyAnswers: Found['keyAnswers']) =>
  keyAnswers.some((answer) => EGG_ANSWERS.includes(answer));

/** A nest, a den or eggs cannot flee from whoever reads where they are. */
export function isBreedingSite({ evidence, keyAnswers }: Found): boolean {
  return evidence.includes('nest') || evidence.includes('eggs') || describesEggs(keyAnswers);
}

const UNSUITED: Record<Group, Evidence[]> = {
  fish: ['heard', 'track', 'sign'],
  reptile: [],
  amphibian: ['track', 'sign', 'nest'],
  mammal: ['eggs'],
  bird: [],
};

/** What to offer for a group. Whatever is `chosen` stays, so that it can be taken back. */
export function evidenceFor(group: Group | null, chosen: Evidence[] = []): Evidence[] {
  const unsuited = group ? UNSUITED[group] : [];
  return EVIDENCE.filter((kind) => chosen.includes(kind) || !unsuited.includes(kind));
}
