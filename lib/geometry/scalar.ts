export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the first item with the lowest score, or null if no score is below infinity. */
export function findMinimum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | null {
  let best: Item | null = null;
  let minScore = Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score < minScore) {
      best = item;
      minScore = score;
    }
  }
  return best;
}
