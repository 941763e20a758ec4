import type { Size } from '@/types/geometry';

const JPEG_START_OF_IMAGE = 0xffd8;
const JPEG_START_OF_SCAN = 0xffda;
const JPEG_END_OF_IMAGE = [0xff, 0xd9];
/** Baseline, extended and progressive. */
const JPEG_START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const JPEG_FILL_BYTES = 0xffff;

const PNG_SIGNATURE = 0x89504e47;
const PNG_END_CHUNK_TYPE = [0x49, 0x45, 0x4e, 0x44];

const MIN_HEADER_LENGTH = 24;

interface ImageHeader extends Size {
  /** Skia decodes a truncated file without an error, and fills in the missing rows. */
  isTruncated: boolean;
}

/** Searches backwards, because cameras append their own data after the end of an image. */
function hasSequenceAfter(bytes: Uint8Array, sequence: number[], offset: number): boolean {
  for (
    let index = bytes.lastIndexOf(sequence[0]);
    index > offset;
    index = bytes.lastIndexOf(sequence[0], index - 1)
  ) {
    if (sequence.every((byte, position) => bytes[index + position] === byte)) return true;
  }
  return false;
}

function readJpegHeader(bytes: Uint8Array, view: DataView): ImageHeader | null {
  let size: Size | null = null;
  let offset = 2;
  while (offset + 9 <= bytes.length) {
    const marker = view.getUint16(offset);
    if (marker === JPEG_START_OF_SCAN) {
      return size && { ...size, isTruncated: !hasSequenceAfter(bytes, JPEG_END_OF_IMAGE, offset) };
    }
    if (JPEG_START_OF_FRAME_MARKERS.includes(marker)) {
      size = { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
    }
    offset += marker === JPEG_FILL_BYTES ? 1 : 2 + view.getUint16(offset + 2);
  }
  return null;
}

/** Returns null unless `bytes` start like a JPEG or PNG. The size is before EXIF orientation. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | null {
  if (bytes.length < MIN_HEADER_LENGTH) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint16(0) === JPEG_START_OF_IMAGE) return readJpegHeader(bytes, view);
  if (view.getUint32(0) !== PNG_SIGNATURE) return null;
  return {
    width: view.getUint32(16),
    height: view.getUint32(20),
    isTruncated: !hasSequenceAfter(bytes, PNG_END_CHUNK_TYPE, MIN_HEADER_LENGTH),
  };
}
