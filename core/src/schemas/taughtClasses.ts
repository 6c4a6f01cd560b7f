import * as z from 'zod';

import { id } from './fields';

const taughtClassSchema = z.object({
  id: id(),
  name: z.string(),
  students: z.number(),
  trips: z.number(),
});
export type TaughtClass = z.infer<typeof taughtClassSchema>;

/** `GET /me/classes` and `GET /users/{id}/classes` */
export const taughtClassesSchema = z.object({ items: z.array(taughtClassSchema) });
