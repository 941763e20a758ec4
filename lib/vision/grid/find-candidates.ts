import { pairs, range } from 'd3-array';

import type { RgbaImage } from '@/lib/vision/image/rgba-image';
import { FIXED_POINT_ONE, FRACTION_BIT_COUNT } from '@/lib/vision/mapping/fixed-point';
import type { Point } from '@/types/geometry';

import type { LinePolarity } from './mat-grid';

const MAX_SCANLINE_LENGTH = 2048;

/** In samples. Each square size fills one of them with 4 to 16 lines. */
const WINDOW_LENGTHS = [48, 96, 192, 384, 768];
const BLOCK_LENGTH = WINDOW_LENGTHS[0] / 2;
const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 16;

/** The skewness of lines that cover a third of their background. Thinner lines have more. */
const MIN_SKEWNESS = 0.6;

/** In grey levels: a window with less is sensor noise. */
const MIN_DEVIATION = 1.5;

/** In samples. Peaks that are closer are texture. */
const MIN_GAP = 5;

/** Evenly spread lines span two gaps or more, and leave at most one at each end of a window. */
const MIN_EXTENT_GAPS = 1.8;
const MAX_MARGIN_GAPS = 2.2;

/** A position where a scanline crosses several thin lines on a plain background. */
export interface GridCandidate {
  center: Point;
  /** The widest gap between the lines, which is within a factor of 1.5 of a square's side. */
  gapPx: number;
  polarity: LinePolarity;
  /** The lines' contrast over the background's roughness. */
  score: number;
}

interface ScanWindow {
  start: number;
  end: number;
  mean: number;
  deviation: number;
  polarity: LinePolarity;
}

/** Reads luminance, averaging `binSize` pixels that are `stride` bytes apart into each sample. */
function readScanline(
  data: Uint8Array,
  startIndex: number,
  stride: number,
  pixelCount: number,
  binSize: number,
): Uint8Array {
  const length = Math.floor(pixelCount / binSize);
  const samples = new Uint8Array(length);
  const gain = Math.floor(FIXED_POINT_ONE / (2 * binSize));
  const shift = FRACTION_BIT_COUNT;
  for (let sample = 0, index = startIndex; sample < length; sample++) {
    let sum = 0;
    for (let pixel = 0; pixel < binSize; pixel++, index += stride) {
      sum += data[index] + data[index + 1];
    }
    samples[sample] = (sum * gain) >> shift;
  }
  return samples;
}

/** Returns the running sums of the first three powers, at every multiple of `BLOCK_LENGTH`. */
function accumulateMoments(samples: Uint8Array): number[][] {
  const moments = [[0, 0, 0]];
  for (let end = BLOCK_LENGTH; end <= samples.length; end += BLOCK_LENGTH) {
    let sum = 0;
    let squareSum = 0;
    let cubeSum = 0;
    for (let index = end - BLOCK_LENGTH; index < end; index++) {
      const value = samples[index];
      const square = value * value;
      sum += value;
      squareSum += square;
      cubeSum += square * value;
    }
    const previous = moments[moments.length - 1];
    moments.push([previous[0] + sum, previous[1] + squareSum, previous[2] + cubeSum]);
  }
  return moments;
}

function findSkewedWindows(samples: Uint8Array): ScanWindow[] {
  const moments = accumulateMoments(samples);
  const windows: ScanWindow[] = [];
  for (const length of WINDOW_LENGTHS) {
    for (let start = 0; start + length <= samples.length; start += length / 2) {
      const before = moments[start / BLOCK_LENGTH];
      const after = moments[(start + length) / BLOCK_LENGTH];
      const mean = (after[0] - before[0]) / length;
      const variance = (after[1] - before[1]) / length - mean * mean;
      const deviation = Math.sqrt(variance);
      const thirdMoment = (after[2] - before[2]) / length - mean * (3 * variance + mean * mean);
      const skewness = thirdMoment / (variance * deviation);
      if (deviation >= MIN_DEVIATION && Math.abs(skewness) >= MIN_SKEWNESS) {
        windows.push({
          start,
          end: start + length,
          mean,
          deviation,
          polarity: skewness > 0 ? 1 : -1,
        });
      }
    }
  }
  return windows;
}

/** Counts lines by hysteresis between the window's mean and one deviation beyond it. */
function measureLines(
  samples: Uint8Array,
  { start, end, mean, deviation, polarity }: ScanWindow,
): { position: number; gap: number; score: number } | null {
  const lineStarts: number[] = [];
  const meanLevel = Math.round(mean + polarity / 2);
  const minLineHeight = Math.floor(deviation + (mean - meanLevel) * polarity);
  let isOnLine = false;
  let backgroundCount = 0;
  let backgroundSum = 0;
  let backgroundSquareSum = 0;
  for (let index = start; index < end; index++) {
    const value = polarity > 0 ? samples[index] - meanLevel : meanLevel - samples[index];
    if (value < 0) {
      isOnLine = false;
      backgroundCount++;
      backgroundSum += value;
      backgroundSquareSum += value * value;
    } else if (value > minLineHeight && !isOnLine) {
      isOnLine = true;
      if (lineStarts.push(index) > MAX_LINE_COUNT) return null;
    }
  }
  if (lineStarts.length < MIN_LINE_COUNT) return null;
  const gap = Math.max(...pairs(lineStarts, (first, second) => second - first));
  const extent = lineStarts[lineStarts.length - 1] - lineStarts[0];
  const isSpreadEvenly =
    extent >= MIN_EXTENT_GAPS * gap && end - start - extent <= MAX_MARGIN_GAPS * gap;
  if (gap < MIN_GAP || !isSpreadEvenly) return null;
  const backgroundVariance =
    backgroundSquareSum / backgroundCount - (backgroundSum / backgroundCount) ** 2;
  const score = deviation / Math.sqrt(backgroundVariance + 1);
  return { position: lineStarts[0] + extent / 2, gap, score };
}

/**
 * Searches rows and columns, `scanlineCount` across the image's longer side, for repeated thin lines.
 * The best come first.
 */
export function findGridCandidates(
  { width, height, data }: RgbaImage,
  scanlineCount: number,
): GridCandidate[] {
  const binSize = Math.ceil(Math.max(width, height) / MAX_SCANLINE_LENGTH);
  const spacing = Math.ceil(Math.max(width, height) / scanlineCount);
  const candidates: GridCandidate[] = [];
  const searchScanline = (samples: Uint8Array, getPoint: (position: number) => Point): void => {
    for (const window of findSkewedWindows(samples)) {
      const lines = measureLines(samples, window);
      if (!lines) continue;
      candidates.push({
        center: getPoint(lines.position * binSize),
        gapPx: lines.gap * binSize,
        polarity: window.polarity,
        score: lines.score,
      });
    }
  };
  for (const y of range(spacing >> 1, height, spacing)) {
    searchScanline(readScanline(data, y * width * 4, 4, width, binSize), (x) => ({ x, y }));
  }
  for (const x of range(spacing >> 1, width, spacing)) {
    searchScanline(readScanline(data, x * 4, width * 4, height, binSize), (y) => ({ x, y }));
  }
  return candidates.sort((first, second) => second.score - first.score);
}
