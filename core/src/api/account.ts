import { joinRequestSchema, profileSchema, userSchema } from '../schemas/people';
import { taughtClassesSchema } from '../schemas/taughtClasses';
import { declareRoutes, doneSchema } from './route';

export const accountApi = declareRoutes('account', {
  read: {
    method: 'GET',
    path: '/me',
    summary: 'Who is signed in',
    access: 'signedIn',
    answer: userSchema,
  },
  rename: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your first name',
    access: 'signedIn',
    body: profileSchema,
    answer: userSchema,
  },
  joinClass: {
    method: 'POST',
    path: '/me/class',
    summary: 'Join a class',
    access: 'signedIn',
    body: joinRequestSchema,
    answer: userSchema,
  },
  classes: {
    method: 'GET',
    path: '/me/classes',
    summary: 'The classes that would be deleted with your account',
    access: 'signedIn',
    answer: taughtClassesSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account, records and photos',
    access: 'signedIn',
    answer: doneSchema,
    slow: true,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token',
    access: 'signedIn',
    answer: doneSchema,
  },
});
