import { isARSupportedOnDevice } from '@reactvision/react-viro';

import { waitMs, withTimeout } from '@/lib/async';

const SUPPORT_TIMEOUT_MS = 2000;
/** ARCore answers `TRANSIENT` while it looks the phone up, and asks to be polled at this rate. */
const RETRY_DELAY_MS = 200;
const MAX_ATTEMPT_COUNT = 15;

/** The result is not cached, because ARCore's `UNKNOWN` can change once the phone is online. */
export async function isArSupported(): Promise<boolean> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    try {
      return (await withTimeout(isARSupportedOnDevice(), SUPPORT_TIMEOUT_MS)).isARSupported;
    } catch (error) {
      // On Android, every answer other than `SUPPORTED` is the message of a rejection.
      if (!(error instanceof Error && error.message === 'TRANSIENT')) return false;
      await waitMs(RETRY_DELAY_MS);
    }
  }
  return false;
}
