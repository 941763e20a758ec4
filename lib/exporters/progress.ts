import { createTimeSlicer } from '@/lib/time-slicer';

/** Short enough for Cancel to respond at once; a yield can cost a whole frame. */
const TIME_SLICE_MS = 50;

/** Runs `processItem` on each item in turn, advancing the progress to `endFraction`. */
export type RunStage = <Item>(
  items: readonly Item[],
  endFraction: number,
  processItem: (item: Item, index: number) => unknown,
) => Promise<void>;

/** Between items, the returned function yields when due and throws if `signal` is aborted. */
export function createStageRunner(
  signal?: AbortSignal,
  onProgress?: (fraction: number) => void,
): RunStage {
  let fraction = 0;
  const yieldIfDue = createTimeSlicer(signal, TIME_SLICE_MS);
  return async (items, endFraction, processItem) => {
    const startFraction = fraction;
    for (const [index, item] of items.entries()) {
      await processItem(item, index);
      fraction = endFraction - (endFraction - startFraction) * (1 - (index + 1) / items.length);
      onProgress?.(fraction);
      await yieldIfDue();
    }
  };
}
