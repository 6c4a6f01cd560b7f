import { SEASON_KINDS, type SeasonKind } from '@field-guide/core';
import { LEFT_OUT_REASONS, type LeftOut, type ShapePurpose } from '@field-guide/core/imports';

import { unreadable } from '../files/refusals';
import type { RawLayer } from './formats';
import { meaningOf, type Meaning } from './rangeCodes';

export interface RangeFacts {
  /** What the file's codes say of all its features. */
  season?: SeasonKind;
  /** Of the file's layer that it came from. */
  leftOut?: LeftOut;
}

/** Beside each range, eBird gives all the land that its model looked at. */
const NO_RANGE = 'prediction_area';

export const isRangePurpose = (purpose: ShapePurpose) =>
  purpose === 'range' || purpose === 'rangePart';

/** Such as "2 extinct, 1 vagrant". */
export const spellLeftOut = (leftOut: LeftOut) =>
  leftOut.map(({ reason, count }) => `${count} ${reason}`).join(', ');

function sortOut(raw: RawLayer, bySeason: boolean): (RawLayer & RangeFacts)[] {
  const meanings = raw.features.map(({ properties }) => meaningOf(properties));
  const featuresThat = (test: (meaning: Meaning | undefined) => boolean) =>
    raw.features.filter((_, index) => test(meanings[index]));
  const seasons = bySeason ? SEASON_KINDS.filter((season) => meanings.includes(season)) : [];
  const reasonOf = (meaning: Meaning | undefined) => {
    const reason = LEFT_OUT_REASONS.find((each) => each === meaning);
    const lacksSeason = seasons.length > 0 && !seasons.some((season) => season === meaning);
    return reason ?? (lacksSeason ? 'uncertain' : undefined);
  };
  const leftOut = LEFT_OUT_REASONS.map((reason) => ({
    reason,
    count: featuresThat((meaning) => reasonOf(meaning) === reason).length,
  })).filter(({ count }) => count > 0);

  const layer = { ...raw, ...(leftOut.length > 0 && { leftOut }) };
  if (seasons.length === 0) return [{ ...layer, features: featuresThat((is) => !reasonOf(is)) }];
  return seasons.map((season) => ({
    ...layer,
    season,
    features: featuresThat((meaning) => meaning === season),
  }));
}

/** Keeps only where the species lives. For a `rangePart`, each season is a layer of its own. */
export function asRanges(raws: RawLayer[], purpose: ShapePurpose, fileName: string) {
  const layers = raws
    .filter(({ name }) => name !== NO_RANGE)
    .flatMap((raw) => sortOut(raw, purpose === 'rangePart'));
  const leftOut = layers.flatMap((layer) => layer.leftOut ?? []);
  if (leftOut.length > 0 && layers.every(({ features }) => features.length === 0)) {
    throw unreadable(`No part of ${fileName} is a present range: ${spellLeftOut(leftOut)}.`);
  }
  return layers;
}
