import { sightingFields } from '@field-guide/core';

import type { Finding } from '~/components/key/progress';

export type NewReportParams = Partial<Record<keyof Finding, string>>;

/** Each start has an unfinished report of its own, so one never turns into another's. */
export function newReportHref({ speciesId, group, keyAnswers, evidence }: Finding) {
  const lists = { keyAnswers: keyAnswers.join(','), evidence: evidence.join(',') };
  const query = Object.entries({ speciesId, group, ...lists })
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join('&');
  return query ? (`/sighting/new?${query}` as const) : '/sighting/new';
}

/** An address can be typed by hand, so answers that the key could not have given are left out. */
export function findingOf({ speciesId, group, keyAnswers, evidence }: NewReportParams): Finding {
  const { shape } = sightingFields;
  return {
    speciesId: speciesId || null,
    group: shape.group.safeParse(group).data ?? null,
    keyAnswers: shape.keyAnswers.safeParse(String(keyAnswers).split(',')).data ?? [],
    evidence: shape.evidence.safeParse(String(evidence).split(',')).data ?? [],
  };
}
