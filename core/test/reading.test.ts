import { expect, test } from 'vitest';
import * as z from 'zod';

import {
  describeSchemas,
  readKnown,
  withDefaults,
  withUnknownFields,
} from '../src/schemas/reading';

const animal = () =>
  z.object({
    name: z.string().max(10),
    group: z.enum(['fish', 'bird']),
    months: z.array(z.number()).default([]),
    traits: z
      .object({ legs: z.number().default(0) })
      .nullable()
      .default(null),
    calls: z.array(z.object({ loud: z.boolean().default(false) })).optional(),
  });

test('a value from an older release gets its defaults at every depth', () => {
  expect(readKnown(animal(), { name: 'Dipper', group: 'bird', traits: {}, calls: [{}] })).toEqual({
    name: 'Dipper',
    group: 'bird',
    months: [],
    traits: { legs: 0 },
    calls: [{ loud: false }],
  });
});

test('an unknown field is carried along, and an unknown value makes the whole unreadable', () => {
  expect(readKnown(animal(), { name: 'Dipper', group: 'bird', mass: 60 })).toMatchObject({
    mass: 60,
  });
  expect(readKnown(animal(), { name: 'Mayfly', group: 'insect' })).toBeNull();
});

test('a stored value that a newer limit would refuse still gets its defaults', () => {
  const stored = { name: 'Westslope cutthroat trout', group: 'fish' };
  expect(withDefaults(animal(), stored)).toEqual({ ...stored, months: [], traits: null });
});

test('a write takes back the unknown fields, and no known one', () => {
  const original = { name: 'Diper', months: [5], mass: 60, traits: { legs: 4, wings: 2 } };
  expect(withUnknownFields(animal(), { name: 'Dipper', traits: { legs: 2 } }, original)).toEqual({
    name: 'Dipper',
    mass: 60,
    traits: { legs: 2, wings: 2 },
  });
});

test('the description changes with a field, a choice, a default or a limit, and not with use', () => {
  const used = animal();
  used.safeParse({ name: 'Dipper', group: 'bird', traits: {}, calls: [{}] });
  expect(describeSchemas([used])).toBe(describeSchemas([animal()]));

  const versions = [
    animal(),
    animal().extend({ mass: z.number().default(0) }),
    animal().extend({ group: z.enum(['fish', 'bird', 'insect']) }),
    animal().extend({ months: z.array(z.number()).default([1]) }),
    animal().extend({ name: z.string().max(20) }),
  ];
  expect(new Set(versions.map((schema) => describeSchemas([schema]))).size).toBe(versions.length);
});
