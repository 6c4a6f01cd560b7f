import Database from 'better-sqlite3';
import type { Feature, Geometry } from 'geojson';
import proj4 from 'proj4';
import wkx from 'wkx';

import { withDatumShift } from '../projections';
import type { RawLayer } from './formats';

interface FeatureTable {
  name: string;
  shapeColumn: string;
  projectionId: number;
  /** As WKT. */
  projection: string;
}

/** A view could run any query, so only plain tables are read. */
const FEATURE_TABLES = `
  SELECT table_name AS name, column_name AS shapeColumn,
    srs_id AS projectionId, definition AS projection
  FROM gpkg_geometry_columns JOIN gpkg_spatial_ref_sys USING (srs_id)
  WHERE table_name IN (SELECT name FROM sqlite_master WHERE type = 'table')`;

const WGS_84 = 4326;
const JOURNAL_VERSIONS = [18, 20] as const;
const FLAGS_AT = 3;
const IS_EMPTY = 0b1_0000;
const HEADER_BYTES = 8;
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];

/** Each shape is WKB, after a header whose flags give its length. */
function shapeOf(blob: Buffer | null): Geometry | null {
  if (!blob || blob[FLAGS_AT]! & IS_EMPTY) return null;
  const envelope = ENVELOPE_BYTES[(blob[FLAGS_AT]! >> 1) & 0b111] ?? 0;
  return wkx.Geometry.parse(blob.subarray(HEADER_BYTES + envelope)).toGeoJSON() as Geometry;
}

function readTable(db: Database.Database, table: FeatureTable): RawLayer {
  const { name, shapeColumn, projectionId, projection } = table;
  const rows = db
    .prepare<[], Record<string, unknown>>(`SELECT * FROM "${name.replaceAll('"', '""')}"`)
    .all();
  const features = rows.map(({ [shapeColumn]: blob, ...properties }): Feature<Geometry | null> => ({
    type: 'Feature',
    properties,
    geometry: shapeOf(blob as Buffer | null),
  }));
  if (projectionId === WGS_84 || projection === 'undefined') return { name, features };
  return { name, features, toDegrees: proj4(withDatumShift(projection), 'WGS84').forward };
}

export function readGeoPackage(bytes: Buffer): RawLayer[] {
  // QGIS leaves files in WAL mode, which SQLite cannot open in memory.
  const db = new Database(bytes.fill(1, ...JOURNAL_VERSIONS), { readonly: true });
  try {
    return db
      .prepare<[], FeatureTable>(FEATURE_TABLES)
      .all()
      .map((table) => readTable(db, table));
  } finally {
    db.close();
  }
}
