import { yieldToEventLoop } from './async';

/** A timer can take a whole frame to fire, so yielding more often would mostly wait. */
const DEFAULT_TIME_SLICE_MS = 32;

/**
 * Returns a function that a long loop awaits at each step. It yields once per time slice, and
 * throws `CancelledError` if `signal` is aborted.
 */
export function createTimeSlicer(
  signal?: AbortSignal,
  timeSliceMs = DEFAULT_TIME_SLICE_MS,
): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (!signal?.aborted && Date.now() - sliceStartMs < timeSliceMs) return;
    await yieldToEventLoop(signal);
    sliceStartMs = Date.now();
  };
}
