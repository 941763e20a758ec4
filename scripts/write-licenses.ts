// Writes the list on the licences page from the installed dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { groups } from 'd3-array';
import { z } from 'zod';

import packageJson from '../package.json';

const OUTPUT_PATH = 'features/settings/licenses.json';
const COPYRIGHT_LINE = /^\s*(Copyright (?:\(c\) |© )?\d{4}[^\n(<]*)/im;

const manifestSchema = z.object({ license: z.string() });

function readLicense(name: string): string {
  // A font package's manifest can give the licence of its wrapper code alone.
  if (name.startsWith('@expo-google-fonts/')) return 'OFL-1.1';
  const manifest = readFileSync(join('node_modules', name, 'package.json'), 'utf8');
  return manifestSchema.parse(JSON.parse(manifest)).license;
}

function readCopyright(name: string): string | null {
  const directory = join('node_modules', name);
  // In a font package, LICENSE_FONT comes last and is the one that covers the font.
  const fileName = readdirSync(directory).findLast((entry) => /^licen[sc]e/i.test(entry));
  if (fileName === undefined) return null;
  return COPYRIGHT_LINE.exec(readFileSync(join(directory, fileName), 'utf8'))?.[1].trim() ?? null;
}

const licenseGroups = groups(Object.keys(packageJson.dependencies), readLicense).map(
  ([license, names]) => ({
    license,
    packages: names.map((name) => ({ name, copyright: readCopyright(name) })),
  }),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseGroups, null, 2)}\n`);
