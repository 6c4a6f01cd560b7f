import Database from 'better-sqlite3';
import wkx from 'wkx';

const WGS_84 =
  'GEOGCS["WGS 84",DATUM["WGS_1984",SPHEROID["WGS 84",6378137,298.257223563,AUTHORITY["EPSG","7030"]],AUTHORITY["EPSG","6326"]],PRIMEM["Greenwich",0,AUTHORITY["EPSG","8901"]],UNIT["degree",0.0174532925199433,AUTHORITY["EPSG","9122"]],AXIS["Latitude",NORTH],AXIS["Longitude",EAST],AUTHORITY["EPSG","4326"]]';

export const featuresOf = (...parts: [properties: object, geometry: object][]) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: parts.map(([properties, geometry]) => ({ type: 'Feature', properties, geometry })),
  });

/** A GeoPackage in WAL mode, whose shapes have envelopes, as GDAL writes them. */
export function geoPackageOf(tables: Record<string, [season: string, geometry: object][]>) {
  const db = new Database(':memory:');
  db.exec(`CREATE TABLE gpkg_spatial_ref_sys (srs_id, definition);
    CREATE TABLE gpkg_geometry_columns (table_name, column_name, srs_id)`);
  db.prepare('INSERT INTO gpkg_spatial_ref_sys VALUES (4326, ?)').run(WGS_84);
  const header = Buffer.concat([Buffer.from('47500003e6100000', 'hex'), Buffer.alloc(32)]);
  for (const [name, rows] of Object.entries(tables)) {
    db.exec(`CREATE TABLE "${name}" (geom, season)`);
    db.prepare("INSERT INTO gpkg_geometry_columns VALUES (?, 'geom', 4326)").run(name);
    for (const [season, geometry] of rows) {
      const blob = Buffer.concat([header, wkx.Geometry.parseGeoJSON(geometry).toWkb()]);
      db.prepare(`INSERT INTO "${name}" VALUES (?, ?)`).run(blob, season);
    }
  }
  const bytes = db.serialize().fill(2, 18, 20);
  db.close();
  return bytes;
}
