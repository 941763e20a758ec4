import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createId } from '@/lib/create-id';
import type { WakeLock } from '@/services/wake-lock';

export const wakeLock: WakeLock = {
  acquireLock: () => {
    // The screen stays on while any tag is active. Android rejects both calls without an activity.
    const tag = createId();
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      deactivateKeepAwake(tag).catch(console.warn);
    };
  },
};
