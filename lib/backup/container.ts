import { buf as updateCrc32 } from 'crc-32';

import { MAX_BACKUP_BYTES, MAX_IMAGE_BYTES, MAX_PIECE_COUNT } from '@/lib/records/limits';
import { createTimeSlicer } from '@/lib/time-slicer';

import { BackupError } from './backup-error';

// A sequence of checksummed sections. Each integer is a little-endian uint32:
//
//   signature, version | section... | (size, CRC-32) of each section | section count
//
// The table comes last so that the file can be written by appending alone.

/** As in PNG, the high first byte and the line feed expose a transfer as text. */
const SIGNATURE = Uint8Array.from('\x89OAKTAG\n', (character) => character.charCodeAt(0));
const FORMAT_VERSION = 1;

const UINT32_BYTES = 4;
const HEADER_BYTES = SIGNATURE.length + UINT32_BYTES;
const TABLE_ROW_BYTES = 2 * UINT32_BYTES;

/** The project, and for each piece its geometry, image and preview. */
const MAX_SECTION_COUNT = 1 + 3 * MAX_PIECE_COUNT;
const MAX_SECTION_BYTES = MAX_IMAGE_BYTES;

/** A few milliseconds of checksum work without a JIT. */
const CHECKSUM_CHUNK_BYTES = 64 * 1024;

export interface RangeSource {
  sizeBytes: number;
  readRange: (offset: number, length: number) => Promise<Uint8Array>;
}

interface ContainerWriter {
  appendSection: (bytes: Uint8Array) => Promise<void>;
  finish: () => Promise<void>;
}

export interface ContainerReader {
  sectionCount: number;
  /** Rejects with `BackupError` if the section does not exist or its checksum differs. */
  readSection: (index: number) => Promise<Uint8Array>;
}

interface Section {
  offset: number;
  sizeBytes: number;
  checksum: number;
}

function encodeIntegers(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * UINT32_BYTES));
  values.forEach((value, index) => view.setUint32(index * UINT32_BYTES, value, true));
  return new Uint8Array(view.buffer);
}

async function computeChecksum(
  bytes: Uint8Array,
  yieldIfDue: () => Promise<void>,
): Promise<number> {
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += CHECKSUM_CHUNK_BYTES) {
    checksum = updateCrc32(bytes.subarray(offset, offset + CHECKSUM_CHUNK_BYTES), checksum);
    await yieldIfDue();
  }
  return checksum >>> 0;
}

export async function createContainerWriter(
  appendOutput: (bytes: Uint8Array) => Promise<void>,
): Promise<ContainerWriter> {
  const yieldIfDue = createTimeSlicer();
  const tableRows: [sizeBytes: number, checksum: number][] = [];
  await appendOutput(Uint8Array.of(...SIGNATURE, ...encodeIntegers([FORMAT_VERSION])));
  return {
    appendSection: async (bytes) => {
      tableRows.push([bytes.length, await computeChecksum(bytes, yieldIfDue)]);
      await appendOutput(bytes);
    },
    finish: () => appendOutput(encodeIntegers([...tableRows.flat(), tableRows.length])),
  };
}

async function readExactRange(
  source: RangeSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset < 0 || length === 0 || offset + length > source.sizeBytes) {
    throw new BackupError('damaged');
  }
  const bytes = await source.readRange(offset, length);
  if (bytes.length !== length) throw new BackupError('damaged');
  return bytes;
}

async function readIntegers(source: RangeSource, offset: number, count: number): Promise<number[]> {
  const bytes = await readExactRange(source, offset, count * UINT32_BYTES);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return Array.from({ length: count }, (_, index) => view.getUint32(index * UINT32_BYTES, true));
}

async function checkHeader(source: RangeSource): Promise<void> {
  if (source.sizeBytes < SIGNATURE.length) throw new BackupError('foreign');
  const signature = await readExactRange(source, 0, SIGNATURE.length);
  if (SIGNATURE.some((byte, index) => byte !== signature[index])) throw new BackupError('foreign');

  const [version] = await readIntegers(source, SIGNATURE.length, 1);
  if (version > FORMAT_VERSION) throw new BackupError('newer');
  if (version === 0) throw new BackupError('damaged');
}

/** The sizes must add up to the file's size, which finds a truncation before any section is read. */
async function readTable(source: RangeSource): Promise<Section[]> {
  const countOffset = source.sizeBytes - UINT32_BYTES;
  const [sectionCount] = await readIntegers(source, countOffset, 1);
  const tableOffset = countOffset - sectionCount * TABLE_ROW_BYTES;
  if (sectionCount > MAX_SECTION_COUNT) throw new BackupError('damaged');
  const table = await readIntegers(source, tableOffset, 2 * sectionCount);

  const sections: Section[] = [];
  let offset = HEADER_BYTES;
  for (let index = 0; index < table.length; index += 2) {
    sections.push({ offset, sizeBytes: table[index], checksum: table[index + 1] });
    offset += table[index];
  }
  if (offset !== tableOffset) throw new BackupError('damaged');
  return sections;
}

export async function createContainerReader(source: RangeSource): Promise<ContainerReader> {
  if (source.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('oversized');
  await checkHeader(source);
  const sections = await readTable(source);
  if (sections.some(({ sizeBytes }) => sizeBytes > MAX_SECTION_BYTES)) {
    throw new BackupError('oversized');
  }

  const yieldIfDue = createTimeSlicer();
  return {
    sectionCount: sections.length,
    readSection: async (index) => {
      const section = sections.at(index);
      if (!section) throw new BackupError('damaged');
      const bytes = await readExactRange(source, section.offset, section.sizeBytes);
      const checksum = await computeChecksum(bytes, yieldIfDue);
      if (checksum !== section.checksum) throw new BackupError('damaged');
      return bytes;
    },
  };
}
