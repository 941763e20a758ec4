/** Busy-waits. Use it only where React gives no way to wait, such as during an unmount. */
export function blockThread(durationMs: number): void {
  const endMs = performance.now() + durationMs;
  while (performance.now() < endMs);
}
