import { useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';

import { useLatestCallback } from '@/hooks/use-latest-callback';

const HOLD_DELAY_MS = 350;

export type HoldPressHandlers = Pick<PressableProps, 'onPressIn' | 'onPressOut'>;

interface HoldPressCallbacks {
  onPressIn: () => void;
  onHold: () => void;
  onRelease: () => void;
}

/** Detects a hold. Pressable's own long press is cancelled as soon as the thumb drifts 10 points. */
export function useHoldPress({
  onPressIn,
  onHold,
  onRelease,
}: HoldPressCallbacks): HoldPressHandlers {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const handleHold = useLatestCallback(onHold);

  useEffect(() => () => clearTimeout(timer.current), []);

  return {
    onPressIn: () => {
      onPressIn();
      clearTimeout(timer.current);
      timer.current = setTimeout(handleHold, HOLD_DELAY_MS);
    },
    onPressOut: () => {
      clearTimeout(timer.current);
      onRelease();
    },
  };
}
