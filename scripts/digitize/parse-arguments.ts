import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

const MIN_GRID_PITCH_MM = 1;
const MAX_GRID_PITCH_MM = 200;

export const USAGE = `Usage: npm run digitize -- INPUT... --output-directory DIRECTORY [--grid-pitch MM]

An INPUT is a capture directory (frame.jpg, capture.json and optionally still.jpg),
or a JPEG or PNG photo of pieces on a cutting mat.

  --output-directory  Receives NAME.json and NAME.overlay.jpg for each input and, if it
                      has a piece, NAME.svg, NAME.dxf, NAME.aama.dxf and NAME.pdf
  --grid-pitch        The side of the mat's smallest square in millimetres, for photos
  -h, --help          Prints this text`;

interface DigitizeCommand {
  inputPaths: string[];
  outputDirectory: string;
  gridPitchMm: number | null;
}

export function getInputName(inputPath: string): string {
  return basename(resolve(inputPath)).replace(/\.(jpe?g|png)$/i, '');
}

function parseGridPitch(text: string): number {
  const pitchMm = Number(text.replace(',', '.'));
  if (pitchMm >= MIN_GRID_PITCH_MM && pitchMm <= MAX_GRID_PITCH_MM) return pitchMm;
  throw new Error(
    `--grid-pitch must be from ${MIN_GRID_PITCH_MM} to ${MAX_GRID_PITCH_MM} millimetres, not "${text}"`,
  );
}

/** Returns null if `args` ask for help, and throws if they are invalid. */
export function parseArguments(args: string[]): DigitizeCommand | null {
  const { values, positionals: inputPaths } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string' },
      'grid-pitch': { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { 'output-directory': outputDirectory, 'grid-pitch': gridPitch, help } = values;
  if (help) return null;
  if (inputPaths.length === 0) throw new Error(`At least one INPUT is required\n\n${USAGE}`);
  if (!outputDirectory) throw new Error(`--output-directory is required\n\n${USAGE}`);
  const repeatedName = inputPaths
    .map(getInputName)
    .find((name, index, names) => names.indexOf(name) < index);
  if (repeatedName !== undefined) {
    throw new Error(
      `Two inputs are named "${repeatedName}", so their results would overwrite each other`,
    );
  }
  return {
    inputPaths,
    outputDirectory,
    gridPitchMm: gridPitch === undefined ? null : parseGridPitch(gridPitch),
  };
}
