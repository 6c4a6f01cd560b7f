import { expect, test } from 'vitest';

import { nameAmong } from '../src/namesakes';

test('only people who share a name get a number, and no two get the same', () => {
  const people = [
    { id: '00000001', displayName: 'Sam' },
    { id: '00000002', displayName: 'sam' },
    { id: '00050000', displayName: 'Sam' },
    { id: '00000003', displayName: 'Lee' },
  ];
  expect(people.map((person) => nameAmong(people, person))).toEqual([
    'Sam (100001)',
    'sam (100002)',
    'Sam (427)',
    'Lee',
  ]);
});
