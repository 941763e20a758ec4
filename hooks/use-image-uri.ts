import { useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';
import { createTemporaryImagePath } from '@/store/maintenance/temporary-images';
import { showError } from '@/utils/toasts';

/** Returns the URI of a cache file that holds `imageBytes` while the component is mounted. */
export function useImageUri(imageBytes: Uint8Array): string | null {
  const { cacheFiles } = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    const path = createTemporaryImagePath();
    const write = cacheFiles
      .writeFile(path, imageBytes)
      .then(() => setUri(cacheFiles.getUri(path)), showError);
    return () => {
      write.then(() => cacheFiles.deleteFile(path)).catch(showError);
    };
  }, [cacheFiles, imageBytes]);

  return uri;
}
