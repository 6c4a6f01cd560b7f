import { pageOf, readKnown, type Page } from '@field-guide/core';
import type { Route } from '@field-guide/core/api/route';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { expectShape } from '~/lib/api/answers';
import { call, requestOf, type InputArgument } from '~/lib/api/calls';
import type { Download, Send } from '~/lib/api/types';

import type { AccountList } from './accountList';

export type PagedRoute<Item> = Route & { answer: ReturnType<typeof pageOf<z.ZodType<Item>>> };

const anyPageSchema = pageOf(z.unknown());

/** Calls as the signed-in user, for the tools that need a connection. */
export function createOnlineApi(accountList: AccountList) {
  const send: Send = async (request) => accountList.senderFor(accountList.requireActive())(request);
  const store = createStore(() => ({ hasSkippedItems: false }));

  return {
    store,

    call: <Declared extends Route>(route: Declared, ...input: InputArgument<Declared>) =>
      call(send, route, ...input),

    /** For a file that may be large, which a phone fetches straight to its disk. */
    download: <Declared extends Route & { answer: 'bytes' }>(
      route: Declared,
      ...input: InputArgument<Declared>
    ) => send({ ...requestOf(route, ...input), toFile: true }) as Promise<Download>,

    /** For a caller that reads the answer itself, part by part. */
    callUnchecked: <Declared extends Route>(route: Declared, ...input: InputArgument<Declared>) =>
      send(requestOf(route, ...input)),

    /** One page of a list, without the items that only a newer app can read. */
    async page<Item>(route: PagedRoute<Item>, input: object): Promise<Page<Item>> {
      const page = expectShape(anyPageSchema, await send(requestOf<Route>(route, input)));
      const itemSchema = route.answer.shape.items.element;
      const items = page.items
        .map((item) => readKnown(itemSchema, item))
        .filter((item) => item !== null);
      if (items.length < page.items.length) store.setState({ hasSkippedItems: true });
      return { items, next: page.next };
    },
  };
}
