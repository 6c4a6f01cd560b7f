import type { Camera, Size, Spot } from './camera';
import { extentOfView, touch } from './extent';
import type { NamedLine } from './names';
import type { Outline } from './paths';

/** Where a name could be set along a line, turned by `angle` radians. */
export interface Seat extends Spot {
  angle: number;
}

/** Lines are looked at in steps of this many points. */
const STEP = 10;
/** A name this many points nearer the middle of the view is worth one point more of bend. */
const MIDDLE_PULL = 25;

/** Each stretch of the line that is in view, as evenly spaced spots on the screen. */
function runsInView({ xy }: Outline, camera: Camera, size: Size): Spot[][] {
  const view = extentOfView(camera, size);
  const runs: Spot[][] = [[]];
  let ahead = 0;
  for (let at = 2; at < xy.length; at += 2) {
    const x = (xy[at - 2]! - view.left) * camera.scale;
    const y = (xy[at - 1]! - view.top) * camera.scale;
    const dx = (xy[at]! - xy[at - 2]!) * camera.scale;
    const dy = (xy[at + 1]! - xy[at - 1]!) * camera.scale;
    const length = Math.sqrt(dx * dx + dy * dy);
    const isBeyond =
      Math.max(x, x + dx) < 0 ||
      Math.max(y, y + dy) < 0 ||
      Math.min(x, x + dx) > size.width ||
      Math.min(y, y + dy) > size.height;
    if (isBeyond) {
      if (runs[runs.length - 1]!.length > 0) runs.push([]);
      continue;
    }
    for (; ahead < length; ahead += STEP) {
      runs[runs.length - 1]!.push({ x: x + (dx * ahead) / length, y: y + (dy * ahead) / length });
    }
    ahead -= length;
  }
  return runs;
}

/** The seat across a stretch, and how far the stretch strays from a name of that `width`. */
function seatOver(stretch: Spot[], width: number): Seat & { bend: number } {
  const first = stretch[0]!;
  const last = stretch[stretch.length - 1]!;
  const slope = Math.atan((last.y - first.y) / (last.x - first.x || 1e-9));
  const middle = { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 };
  const sin = Math.sin(slope);
  const cos = Math.cos(slope);
  // The name clears the highest bend, so that the line does not run through it.
  let rise = -Infinity;
  let dip = Infinity;
  for (let at = 0; at < stretch.length; at++) {
    const height = (stretch[at]!.x - middle.x) * sin - (stretch[at]!.y - middle.y) * cos;
    if (height > rise) rise = height;
    if (height < dip) dip = height;
  }
  const overhang = Math.max(width - Math.hypot(last.x - first.x, last.y - first.y), 0);
  return {
    x: middle.x + rise * sin,
    y: middle.y - rise * cos,
    angle: slope,
    bend: rise - dip + overhang / 4,
  };
}

/** Seats for a name `width` points long, best first: on straight stretches near the middle. */
export function seatsAlong(line: NamedLine, width: number, camera: Camera, size: Size): Seat[] {
  const view = extentOfView(camera, size);
  const span = Math.ceil(width / STEP) + 1;
  const seats = line.outlines
    .filter((outline) => touch(outline, view))
    .flatMap((outline) => runsInView(outline, camera, size))
    .filter((run) => run.length > 2)
    .flatMap((run) =>
      run
        .slice(0, Math.max(run.length - span + 1, 1))
        .map((_, start) => seatOver(run.slice(start, start + span), width)),
    )
    .filter(({ bend }) => bend < width / 3);
  const costOf = ({ x, y, bend }: (typeof seats)[number]) =>
    bend + Math.hypot(x - size.width / 2, y - size.height / 2) / MIDDLE_PULL;
  return seats
    .map((seat) => ({ seat, cost: costOf(seat) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ seat }) => seat);
}
