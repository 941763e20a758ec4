import { MAX_IMAGE_SIDE_PX } from '@/constants/limits';
import { encodeJpeg } from '@/dev/camera/render-photo';
import type { PickedFile } from '@/services/file-picker';
import type { PickedPhoto } from '@/services/photo-picker';
import type { SharedFile } from '@/services/sharing';

import { createBrowserContext } from './browser-canvas';

function showFileDialog(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = () => resolve(input.files?.item(0) ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

export async function pickFile(): Promise<PickedFile | null> {
  const file = await showFileDialog('');
  if (!file) return null;
  return {
    sizeBytes: file.size,
    readRange: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

function reduceToJpeg(bitmap: ImageBitmap): Uint8Array {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const context = createBrowserContext({ width, height });
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return encodeJpeg(context.canvas);
}

export async function pickPhoto(): Promise<PickedPhoto | null> {
  const file = await showFileDialog('image/*');
  if (!file) return null;
  // As on a phone, an unreadable file can be picked, and fails when it is read.
  const bitmap = await createImageBitmap(file).catch(() => null);
  return {
    widthPx: bitmap?.width ?? 0,
    heightPx: bitmap?.height ?? 0,
    readAsJpeg: () =>
      bitmap
        ? Promise.resolve(reduceToJpeg(bitmap))
        : Promise.reject(new Error(`Could not decode the file "${file.name}"`)),
  };
}

export function downloadFile({ uri, fileName }: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}
