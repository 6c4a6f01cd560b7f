import * as z from 'zod';

import { pageOf } from '../schemas/envelopes';
import { flag, text } from '../schemas/fields';
import { codeRequestSchema, emailSchema, roleRequestSchema, userSchema } from '../schemas/people';
import { taughtClassesSchema } from '../schemas/taughtClasses';
import { declareRoutes, doneSchema, idParams, pageQuery } from './route';

export const peopleApi = declareRoutes('people', {
  list: {
    method: 'GET',
    path: '/users',
    summary: 'List people, or search their names and addresses',
    access: 'reviewer',
    query: pageQuery.extend({
      q: text('The search', 254).optional(),
      email: emailSchema.optional(),
    }),
    answer: pageOf(userSchema),
  },
  appointReviewer: {
    method: 'POST',
    path: '/users',
    summary: "Appoint a reviewer. A student's address is refused",
    access: 'reviewer',
    body: codeRequestSchema,
    answer: userSchema,
  },
  changeRole: {
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Change a role',
    access: 'reviewer',
    params: idParams,
    body: roleRequestSchema,
    answer: userSchema,
  },
  classes: {
    method: 'GET',
    path: '/users/:id/classes',
    summary: 'The classes that a person teaches',
    access: 'reviewer',
    params: idParams,
    answer: taughtClassesSchema,
  },
  handOverClass: {
    method: 'POST',
    path: '/classes/:id/teacher',
    summary: 'Hand a class and its trips to the teacher with this address',
    access: 'reviewer',
    params: idParams,
    body: codeRequestSchema,
    answer: doneSchema,
  },
  confirm: {
    method: 'PUT',
    path: '/users/:id/confirmed',
    summary: 'Confirm a teacher, which lifts their quotas, or undo that',
    access: 'reviewer',
    params: idParams,
    body: z.object({ confirmed: flag('confirmed') }),
    answer: userSchema,
  },
  signOut: {
    method: 'POST',
    path: '/users/:id/sign-out',
    summary: 'Sign a person out everywhere',
    access: 'reviewer',
    params: idParams,
    answer: doneSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/users/:id',
    summary: 'Delete a person with their records and photos',
    access: 'reviewer',
    params: idParams,
    answer: doneSchema,
    slow: true,
  },
});
