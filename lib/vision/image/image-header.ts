import type { Size } from '@/types/geometry';

const JPEG_START_OF_IMAGE = 0xffd8;
const JPEG_START_OF_SCAN = 0xffda;
const JPEG_END_OF_IMAGE = [0xff, 0xd9];
/** Baseline, extended and progressive. */
const JPEG_START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const JPEG_FILL_BYTES = 0xffff;
/** Far more than any camera writes. It bounds the work on a corrupt file. */
const MAX_JPEG_SEGMENT_COUNT = 10_000;

/** The segments that hold the EXIF orientation and the ICC colour profile. */
export const JPEG_EXIF_MARKER = 0xffe1;
export const JPEG_COLOR_PROFILE_MARKER = 0xffe2;
const JPEG_COMMENT_MARKER = 0xfffe;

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

/** Returns the segments up to and including the start of the scan. There are none unless `view` is a JPEG. */
function listJpegSegments(view: DataView): { marker: number; offset: number }[] {
  if (view.getUint16(0) !== JPEG_START_OF_IMAGE) return [];
  const segments = [];
  let offset = 2;
  while (offset + 9 <= view.byteLength && segments.length < MAX_JPEG_SEGMENT_COUNT) {
    const marker = view.getUint16(offset);
    segments.push({ marker, offset });
    if (marker === JPEG_START_OF_SCAN) break;
    offset += marker === JPEG_FILL_BYTES ? 1 : 2 + view.getUint16(offset + 2);
  }
  return segments;
}

function readJpegHeader(bytes: Uint8Array, view: DataView): ImageHeader | null {
  const segments = listJpegSegments(view);
  const frame = segments.find(({ marker }) => JPEG_START_OF_FRAME_MARKERS.includes(marker));
  const scan = segments.find(({ marker }) => marker === JPEG_START_OF_SCAN);
  if (!frame || !scan) return null;
  return {
    width: view.getUint16(frame.offset + 7),
    height: view.getUint16(frame.offset + 5),
    isTruncated: !hasSequenceAfter(bytes, JPEG_END_OF_IMAGE, scan.offset),
  };
}

/** Returns a copy of an image file in which each JPEG segment with one of `markers` is a comment. */
export function disableJpegSegments(bytes: Uint8Array, markers: readonly number[]): Uint8Array {
  const copy = new Uint8Array(bytes);
  const view = new DataView(copy.buffer);
  for (const { marker, offset } of listJpegSegments(view)) {
    if (markers.includes(marker)) view.setUint16(offset, JPEG_COMMENT_MARKER);
  }
  return copy;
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
