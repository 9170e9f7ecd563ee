import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 450;

/** Half a touch target, so that a tap on a neighboring control is never a second tap. */
const DOUBLE_TAP_RADIUS = 24;

type Tap = { x: number; y: number; timestamp: number; isSecond: boolean };

let latestTap: Tap | undefined;

/** `Touchable` calls this before its handler. A press without coordinates is never a second tap. */
export function recordTap(event: GestureResponderEvent | undefined): void {
  if (!event) {
    latestTap = undefined;
    return;
  }
  const { pageX: x, pageY: y } = event.nativeEvent;
  const isSecond =
    latestTap !== undefined &&
    event.timeStamp - latestTap.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(x - latestTap.x, y - latestTap.y) < DOUBLE_TAP_RADIUS;
  latestTap = { x, y, timestamp: event.timeStamp, isSecond };
}

/**
 * Whether the press being handled is the second tap of a double tap. The first tap can have closed
 * a sheet or moved the layout, so that the second reaches a control that the user did not aim at.
 */
export function isSecondTap(): boolean {
  return latestTap?.isSecond ?? false;
}

/** Resolves once a further tap can no longer be the second tap of a double tap. */
export function waitForDoubleTapTimeout(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
}
