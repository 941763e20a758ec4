import { createId } from '@/lib/create-id';
import type { DraftPiece, Line, Mark, Piece } from '@/types/piece';

/** Returns a clockwise rectangle centred on the origin. */
export function createRectangle(width, height) {
  return [
    { x: -width / 2, y: -height / 2 },
    { x: width / 2, y: -height / 2 },
    { x: width / 2, y: height / 2 },
    { x: -width / 2, y: height / 2 },
  ];
}

export function createLine(overrides: Partial<Line> = {}): Line {
  const points = [
    { x: 0, y: -50 },
    { x: 0, y: 50 },
  ];
  return { id: createId(), kind: 'seam', points, closed: false, ...overrides };
}

export function createMark(overrides: Partial<Mark> = {}): Mark {
  return { id: createId(), kind: 'drill', x: 0, y: 0, angleDeg: 0, text: null, ...overrides };
}

function createPieceContent() {
  return {
    id: createId(),
    name: 'Front',
    captureMethod: 'manual',
    scaleSource: 'ar',
    gridPitchMm: null,
    outline: createRectangle(200, 300),
    lines: [],
    marks: [],
    image: null,
  } as const;
}

export function createDraftPiece(overrides: Partial<DraftPiece> = {}): DraftPiece {
  return {
    ...createPieceContent(),
    keepImage: true,
    isOutlineOpen: false,
    capture: null,
    ...overrides,
  };
}

export function createPiece(overrides: Partial<Piece> = {}): Piece {
  return {
    ...createPieceContent(),
    projectId: 'project',
    posX: 0,
    posY: 0,
    rotationDeg: 0,
    zOrder: 0,
    showImage: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
