import type { GuideSpecies } from '@field-guide/core';
import { staysOf } from '@field-guide/core/rules/months';
import dayjs from 'dayjs';
import { t } from 'i18next';

const CM_AN_INCH = 2.54;
const INCHES_A_FOOT = 12;

export const spellMonth = (month: number, format: 'MMM' | 'MMMM') =>
  dayjs(new Date(2000, month - 1)).format(format);

export function spellMonths(months: number[], format: 'MMM' | 'MMMM'): string {
  if (months.length === 0) return t('speciesPage.notKnown');
  const stays = staysOf(months).map(({ first, last }) =>
    first === last
      ? spellMonth(first, format)
      : t('speciesPage.months.stay', {
          first: spellMonth(first, format),
          last: spellMonth(last, format),
        }),
  );
  return stays.join(', ') || t('speciesPage.months.allYear');
}

export function spellLength({ lengthCm: cm }: Pick<GuideSpecies, 'lengthCm'>): string {
  if (cm === null) return t('speciesPage.notKnown');
  const inches = cm / CM_AN_INCH;
  const toHalf = (value: number) => Math.max(0.5, Math.round(value * 2) / 2);
  if (inches >= 4 * INCHES_A_FOOT)
    return t('speciesPage.length.feet', { cm, feet: toHalf(inches / INCHES_A_FOOT) });
  return t('speciesPage.length.inches', {
    cm,
    inches: inches < 6 ? toHalf(inches) : Math.round(inches),
  });
}
