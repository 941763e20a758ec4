import { readFile } from 'node:fs/promises';

import { writeExport } from '@/lib/exporters/write-export';

export const FONT_PATH =
  require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');

export function createOptions(overrides = {}) {
  return {
    format: 'pdf',
    includeImages: false,
    pageSize: 'a4',
    dxfVariant: 'standard',
    ...overrides,
  };
}

/** Exports `pieces` and returns the file's bytes. */
export async function runExport(pieces, { projectName = 'Blouse', ...options } = {}, io = {}) {
  const chunks = [];
  const createdAt = new Date(2027, 0, 9, 14, 5);
  await writeExport(
    { projectName, pieces, options: createOptions(options), createdAt },
    {
      appendOutput: async (chunk) => void chunks.push(Buffer.from(chunk)),
      readImageBase64: async (path) =>
        Buffer.from(await io.readImageBytes(path)).toString('base64'),
      loadFontBytes: () => readFile(FONT_PATH),
      ...io,
    },
  );
  return Buffer.concat(chunks);
}
