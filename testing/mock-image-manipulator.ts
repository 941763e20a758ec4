import { File, Paths } from 'expo-file-system';

import { createId } from '@/lib/create-id';

// Replaces expo-image-manipulator. An image file holds its size and format as JSON.

export const SaveFormat = { JPEG: 'jpeg' };

export function writeMockImage(image) {
  const file = new File(Paths.cache, createId());
  file.write(JSON.stringify(image));
  return { uri: file.uri, width: image.width, height: image.height };
}

export function decodeMockImage(bytes) {
  return JSON.parse(new TextDecoder().decode(bytes));
}

function manipulate(uri) {
  let targetSize = null;
  return {
    resize: (size) => (targetSize = size),
    renderAsync: async () => {
      const { width, height } = decodeMockImage(await new File(uri).bytes());
      const scale = targetSize?.width / width || targetSize?.height / height || 1;
      return {
        saveAsync: async ({ format }) =>
          writeMockImage({ width: width * scale, height: height * scale, format }),
        release: jest.fn(),
      };
    },
    release: jest.fn(),
  };
}

export const ImageManipulator = { manipulate };
