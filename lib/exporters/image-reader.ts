import { UserFacingError } from '@/lib/user-facing-error';

import { MAX_EXPORT_IMAGE_BYTES } from './limits';

type ImageReader<Content> = (path: string, pieceName: string) => Promise<Content>;

/** Wraps `readImage` so that it names the piece on failure and enforces the total size limit. */
export function createImageReader<Content>(
  readImage: (path: string) => Promise<{ content: Content; byteCount: number }>,
): ImageReader<Content> {
  let totalByteCount = 0;
  return async (path, pieceName) => {
    const { content, byteCount } = await readImage(path).catch((cause: unknown) => {
      const message = `The image of “${pieceName}” can’t be read. Export without images instead.`;
      throw new UserFacingError(message, { cause });
    });
    totalByteCount += byteCount;
    if (totalByteCount > MAX_EXPORT_IMAGE_BYTES) {
      throw new UserFacingError(
        `The images add up to more than ${MAX_EXPORT_IMAGE_BYTES / 1e6} MB. Export without images instead.`,
      );
    }
    return content;
  };
}
