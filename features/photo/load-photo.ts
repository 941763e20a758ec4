import { UserFacingError } from '@/lib/user-facing-error';
import type { ContourService } from '@/services/contour-service';
import type { PickedPhoto } from '@/services/photo-picker';
import type { PhotoAnalysis, ScanOptions } from '@/types/vision';

const MAX_MEGAPIXELS = 50;

export interface LoadedPhoto extends PhotoAnalysis {
  jpegBytes: Uint8Array;
}

/** Reads and analyses a photo. An oversized one is refused before it is decoded. */
export async function loadPhoto(
  photo: PickedPhoto,
  contours: ContourService,
  options: ScanOptions,
): Promise<LoadedPhoto> {
  // Rounded down, because a "50 MP" sensor has up to 50.4 million pixels.
  const megapixels = Math.floor((photo.widthPx * photo.heightPx) / 1e6);
  if (megapixels > MAX_MEGAPIXELS) {
    throw new UserFacingError(
      `This photo is ${megapixels} megapixels. Oaktag can use up to ${MAX_MEGAPIXELS}.`,
    );
  }
  const jpegBytes = await photo.readAsJpeg().catch((cause: unknown) => {
    throw new UserFacingError('This photo couldn’t be read. Try another one.', { cause });
  });
  return { ...(await contours.analyzePhoto(jpegBytes, options)), jpegBytes };
}
