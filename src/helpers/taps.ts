import type { Point } from '@/types/geometry';

/** The longest interval between the taps of an unintended double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;

/** The largest distance, in points, between the taps of a double tap. */
export const DOUBLE_TAP_RADIUS = 32;

/** A tap this soon after a control appeared was started before the control could be read. */
const REACTION_TIME_MS = 300;

/** Compared by identity. A control gets a new one when its action changes. */
export interface ControlState {
  appearedAt: number;
}

export interface Tap extends Point {
  /** The system's time of the touch, which a blocked JavaScript thread does not delay. */
  timestamp: number;
  control: ControlState;
}

/** Returns whether `tap` repeats `previous` on a control that has taken the position of its target. */
export const isAccidentalTap = (
  tap: Tap,
  previous: Tap,
  now: number,
): boolean =>
  tap.control !== previous.control &&
  Math.hypot(tap.x - previous.x, tap.y - previous.y) <= DOUBLE_TAP_RADIUS &&
  (tap.timestamp - previous.timestamp < DOUBLE_TAP_TIMEOUT_MS ||
    now - tap.control.appearedAt < REACTION_TIME_MS);
