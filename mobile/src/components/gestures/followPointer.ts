import { NO_MOVE, zoomedAbout, type Move, type Spot } from '~/lib/map/camera';

interface Listeners {
  inPage?: boolean;
  onMoving: (move: Move) => void;
  onMoved: (move: Move) => void;
  onTap: (spot: Spot) => void;
}

const SLOP = 6;
const WHEEL_REST_MS = 150;
const WHEEL_POINTS_A_DOUBLING = 250;

/** The middle of the fingers, and how far apart the first two are. */
function gripOf(pointers: Map<number, Spot>) {
  const [a, b = a] = [...pointers.values()] as [Spot, Spot?];
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, spread: Math.hypot(a.x - b.x, a.y - b.y) };
}

/** Reads a browser's drags, pinches, wheel and taps on an element. Gives the function that stops it. */
export function followPointer(
  element: HTMLElement,
  { inPage, onMoving, onMoved, onTap }: Listeners,
) {
  const pointers = new Map<number, Spot>();
  const stopper = new AbortController();
  let move = NO_MOVE;
  let isTap = false;
  let wheelTimer: ReturnType<typeof setTimeout>;

  const fromMiddle = ({ x, y }: Spot): Spot => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: x - left - width / 2, y: y - top - height / 2 };
  };

  function finish() {
    const done = move;
    move = NO_MOVE;
    if (done !== NO_MOVE) onMoved(done);
  }

  function down(event: PointerEvent) {
    if (event.button !== 0) return;
    element.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, { x: event.x, y: event.y });
    isTap = pointers.size === 1;
  }

  function drag({ pointerId, x, y }: PointerEvent) {
    const last = pointers.get(pointerId);
    if (!last || (isTap && Math.hypot(x - last.x, y - last.y) < SLOP)) return;
    isTap = false;
    const before = gripOf(pointers);
    const after = gripOf(pointers.set(pointerId, { x, y }));
    move = { ...move, dx: move.dx + after.x - before.x, dy: move.dy + after.y - before.y };
    if (before.spread && after.spread)
      move = zoomedAbout(move, after.spread / before.spread, fromMiddle(after));
    onMoving(move);
  }

  function up({ pointerId, type, x, y }: PointerEvent) {
    if (!pointers.delete(pointerId) || pointers.size > 0) return;
    const { left, top } = element.getBoundingClientRect();
    if (isTap && type === 'pointerup') onTap({ x: x - left, y: y - top });
    finish();
  }

  function wheel(event: WheelEvent) {
    // A trackpad's pinch arrives as the wheel with Ctrl held.
    if (inPage && !event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    move = zoomedAbout(move, 2 ** (-event.deltaY / WHEEL_POINTS_A_DOUBLING), fromMiddle(event));
    onMoving(move);
    clearTimeout(wheelTimer);
    wheelTimer = setTimeout(finish, WHEEL_REST_MS);
  }

  const options = { signal: stopper.signal, passive: false };
  element.addEventListener('pointerdown', down, options);
  element.addEventListener('pointermove', drag, options);
  element.addEventListener('pointerup', up, options);
  element.addEventListener('pointercancel', up, options);
  element.addEventListener('wheel', wheel, options);
  return () => {
    stopper.abort();
    clearTimeout(wheelTimer);
  };
}
