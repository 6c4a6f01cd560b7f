import type { Route } from '@field-guide/core/api/route';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { PagedRoute } from '~/db/accounts/onlineApi';
import { useDevice } from '~/hooks/device';
import type { InputArgument, InputOf } from '~/lib/api/calls';

const REFRESH_MS = 15_000;

/** An open screen fetches again and again. A covered one stops until it is uncovered. */
function useRefreshing(refetchInterval = REFRESH_MS) {
  return { subscribed: useIsFocused(), refetchInterval };
}

export function useServerQuery<Data>(
  queryKey: unknown[],
  queryFn: () => Promise<Data>,
  { refreshMs, enabled }: { refreshMs?: number; enabled?: boolean } = {},
) {
  return useQuery({ queryKey, queryFn, enabled, ...useRefreshing(refreshMs) });
}

export function useFetch<Declared extends Route>(
  route: Declared,
  ...input: InputArgument<Declared>
) {
  const { api } = useDevice();
  return useServerQuery([route.path, input], () => api.call(route, ...input));
}

export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

export function usePages<Declared extends Route, Item>(
  route: Declared & PagedRoute<Item>,
  input: NoInfer<InputOf<Declared>> & { query?: object },
  order?: (a: Item, b: Item) => number,
): Pages<Item> {
  const { api } = useDevice();
  return useInfiniteQuery({
    queryKey: [route.path, input, 'pages'],
    queryFn: ({ pageParam }) =>
      api.page<Item>(route, { ...input, query: { ...input.query, after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next ?? undefined,
    select: ({ pages }) => {
      const items = pages.flatMap((page) => page.items);
      return order ? items.sort(order) : items;
    },
    ...useRefreshing(),
  });
}

/** Call after a change on the server, so that the lists and this device's guide show it. */
export function useRefresh() {
  const client = useQueryClient();
  const { sync } = useDevice();
  return async () => {
    void sync.now();
    await client.invalidateQueries();
  };
}
