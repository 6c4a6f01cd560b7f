import type { User } from '../schemas/people';
import type { Byline } from '../schemas/review';

/** A student whom a teacher added. Nobody else is without an address. */
export const isCardHolder = (user: Pick<User, 'email'>) => user.email === null;

type Author = Pick<User, 'email' | 'nameAllowed'>;

export const isNameWithheld = (author: Author) => isCardHolder(author) && !author.nameAllowed;

/** Staff still read the name in it. Only the public line leaves it off. */
export function withPermission(byline: Byline, author: Author | null | undefined): Byline {
  return author && isNameWithheld(author) ? { ...byline, nameWithheld: true } : byline;
}
