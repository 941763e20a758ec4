/**
 * Greatest total size of the JPEG files in one export. Images are written one at a time, and this
 * many stay under 400 MB of memory as base64 even if the garbage collector frees none of them.
 */
export const MAX_EXPORT_IMAGE_BYTES = 200_000_000;

/** Four reams of paper, the cover included. */
export const MAX_PDF_PAGE_COUNT = 2000;

/** Bounds the tile grid, which also spans the empty space between pieces. */
export const MAX_PDF_LAYOUT_SIDE_MM = 100_000;
