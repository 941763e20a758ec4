import { File } from 'expo-file-system';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { UserFacingError } from '@/lib/user-facing-error';
import type { PhotoPicker, PickedPhoto } from '@/services/photo-picker';

import { deleteIfExists } from './files';
import { reduceImage } from './reduce-image';

/** With these, both platforms copy the original file and read its size without decoding it. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** Before Android 10, `launchCameraAsync` requires the storage permission, which the app blocks. */
const MIN_CAMERA_API_LEVEL = 29;

export function createPhotoPicker(): PhotoPicker {
  let previousFile: File | null = null;

  function toPickedPhoto(result: ImagePickerResult): PickedPhoto | null {
    if (result.canceled) return null;
    // A photo that was refused for its size is never read, so its copy still exists.
    if (previousFile) deleteIfExists(previousFile);
    const [asset] = result.assets;
    const file = new File(asset.uri);
    previousFile = file;
    let jpegBytes: Promise<Uint8Array> | undefined;
    return {
      widthPx: asset.width,
      heightPx: asset.height,
      readAsJpeg: () => (jpegBytes ??= reduceImage(asset).finally(() => deleteIfExists(file))),
    };
  }

  return {
    takePhoto: async () => {
      if (Platform.OS === 'android' && Platform.Version < MIN_CAMERA_API_LEVEL) {
        throw new UserFacingError('Take the photo with your camera app, then choose it here.');
      }
      return toPickedPhoto(await launchCameraAsync(PICKER_OPTIONS));
    },
    pickPhoto: async () => toPickedPhoto(await launchImageLibraryAsync(PICKER_OPTIONS)),
  };
}
