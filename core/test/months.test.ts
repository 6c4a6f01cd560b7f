import { expect, test } from 'vitest';

import { mayBeHereIn, MONTHS, staysOf } from '../src/rules/months';

test('months join into stays, across the new year too', () => {
  expect(staysOf([12, 1, 2, 5, 11])).toEqual([
    { first: 5, last: 5 },
    { first: 11, last: 2 },
  ]);
  expect(staysOf(MONTHS)).toEqual([]);
});

test('an animal is ruled out of a month only when its months are known', () => {
  expect([[6], [7], []].map((months) => mayBeHereIn(months, 6))).toEqual([true, false, true]);
});
