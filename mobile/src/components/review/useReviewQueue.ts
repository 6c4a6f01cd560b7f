import type { SightingWithByline, SightingFilters } from '@field-guide/core';
import { sightingsApi } from '@field-guide/core/api/sightings';
import { useEffect, useState } from 'react';

import { usePages } from '~/hooks/useServerData';

const FETCH_AHEAD = 10;

/** The listed sightings and which one is open. A decision opens the next without a wait. */
export function useReviewQueue(filters: SightingFilters, alwaysOpen: boolean) {
  const query = usePages(sightingsApi.list, { query: filters });
  const [openId, setOpenId] = useState<string | null>(null);
  // What the server answered since the list was fetched.
  const [answers, setAnswers] = useState<Record<string, SightingWithByline>>({});

  const items = query.data
    ?.map((listed) => {
      const answer = answers[listed.id];
      return answer && answer.updatedAt >= listed.updatedAt ? answer : listed;
    })
    .filter(({ state }) => state === filters.state);
  const open = items?.find(({ id }) => id === openId) ?? (alwaysOpen ? items?.[0] : undefined);
  const index = open && items ? items.indexOf(open) : -1;

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const runningLow = items !== undefined && items.length - index < FETCH_AHEAD;
  useEffect(() => {
    if (runningLow && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [runningLow, hasNextPage, isFetching, isError, fetchNextPage]);

  function step(by: number) {
    const neighbour = items?.[index + by];
    if (neighbour) setOpenId(neighbour.id);
  }

  function record(answer: SightingWithByline) {
    setAnswers((earlier) => ({ ...earlier, [answer.id]: answer }));
    if (answer.state !== filters.state)
      setOpenId((items?.[index + 1] ?? items?.[index - 1])?.id ?? null);
  }

  return { query: { ...query, data: items } as typeof query, open, setOpenId, step, record };
}
