import fc from 'fast-check';
import { expect, test } from 'vitest';

import { makeQuiz } from '../src/rules/quiz';
import { isRunning, totalCounts } from '../src/rules/trips';

const named = (...names: string[]) => names.map((name) => ({ name }));

test('a quiz needs four different names', () => {
  expect(makeQuiz(named('a', 'b', 'c'))).toEqual([]);
  expect(makeQuiz(named('a', 'b', 'c', 'c'))).toEqual([]);
  expect(makeQuiz(named('a', 'b', 'c', 'd'))).toHaveLength(4);
});

test('each question has four different choices, one of them right, and is asked once', () => {
  const names = fc.uniqueArray(fc.string(), { minLength: 4, maxLength: 30 });
  fc.assert(
    fc.property(names, (list) => {
      const quiz = makeQuiz(named(...list));
      expect(new Set(quiz.map(({ answer }) => answer)).size).toBe(Math.min(list.length, 10));
      for (const { answer, choices } of quiz) {
        expect(new Set(choices).size).toBe(4);
        expect(choices).toContain(answer);
      }
    }),
    { seed: 1 },
  );
});

test('totals give the sum and the highest single count', () => {
  const sheets = [{ tallies: { goose: 12, otter: 0 } }, { tallies: { goose: 9, beaver: 1 } }];
  expect(totalCounts(sheets)).toEqual([
    { speciesId: 'goose', total: 21, highest: 12 },
    { speciesId: 'beaver', total: 1, highest: 1 },
  ]);
});

test('a trip runs on its day until it is ended', () => {
  expect(isRunning({ date: '2027-05-04', endedAt: null }, '2027-05-04')).toBe(true);
  expect(isRunning({ date: '2027-05-04', endedAt: null }, '2027-05-05')).toBe(false);
  expect(isRunning({ date: '2027-05-04', endedAt: '2027-05-04T20:00:00Z' }, '2027-05-04')).toBe(
    false,
  );
});
