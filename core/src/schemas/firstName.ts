import { isSingleName } from '../rules/firstName';
import { displayNameSchema } from './people';

/** What the app asks for. Any other name that the API is given is kept, and never published. */
export const firstNameSchema = displayNameSchema.refine(
  isSingleName,
  'Type only your first name, with no last name, spaces, dots or numbers. Join a double name with a hyphen, like Mary-Jane.',
);
