import { choice } from './fields';
import { monthsSchema } from './identification';

/** From the narrowest to the widest. */
export const AUDIENCES = ['draft', 'confirmed', 'everyone'] as const;
export type Audience = (typeof AUDIENCES)[number];

const audience = choice('Audience', AUDIENCES);

/** Who may have a name recording or a note, and when. One that is left out stays as it was. */
export const sharingFields = {
  audience: audience.optional(),
  /** Empty for all year. */
  months: monthsSchema.unwrap().optional(),
};

export const storedSharing = { audience: audience.default('everyone'), months: monthsSchema };

export interface Sharing {
  audience: Audience;
  months: number[];
}
