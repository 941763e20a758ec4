import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { getDistance } from '@/lib/geometry/point';

const DOUBLE_TAP_INTERVAL_MS = 300;

let lastPress = { controlId: '', timeMs: -Infinity, x: 0, y: 0 };

/**
 * Returns a function that tells whether a press is deliberate. The second half of a double tap is
 * not, if it lands on a control that the first half brought under the finger, such as Cancel.
 */
export function usePressGuard(): (event?: GestureResponderEvent) => boolean {
  const controlId = useId();
  return (event) => {
    if (!event) return true;
    const press = {
      controlId,
      timeMs: event.timeStamp,
      x: event.nativeEvent.pageX,
      y: event.nativeEvent.pageY,
    };
    const isAccidental =
      press.controlId !== lastPress.controlId &&
      press.timeMs - lastPress.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      getDistance(press, lastPress) < MIN_TOUCH_SIZE / 2;
    if (!isAccidental) lastPress = press;
    return !isAccidental;
  };
}
