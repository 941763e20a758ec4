/** Runs a write whose failure loses nothing, because the next launch repeats it. */
export function runBestEffort(write: () => void): void {
  try {
    write();
  } catch {
    // The caller's change is already committed or already abandoned.
  }
}

/** The asynchronous form of `runBestEffort`. */
export async function awaitBestEffort(write: Promise<unknown>): Promise<void> {
  await write.catch(() => undefined);
}
