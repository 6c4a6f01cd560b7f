import { seatsAlong, type Seat } from './alongLines';
import { TOWN_SCALES, type Place } from './basemap';
import { toScreen, type Camera, type Size, type Spot } from './camera';
import { extentOfView, touch, type Extent } from './extent';
import type { NamedLine } from './names';

export const LABEL_SIZE = 11;
/** How far above its place a name is set. */
const LABEL_RISE = 5;
const LINE_RISE = 3;
const LETTER_WIDTH = 0.62 * LABEL_SIZE;
const ROOM = 8;
/** Where an area's name may stand, in half its length from the middle. */
const AREA_SHIFTS = [0, -0.5, 0.5, -1, 1];
/** Only the longest lines in view are tried, and few are named, so that the map stays a map. */
const LINES_TRIED = 24;
const ROOM_A_LINE_NAME = 20_000;

/** A part of the view, in screen points. */
export type Patch = Extent;

/** A name, by the middle of its baseline. */
export interface Label extends Seat {
  name: string;
  kind: Place['kind'] | 'road';
  dot?: Spot;
}

const MINOR_FROM = TOWN_SCALES[TOWN_SCALES.length - 1]!;
const isMinor = ({ from }: Place) => from >= MINOR_FROM;
const widthOf = (name: string) => name.length * LETTER_WIDTH;

/** A slanting name is covered by a chain of small patches, as one box would take far too much. */
function patchesOf({ name, x, y, angle }: Label): Patch[] {
  const reach = widthOf(name) / 2;
  if (angle === 0) return [{ left: x - reach, top: y - LABEL_SIZE, right: x + reach, bottom: y }];
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const half = LABEL_SIZE / 2;
  const links = Math.ceil(reach / half);
  const patches: Patch[] = [];
  for (let link = 0; link < links; link++) {
    const along = ((2 * link + 1) / links - 1) * reach;
    const midX = x + along * cos + half * sin;
    const midY = y + along * sin - half * cos;
    patches.push({ left: midX - half, top: midY - half, right: midX + half, bottom: midY + half });
  }
  return patches;
}

/** Runs for every seat of every name, so it calls nothing. */
function touchesAny({ left, top, right, bottom }: Patch, others: Patch[], room: number): boolean {
  const west = left - room;
  const north = top - room;
  const east = right + room;
  const south = bottom + room;
  for (let index = 0, count = others.length; index < count; index++) {
    const other = others[index]!;
    if (west < other.right && other.left < east && north < other.bottom && other.top < south)
      return true;
  }
  return false;
}

/** The ways to set a place's name, best first. */
function choicesFor({ name, kind }: Place, at: Spot): Label[] {
  const shifted = (dx: number, dy: number) => ({
    name,
    kind,
    angle: 0,
    x: at.x + dx,
    y: at.y + dy,
  });
  const reach = widthOf(name) / 2;
  const level = LABEL_SIZE / 2 - 1;
  if (kind === 'area') return AREA_SHIFTS.map((shift) => shifted(shift * reach, -LABEL_RISE));
  // Moved aside, a name with no dot would lie on a neighbour, or a lake's on dry land.
  if (kind === 'state' || kind === 'water') return [shifted(0, level)];
  const around = [
    shifted(0, -LABEL_RISE),
    shifted(0, LABEL_SIZE + 3),
    shifted(reach + 2, level),
    shifted(-reach - 2, level),
  ];
  // Home is where the records are, so its name may have to stand clear of a mark.
  if (kind === 'home') around.push(shifted(0, -2 * LABEL_SIZE), shifted(0, 3 * LABEL_SIZE));
  return around.map((label) => ({ ...label, dot: at }));
}

/** The names that fit whole in the view, clear of each other and of `covered`. Earlier ones win. */
export function placeLabels(
  { places, lines }: { places: Place[]; lines: NamedLine[] },
  camera: Camera,
  size: Size,
  covered: Patch[],
): Label[] {
  const labels: Label[] = [];
  const taken: Patch[] = [];
  const isInView = ({ left, top, right, bottom }: Patch) =>
    left >= 0 && top >= 0 && right <= size.width && bottom <= size.height;
  const isFree = (patch: Patch) =>
    isInView(patch) && !touchesAny(patch, covered, 0) && !touchesAny(patch, taken, ROOM);

  function setFirstFree(choices: Label[]): boolean {
    const label = choices.find((choice) => patchesOf(choice).every(isFree));
    if (!label) return false;
    labels.push(label);
    taken.push(...patchesOf(label));
    return true;
  }

  function setPlace(place: Place) {
    if (camera.scale < place.from || camera.scale > (place.until ?? Infinity)) return;
    const at = toScreen(place, camera, size);
    const spot = { left: at.x, top: at.y, right: at.x, bottom: at.y };
    if (!isInView(spot) || touchesAny(spot, taken, 2)) return;
    setFirstFree(choicesFor(place, at));
  }

  function setLine(line: NamedLine): boolean {
    const choices = seatsAlong(line, widthOf(line.name), camera, size).map(
      ({ x, y, angle }): Label => ({
        name: line.name,
        kind: line.isWater ? 'water' : 'road',
        angle,
        x: x + LINE_RISE * Math.sin(angle),
        y: y - LINE_RISE * Math.cos(angle),
      }),
    );
    return setFirstFree(choices);
  }

  const view = extentOfView(camera, size);
  const nearPlaces = places.filter(({ lng }) => lng >= view.left && lng <= view.right);
  // Streams matter more to this guide than the smallest places do.
  nearPlaces.filter((place) => !isMinor(place)).forEach(setPlace);
  let lineNamesLeft = Math.ceil((size.width * size.height) / ROOM_A_LINE_NAME);
  const longEnough = lines.filter(
    (line) => touch(line, view) && line.length * camera.scale >= widthOf(line.name),
  );
  let tried = 0;
  for (const line of longEnough) {
    if (lineNamesLeft === 0 || tried === LINES_TRIED) break;
    if (!line.outlines.some((outline) => touch(outline, view))) continue;
    tried++;
    if (setLine(line)) lineNamesLeft--;
  }
  nearPlaces.filter(isMinor).forEach(setPlace);
  return labels;
}
