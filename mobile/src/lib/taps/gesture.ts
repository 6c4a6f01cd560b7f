/** Taps this close in time and place are one gesture, aimed at what was there when it began. */
export const REPEAT_MS = 500;
export const REPEAT_REACH = 30;

export interface Tap {
  at: number;
  /** Null for a key. */
  point: { x: number; y: number } | null;
}

export interface Control {
  /** How many gestures had begun when it appeared. */
  shownAfter: number;
  isGone: boolean;
}

let gesturesBegun = 0;
let gesture: { control: Control; latest: Tap } | null = null;

export const newControl = (): Control => ({ shownAfter: gesturesBegun, isGone: false });

export function endGesture(): void {
  gesture = null;
}

function repeats(tap: Tap, earlier: Tap): boolean {
  if (tap.at - earlier.at >= REPEAT_MS) return false;
  if (!tap.point || !earlier.point) return tap.point === earlier.point;
  return Math.hypot(tap.point.x - earlier.point.x, tap.point.y - earlier.point.y) < REPEAT_REACH;
}

/** False for a repeat that falls on a control which has appeared or been uncovered meanwhile. */
export function takeTap(control: Control, tap: Tap): boolean {
  if (gesture && gesture.control !== control && repeats(tap, gesture.latest)) {
    if (control.shownAfter === gesturesBegun || gesture.control.isGone) {
      gesture.latest = tap;
      return false;
    }
  }
  gesturesBegun += 1;
  gesture = { control, latest: tap };
  return true;
}
