import * as z from 'zod';

import { TRAITS } from '../key/traits';
import { LIMITS } from '../limits';
import { decimal, flag, optionalText, requiredText, wholeNumber } from './fields';

export const MOST_LOOK_ALIKES = 12;
export const MOST_MARKS = 8;

const withoutRepeats = <Item>(items: Item[]) => [...new Set(items)];

export const traitsSchema = z
  .array(
    z.enum(TRAITS, {
      error: ({ input }) => `"${String(input)}" is not a trait, such as colour:brown.`,
    }),
    'Traits must be a list.',
  )
  .max(TRAITS.length, 'That is more traits than there are.')
  .overwrite(withoutRepeats)
  .default([]);

export const monthsSchema = z
  .array(wholeNumber('Each month', 1, 12), 'Months must be a list.')
  .max(12, 'A year has 12 months.')
  .overwrite((months) => withoutRepeats(months).sort((a, b) => a - b))
  .default([]);

const lookAlikeSchema = z.object({
  /** A scientific name, so that it can be written before that species is. */
  name: requiredText("A look-alike's name", LIMITS.nameLength).regex(
    /^[^:]*$/,
    "A look-alike's name cannot hold a colon.",
  ),
  /** What tells the two apart. */
  difference: optionalText('The difference', LIMITS.shortTextLength),
  /** Then `name` is its common name. */
  notInGuide: flag('Not in the guide').default(false),
});
export type LookAlike = z.infer<typeof lookAlikeSchema>;

export const lookAlikesSchema = z
  .array(lookAlikeSchema, 'Look-alikes must be a list.')
  .max(MOST_LOOK_ALIKES, `A species can have at most ${MOST_LOOK_ALIKES} look-alikes.`)
  .default([]);

/** A label that points at a spot, given in shares of the picture's width and height. */
const markSchema = z.object(
  {
    label: requiredText("A mark's label", 40),
    x: decimal("A mark's x", 0, 1),
    y: decimal("A mark's y", 0, 1),
  },
  'A mark needs a label and a place, such as: White eye ring @ 0.31 0.27',
);
export type Mark = z.infer<typeof markSchema>;

export const marksSchema = z
  .array(markSchema, 'Marks must be a list.')
  .max(MOST_MARKS, `A picture can have at most ${MOST_MARKS} marks.`)
  .default([]);
