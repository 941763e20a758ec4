import { useEffect, useState } from 'react';

import type { RectifiedImage, Scan } from '@/types/vision';
import { showError } from '@/utils/toasts';

/** Returns the scan's view from above, or null while it is being rendered. */
export function useOverview(scan: Scan): RectifiedImage | null {
  const [overview, setOverview] = useState<RectifiedImage | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    scan.rectifyOverview(controller.signal).then(setOverview, showError);
    return () => controller.abort();
  }, [scan]);

  return overview;
}
