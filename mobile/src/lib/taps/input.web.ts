import { endGesture, takeTap } from './gesture';
import type * as Native from './input';
import { shieldSpot } from './shield';

let lastKey = '';

function isTyping({ key, target }: KeyboardEvent): boolean {
  if (target instanceof HTMLTextAreaElement) return true;
  return target instanceof HTMLInputElement && key === ' ';
}

function onKeyDown(event: KeyboardEvent) {
  if (event.key !== lastKey) endGesture();
  lastKey = event.key;
  // A held key would press each control that takes the focus in turn.
  if (event.repeat && ['Enter', ' '].includes(event.key) && !isTyping(event)) {
    event.preventDefault();
    event.stopPropagation();
  }
}

window.addEventListener('keydown', onKeyDown, { capture: true });

export const isMeantFor: typeof Native.isMeantFor = (control, event) => {
  if (!event) return true;
  // The event's own time, as a slow device may handle a second tap long after it was made.
  const at = event.timeStamp;
  const source = ('nativeEvent' in event ? event.nativeEvent : event) as Partial<MouseEvent>;
  // A click that a key made has a count of 0.
  if (source.pageX === undefined || source.detail === 0) {
    return takeTap(control, { at, point: null });
  }
  const point = { x: source.pageX, y: source.pageY ?? 0 };
  const isMeant = takeTap(control, { at, point });
  shieldSpot(point, isMeant ? (event.currentTarget as Element | null) : null);
  return isMeant;
};
