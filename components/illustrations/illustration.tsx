import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { G } from 'react-native-svg';

import { FittedSvg } from '@/components/canvas/fitted-svg';
import { PointMarkers, RingMarkers } from '@/components/canvas/point-markers';
import { Stroke } from '@/components/canvas/stroke';
import { PieceDrawing, PlacedPieceDrawing } from '@/components/piece/piece-drawing';
import { getOutlineData } from '@/components/piece/piece-strokes';
import { useTheme } from '@/context/theme-context';

import { DARTED_BODICE, SHIRT_FRONT, SLEEVE } from './garment-shapes';
import { ILLUSTRATION_BOUNDS, MatDrawing, ViewfinderDrawing } from './parts';

const MAT_COLORS = { fill: '#1F6B52', color: '#5E9F88' };
const TAPE_TICK_DATA = Array.from(
  { length: 27 },
  (_, index) => `M-230 ${-215 + index * 20}h${index % 5 === 0 ? -36 : -18}`,
).join('');

interface SceneProps {
  scale: number;
}

function ViewfinderScene({ scale }: SceneProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <MatDrawing scale={scale} fill={colors.card} color={colors.border} />
      <PlacedPieceDrawing
        shape={{ ...SHIRT_FRONT, posX: 0, posY: 0, rotationDeg: -7 }}
        scale={scale}
      />
      <ViewfinderDrawing scale={scale} color={colors.text} />
    </>
  );
}

function MatScene({ scale }: SceneProps): ReactNode {
  return (
    <G transform="scale(1.12)">
      <MatDrawing scale={scale} {...MAT_COLORS} />
      <PlacedPieceDrawing
        shape={{ ...DARTED_BODICE, posX: -200, posY: 10, rotationDeg: -4 }}
        scale={scale}
      />
      <PlacedPieceDrawing
        shape={{ ...SLEEVE, posX: 160, posY: -10, rotationDeg: 4 }}
        scale={scale}
      />
    </G>
  );
}

function TraceScene({ scale }: SceneProps): ReactNode {
  const zoom = 1.4;
  return (
    <G transform={`scale(${zoom}) rotate(6)`}>
      <PieceDrawing shape={SHIRT_FRONT} scale={scale * zoom} />
      <PointMarkers points={SHIRT_FRONT.outline.slice(0, 7)} scale={scale * zoom} />
      <RingMarkers points={[SHIRT_FRONT.outline[7]]} scale={scale} />
    </G>
  );
}

function TapeScene({ scale }: SceneProps): ReactNode {
  const { colors } = useTheme();
  const zoom = 1.3;
  return (
    <G transform={`scale(${zoom}) translate(75 -10)`}>
      <PieceDrawing shape={SHIRT_FRONT} scale={scale * zoom} />
      <Stroke
        pathData="M-300 -235h70v575h-70Z"
        scale={scale * zoom}
        color={colors.highlight}
        fill={colors.highlight}
        width={2}
      />
      <Stroke pathData={TAPE_TICK_DATA} scale={scale * zoom} color={colors.ink} width={1} />
      <Stroke
        pathData="M-225 -215h85M-225 300h85"
        scale={scale * zoom}
        color={colors.text}
        width={1}
        isDashed
      />
      <RingMarkers
        points={[SHIRT_FRONT.outline[0], SHIRT_FRONT.outline[10]]}
        scale={scale * zoom}
      />
    </G>
  );
}

function PiecesScene({ scale }: SceneProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <G transform="translate(200 90) rotate(10)">
        <Stroke
          pathData={getOutlineData(SLEEVE.outline, scale)}
          scale={scale}
          color={colors.textSecondary}
          fill={colors.card}
          width={1.4}
          isDashed
        />
        <Stroke
          pathData="M-40 20h80M0 -20v80"
          scale={scale}
          color={colors.textSecondary}
          width={2}
        />
      </G>
      <PlacedPieceDrawing
        shape={{ ...SHIRT_FRONT, posX: -200, posY: 70, rotationDeg: -8 }}
        scale={scale}
      />
    </>
  );
}

const SCENES = {
  viewfinder: ViewfinderScene,
  mat: MatScene,
  trace: TraceScene,
  tape: TapeScene,
  pieces: PiecesScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  style: StyleProp<ViewStyle>;
}

export function Illustration({ name, style }: IllustrationProps): ReactNode {
  const Scene = SCENES[name];
  return (
    <FittedSvg bounds={ILLUSTRATION_BOUNDS} padding={0} style={style}>
      {(scale) => <Scene scale={scale} />}
    </FittedSvg>
  );
}
