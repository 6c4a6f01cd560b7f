import * as z from 'zod';

import { Refusal } from './refusal';

export const WORK_STEPS = ['sending', 'reading', 'checking', 'saving'] as const;

/** How far long work has come. `total` is 0 while it is not known. */
export const progressSchema = z.object({
  step: z.enum(WORK_STEPS),
  done: z.number(),
  total: z.number(),
});

export const cancelled = () => new Refusal(409, 'cancelled', 'Cancelled. Nothing was changed.');

export type Progress = z.infer<typeof progressSchema>;
export type WorkStep = Progress['step'];
