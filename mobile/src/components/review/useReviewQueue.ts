import type { SightingWithByline, SightingFilters } from '@field-guide/core';
import { sightingsApi } from '@field-guide/core/api/sightings';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { usePages } from '~/hooks/useServerData';

import { useUnlistedSighting } from './useUnlistedSighting';

const FETCH_AHEAD = 10;

const ORDINARY_QUEUE = { state: 'submitted', sensitive: 'false' } as const;
const SENSITIVE_QUEUE = { state: 'submitted', sensitive: 'true' } as const;

export function isInSection(sighting: SightingWithByline, { state, sensitive }: SightingFilters) {
  return sighting.state === state && (!sensitive || String(sighting.sensitive) === sensitive);
}

/** The listed sightings and which one is open. A decision opens the next without a wait. */
export function useReviewQueue(filters: SightingFilters, alwaysOpen: boolean) {
  const client = useQueryClient();
  const query = usePages(sightingsApi.list, { query: filters });
  const ordinaryQuery = usePages(sightingsApi.list, { query: ORDINARY_QUEUE });
  const sensitiveQuery = usePages(sightingsApi.list, { query: SENSITIVE_QUEUE });
  // The version being read, which no refresh replaces. After a deletion the reviewer picks the next.
  const [reading, setReading] = useState<SightingWithByline | 'deleted' | null>(null);
  const open = reading && reading !== 'deleted' ? reading : undefined;
  const openId = open?.id;
  // What the server answered since the list was fetched.
  const [answers, setAnswers] = useState<Record<string, SightingWithByline>>({});

  function newest(listed: SightingWithByline) {
    const answer = answers[listed.id];
    if (!answer || answer.updatedAt < listed.updatedAt) return listed;
    // A follow-up does not move `updatedAt`.
    return { ...answer, followedUp: listed.followedUp };
  }

  // One that a correction sent to the other section stays while it is open, so that an Approve
  // meant for it cannot fall on the next.
  const items = query.data
    ?.map(newest)
    .filter((each) =>
      each.id === openId ? each.state === filters.state : isInSection(each, filters),
    );
  if (reading === null && alwaysOpen && items?.[0]) setReading(items[0]);
  const index = items?.findIndex(({ id }) => id === openId) ?? -1;
  const listed = items?.[index];
  const closeDeleted = () => setReading('deleted');
  const unlisted = useUnlistedSighting(listed ? undefined : openId, closeDeleted);
  const latest = listed ?? unlisted;
  const sensitiveWaiting = {
    count:
      sensitiveQuery.data?.map(newest).filter((each) => isInSection(each, SENSITIVE_QUEUE))
        .length ?? 0,
    hasMore: sensitiveQuery.hasNextPage,
  };

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const runningLow = items !== undefined && items.length - index < FETCH_AHEAD;
  useEffect(() => {
    if (runningLow && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [runningLow, hasNextPage, isFetching, isError, fetchNextPage]);

  function step(by: number) {
    const neighbour = items?.[index + by];
    if (neighbour) setReading(neighbour);
  }

  function nearest(isWanted: (each: SightingWithByline) => boolean) {
    const later = items?.slice(index + 1) ?? [];
    const earlier = items?.slice(0, Math.max(index, 0)).reverse() ?? [];
    return [...later, ...earlier].find(isWanted) ?? null;
  }

  const next = nearest(() => true);
  const remember = (answer: SightingWithByline) =>
    setAnswers((earlier) => ({ ...earlier, [answer.id]: answer }));

  function record(...answered: SightingWithByline[]) {
    answered.forEach(remember);
    const answerFor = (id: string) => answered.find((answer) => answer.id === id);
    const following = nearest(({ id }) => !answerFor(id));
    // The reviewer may have moved on while the answer was on its way.
    setReading((now) => {
      const answer = now && now !== 'deleted' && answerFor(now.id);
      if (!answer) return now;
      return answer.state === filters.state ? answer : following;
    });
    const movedApart = answered.some(({ sensitive }) => sensitive) && filters.sensitive !== 'true';
    if (movedApart) void sensitiveQuery.refetch();
  }

  /** Opens a sighting whose decision was undone, which the lists may have dropped since. */
  function restore(answer: SightingWithByline) {
    remember(answer);
    setReading(answer);
    void client.invalidateQueries({ queryKey: [sightingsApi.list.path] });
  }

  return {
    query: { ...query, data: items } as typeof query,
    open,
    sensitiveWaiting,
    /** What has been fetched of both sections, whatever the filters. Alerts head each. */
    waiting: [...(ordinaryQuery.data ?? []), ...(sensitiveQuery.data ?? [])]
      .map(newest)
      .filter(({ state }) => state === 'submitted'),
    newest,
    isOutdated: Boolean(open && latest && latest.updatedAt > open.updatedAt),
    showLatest: () => setReading(listed ?? next),
    setOpen: (sighting: SightingWithByline | null) => setReading(sighting),
    dropDeleted() {
      closeDeleted();
      void query.refetch();
    },
    step,
    moveOn: () => setReading(next),
    record,
    restore,
  };
}
