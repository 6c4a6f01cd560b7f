import type { LookAlike, Mark } from '@field-guide/core';
import { MONTHS } from '@field-guide/core/rules/months';

import { keyOf } from '../../keyOf';
import { parseDecimal } from '../files/text';
import { listOf, type CellReader } from './cells';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** From a number, a name or its first three letters or more. */
function monthOf(word: string): number | undefined {
  if (/^\d+$/.test(word)) return MONTHS.find((month) => month === Number(word));
  const start = word.toLowerCase();
  if (start.length < 3) return undefined;
  return MONTHS.find((month) => MONTH_NAMES[month - 1]!.startsWith(start));
}

/** `4`, `Apr`, `Apr-Sep`, or `Nov-Mar` over the new year. */
function monthsInSpan(span: string): (number | string)[] {
  if (keyOf(span) === keyOf('all year')) return MONTHS;
  const ends = span.split(/[-–]/).map((word) => monthOf(word.trim()));
  const [first, last] = [ends[0], ends.at(-1)];
  if (!first || !last || ends.length > 2) return [span];
  return MONTHS.filter((month) =>
    first <= last ? month >= first && month <= last : month >= first || month <= last,
  );
}

export const months: CellReader = (cell, sheet) => {
  const spans = listOf(monthsInSpan)(cell, sheet) as (number | string)[][];
  return [...new Set(spans.flat())].sort((a, b) => Number(a) - Number(b));
};

const NOT_IN_GUIDE = '(not in the guide)';

export const lookAlikes = listOf((item) => {
  const [head = '', ...rest] = item.split(':');
  const name = head.trim();
  const notInGuide = name.toLowerCase().endsWith(NOT_IN_GUIDE);
  return {
    name: notInGuide ? name.slice(0, -NOT_IN_GUIDE.length) : name,
    difference: rest.join(':'),
    notInGuide,
  };
});

function lookAlikeText({ name, difference, notInGuide }: LookAlike): string {
  const head = notInGuide ? `${name} ${NOT_IN_GUIDE}` : name;
  return difference ? `${head}: ${difference}` : head;
}

export const marks = listOf((item) => {
  const [, label, x = '', y = ''] = /^(.*)@\s*(\S+)\s+(\S+)$/s.exec(item) ?? [];
  return label === undefined ? item : { label, x: parseDecimal(x), y: parseDecimal(y) };
});

const markText = ({ label, x, y }: Mark) => `${label} @ ${x} ${y}`;

/** A list's items, each as a cell holds it. */
export function itemTexts(field: string, items: unknown[]): string[] {
  if (field === 'lookAlikes') return (items as LookAlike[]).map(lookAlikeText);
  if (field === 'marks') return (items as Mark[]).map(markText);
  return items.map(String);
}
