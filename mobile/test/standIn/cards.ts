import { createHash, randomUUID } from 'node:crypto';

import { Refusal } from '@field-guide/core';
import { newStudentsSchema } from '@field-guide/core/api/cards';
import { cardCheckInput, cardCheckOf, cardRequestSchema } from '@field-guide/core/schemas/cards';

import { validate } from '~/db/validate';

import type { Store } from './store';

/** The stand-in's sign-in cards. `tokens` gives each token's user. */
export function createCards(store: Store, tokens: Map<string, string>) {
  const holderIds = new Map<string, string>();
  const devicesOf = (id: string) => [...tokens.values()].filter((each) => each === id).length;

  function signIn(id: string) {
    const token = randomUUID();
    tokens.set(token, id);
    return { token, user: store.users.get(id), role: 'student' };
  }

  function addHolder(classId: string, displayName: string) {
    const [id, cardCode] = [randomUUID(), randomUUID().slice(-12).toUpperCase()];
    const hash = createHash('sha256').update(cardCheckInput(id, cardCode)).digest('hex');
    const createdAt = new Date().toISOString();
    const card = { email: null, nameAllowed: false, cardCheck: cardCheckOf(hash) };
    const user = { id, displayName, role: 'student', createdAt, ...card };
    store.users.set(id, user);
    store.join(user, store.find('classes', classId).joinCode);
    holderIds.set(cardCode, id);
    return { user, cardCode };
  }

  return {
    addHolder,
    signIn(body: unknown) {
      const id = holderIds.get(validate(cardRequestSchema, body).code);
      if (!id) throw new Refusal(400, 'card_wrong', 'That card does not work.');
      return signIn(id);
    },
    routes: (classId: string, body: any) => ({
      'POST classes :id students': () => ({
        items: validate(newStudentsSchema, body).names.map((name) => addHolder(classId, name)),
      }),
      'GET classes :id cards': () => ({
        items: [...store.users.values()]
          .filter((user) => user.classId === classId && user.email === null)
          .map((user) => ({ ...user, devices: devicesOf(user.id), cardWorks: true }))
          .map((holder) => ({ ...holder, hasSignedIn: holder.devices > 0 })),
      }),
      'POST cards sign-ins': () => ({
        items: body.userIds.map((id) => ({ needsCard: devicesOf(id) > 0, ...signIn(id) })),
      }),
    }),
  };
}
