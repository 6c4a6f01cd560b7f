import { monthOfDate } from '@field-guide/core';
import type { TaxonMonth, WaterReadings } from '@field-guide/core/results/counts';
import { and, gte, lte } from 'drizzle-orm';

import type { Db } from '../../../models/database';
import { resultMonths } from '../../../models/results';
import {
  asSensitive,
  AT,
  NO_WATER,
  NUMBERS_PER_REPORT,
  refreshResultMonths,
  unpackSquare,
  WATER_STEPS_PER_C,
} from '../../derived/resultMonths';
import { flaggedSpecies } from '../../sources/content';
import type { Scope } from './scope';

const dayIn = (month: string, date: string | undefined) =>
  date?.startsWith(month) ? Number(date.slice(-2)) : undefined;

class Counter {
  readonly taxonMonths: TaxonMonth[] = [];
  readonly squares = new Map<number, number>();
  readonly water = new Map<string | null, WaterReadings>();

  constructor(
    private readonly scope: Scope,
    private readonly sensitiveIds: Set<string | null>,
  ) {}

  addMonth({ month, lists, numbers: bytes }: typeof resultMonths.$inferSelect): void {
    const { speciesId, group, areaId, classIds, from, to } = this.scope;
    const { taxa, areaIds } = lists!;
    const hasTaxon = taxa.map(
      (taxon) => (!speciesId || taxon.speciesId === speciesId) && (!group || taxon.group === group),
    );
    const isSensitive = taxa.map((taxon) => this.sensitiveIds.has(taxon.speciesId));
    const hasClass = lists!.classIds.map((id) => !classIds || classIds.includes(id ?? ''));
    const hasArea = areaIds.map((id) => !areaId || id === areaId);
    const [firstDay = 1, lastDay = 31] = [dayIn(month, from), dayIn(month, to)];
    const numbers = new Int32Array(new Uint8Array(bytes!).buffer);
    const byTaxon = new Int32Array(taxa.length);

    for (let start = 0; start < numbers.length; start += NUMBERS_PER_REPORT) {
      const taxon = numbers[start + AT.taxon]!;
      const area = numbers[start + AT.area]!;
      const day = numbers[start + AT.day]!;
      if (!hasTaxon[taxon] || !hasArea[area] || day < firstDay || day > lastDay) continue;
      if (!hasClass[numbers[start + AT.schoolClass]!]) continue;
      byTaxon[taxon]! += 1;
      const stored = numbers[start + AT.square]!;
      const square = isSensitive[taxon] ? asSensitive(stored) : stored;
      this.squares.set(square, (this.squares.get(square) ?? 0) + 1);
      const water = numbers[start + AT.water]!;
      if (water !== NO_WATER) this.addReading(areaIds[area] ?? null, water / WATER_STEPS_PER_C);
    }
    taxa.forEach((taxon, place) => {
      const reports = byTaxon[place]!;
      if (reports > 0) {
        this.taxonMonths.push({
          speciesId: taxon.speciesId,
          taxonName: taxon.taxonName,
          month,
          reports,
        });
      }
    });
  }

  private addReading(areaId: string | null, celsius: number): void {
    if (!this.water.has(areaId)) {
      this.water.set(areaId, { areaId, readings: 0, sumC: 0, lowestC: celsius, highestC: celsius });
    }
    const area = this.water.get(areaId)!;
    area.readings += 1;
    area.sumC += celsius;
    area.lowestC = Math.min(area.lowestC, celsius);
    area.highestC = Math.max(area.highestC, celsius);
  }
}

export function countReports(db: Db, scope: Scope) {
  const { from, to } = scope;
  const isInDates = and(
    from ? gte(resultMonths.month, monthOfDate(from)) : undefined,
    to ? lte(resultMonths.month, monthOfDate(to)) : undefined,
  );
  // One transaction, so that no other process can empty a month between the two steps.
  const months = db.$client.transaction(() => {
    refreshResultMonths(db);
    return db.select().from(resultMonths).where(isInDates).all();
  })();
  const counter = new Counter(scope, new Set(flaggedSpecies(db).sensitiveIds));
  for (const month of months) counter.addMonth(month);
  return {
    taxonMonths: counter.taxonMonths,
    squares: [...counter.squares].map(([square, reports]) => ({
      ...unpackSquare(square),
      reports,
    })),
    water: [...counter.water.values()],
  };
}
