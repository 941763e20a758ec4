import { useCallback } from 'react';

import { useServices } from '@/context/services-context';
import { useSettings } from '@/context/stores-context';
import type { HapticEffect } from '@/services/haptics';

/** Returns a function that plays an effect unless the user has turned haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics } = useServices();
  const hapticsOn = useSettings((state) => state.settings.hapticsOn);
  return useCallback(
    (effect) => {
      if (hapticsOn) haptics.playEffect(effect);
    },
    [haptics, hapticsOn],
  );
}
