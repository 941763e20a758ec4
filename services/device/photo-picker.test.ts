import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { UserFacingError } from '@/lib/user-facing-error';
import {
  decodeMockImage,
  ImageManipulator,
  writeMockImage,
} from '@/testing/mock-image-manipulator';

import { createPhotoPicker } from './photo-picker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => jest.requireActual('@/testing/mock-image-manipulator'));

function selectImage(width, height) {
  const asset = writeMockImage({ width, height, format: 'heic' });
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return new File(asset.uri);
}

afterEach(() => {
  jest.restoreAllMocks();
  Paths.cache.list().forEach((file) => file.delete());
});

test('resolves to null if the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotoPicker().pickPhoto()).toBeNull();
});

test('reports the size without decoding the photo', async () => {
  const manipulate = jest.spyOn(ImageManipulator, 'manipulate');
  selectImage(16_320, 12_240);

  expect(await createPhotoPicker().pickPhoto()).toMatchObject({
    widthPx: 16_320,
    heightPx: 12_240,
  });
  expect(manipulate).not.toHaveBeenCalled();
});

test.each([
  [8064, 6048, 4032, 3024],
  [6048, 8064, 3024, 4032],
  [1200, 900, 1200, 900],
])('reads a %i × %i photo as a %i × %i JPEG', async (sourceWidth, sourceHeight, width, height) => {
  selectImage(sourceWidth, sourceHeight);

  const photo = await createPhotoPicker().pickPhoto();

  expect(decodeMockImage(await photo.readAsJpeg())).toEqual({ width, height, format: 'jpeg' });
});

test('can read a photo twice', async () => {
  selectImage(1200, 900);
  const photo = await createPhotoPicker().pickPhoto();
  const expected = await photo.readAsJpeg();

  expect(await photo.readAsJpeg()).toEqual(expected);
});

test('leaves no temporary file after reading', async () => {
  selectImage(8064, 6048);

  await (await createPhotoPicker().pickPhoto()).readAsJpeg();

  expect(Paths.cache.list()).toEqual([]);
});

test('rejects an unreadable photo and deletes its copy', async () => {
  const file = selectImage(1200, 900);
  file.write('corrupt');

  await expect((await createPhotoPicker().pickPhoto()).readAsJpeg()).rejects.toThrow();
  expect(file.exists).toBe(false);
});

test('deletes the copy of an unread photo when the next one is picked', async () => {
  const picker = createPhotoPicker();
  const unreadFile = selectImage(16_320, 12_240);
  await picker.pickPhoto();

  selectImage(1200, 900);
  await picker.pickPhoto();

  expect(unreadFile.exists).toBe(false);
});

test('takes a photo with the system camera', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  selectImage(3024, 4032);

  expect(await createPhotoPicker().takePhoto()).toMatchObject({ widthPx: 3024, heightPx: 4032 });
});

test('refers to the camera app before Android 10', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);

  await expect(createPhotoPicker().takePhoto()).rejects.toThrow(UserFacingError);
});
