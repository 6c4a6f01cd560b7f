// Builds the app's base map from public-domain data.
// Usage: node scripts/build-basemap.mjs NATURAL_EARTH_DIR PLACES_GZ
//   NATURAL_EARTH_DIR  share/cartopy/shapefiles/natural_earth, in conda-forge's cartopy_offlinedata
//   PLACES_GZ          usr/share/weather-util/places.gz, in Debian's weather-util-data (US Census)
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import readShapefile from 'shpjs';
import simplify from 'simplify-js';

const [naturalEarth, placesFile] = process.argv.slice(2);
const OUTPUT = path.join(import.meta.dirname, '../mobile/assets/basemap.json');

const CONTINENT = [-170, 12, -50, 75];
const REGION = [-117.5, 45.4, -111, 49.3];
const NEIGHBOURS = ['MEX', 'GTM', 'BLZ', 'HND', 'SLV', 'NIC', 'CUB', 'HTI', 'DOM', 'JAM', 'GRL'];
/** Positions are stored as steps of a thousandth of a degree. */
const STEPS_A_DEGREE = 1000;

async function read(name) {
  const part = (extension) => readFileSync(path.join(naturalEarth, `${name}.${extension}`));
  const { features } = await readShapefile({ shp: part('shp'), dbf: part('dbf') });
  return features.filter(({ geometry }) => geometry);
}

const within = ([west, south, east, north], [lng, lat]) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

const DEPTH = { LineString: -1, MultiLineString: 0, Polygon: 0, MultiPolygon: 1 };
const pathsOf = ({ geometry: { type, coordinates } }) => [coordinates].flat(DEPTH[type] + 1);
const touches = (box) => (line) => line.some((position) => within(box, position));
const round = (degrees) => Math.round(degrees * STEPS_A_DEGREE);

/** Each path as its first position and then the step to each next one. */
function pack(paths, tolerance, fewest) {
  return paths
    .map((line) =>
      simplify(
        line.map(([x, y]) => ({ x, y })),
        tolerance,
        true,
      ),
    )
    .filter((line) => line.length >= fewest)
    .map((line) =>
      line.flatMap(({ x, y }, index) => {
        const before = line[index - 1] ?? { x: 0, y: 0 };
        return [round(x) - round(before.x), round(y) - round(before.y)];
      }),
    );
}

function readTowns() {
  const text = gunzipSync(readFileSync(placesFile)).toString();
  const entry = /centroid = \((.+), (.+)\)\ndescription = (.+) (city|town|CDP), (MT|ID)\n/g;
  const RANKS = ['city', 'town', 'CDP'];
  return [...text.matchAll(entry)]
    .map(([, lat, lng, name, kind]) => {
      const position = [lng, lat].map((radians) => Number(((radians * 180) / Math.PI).toFixed(3)));
      return [name, ...position, RANKS.indexOf(kind)];
    })
    .filter(([, ...position]) => within(REGION, position))
    .sort((a, b) => a[3] - b[3]);
}

const states = (await read('cultural/ne_50m_admin_1_states_provinces_lakes')).filter(
  ({ properties }) => ['US', 'CA'].includes(properties.iso_a2),
);
const countries = (await read('cultural/ne_50m_admin_0_countries_lakes')).filter(({ properties }) =>
  NEIGHBOURS.includes(properties.ADM0_A3),
);
const land = [...states, ...countries].flatMap(pathsOf).filter(touches(CONTINENT));
const regional = async (name, wanted = () => true) =>
  (await read(name))
    .filter(({ properties }) => wanted(properties))
    .flatMap(pathsOf)
    .filter(touches(REGION));

const basemap = {
  stepsADegree: STEPS_A_DEGREE,
  land: [
    ...pack(land.filter(touches(REGION)), 0.005, 4),
    ...pack(
      land.filter((ring) => !touches(REGION)(ring)),
      0.09,
      5,
    ),
  ],
  lakes: pack(await regional('physical/ne_10m_lakes'), 0.001, 4),
  rivers: pack(await regional('physical/ne_10m_rivers_lake_centerlines'), 0.002, 2),
  roads: pack(
    await regional('cultural/ne_10m_roads_north_america', ({ type }) =>
      ['Freeway', 'Primary', 'Secondary'].includes(type),
    ),
    0.002,
    2,
  ),
  states: states
    .map(({ properties: { name, longitude, latitude } }) => [name, longitude, latitude])
    .filter(([, ...position]) => within(CONTINENT, position)),
  towns: readTowns(),
};
writeFileSync(OUTPUT, JSON.stringify(basemap));
