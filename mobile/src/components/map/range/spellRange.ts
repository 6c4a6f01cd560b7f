import type { GuideSpecies } from '@field-guide/core';
import { MONTHS, staysOf } from '@field-guide/core/rules/months';
import { t } from 'i18next';

import { spellMonth } from '~/components/species/spellFacts';
import type { Paint, RangePart, RangePicture } from '~/lib/map/range/picture';

function spellStays(months: number[], travels: boolean): string {
  if (months.length === MONTHS.length) return t('ranges.when.allYear');
  const stays = staysOf(months).map(({ first, last }) =>
    t(first === last ? 'ranges.when.month' : 'ranges.when.stay', {
      first: spellMonth(first, 'MMMM'),
      last: spellMonth(last, 'MMMM'),
    }),
  );
  return t(travels ? 'ranges.when.months' : 'ranges.when.active', {
    stays: stays.join(t('ranges.when.and')),
  });
}

/** The species' own months know best. Without them, the seasons that reach here tell. */
export function spellWhen(
  { group, months }: Pick<GuideSpecies, 'group' | 'months'>,
  paintsHere: Paint[],
  isMapped: boolean,
): string {
  const has = (paint: Paint) => paintsHere.includes(paint);
  const season = (['summer', 'winter', 'migration'] as const).find(has);
  // A turtle out of sight in winter has not left.
  if (months.length > 0) return spellStays(months, group === 'bird' || season !== undefined);
  if (!isMapped) return '';
  if (paintsHere.length === 0) return t('ranges.when.elsewhere');
  if (has('yearRound') || (has('summer') && has('winter'))) return t('ranges.when.allYear');
  return t(`ranges.when.${season ?? 'lives'}`);
}

export function spellFuture(label: string, { ground, lines }: RangePicture): string {
  const isAlone = [...ground, ...lines].some(({ paint }) => paint === 'future');
  const title = t('ranges.projection', { label: label || t('ranges.unlabelled') });
  return isAlone ? `${title} ${t('ranges.notCompared')}` : title;
}

export function spellSources(parts: RangePart[], alreadySaid = ''): string {
  const credits = new Set(
    parts.map(({ credit }) => credit).filter((credit) => credit && !alreadySaid.includes(credit)),
  );
  return credits.size > 0 ? t('ranges.source', { credit: [...credits].join('; ') }) : '';
}
