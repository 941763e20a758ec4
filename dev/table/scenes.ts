import type { CameraPlacement } from '@/dev/camera/pinhole';
import { parsePoints } from '@/dev/patterns/create-pattern-piece';
import { PATTERN_PIECES } from '@/dev/patterns/pattern-pieces';

import { type Mat, placePiece, type TableScene } from './table-scene';

const {
  bodiceFront,
  bodiceBack,
  sleeve,
  collar,
  cuff,
  pocket,
  yoke,
  trouserLeg,
  skirtPanel,
  rectangle,
} = PATTERN_PIECES;

const A4_SHEET = {
  ...rectangle,
  name: 'A4 sheet',
  outline: parsePoints('-105,-148.5 105,-148.5 105,148.5 -105,148.5'),
};

const BLUE_CM_MAT: Mat = {
  unit: 'cm',
  size: { width: 75, height: 105 },
  color: '#1d5183',
  lineColor: '#b9d6e8',
};
const GREEN_INCH_MAT: Mat = {
  unit: 'in',
  size: { width: 24, height: 36 },
  color: '#1f5c49',
  lineColor: '#dfe3a6',
};

function holdCamera(distanceMm: number, rollDeg: number): CameraPlacement {
  return { target: { x: 0, y: 0 }, distanceMm, tiltDeg: 7, rollDeg };
}

export const SCENES = {
  cm_mat: {
    wood: 'oak',
    mat: BLUE_CM_MAT,
    pieces: [
      placePiece(bodiceFront, 'manila', { x: -128, y: -170 }, 2),
      placePiece(bodiceBack, 'manila', { x: 150, y: -175 }, 3),
      placePiece(collar, 'manila', { x: -5, y: 128 }, 3),
      placePiece(pocket, 'manila', { x: -195, y: 290 }, -3),
      placePiece(sleeve, 'manila', { x: 75, y: 330 }, 4),
    ],
    camera: holdCamera(1080, -4),
  },
  inch_mat: {
    wood: 'oak',
    mat: GREEN_INCH_MAT,
    pieces: [placePiece(skirtPanel, 'white_paper', { x: 0, y: 10 }, -5)],
    weights: parsePoints('30,-170 -70,200 105,190'),
    camera: holdCamera(820, 3),
  },
  tissue: {
    wood: 'oak',
    mat: BLUE_CM_MAT,
    pieces: [placePiece(bodiceBack, 'tissue', { x: 0, y: 0 }, 6)],
    weights: parsePoints('15,-120 40,130'),
    camera: holdCamera(680, -3),
  },
  dark_table: {
    wood: 'walnut',
    pieces: [placePiece(bodiceFront, 'kraft', { x: 0, y: 5 }, 3)],
    weights: parsePoints('10,-110 48,140'),
    camera: holdCamera(660, 0),
  },
  dark_fabric: {
    wood: 'oak',
    pieces: [placePiece(sleeve, 'dark_fabric', { x: 0, y: 0 }, 82)],
    camera: holdCamera(640, 2),
  },
  rectangle: {
    wood: 'walnut',
    pieces: [placePiece(rectangle, 'manila', { x: 0, y: 0 })],
    camera: holdCamera(540, -3),
  },
  a4_sheet: {
    wood: 'walnut',
    pieces: [
      placePiece(yoke, 'manila', { x: 140, y: -20 }, 92),
      placePiece(cuff, 'manila', { x: -100, y: -170 }, -4),
      placePiece(A4_SHEET, 'white_paper', { x: -105, y: 85 }, 2),
    ],
    camera: holdCamera(920, 2),
  },
  empty: { wood: 'walnut', pieces: [], camera: holdCamera(660, 0) },
  cut_off: {
    wood: 'walnut',
    pieces: [placePiece(trouserLeg, 'kraft', { x: 0, y: 240 }, 2)],
    camera: holdCamera(800, 0),
  },
} satisfies Record<string, TableScene>;

export type SceneName = keyof typeof SCENES;
