import { CONTENT, takesAudience, type ContentKind } from '@field-guide/core';
import { t } from 'i18next';
import type * as z from 'zod';

/** The server's schema, except that an editor never leaves an audience to its default. */
export function editorSchema(kind: ContentKind) {
  const fields: z.ZodObject = CONTENT[kind].fields;
  return fields.refine((values) => !takesAudience(kind, values) || values.audience !== undefined, {
    path: ['audience'],
    error: () => t('staff.audience.needed'),
    // So that it shows together with the other fields' errors.
    when: () => true,
  });
}
