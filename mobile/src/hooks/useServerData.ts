import type { Page } from '@field-guide/core';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '~/hooks/device';

type Filters = Record<string, string | boolean | undefined>;

// A covered screen stops listening, and fetches again when it is uncovered.

export function useFetch<Data>(path: string, filters?: Filters) {
  const { api } = useDevice();
  return useQuery({
    queryKey: [path, filters],
    queryFn: () => api.get<Data>(path, filters),
    subscribed: useIsFocused(),
  });
}

export function usePages<Item>(
  path: string,
  filters?: Filters,
  order?: (a: Item, b: Item) => number,
) {
  const { api } = useDevice();
  return useInfiniteQuery({
    queryKey: [path, filters, 'pages'],
    queryFn: ({ pageParam }) => api.get<Page<Item>>(path, { ...filters, after: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next ?? undefined,
    select: ({ pages }) => {
      const items = pages.flatMap((page) => page.items);
      return order ? items.sort(order) : items;
    },
    subscribed: useIsFocused(),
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
