import { addHandDrift } from '@/dev/camera/hand-motion';
import { getTableToImage } from '@/dev/camera/pinhole';
import { type Optics, renderPhoto, STILL_SIZE_PX } from '@/dev/camera/render-photo';
import type { TableScene } from '@/dev/table/table-scene';
import { createTableTexture } from '@/dev/table/table-texture';
import { createScaling } from '@/lib/geometry/affine';
import { composeHomographies, invertHomography, toHomography } from '@/lib/geometry/homography';
import { flattenPath } from '@/lib/geometry/path';
import { transformShape } from '@/lib/piece/transform';
import type { Point, Size } from '@/types/geometry';
import type { Capture } from '@/types/vision';

import { createNodeContext } from './node-canvas';

const FRAME_SIZE_PX: Size = { width: 1080, height: 2340 };
/** Gives the texture about the resolution of the still. */
const TEXTURE_HEIGHT_PX = 6000;

export interface CaptureSetup {
  scene: TableScene;
  /** With 0.01, AR reports every length 1% too long. */
  scaleError: number;
  optics?: Optics;
  stillQuarterTurnCount?: number;
}

export interface ExpectedPiece {
  name: string;
  outline: Point[];
  notches: Point[];
  drillHoles: Point[];
  grainline: readonly Point[] | null;
}

/**
 * Returns what a perfect scan would find. Without a mat no image can reveal AR's scale error, so
 * the result includes it.
 */
export function getExpectedPieces({ scene, scaleError }: CaptureSetup): ExpectedPiece[] {
  const tableToPlane = createScaling(scene.mat ? 1 : 1 + scaleError);
  return scene.pieces.map((piece) => {
    const { name, outline, lines, marks } = transformShape(piece, tableToPlane);
    return {
      name,
      outline: flattenPath(outline, true),
      notches: marks.filter(({ kind }) => kind === 'notch'),
      drillHoles: marks.filter(({ kind }) => kind === 'drill'),
      grainline: lines.find(({ kind }) => kind === 'grainline')?.points ?? null,
    };
  });
}

/** Renders the AR frame and the still. At a `resolutionScale` of 1, the still has 12 MP. */
export function simulateCapture(
  setup: CaptureSetup,
  resolutionScale = 1,
): Capture & { stillBytes: Uint8Array } {
  const { scene, scaleError, optics, stillQuarterTurnCount } = setup;
  const scaleSize = ({ width, height }: Size): Size => ({
    width: Math.round(width * resolutionScale),
    height: Math.round(height * resolutionScale),
  });
  const texture = createTableTexture(
    scene,
    Math.round(TEXTURE_HEIGHT_PX * resolutionScale),
    createNodeContext,
  );
  const frameOptions = { placement: scene.camera, sizePx: scaleSize(FRAME_SIZE_PX), optics };
  const stillOptions = {
    placement: addHandDrift(scene.camera),
    sizePx: scaleSize(STILL_SIZE_PX),
    quarterTurnCount: stillQuarterTurnCount,
    optics,
  };
  return {
    frame: {
      imageBytes: renderPhoto(texture, frameOptions, createNodeContext),
      frameToPlane: composeHomographies(
        invertHomography(getTableToImage(scene.camera, frameOptions.sizePx)),
        toHomography(createScaling(1 + scaleError)),
      ),
    },
    stillBytes: renderPhoto(texture, stillOptions, createNodeContext),
  };
}
