import type { Point } from '@/types/geometry';

/** The longest interval between the taps of an unintended double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;

/** The largest distance, in points, between the taps of a double tap. */
export const DOUBLE_TAP_RADIUS = 32;

/** The shortest time in which a user can read a new control and tap it. */
const REACTION_TIME_MS = 300;

/** Compared by identity. A control creates a new instance when its action changes. */
export interface ControlState {
  appearedAt: number;
}

export interface Tap extends Point {
  /** The system's time of the touch, which a blocked JavaScript thread does not delay. */
  timestamp: number;
  control: ControlState;
}

/** Returns whether `tap` repeats `previousTap` on another control at the same position. */
export const isAccidentalTap = (
  tap: Tap,
  previousTap: Tap,
  now: number,
): boolean =>
  tap.control !== previousTap.control &&
  Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <=
    DOUBLE_TAP_RADIUS &&
  (tap.timestamp - previousTap.timestamp < DOUBLE_TAP_TIMEOUT_MS ||
    now - tap.control.appearedAt < REACTION_TIME_MS);
