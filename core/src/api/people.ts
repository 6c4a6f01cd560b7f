import { pageOf } from '../schemas/envelopes';
import { text } from '../schemas/fields';
import { codeRequestSchema, roleRequestSchema, userSchema } from '../schemas/people';
import { declareRoutes, doneSchema, idParams, pageQuery } from './route';

export const peopleApi = declareRoutes('people', {
  list: {
    method: 'GET',
    path: '/users',
    summary: 'List people, or search their names and addresses',
    access: 'reviewer',
    query: pageQuery.extend({ q: text('The search', 254).optional() }),
    answer: pageOf(userSchema),
  },
  appointReviewer: {
    method: 'POST',
    path: '/users',
    summary: 'Appoint a reviewer',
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
  },
});
