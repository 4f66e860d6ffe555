const WINDOW_MS = 400;
const SPOT_RADIUS = 28;

/** A press, as React Native or the browser reports it. Keyboards and screen readers give no spot. */
export interface PressEvent {
  timeStamp: number;
  nativeEvent: { pageX?: number; pageY?: number; timestamp?: number; detail?: number };
}

let last: { x: number; y: number; time: number } | null = null;

/**
 * Whether to act on a press: not if it is the second half of a double tap. There is one memory
 * for the whole app, because by then another control may be under the finger.
 */
export function acceptsPress(event?: PressEvent): boolean {
  const { pageX: x, pageY: y, timestamp, detail } = event?.nativeEvent ?? {};
  if (!event || x === undefined || y === undefined || detail === 0) return true;
  // The touch's own time, since a slow render holds back the handling of the second tap.
  const time = timestamp ?? event.timeStamp;
  if (last && time - last.time < WINDOW_MS && Math.hypot(x - last.x, y - last.y) < SPOT_RADIUS)
    return false;
  last = { x, y, time };
  return true;
}

/** For a control such as a PIN key, whose press is often meant twice. */
export function welcomeRepeat() {
  last = null;
}
