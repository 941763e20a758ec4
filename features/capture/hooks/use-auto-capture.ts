import { useState } from 'react';

import { useServices } from '@/context/services-context';
import type { ProgressStage } from '@/features/scan';
import { useHaptics } from '@/hooks/use-haptics';
import { useTask } from '@/hooks/use-task';
import { withTimeout } from '@/lib/async';
import type { PlaneFrame, Scan } from '@/types/vision';

import { captureSteadyFrame } from '../capture-steady-frame';

const STILL_TIMEOUT_MS = 12_000;

interface AutoCapture {
  /** Null unless a capture is running. */
  stage: ProgressStage | null;
  /** Shown in place of the camera while the phone switches from AR to the still camera. */
  frozenFrame: PlaneFrame | null;
  startCapture: () => void;
}

/**
 * Takes a frame and a still, and scans them. Taking the still ends the AR session, so a failure
 * after that calls `onRestart`. Unmounting cancels the scan.
 */
export function useAutoCapture(onScan: (scan: Scan) => void, onRestart: () => void): AutoCapture {
  const { ar, contours } = useServices();
  const playHaptic = useHaptics();
  const task = useTask();
  const [stage, setStage] = useState<ProgressStage>('capturing');
  const [frozenFrame, setFrozenFrame] = useState<PlaneFrame | null>(null);

  async function scanFrame(frame: PlaneFrame, signal: AbortSignal): Promise<Scan> {
    // The frame alone is a complete capture, so a failed still is not an error.
    const stillBytes = await withTimeout(ar.captureStill(), STILL_TIMEOUT_MS).catch(() => null);
    playHaptic('impact');
    try {
      return await contours.scanCapture({ frame, stillBytes }, { signal, onStage: setStage });
    } catch (error) {
      if (!signal.aborted) onRestart();
      throw error;
    }
  }

  async function capture(signal: AbortSignal): Promise<void> {
    const frame = await captureSteadyFrame(ar);
    if (signal.aborted) return;
    setFrozenFrame(frame);
    onScan(await scanFrame(frame, signal));
  }

  return {
    stage: task.isRunning ? stage : null,
    frozenFrame,
    startCapture: () => task.run(capture),
  };
}
