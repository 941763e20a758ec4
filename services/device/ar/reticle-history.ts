import type { Point } from '@/types/geometry';

/** A finger lands about this long before its tap is reported, and shakes the phone as it does. */
const TAP_DURATION_MS = 120;

interface ReticleHistory {
  addPoint: (point: Point | null) => void;
  /** Returns the point from `TAP_DURATION_MS` ago, or the oldest one of a shorter history. */
  getPointBeforeTap: () => Point | null;
  clearPoints: () => void;
}

export function createReticleHistory(): ReticleHistory {
  let samples: { timeMs: number; point: Point | null }[] = [];

  function dropExpiredSamples(): void {
    const tapStartMs = performance.now() - TAP_DURATION_MS;
    while (samples.length > 1 && samples[1].timeMs <= tapStartMs) samples.shift();
  }

  return {
    addPoint: (point) => {
      samples.push({ timeMs: performance.now(), point });
      dropExpiredSamples();
    },
    getPointBeforeTap: () => {
      dropExpiredSamples();
      return samples.at(0)?.point ?? null;
    },
    clearPoints: () => {
      samples = [];
    },
  };
}
