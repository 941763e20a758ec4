import { MAX_IMAGE_BYTES, MAX_PROJECT_IMAGE_BYTES } from '@/lib/records/limits';
import { StorageFullError } from '@/services/storage-full-error';
import { createStores } from '@/store/stores';
import { createRectifiedImage, openNewProject } from '@/testing/storage';
import { injectFault } from '@/testing/storage-faults';

test('the image and its preview are written with their transform', async () => {
  const { getState, services } = openNewProject();
  const source = createRectifiedImage();
  const image = await getState().writePieceImage(source);
  expect(image.imageToPiece).toEqual(source.imageToPlane);
  expect(await services.documentFiles.readBytes(image.path)).toEqual(source.jpegBytes);
  expect(await services.documentFiles.readBytes(image.previewPath)).toEqual(
    source.previewJpegBytes,
  );
});

test.each([0, 1])('a disk that fills at write %i leaves no partial file', async (faultIndex) => {
  const { services, projectId } = openNewProject();
  const stores = createStores(injectFault(services, 'full disk', faultIndex));
  const { writePieceImage } = stores.openProject(projectId).getState();
  await expect(writePieceImage(createRectifiedImage())).rejects.toThrow(StorageFullError);
  expect(await services.documentFiles.listFiles('projects')).toEqual([]);
});

test('an image that a backup could not restore is refused', async () => {
  const { getState } = openNewProject();
  const image = { ...createRectifiedImage(), jpegBytes: new Uint8Array(MAX_IMAGE_BYTES + 1) };
  await expect(getState().writePieceImage(image)).rejects.toThrow('too large');
});

test('an image that would make the backup too large is refused', async () => {
  const { getState, services } = openNewProject();
  await getState().writePieceImage(createRectifiedImage());
  jest.spyOn(services.documentFiles, 'getFileSize').mockReturnValue(MAX_PROJECT_IMAGE_BYTES / 2);
  await expect(getState().writePieceImage(createRectifiedImage())).rejects.toThrow('no room');
});
