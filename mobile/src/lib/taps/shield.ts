import { REPEAT_MS, REPEAT_REACH } from './gesture';

let stopShielding = () => {};

/**
 * In a browser, a repeated tap could also fall on a field, a link or a map. So once the tapped
 * control has left the spot, a clear patch covers it until the taps stop.
 */
export function shieldSpot({ x, y }: { x: number; y: number }, tapped: Element | null): void {
  stopShielding();
  const patch = document.createElement('div');
  Object.assign(patch.style, {
    position: 'fixed',
    zIndex: '100000',
    left: `${x - REPEAT_REACH}px`,
    top: `${y - REPEAT_REACH}px`,
    width: `${2 * REPEAT_REACH}px`,
    height: `${2 * REPEAT_REACH}px`,
  });

  let frame = requestAnimationFrame(function watch() {
    if (tapped?.contains(document.elementFromPoint(x, y))) frame = requestAnimationFrame(watch);
    else document.body.append(patch);
  });
  let timer = setTimeout(stop, REPEAT_MS);

  function stop() {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
    patch.remove();
  }
  patch.addEventListener('mousedown', (event) => {
    // The focus stays in a field that has just opened.
    event.preventDefault();
    clearTimeout(timer);
    timer = setTimeout(stop, REPEAT_MS);
  });
  stopShielding = stop;
}
