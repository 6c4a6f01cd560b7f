import { totalCounts } from '../rules/trips';
import type { Results } from '../schemas/results';
import { CLIMATE_LEVELS } from '../vocabulary';
import type { ResultCounts, TaxonMonth } from './counts';
import { mapOf } from './map';

// The screen, the CSV and the printable page show these figures, and work out none of their own.

type SpeciesRow = Results['species'][number];

const sumOf = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);
const reportsIn = (rows: { reports: number }[]) => sumOf(rows, (row) => row.reports);
const namedIn = (rows: SpeciesRow[]) => rows.filter(({ name }) => name !== null).length;
const yearOf = (date: string) => Number(date.slice(0, 'YYYY'.length));
const toTenths = (value: number) => Math.round(value * 10) / 10;

function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(item);
  }
  return groups;
}

function monthsOf(rows: TaxonMonth[]): number[] {
  const months = Array<number>(12).fill(0);
  for (const { month, reports } of rows) months[Number(month.slice(-2)) - 1]! += reports;
  return months;
}

function speciesRows(rows: TaxonMonth[], { species }: ResultCounts): SpeciesRow[] {
  const keyOf = ({ speciesId, taxonName }: TaxonMonth) =>
    speciesId && species.has(speciesId) ? speciesId : `named:${taxonName?.toLowerCase() ?? ''}`;
  return [...groupBy(rows, keyOf)].map(([key, own]) => ({
    key,
    name: species.get(key)?.commonName ?? own[0]!.taxonName,
    climate: species.get(key)?.climateSensitivity ?? null,
    reports: reportsIn(own),
    months: monthsOf(own),
  }));
}

/** By species, since a class that reports one heron thirty times has still found one. */
function shareOf(rows: SpeciesRow[]): Results['climate']['share'] {
  const rated = rows.filter(({ climate }) => climate !== null);
  if (rated.length === 0) return null;
  const sensitive = rated.filter(({ climate }) => climate !== 'low').length;
  return { sensitive, rated: rated.length, percent: Math.round((100 * sensitive) / rated.length) };
}

function climateOf(rows: SpeciesRow[]): Results['climate'] {
  const byLevel = groupBy(rows, (row) => row.climate);
  return {
    share: shareOf(rows),
    levels: [...CLIMATE_LEVELS].reverse().map((level) => {
      const own = byLevel.get(level) ?? [];
      return { level, species: own.length, reports: reportsIn(own) };
    }),
    unratedReports: reportsIn(byLevel.get(null) ?? []),
  };
}

/** A year of trips that found nothing is a result too. */
function yearsOf(counts: ResultCounts): Results['years'] {
  const reports = groupBy(counts.taxonMonths, (row) => yearOf(row.month));
  const trips = groupBy(counts.tripDates, yearOf);
  const years = [...new Set([...reports.keys(), ...trips.keys()])].sort((a, b) => b - a);
  return years.map((year) => {
    const own = reports.get(year) ?? [];
    const found = speciesRows(own, counts);
    return {
      year,
      reports: reportsIn(own),
      speciesFound: namedIn(found),
      trips: trips.get(year)?.length ?? 0,
      months: monthsOf(own),
      share: shareOf(found),
    };
  });
}

const byName = (a: string | null, b: string | null) =>
  a === null || b === null ? Number(a === null) - Number(b === null) : a.localeCompare(b);

function waterOf({ water, areaNames }: ResultCounts): Results['water'] {
  const byArea = groupBy(water, ({ areaId }) => (areaId && areaNames.has(areaId) ? areaId : ''));
  return [...byArea]
    .map(([areaId, own]) => {
      const readings = sumOf(own, (row) => row.readings);
      return {
        area: areaNames.get(areaId) ?? null,
        readings,
        lowestC: toTenths(Math.min(...own.map((row) => row.lowestC))),
        meanC: toTenths(sumOf(own, (row) => row.sumC) / readings),
        highestC: toTenths(Math.max(...own.map((row) => row.highestC))),
      };
    })
    .sort((a, b) => byName(a.area, b.area));
}

function latestTripsOf({ latestTrips, areaNames, species }: ResultCounts): Results['latestTrips'] {
  return latestTrips.map(({ date, className, areaId, reports, sheets }) => ({
    date,
    className,
    area: areaNames.get(areaId ?? '') ?? null,
    reports,
    sheets: sheets.length,
    tallies: totalCounts(sheets).flatMap(({ speciesId, total, highest }) => {
      const name = species.get(speciesId)?.commonName;
      return name ? { name, total, highest } : [];
    }),
  }));
}

export function resultsOf(counts: ResultCounts): Results {
  const species = speciesRows(counts.taxonMonths, counts).sort(
    (a, b) => b.reports - a.reports || byName(a.name, b.name),
  );
  return {
    reports: reportsIn(species),
    speciesFound: namedIn(species),
    trips: counts.tripDates.length,
    waiting: counts.waiting,
    map: mapOf(counts),
    species,
    years: yearsOf(counts),
    climate: climateOf(species),
    water: waterOf(counts),
    latestTrips: latestTripsOf(counts),
  };
}

/** How dark to draw a figure beside the largest of its kind: 0 for none, and at most `steps`. */
export const shadeOf = (value: number, most: number, steps: number) =>
  value === 0 ? 0 : Math.ceil((steps * value) / most);
