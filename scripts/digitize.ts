import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { loadNodeSkia } from '@/dev/load-node-skia';
import { createSkiaContourService } from '@/services/skia-contour-service';

import { getInputName, parseArguments, USAGE } from './digitize/parse-arguments';
import { scanInput } from './digitize/scan-input';
import { writeResults } from './digitize/write-results';

function reportError(subject: string, error: unknown): void {
  console.error(`${subject}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const command = parseArguments(process.argv.slice(2));
  if (!command) {
    console.log(USAGE);
    return;
  }
  const { inputPaths, outputDirectory, gridPitchMm } = command;
  await mkdir(outputDirectory, { recursive: true });
  const skia = await loadNodeSkia();
  const contourService = createSkiaContourService(skia);

  for (const inputPath of inputPaths) {
    const name = getInputName(inputPath);
    const outputPrefix = join(outputDirectory, name);
    try {
      const result = await scanInput(contourService, inputPath, gridPitchMm);
      const summary = await writeResults(skia, result, outputPrefix).finally(result.dispose);
      console.log(`${name}: ${summary}`);
    } catch (error) {
      reportError(inputPath, error);
    }
  }
}

main().catch((error: unknown) => reportError('digitize', error));
