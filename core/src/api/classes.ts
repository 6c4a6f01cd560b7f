import { pageOf } from '../schemas/envelopes';
import { id } from '../schemas/fields';
import { pupilSchema } from '../schemas/people';
import { classSchema } from '../schemas/records';
import { declareRoutes, doneSchema, idParams, pageQuery } from './route';

export const classesApi = declareRoutes('classes', {
  roster: {
    method: 'GET',
    path: '/classes/:id/roster',
    summary: "List the class's students",
    access: 'signedIn',
    params: idParams,
    query: pageQuery,
    answer: pageOf(pupilSchema),
  },
  removeStudent: {
    method: 'DELETE',
    path: '/classes/:id/roster/:userId',
    summary: 'Take a student out of the class',
    access: 'signedIn',
    params: idParams.extend({ userId: id('The student') }),
    answer: doneSchema,
  },
  renewJoinCode: {
    method: 'POST',
    path: '/classes/:id/join-code',
    summary: 'Replace the join code',
    access: 'signedIn',
    params: idParams,
    answer: classSchema,
  },
});
