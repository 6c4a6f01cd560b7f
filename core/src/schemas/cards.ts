import * as z from 'zod';

import { text } from './fields';
import { withoutGaps } from './signInCodes';

export const CARD_CODE_LENGTH = 12;
const CHECK_LENGTH = 6;

export const cardCodeSchema = text('The card code', 40)
  .overwrite(withoutGaps)
  .length(CARD_CODE_LENGTH, `A card's code has ${CARD_CODE_LENGTH} letters and digits.`);

/** `POST /auth/card` */
export const cardRequestSchema = z.object({ code: cardCodeSchema });

/** What is hashed for a card's check value, with which a device knows the card with no signal. */
export const cardCheckInput = (userId: string, code: string) => `card-check:${userId}:${code}`;

/** It is cut so short that a billion codes fit it, so it cannot be worked back to the card's. */
export const cardCheckOf = (sha256: string) => sha256.slice(0, CHECK_LENGTH);
