import * as z from 'zod';

import { LIMITS } from '../limits';
import { isSingleName } from '../rules/firstName';
import { flag, id, requiredText } from '../schemas/fields';
import { pupilSchema, userSchema } from '../schemas/people';
import { declareRoutes, doneSchema, idParams } from './route';

export const holderNameSchema = requiredText('A first name', LIMITS.displayNameLength).refine(
  isSingleName,
  { error: ({ input }) => `“${String(input)}” is not a single first name.` },
);

export const newStudentsSchema = z.object({
  names: z
    .array(holderNameSchema, 'names must be a list of first names.')
    .min(1, 'Give at least one first name.')
    .max(LIMITS.namesAtOnce, `Add at most ${LIMITS.namesAtOnce} names at a time.`),
  /** Tells a repeated request from one for namesakes. Without it, the same names are a repeat. */
  requestId: id('requestId').optional(),
});
export type NewStudents = z.infer<typeof newStudentsSchema>;

const holdersSchema = z.object({
  userIds: z
    .array(id('A student'), 'userIds must be a list of ids.')
    .min(1, 'Choose at least one student.')
    .max(LIMITS.studentsPerClass, `Choose at most ${LIMITS.studentsPerClass} students.`),
});

const cardSchema = z.object({ user: userSchema, cardCode: z.string() });
export type Card = z.infer<typeof cardSchema>;
const cardsSchema = z.object({ items: z.array(cardSchema) });

const cardHolderSchema = pupilSchema.extend({
  nameAllowed: z.boolean(),
  /** False once a restore has ended the card. */
  cardWorks: z.boolean(),
  /** Whether they have ever been signed in, by their card or by their teacher. */
  hasSignedIn: z.boolean(),
  /** How many sign-ins they have now. */
  devices: z.number(),
});
export type CardHolder = z.infer<typeof cardHolderSchema>;

const tabletSignInSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** They have records or another device, so only their card may choose their PIN. */
  needsCard: z.boolean(),
});
export type TabletSignIn = z.infer<typeof tabletSignInSchema>;

export const cardsApi = declareRoutes('cards', {
  addStudents: {
    method: 'POST',
    path: '/classes/:id/students',
    summary: 'Add students with cards. A repeat gives new codes to the same students',
    access: 'signedIn',
    params: idParams,
    body: newStudentsSchema,
    answer: cardsSchema,
  },
  holders: {
    method: 'GET',
    path: '/classes/:id/cards',
    summary: "List the class's card holders",
    access: 'signedIn',
    params: idParams,
    answer: z.object({ items: z.array(cardHolderSchema) }),
  },
  replace: {
    method: 'POST',
    path: '/cards',
    summary: 'Replace cards, which ends the old codes and their sign-ins',
    access: 'signedIn',
    body: holdersSchema,
    answer: cardsSchema,
  },
  allowName: {
    method: 'PUT',
    path: '/cards/:id/permission',
    summary: "Record whether a guardian allows this student's first name on the student page",
    access: 'signedIn',
    params: idParams,
    body: z.object({ nameAllowed: flag('nameAllowed') }),
    answer: doneSchema,
  },
  signInTablet: {
    method: 'POST',
    path: '/cards/sign-ins',
    summary: 'Sign card holders in on a shared device',
    access: 'signedIn',
    body: holdersSchema,
    answer: z.object({ items: z.array(tabletSignInSchema) }),
  },
});
