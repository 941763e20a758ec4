import { yieldToEventLoop } from './async';

/** A timer can take a whole frame to fire, so yielding more often would mostly wait. */
const TIME_SLICE_MS = 32;

/** Returns a function that a long loop awaits at each step. It yields once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartMs = Date.now();
  };
}
