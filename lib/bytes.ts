import { sum } from 'd3-array';

/** Encodes a string as UTF-8, and returns bytes without copying them. */
export function toBytes(content: Uint8Array | string): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export function countBytes(chunks: readonly Uint8Array[]): number {
  return sum(chunks, (chunk) => chunk.length);
}

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
