import {
  CHOOSABLE_COLUMNS,
  type OccurrenceChoices,
  type Projection,
} from '@field-guide/core/occurrenceChoices';

import { keyOf } from '../../keyOf';
import { namesNad27 } from '../projections';
import {
  DISTANCE_UNIT,
  indexOfHeading,
  locateColumns,
  missingColumns,
  type Columns,
} from './columns';
import { metresIn } from './coordinates';

/** How one table is read: by the reviewer's choices, and otherwise by its headings. */
export interface Layout extends Pick<OccurrenceChoices, 'zone' | 'datum' | 'west'> {
  columns: Columns;
  projection: Projection;
  /** The metres in one unit of each column, should it hold a distance. */
  unitsM: number[];
  /** Why it cannot be read, as the rest of a sentence that starts with the file's name. */
  problem: string | null;
}

const UNIT_AT_END = new RegExp(`(?:[^a-z]|in|accuracy|uncertainty)(${DISTANCE_UNIT})\\W*$`, 'i');

function westByHeading(heading: string): boolean | undefined {
  const side = /(?:^|[^a-z]|long?|lng|longitude)(w|west|e|east)(?![a-z])/i.exec(heading)?.[1];
  return side ? /^w/i.test(side) : undefined;
}

function problemOf(header: string[], choices: OccurrenceChoices, layout: Omit<Layout, 'problem'>) {
  const { columns, projection, zone, datum } = layout;
  const unknown = CHOOSABLE_COLUMNS.map((column) => choices[column]).find(
    (heading) => heading && indexOfHeading(header, heading) < 0,
  );
  if (unknown) return `has no column headed "${unknown}".`;
  const lacked = missingColumns(columns);
  if (lacked.length > 0) return `has no column for ${lacked.join(' or ')}.`;
  if (columns.lat[0] === columns.lng[0]) return 'needs two different columns for its coordinates.';
  if (projection === 'utm' && !zone && columns.zone.length === 0) {
    return 'does not say which UTM zone it is in.';
  }
  if (projection.startsWith('montana') && datum === 'nad27') {
    return 'cannot be read as Montana State Plane in NAD27, which had other zones.';
  }
  return null;
}

export function layoutOf(header: string[], choices: OccurrenceChoices): Layout {
  const columns = locateColumns(header, choices);
  const [latAt = -1, lngAt = -1] = [columns.lat[0], columns.lng[0]];
  const [latHeading = '', lngHeading = ''] = [header[latAt], header[lngAt]];
  const isGrid = columns.easting.includes(lngAt) || choices.zone !== undefined;
  const isNad27 = [latHeading, lngHeading].some((heading) => namesNad27(keyOf(heading)));
  const layout = {
    columns,
    projection: choices.projection ?? (isGrid ? 'utm' : 'degrees'),
    zone: choices.zone,
    datum: choices.datum ?? (isNad27 ? 'nad27' : undefined),
    west: choices.west ?? westByHeading(lngHeading),
    unitsM: header.map((heading) => metresIn(UNIT_AT_END.exec(heading)?.[1] ?? '') ?? 1),
  };
  return { ...layout, problem: problemOf(header, choices, layout) };
}
