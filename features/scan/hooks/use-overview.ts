import { useEffect, useState } from 'react';

import { showError } from '@/hooks/toasts';
import type { RectifiedImage, Scan } from '@/types/vision';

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
