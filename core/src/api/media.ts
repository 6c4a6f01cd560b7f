import * as z from 'zod';

import { uploadSchema } from '../schemas/envelopes';
import { declareRoutes, doneSchema } from './route';

export const mediaApi = declareRoutes('media', {
  upload: {
    method: 'POST',
    path: '/media',
    summary:
      'Upload a photo or a sound, or as a reviewer a drawing or recording, in the field "file"',
    access: 'signedIn',
    /** A reviewer's file is prepared for the guide, unless it is for a record of their own. */
    query: z.object({ for: z.literal('record', 'for can only be "record".').optional() }),
    answer: uploadSchema,
    upload: true,
    slow: true,
  },
  release: {
    method: 'DELETE',
    path: '/media/:name',
    summary: 'Remove an upload of yours, unless a record names it',
    access: 'signedIn',
    params: z.object({ name: z.string() }),
    answer: doneSchema,
  },
  read: {
    method: 'GET',
    path: '/media/:name',
    summary: 'A photo or recording',
    access: 'signedIn',
    params: z.object({ name: z.string() }),
    answer: 'bytes',
  },
});
