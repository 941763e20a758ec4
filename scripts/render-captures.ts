import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { createRandomSetup } from '@/dev/captures/random-setup';
import {
  type CaptureSetup,
  getExpectedPieces,
  simulateCapture,
} from '@/dev/captures/simulate-capture';
import { SCENES } from '@/dev/table/scenes';
import { GRID_PITCH_MM, type TableScene } from '@/dev/table/table-scene';
import { yieldToEventLoop } from '@/lib/async';

const NAMED_SCENES = new Map<string, TableScene>(Object.entries(SCENES));
const NAMED_SCENE_SCALE_ERROR = 0.01;

function exitWithUsage(): never {
  console.error('Usage: npm run render-captures -- SCENE... --output-directory DIRECTORY');
  console.error(`SCENE is an integer seed, or one of: ${[...NAMED_SCENES.keys()].join(', ')}`);
  process.exit(2);
}

function getSetup(name: string): CaptureSetup {
  if (/^\d+$/.test(name)) return createRandomSetup(Number(name));
  const scene = NAMED_SCENES.get(name) ?? exitWithUsage();
  return { scene, scaleError: NAMED_SCENE_SCALE_ERROR, stillQuarterTurnCount: 3 };
}

function writeCaptureDirectory(directory: string, setup: CaptureSetup): void {
  const { frame, stillBytes } = simulateCapture(setup);
  const groundTruth = {
    difficulty: 'normal',
    gridPitchMm: setup.scene.mat ? GRID_PITCH_MM[setup.scene.mat.unit] : null,
    arScaleError: setup.scaleError,
    pieces: getExpectedPieces(setup),
  };
  mkdirSync(directory, { recursive: true });
  writeFileSync(join(directory, 'frame.jpg'), frame.imageBytes);
  writeFileSync(join(directory, 'still.jpg'), stillBytes);
  writeFileSync(
    join(directory, 'capture.json'),
    JSON.stringify({ frameToPlane: frame.frameToPlane }),
  );
  writeFileSync(join(directory, 'ground-truth.json'), JSON.stringify(groundTruth));
}

async function renderCaptures(): Promise<void> {
  const { values, positionals: names } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': { type: 'string' } },
  });
  const outputDirectory = values['output-directory'];
  if (!outputDirectory || names.length === 0) exitWithUsage();

  for (const [index, setup] of names.map(getSetup).entries()) {
    writeCaptureDirectory(join(outputDirectory, names[index]), setup);
    // Native canvases are released only between turns of the event loop.
    await yieldToEventLoop();
  }
}

void renderCaptures();
