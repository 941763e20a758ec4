import { createStores } from '@/store/stores';
import { createStorageServices } from '@/testing/storage';

import { createTemporaryImagePath } from './temporary-images';

test('repairLibrary deletes the temporary images of earlier launches only', async () => {
  const services = createStorageServices();
  const currentPath = createTemporaryImagePath();
  await services.cacheFiles.writeFile(currentPath, 'image');
  await services.cacheFiles.writeFile('previews/earlier-launch/image.jpg', 'image');

  await createStores(services).repairLibrary();

  expect(await services.cacheFiles.listFiles('previews')).toEqual([currentPath]);
});
