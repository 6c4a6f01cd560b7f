import type { DensityGrid } from '@field-guide/core';

import { yOfLat, type Camera, type Size, type Spot } from './camera';
import { extentOfView } from './extent';
import type { Patch } from './labels';
import { squaresNear } from './nearSquares';

export type Square = DensityGrid['cells'][number];

/** In screen points, at every zoom. */
export const MARK_SIDE = 22;
const MARK_SPACING = MARK_SIDE + 5;
const FINGER_REACH = 22;

/**
 * One or more squares, drawn as one. It stands at the middle of the fullest of them, so it tells
 * no more than that square does. `x` and `y` are in the camera's degrees.
 */
export interface Mark extends Spot {
  count: number;
  squares: [fullest: Square, ...others: Square[]];
}

export interface Viewport {
  camera: Camera;
  size: Size;
}

const fullestFirst = (a: Square, b: Square) =>
  b[3] - a[3] || a[2] - b[2] || a[1] - b[1] || a[0] - b[0];

const placedBySquares = new WeakMap<Square[], (Spot & { square: Square })[]>();

/** Sorted and projected once, and not again at each zoom. */
function placed(squares: Square[]) {
  if (!placedBySquares.has(squares)) {
    const all = [...squares].sort(fullestFirst).map((square) => ({
      square,
      x: square[0] + square[2] / 2,
      y: yOfLat(square[1] + square[2] / 2),
    }));
    placedBySquares.set(squares, all);
  }
  return placedBySquares.get(squares)!;
}

/** Every square is in exactly one mark, and no two marks touch. A pan changes none of them. */
export function marksOf(squares: Square[], scale: number): Mark[] {
  const spacing = MARK_SPACING / scale;
  const slotsAColumn = Math.ceil(360 / spacing) + 3;
  const marks: Mark[] = [];
  // A mark is listed in its own slot and the eight around, so a square has one list to look in.
  const marksBySlot = new Map<number, Mark[]>();

  function add(mark: Mark, slot: number) {
    marks.push(mark);
    for (let across = -1; across <= 1; across++) {
      for (let down = -1; down <= 1; down++) {
        const near = slot + across * slotsAColumn + down;
        const listed = marksBySlot.get(near);
        if (listed) listed.push(mark);
        else marksBySlot.set(near, [mark]);
      }
    }
  }

  placed(squares).forEach(({ square, x, y }) => {
    const slot = Math.floor(x / spacing) * slotsAColumn + Math.floor(y / spacing);
    const near = nearestWithin(spacing, x, y, marksBySlot.get(slot));
    if (!near) return add({ x, y, count: square[3], squares: [square] }, slot);
    near.count += square[3];
    near.squares.push(square);
  });
  return marks;
}

function nearestWithin(reach: number, x: number, y: number, marks: Mark[] = []) {
  let nearest: Mark | undefined;
  let least = reach;
  for (let index = 0; index < marks.length; index++) {
    const mark = marks[index]!;
    const across = mark.x > x ? mark.x - x : x - mark.x;
    const down = mark.y > y ? mark.y - y : y - mark.y;
    if (across >= least || down >= least) continue;
    nearest = mark;
    least = across > down ? across : down;
  }
  return nearest;
}

/** Enough of the squares that the marks in this view come out as they would from all of them. */
export function squaresFor(squares: Square[], { camera, size }: Viewport): Square[] {
  const withMarksAtEdges = { width: size.width + MARK_SIDE, height: size.height + MARK_SIDE };
  return squaresNear(squares, extentOfView(camera, withMarksAtEdges), MARK_SPACING / camera.scale);
}

export const spotOf = ({ x, y }: Spot, { camera, size }: Viewport): Spot => ({
  x: (x - camera.x) * camera.scale + size.width / 2,
  y: (y - camera.y) * camera.scale + size.height / 2,
});

