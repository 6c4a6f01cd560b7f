import { clamp, type Size, type Spot } from '../map/camera';

/** Given by its middle. */
export type Box = Spot & Size;

const EDGE = 4;
const DIRECTIONS = 16;
/** Lengths of the line from a spot to the near edge of its label. */
const REACHES = [20, 36, 54, 74, 98, 126];
const AROUND_A_SPOT = 22;
const COSTS = { overlap: 1000, crossing: 120, lineLength: 0.55, onAnimal: 140 };
/** In shares of the way from the picture's middle to its edge. */
const MARGIN = { starts: 0.6, clear: 0.9 };

/** Where a picture of this width over height lies when it is shown whole in a frame. */
export function pictureIn(frame: Size, aspect: number): Box {
  const width = Math.min(frame.width, frame.height * aspect);
  return { x: frame.width / 2, y: frame.height / 2, width, height: width / aspect };
}

export const spotOn = (picture: Box, shares: Spot): Spot => ({
  x: picture.x + (shares.x - 0.5) * picture.width,
  y: picture.y + (shares.y - 0.5) * picture.height,
});

export const overlaps = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + 2 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + 2;

const isLeftTurn = (a: Spot, b: Spot, c: Spot) =>
  (b.x - a.x) * (c.y - a.y) > (b.y - a.y) * (c.x - a.x);

const crosses = (a: Spot, b: Spot, c: Spot, d: Spot) =>
  isLeftTurn(a, b, c) !== isLeftTurn(a, b, d) && isLeftTurn(c, d, a) !== isLeftTurn(c, d, b);

/** A guess from 0 to 1, by the part of the label that is nearest to the picture's middle. */
function shareOnAnimal(box: Box, picture: Box): number {
  const fromMiddle = Math.max(
    (Math.abs(box.x - picture.x) - box.width / 2) / (picture.width / 2),
    Math.abs(box.y - picture.y) / (picture.height / 2),
  );
  return clamp((MARGIN.clear - fromMiddle) / (MARGIN.clear - MARGIN.starts), 0, 1);
}

function placesAround(spot: Spot, size: Size, frame: Size): Box[] {
  const within = (middle: number, side: number, room: number) =>
    clamp(middle, side / 2 + EDGE, room - side / 2 - EDGE);
  return REACHES.flatMap((reach) =>
    Array.from({ length: DIRECTIONS }, (_, step) => {
      const angle = (2 * Math.PI * step) / DIRECTIONS;
      const x = spot.x + Math.cos(angle) * (reach + size.width / 2);
      const y = spot.y + Math.sin(angle) * (reach + size.height / 2);
      return {
        ...size,
        x: within(x, size.width, frame.width),
        y: within(y, size.height, frame.height),
      };
    }),
  );
}

/**
 * Places each label near its spot, inside the frame and clear of the others and of what is `taken`.
 * The animal fills the picture's middle, so labels keep to its margins.
 */
export function placeLabels(
  labels: { spot: Spot; size: Size }[],
  frame: Size,
  picture: Box,
  taken: Box[] = [],
): Box[] {
  const spots = labels.map(({ spot }) => ({
    ...spot,
    width: AROUND_A_SPOT,
    height: AROUND_A_SPOT,
  }));
  const placed: Box[] = [];

  function costOf(box: Box, spot: Spot) {
    const covered = [...taken, ...spots, ...placed].filter((other) => overlaps(box, other));
    const crossed = placed.filter((other, index) => crosses(spot, box, spots[index]!, other));
    return (
      covered.length * COSTS.overlap +
      crossed.length * COSTS.crossing +
      Math.hypot(box.x - spot.x, box.y - spot.y) * COSTS.lineLength +
      shareOnAnimal(box, picture) * COSTS.onAnimal
    );
  }

  for (const { spot, size } of labels) {
    const places = placesAround(spot, size, frame);
    const costs = places.map((box) => costOf(box, spot));
    placed.push(places[costs.indexOf(Math.min(...costs))]!);
  }
  return placed;
}
