import type { FilePicker } from '@/services/file-picker';
import type { PhotoPicker, PickedPhoto } from '@/services/photo-picker';

import { createBlankJpeg } from './blank-jpeg';

const BLANK_PHOTO: PickedPhoto = {
  widthPx: 3024,
  heightPx: 4032,
  readAsJpeg: () => Promise.resolve(createBlankJpeg()),
};

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets how the photo differs from a readable 12 MP one. With null, the user cancels. */
  setPhoto: (overrides: Partial<PickedPhoto> | null) => void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  let photo: PickedPhoto | null = BLANK_PHOTO;
  return {
    takePhoto: () => Promise.resolve(photo),
    pickPhoto: () => Promise.resolve(photo),
    setPhoto: (overrides) => {
      photo = overrides && { ...BLANK_PHOTO, ...overrides };
    },
  };
}

export interface FakeFilePicker extends FilePicker {
  /** Sets the content of the picked file. With null, the default, the user cancels. */
  setFile: (bytes: Uint8Array | null) => void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let fileBytes: Uint8Array | null = null;
  return {
    pickFile: () => {
      const bytes = fileBytes;
      return Promise.resolve(
        bytes && {
          sizeBytes: bytes.length,
          readRange: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
        },
      );
    },
    setFile: (bytes) => {
      fileBytes = bytes;
    },
  };
}
