import { toFahrenheit } from '@field-guide/core/rules/waterFit';
import type { Results } from '@field-guide/core/schemas/results';

export interface Table {
  title: string;
  columns: string[];
  rows: (string | number | null)[][];
}

export const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
export const LEVELS = { high: 'High', moderate: 'Moderate', low: 'Low' };

export const NOT_A_CENSUS =
  'These are approved reports, not a census. They show where and when people looked, and several may be of one animal.';

const inBothUnits = (celsius: number) => [Number(toFahrenheit(celsius).toFixed(1)), celsius];
const shareCells = (share: Results['climate']['share']) => [
  share?.sensitive ?? null,
  share?.percent ?? null,
];
const SHARE_COLUMNS = ['Climate-sensitive species', '% of rated species'];

/** The figures with their headings, for both files. */
export function tablesOf(results: Results) {
  const { climate } = results;
  return {
    totals: {
      title: 'Totals',
      columns: ['Reports', 'Species', 'Trips', ...SHARE_COLUMNS],
      rows: [[results.reports, results.speciesFound, results.trips, ...shareCells(climate.share)]],
    },
    species: {
      title: 'Species by month',
      columns: ['Species', 'Climate sensitivity', 'Reports', ...MONTHS],
      rows: results.species.map((row) => [
        row.name ?? 'Unknown',
        row.climate && LEVELS[row.climate],
        row.reports,
        ...row.months,
      ]),
    },
    years: {
      title: 'Year beside year',
      columns: ['Year', 'Trips', 'Species', ...SHARE_COLUMNS, 'Reports', ...MONTHS],
      rows: results.years.map((row) => [
        String(row.year),
        row.trips,
        row.speciesFound,
        ...shareCells(row.share),
        row.reports,
        ...row.months,
      ]),
    },
    climate: {
      title: 'Climate sensitivity',
      columns: ['Level', 'Species', 'Reports'],
      rows: [
        ...climate.levels.map(({ level, species, reports }) => [LEVELS[level], species, reports]),
        ['Not rated', null, climate.unratedReports],
      ],
    },
    water: {
      title: 'Water temperature by area',
      columns: [
        'Area',
        'Readings',
        ...['Lowest', 'Mean', 'Highest'].flatMap((name) => [`${name} °F`, `${name} °C`]),
      ],
      rows: results.water.map((row) => [
        row.area ?? 'Other places',
        row.readings,
        ...[row.lowestC, row.meanC, row.highestC].flatMap(inBothUnits),
      ]),
    },
    trips: {
      title: 'Latest trips',
      columns: ['Date', 'Class', 'Area', 'Reports', 'Tally sheets'],
      rows: results.latestTrips.map((trip) => [
        trip.date,
        trip.className,
        trip.area,
        trip.reports,
        trip.sheets,
      ]),
    },
    tallies: {
      title: 'Tallies of those trips',
      columns: ['Date', 'Class', 'Species', 'All sheets added', 'Most on one sheet'],
      rows: results.latestTrips.flatMap(({ date, className, tallies }) =>
        tallies.map(({ name, total, highest }) => [date, className, name, total, highest]),
      ),
    },
    squares: {
      title: 'Map squares',
      columns: ['West edge', 'South edge', 'Side in degrees', 'Reports'],
      rows: results.map.squares.map((row) => [row.west, row.south, row.size, row.reports]),
    },
  } satisfies Record<string, Table>;
}
