import { expect, test } from 'vitest';

import { firstNameOf, firstNameSchema } from '../src';

test.each(['Mary-Jane', "D'Arcy", 'D’Arcy', 'Zoë', 'Zoe\u0308', 'Aʻa', 'Xʷx̣ʔ', 'Aa·a', '小明'])(
  '%s is a single name',
  (name) => {
    expect(firstNameSchema.parse(` ${name} `)).toBe(name);
    expect(firstNameOf(name)).toBe(name);
  },
);

test.each([
  'Surname, First',
  'Surname,',
  'Surname First',
  'First.Surname',
  'First_Surname',
  'First/Surname',
  'First·Surname',
  'First\u00A0Surname',
  'First\u200BSurname',
  'First-Middle-Surname',
  'fsurname2014',
  "'",
])('%s is asked for again, and no part of it is published', (name) => {
  expect(firstNameSchema.safeParse(name).error?.issues[0]?.message).toMatch(/only your first name/);
  expect(firstNameOf(name)).toBe('');
});
