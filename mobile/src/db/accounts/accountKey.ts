import type { User } from '@field-guide/core';

import type { Ports } from '../ports';

const KEY_LENGTH = 24;

/** An address outlasts its user's id across a restore. A card holder keeps theirs through one. */
export async function accountKeyOf({ sha256 }: Ports, server: string, user: User) {
  const hash = await sha256(new TextEncoder().encode(`${server}\n${user.email ?? user.id}`));
  return hash.slice(0, KEY_LENGTH);
}
