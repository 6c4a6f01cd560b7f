import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { Sighting } from '@field-guide/core';
import type { ExportRequest } from '@field-guide/core/schemas/exports';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { sightings } from '../../models/derived';
import { records } from '../../models/records';
import { isStaying } from '../sources/departing';
import { BYTE_ORDER_MARK, csvRows } from './csv';
import { TERMS, toOccurrence, type Occurrence } from './occurrences';

const BATCH_SIZE = 500;

function readBatch({ db }: Context, { precision, speciesId }: ExportRequest, last?: Sighting) {
  const { id, observedAt, state } = sightings;
  // In order of time, a sensitive sighting's neighbours would give away its day and place.
  const inTimeOrder = precision === 'exact';
  const isNext = inTimeOrder
    ? sql`${state} = 'approved' and (${observedAt}, ${id}) > (${last?.observedAt ?? ''}, ${last?.id ?? ''})`
    : sql`+${state} = 'approved' and ${id} > ${last?.id ?? ''}`;
  const speciesColumn = inTimeOrder ? sql`${sightings.speciesId}` : sql`+${sightings.speciesId}`;
  return db
    .select({ body: records.body })
    .from(sightings)
    .innerJoin(records, eq(records.id, id))
    .where(
      and(
        isNext,
        isStaying(db, sightings.userId),
        speciesId ? eq(speciesColumn, speciesId) : undefined,
      ),
    )
    .orderBy(...(inTimeOrder ? [observedAt, id] : [id]))
    .limit(BATCH_SIZE)
    .all()
    .map(({ body }) => body as Sighting);
}

export async function* batches(
  context: Context,
  request: ExportRequest,
): AsyncGenerator<Occurrence[]> {
  // Outside a transaction, each look-up of a species or an area would lock the file afresh.
  const convert = context.db.$client.transaction((batch: Sighting[]) =>
    batch.flatMap((sighting) => toOccurrence(context, sighting, request) ?? []),
  );
  let rows = readBatch(context, request);
  while (rows.length > 0) {
    const found = convert(rows);
    if (found.length > 0) yield found;
    await letOthersRun();
    rows = readBatch(context, request, rows.at(-1));
  }
}

export async function isExportEmpty(context: Context, request: ExportRequest): Promise<boolean> {
  const { done } = await batches(context, request).next();
  return done === true;
}

function featureOf({ decimalLongitude, decimalLatitude, ...properties }: Occurrence): string {
  const geometry = { type: 'Point', coordinates: [decimalLongitude, decimalLatitude] };
  return JSON.stringify({ type: 'Feature', geometry, properties });
}

/** The approved sightings as the pieces of a file, so that any number fit in memory. */
export async function* exportSightings(
  context: Context,
  request: ExportRequest,
): AsyncGenerator<string> {
  if (request.format === 'csv') {
    yield BYTE_ORDER_MARK + csvRows([[...TERMS]]);
    for await (const batch of batches(context, request)) {
      yield csvRows(batch.map((occurrence) => TERMS.map((term) => occurrence[term])));
    }
    return;
  }
  let separator = '\n';
  yield '{"type":"FeatureCollection","features":[';
  for await (const batch of batches(context, request)) {
    yield separator + batch.map(featureOf).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
