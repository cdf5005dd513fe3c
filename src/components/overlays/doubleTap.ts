import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  timeMs: number;
  x: number;
  y: number;
}

let lastTap: Tap | null = null;
let guardedTap: Tap | null = null;

/**
 * Call this when the current tap puts another control under the finger, such as a key of the sheet
 * it opens. A second tap on the same spot right afterwards is then ignored; any other tap is not.
 */
export function guardAgainstDoubleTap(): void {
  guardedTap = lastTap;
}

/** Records the tap in `event` and returns false if it repeats a guarded tap. */
export function acceptTap(event?: GestureResponderEvent): boolean {
  // A screen reader's activation has no position, so its distance is NaN and it is accepted.
  const tap = {
    timeMs: event?.timeStamp ?? NaN,
    x: event?.nativeEvent.pageX ?? NaN,
    y: event?.nativeEvent.pageY ?? NaN,
  };
  const isRepeat =
    guardedTap !== null &&
    tap.timeMs - guardedTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - guardedTap.x, tap.y - guardedTap.y) < DOUBLE_TAP_RADIUS;
  lastTap = tap;
  guardedTap = null;
  return !isRepeat;
}
