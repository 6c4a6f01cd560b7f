import * as z from 'zod';

import { pageOf } from '../schemas/envelopes';
import { calendarDate, flag } from '../schemas/fields';
import { pupilSchema } from '../schemas/people';
import { speciesCountSchema } from '../schemas/records';
import { declareRoutes, doneSchema, idParams, pageQuery } from './route';

const sheetSchema = speciesCountSchema.extend({ author: pupilSchema });
export type SheetWithAuthor = z.infer<typeof sheetSchema>;

export const sheetsApi = declareRoutes('counts', {
  days: {
    method: 'GET',
    path: '/classes/:id/count-days',
    summary: 'List the days on which the class counted, the latest first',
    access: 'signedIn',
    params: idParams,
    query: pageQuery,
    answer: pageOf(z.object({ date: z.string(), sheets: z.number() })),
  },
  list: {
    method: 'GET',
    path: '/classes/:id/sheets',
    summary: "List a day's tally sheets, with their authors",
    access: 'signedIn',
    params: idParams,
    query: pageQuery.extend({ tripDate: calendarDate('The trip date') }),
    answer: pageOf(sheetSchema),
  },
  setAside: {
    method: 'POST',
    path: '/counts/:id/set-aside',
    summary: "Leave a tally sheet out of the class's totals, or count it again",
    access: 'signedIn',
    params: idParams,
    body: z.object({ setAside: flag('setAside') }),
    answer: doneSchema,
  },
});