export const patchAround = ({ x, y }: Spot, reach: number): Patch => ({
  left: x - reach,
  top: y - reach,
  right: x + reach,
  bottom: y + reach,
});

export const markPatch = (mark: Mark, view: Viewport) =>
  patchAround(spotOf(mark, view), MARK_SIDE / 2);

export function squarePatch([west, south, side]: Square, view: Viewport): Patch {
  const { x: left, y: top } = spotOf({ x: west, y: yOfLat(south + side) }, view);
  const { x: right, y: bottom } = spotOf({ x: west + side, y: yOfLat(south) }, view);
  return { left, top, right, bottom };
}

export const holds = ({ left, top, right, bottom }: Patch, { x, y }: Spot) =>
  x >= left && x <= right && y >= top && y <= bottom;

const reachesInto = ({ left, top, right, bottom }: Patch, { width, height }: Size) =>
  right >= 0 && bottom >= 0 && left <= width && top <= height;

/** A mark alone would claim a closer spot than such a square gives, so the square is drawn too. */
export const isOutlined = (square: Square, { scale }: Camera) =>
  (yOfLat(square[1]) - yOfLat(square[1] + square[2])) * scale > MARK_SIDE;

/** Longitude is asked first, as it needs no projecting and rules out most squares. */
function isOutlineInView(square: Square, view: Viewport): boolean {
  const { camera, size } = view;
  const across = size.width / 2 / camera.scale;
  if (square[0] > camera.x + across || square[0] + square[2] < camera.x - across) return false;
  return isOutlined(square, camera) && reachesInto(squarePatch(square, view), size);
}

export const outlinedPatches = (mark: Mark, view: Viewport): Patch[] =>
  mark.squares
    .filter((square) => isOutlineInView(square, view))
    .map((square) => squarePatch(square, view));

export function isInView({ x, y, squares }: Mark, view: Viewport): boolean {
  const { camera, size } = view;
  const isTileInView =
    Math.abs(x - camera.x) * camera.scale <= (size.width + MARK_SIDE) / 2 &&
    Math.abs(y - camera.y) * camera.scale <= (size.height + MARK_SIDE) / 2;
  return isTileInView || squares.some((square) => isOutlineInView(square, view));
}

/** The mark that a tap is on. Where squares can be told apart, one beside them is on none. */
export function markAt(marks: Mark[], tap: Spot, view: Viewport): Mark | undefined {
  const touched = marks.find((mark) => holds(markPatch(mark, view), tap));
  if (touched) return touched;

  const [finest] = marks
    .flatMap((mark) => outlinedPatches(mark, view).map((patch) => ({ mark, patch })))
    .filter(({ patch }) => holds(patch, tap))
    .sort((a, b) => a.patch.right - a.patch.left - (b.patch.right - b.patch.left));
  const gapOf = (mark: Mark) => {
    const { x, y } = spotOf(mark, view);
    return Math.hypot(x - tap.x, y - tap.y);
  };
  const [nearest] = marks
    .filter((mark) => gapOf(mark) <= FINGER_REACH && !isOutlined(mark.squares[0], view.camera))
    .sort((a, b) => gapOf(a) - gapOf(b));
  return nearest ?? finest?.mark;
}

/** The mark that now holds the square at this place, whatever its count has become. */
export const markHolding = (marks: Mark[], [west, south, side]: Square) =>
  marks.find(({ squares }) =>
    squares.some((square) => square[0] === west && square[1] === south && square[2] === side),
  );

/** A dot that would hide a mark's number moves to that mark's nearest corner. */
export function besideMarks(dot: Spot, radius: number, marks: Spot[]): Spot {
  const reach = MARK_SIDE / 2;
  const under = marks.find((mark) => holds(patchAround(mark, reach + radius / 2), dot));
  if (!under) return dot;
  return {
    x: under.x + (dot.x < under.x ? -reach : reach),
    y: under.y + (dot.y > under.y ? reach : -reach),
  };
}
