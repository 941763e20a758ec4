import { v4 as createUuid } from 'uuid';

/** Returns a version 4 UUID. Identifiers are not secrets, and Hermes has no `crypto` global. */
export function createId(): string {
  return createUuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}
