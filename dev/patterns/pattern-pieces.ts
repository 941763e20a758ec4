import { createPatternPiece, parsePoints, type PatternPiece } from './create-pattern-piece';

export const PATTERN_PIECES = {
  bodiceFront: createPatternPiece({
    name: 'Front',
    outline:
      '0,85 ~42,74 ~68,42 76,0 196,38 ~180,105 ~181,165 ~206,202 248,214 232,440 ~120,452 0,455',
    grainline: '45,140 45,400',
    notches: '179,145 85,453 122,452 245,258 242,292',
    drillHoles: '102,305 152,269',
    markLines: ['86,443 102,290 121,442', '235,259 137,268 232,290'],
  }),
  bodiceBack: createPatternPiece({
    name: 'Back',
    outline: '0,24 ~45,19 78,0 200,36 ~187,110 ~190,170 ~210,205 240,218 222,430 0,430',
    grainline: '45,100 45,370',
    notches: '187,140 188,154 88,430 124,430',
    drillHoles: '106,250',
    markLines: ['89,420 106,235 123,420'],
  }),
  sleeve: createPatternPiece({
    name: 'Sleeve',
    outline: '0,130 ~40,113 ~78,60 ~118,15 ~168,0 ~218,17 ~256,66 ~292,116 330,130 312,240 18,240',
    grainline: '150,45 150,210',
    notches: '168,0 70,72 258,69 266,81',
  }),
  collar: createPatternPiece({
    name: 'Collar',
    outline: '0,0 ~110,12 ~220,15 ~330,12 440,0 420,90 ~220,82 20,90',
    grainline: '140,55 300,55',
    notches: '220,82 135,83 305,83',
  }),
  collarStand: createPatternPiece({
    name: 'Collar stand',
    outline:
      '0,46 ~7,16 ~34,2 ~130,10 ~225,13 ~320,10 ~416,2 ~443,16 450,46 ~330,61 ~225,65 ~120,61',
    grainline: '150,46 300,46',
    notches: '225,65 140,62 310,62',
  }),
  cuff: createPatternPiece({
    name: 'Cuff',
    outline: '0,0 260,0 260,65 240,85 20,85 0,65',
    grainline: '60,48 200,48',
    notches: '70,0 95,0',
    drillHoles: '232,42',
  }),
  pocket: createPatternPiece({
    name: 'Pocket',
    outline: '0,0 135,0 135,135 67.5,165 0,135',
    grainline: '55,48 55,135',
    notches: '0,35 135,35',
    markLines: ['10,35 125,35'],
  }),
  yoke: createPatternPiece({
    name: 'Yoke',
    outline: '0,50 135,0 ~162,42 ~220,58 ~278,42 305,0 440,50 ~431,100 428,150 12,150 ~9,100',
    grainline: '130,108 310,108',
    notches: '220,58 190,150 250,150',
  }),
  trouserLeg: createPatternPiece({
    name: 'Trouser front',
    outline:
      '62,0 270,10 ~295,120 ~300,250 ~274,600 262,1020 48,1020 ~40,600 ~24,400 0,280 ~40,250 ~55,180',
    grainline: '155,330 155,820',
    notches: '55,180 299,200 274,600 40,600',
    drillHoles: '180,85',
    markLines: ['169,15 180,100 193,16', '58,980 253,980'],
  }),
  skirtPanel: createPatternPiece({
    name: 'Skirt panel',
    outline: '70,0 ~170,12 270,0 340,560 ~170,580 0,560',
    grainline: '160,130 160,450',
    notches: '170,12 295,200 45,200',
  }),
  rectangle: {
    name: 'Rectangle',
    outline: parsePoints('-100,-150 100,-150 100,150 -100,150'),
    lines: [],
    marks: [],
    image: null,
  },
} satisfies Record<string, PatternPiece>;

export type PatternName = keyof typeof PATTERN_PIECES;
