import type { Size } from '@/types/geometry';

export function createBrowserContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // The option keeps the pixels in main memory, where the JPEG encoder reads them.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Could not allocate a canvas of ${width}×${height} px`);
  return context;
}
