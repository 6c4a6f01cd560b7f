import { boundsOf, boxContains, boxesMeet, pathsOf } from '@field-guide/core';
import type { Area, Box, Geometry, MapLayer } from '@field-guide/core';
import { markup } from '@field-guide/core/markup';
import { centreOf } from '@field-guide/core/results/map';
import { shadeOf } from '@field-guide/core/results/model';
import type { Results } from '@field-guide/core/schemas/results';

const [WIDTH, HEIGHT] = [720, 360];
const ROOM_FOR_A_NUMBER = 16;
export const SHADES = 3;

export interface Ground {
  areas: Area[];
  layers: MapLayer[];
}

function frameOf([west, south, east, north]: Box) {
  const [lng, lat] = [(west + east) / 2, (south + north) / 2];
  const squeeze = Math.cos((lat * Math.PI) / 180);
  const scale = Math.min(WIDTH / ((east - west) * squeeze), HEIGHT / (north - south));
  const [across, up] = [WIDTH / 2 / (scale * squeeze), HEIGHT / 2 / scale];
  return {
    box: [lng - across, lat - up, lng + across, lat + up] as Box,
    x: (degrees: number) => Math.round(WIDTH / 2 + (degrees - lng) * scale * squeeze),
    y: (degrees: number) => Math.round(HEIGHT / 2 - (degrees - lat) * scale),
  };
}
type Square = Results['map']['squares'][number];
type Frame = ReturnType<typeof frameOf>;

function outline(geometry: Geometry, { x, y }: Frame): string {
  const paths = pathsOf(geometry).map((path) => {
    const spots = path.map(([lng, lat]) => `${x(lng!)},${y(lat!)}`);
    return `M${spots.filter((spot, index) => spot !== spots[index - 1]).join(' ')}`;
  });
  return paths.join('');
}

/** The name goes above the squares that touch the area, so that it covers none of their numbers. */
function drawArea({ name, polygon }: Area, squares: Square[], frame: Frame) {
  const [west, south, east, north] = boundsOf(polygon);
  const upwards = squares.toSorted((a, b) => a.south - b.south);
  const top = upwards.reduce((reached, { west: left, south: bottom, size }) => {
    const box: Box = [left, bottom, left + size, bottom + size];
    const isInTheWay = boxesMeet(box, [west, south, east, reached + size / 2]);
    return isInTheWay ? Math.max(reached, bottom + size) : reached;
  }, north);
  const y = Math.max(frame.y(top) - 4, ROOM_FOR_A_NUMBER);
  return markup`<path class="area" d="${outline(polygon, frame)}"/>
    <text class="name" x="${frame.x((west + east) / 2)}" y="${y}">${name}</text>`;
}

function drawSquare(square: Square, most: number, { x, y }: Frame) {
  const { west, south, size, reports } = square;
  const [left, top] = [x(west), y(south + size)];
  const [width, height] = [Math.max(2, x(west + size) - left), Math.max(2, y(south) - top)];
  const shade = shadeOf(reports, most, SHADES);
  const number = markup`<text x="${left + width / 2}" y="${top + height / 2 + 4}">${reports}</text>`;
  return markup`<rect class="shade${shade}" x="${left}" y="${top}" width="${width}" height="${height}"/>
    ${width >= ROOM_FOR_A_NUMBER && number}`;
}

export function drawMap({ squares, fit }: Results['map'], { areas, layers }: Ground) {
  const frame = frameOf(fit as Box);
  const isInView = (geometry: Geometry) => boxesMeet(boundsOf(geometry), frame.box);
  const lines = layers.filter(({ kind, geometry }) => kind !== 'place' && isInView(geometry));
  const most = squares.reduce((largest, { reports }) => Math.max(largest, reports), 0);
  const beyond = squares
    .filter((square) => !boxContains(frame.box, centreOf(square)))
    .reduce((sum, { reports }) => sum + reports, 0);
  const [west, south, east, north] = frame.box.map((degrees) => degrees.toFixed(2));

  return markup`<figure>
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="Map of the reports">
      ${squares.map((square) => drawSquare(square, most, frame))}
      ${lines.map(({ kind, geometry }) => markup`<path class="${kind}" d="${outline(geometry, frame)}"/>`)}
      ${areas.filter(({ polygon }) => isInView(polygon)).map((area) => drawArea(area, squares, frame))}
    </svg>
    <figcaption>Darker squares hold more reports, up to ${most}. North is up. Latitude ${south} to
      ${north}, longitude ${west} to ${east}.${beyond > 0 && ` Reports beyond this map: ${beyond}.`}</figcaption>
  </figure>`;
}
