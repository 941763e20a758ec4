/**
 * Greatest total size of the JPEG files in one export. Images are written one at a time, so the
 * limit bounds only what the garbage collector has yet to free, and the file that is shared.
 */
export const MAX_EXPORT_IMAGE_BYTES = 200_000_000;

/** Four reams of paper, the cover included. */
export const MAX_PDF_PAGE_COUNT = 2000;

/** Bounds the tile grid, which also spans the empty space between pieces. */
export const MAX_PDF_LAYOUT_SIDE_MM = 100_000;
