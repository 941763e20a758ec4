import { type ReactNode, useLayoutEffect, useState } from 'react';

import { waitMs } from '@/lib/async';
import type { RunExclusive } from '@/lib/mutex';

/** No event confirms that an unmounted view has released the camera and its renderer. */
const RELEASE_DELAY_MS = 500;

interface CameraLeaseProps {
  /** The queue that all users of the camera share. */
  runExclusive: RunExclusive;
  children: ReactNode;
}

/**
 * Mounts `children` only after those of every earlier lease have unmounted and released the camera.
 * A second Viro navigator crashes Android, and expo-camera cannot open a camera that is in use.
 */
export function CameraLease({ runExclusive, children }: CameraLeaseProps): ReactNode {
  const [isGranted, setIsGranted] = useState(false);

  useLayoutEffect(() => {
    const unmount = new AbortController();
    void runExclusive(async () => {
      if (unmount.signal.aborted) return;
      setIsGranted(true);
      await new Promise((resolve) => unmount.signal.addEventListener('abort', resolve));
      await waitMs(RELEASE_DELAY_MS);
    });
    return () => unmount.abort();
  }, [runExclusive]);

  return isGranted ? children : null;
}
