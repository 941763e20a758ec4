import { useState } from 'react';

import { useSettings } from '@/context/stores-context';
import { tryAction } from '@/utils/toasts';

interface OneTimeNotice {
  isPending: boolean;
  dismiss: () => void;
}

export function useOneTimeNotice(
  flag: 'hasSeenDepthNotice' | 'hasSeenCaptureGuide',
): OneTimeNotice {
  const hasBeenSeen = useSettings((state) => state.settings[flag]);
  const updateSettings = useSettings((state) => state.updateSettings);
  // Also held here, so that the notice goes away even if the flag cannot be stored.
  const [isDismissed, setIsDismissed] = useState(hasBeenSeen);

  function dismiss(): void {
    setIsDismissed(true);
    tryAction(() => updateSettings({ [flag]: true }));
  }

  return { isPending: !isDismissed, dismiss };
}
