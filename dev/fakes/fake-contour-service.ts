import { CancelledError, waitMs } from '@/lib/async';
import { expandBounds, getBounds, getBoundsCorners, getBoundsSize } from '@/lib/geometry/bounds';
import type { ContourService } from '@/services/contour-service';
import type { Bounds, Point } from '@/types/geometry';
import type { ScaleSource } from '@/types/piece';
import type { DetectedPiece, RectifiedImage, Scan, ScanOptions, ScanStage } from '@/types/vision';

import { createBlankJpeg } from './blank-jpeg';

const SCAN_STAGES: ScanStage[] = [
  'decoding',
  'registering',
  'calibrating',
  'segmenting',
  'refining',
];
const OVERVIEW_BOUNDS_MM: Bounds = { minX: -400, minY: -500, maxX: 400, maxY: 500 };
const GRID_SQUARE_MM = getBoundsCorners({ minX: 0, minY: 200, maxX: 10, maxY: 210 });
const IMAGE_MARGIN_MM = 10;
const PHOTO_GRID_SQUARE_PX = getBoundsCorners({ minX: 400, minY: 400, maxX: 440, maxY: 440 });
const PHOTO_SHEET_PX = getBoundsCorners({ minX: 900, minY: 2900, maxX: 2088, maxY: 3740 });

interface FakeContourState {
  pieces: DetectedPiece[];
  hasCutOffPiece: boolean;
  /** What `detectPieceAt` returns. */
  missedPiece: DetectedPiece | null;
  grid: { pitchMm: number; needsConfirmation: boolean } | null;
  hasSheet: boolean;
  /** Rejects every scan and photo analysis. */
  failure: Error | null;
  /** The duration of every scan and photo analysis. */
  durationMs: number;
}

export interface FakeContourService extends ContourService {
  setPieces: (pieces: DetectedPiece[]) => void;
  setCutOff: (hasCutOffPiece: boolean) => void;
  setMissedPiece: (missedPiece: DetectedPiece | null) => void;
  setGrid: (grid: FakeContourState['grid']) => void;
  setSheet: (hasSheet: boolean) => void;
  setFailure: (failure: Error | null) => void;
  setDurationMs: (durationMs: number) => void;
}

/** Returns a 200×300 mm rectangle without marks. */
export function createDetectedRectangle({ x, y }: Point = { x: 0, y: 0 }): DetectedPiece {
  const corners = getBoundsCorners({ minX: x - 100, minY: y - 150, maxX: x + 100, maxY: y + 150 });
  return { outline: [...corners], notches: [], drillHoles: [], grainline: null };
}

function createRectifiedImage(boundsMm: Bounds): RectifiedImage {
  const { width, height } = getBoundsSize(boundsMm);
  return {
    jpegBytes: createBlankJpeg(),
    widthPx: Math.ceil(width),
    heightPx: Math.ceil(height),
    imageToPlane: [1, 0, 0, 1, boundsMm.minX, boundsMm.minY],
  };
}

/** Ignores the pixels, and finds one fixed rectangle unless it is told otherwise. */
export function createFakeContourService(): FakeContourService {
  const state: FakeContourState = {
    pieces: [createDetectedRectangle()],
    hasCutOffPiece: false,
    missedPiece: null,
    grid: null,
    hasSheet: false,
    failure: null,
    durationMs: 0,
  };

  function updateState(changes: Partial<FakeContourState>): void {
    Object.assign(state, changes);
  }

  async function runStages({ signal, onStage }: ScanOptions = {}): Promise<void> {
    for (const stage of SCAN_STAGES) {
      onStage?.(stage);
      if (state.durationMs > 0) await waitMs(state.durationMs / SCAN_STAGES.length);
      if (signal?.aborted) throw new CancelledError(`The scan was cancelled in stage "${stage}"`);
    }
    if (state.failure) throw state.failure;
  }

  function createScan(scaleSource: ScaleSource, grid: FakeContourState['grid']): Scan {
    return {
      pieces: state.pieces,
      hasCutOffPiece: state.hasCutOffPiece,
      scaleSource,
      grid: grid && { ...grid, square: GRID_SQUARE_MM },
      rectifyOverview: () => Promise.resolve(createRectifiedImage(OVERVIEW_BOUNDS_MM)),
      rectifyPiece: (outline) =>
        Promise.resolve({
          ...createRectifiedImage(expandBounds(getBounds(outline), IMAGE_MARGIN_MM)),
          previewJpegBytes: createBlankJpeg(),
        }),
      detectPieceAt: () => Promise.resolve(state.missedPiece),
      dispose: () => undefined,
    };
  }

  return {
    detectLive: () =>
      Promise.resolve({
        outlines: state.pieces.map((piece) => piece.outline),
        hasCutOffPiece: state.hasCutOffPiece,
      }),
    scanCapture: async (_capture, options) => {
      await runStages(options);
      return createScan(state.grid ? 'mat_grid' : 'ar', state.grid);
    },
    analyzePhoto: async (_imageBytes, analysisOptions) => {
      await runStages(analysisOptions);
      return {
        sizePx: { width: 3024, height: 4032 },
        gridSquare: state.grid && PHOTO_GRID_SQUARE_PX,
        sheetCorners: state.hasSheet ? PHOTO_SHEET_PX : null,
        scanPhoto: async (calibration, options) => {
          await runStages(options);
          const grid =
            calibration.scaleSource === 'mat_grid'
              ? { pitchMm: calibration.gridPitchMm, needsConfirmation: false }
              : null;
          return createScan(calibration.scaleSource, grid);
        },
        dispose: () => undefined,
      };
    },
    setPieces: (pieces) => updateState({ pieces }),
    setCutOff: (hasCutOffPiece) => updateState({ hasCutOffPiece }),
    setMissedPiece: (missedPiece) => updateState({ missedPiece }),
    setGrid: (grid) => updateState({ grid }),
    setSheet: (hasSheet) => updateState({ hasSheet }),
    setFailure: (failure) => updateState({ failure }),
    setDurationMs: (durationMs) => updateState({ durationMs }),
  };
}
