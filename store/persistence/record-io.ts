import { z } from 'zod';

import { parseJson } from '@/lib/records/parse-json';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { createQuarantineKey } from './locations';
import { SCHEMA_VERSION } from './schema-version';

const envelopeSchema = z.object({ version: z.literal(SCHEMA_VERSION), data: z.unknown() });

export function hasKey(storage: KeyValueStorage, key: string): boolean {
  return storage.getString(key) !== null;
}

/** Returns null if the record is missing or unreadable. */
export function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Value | null {
  const text = storage.getString(key);
  const envelope = text === null ? null : parseJson(text, envelopeSchema);
  if (!envelope) return null;
  return schema.safeParse(envelope.data).data ?? null;
}

/** Validates `value` first, so that no write can make a record unreadable. */
export function writeRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
  value: NoInfer<Value>,
): void {
  storage.setString(key, JSON.stringify({ version: SCHEMA_VERSION, data: schema.parse(value) }));
}

/** Writes a record that has a fixed key. An unreadable value is first copied to another key. */
export function writeSingletonRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
  value: NoInfer<Value>,
): void {
  const previousText = storage.getString(key);
  if (previousText && readRecord(storage, key, schema) === null) {
    storage.setString(createQuarantineKey(key), previousText);
  }
  writeRecord(storage, key, schema, value);
}
