import { memo, type ReactNode, useId } from 'react';
import { ClipPath, Defs, G, Image, Path } from 'react-native-svg';

import { Stroke } from '@/components/canvas/stroke';
import { formatSvgTransform } from '@/components/canvas/svg-transform';
import { FIXED_COLORS } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { getImageClip } from '@/lib/piece/image-clip';
import { getPieceToWorld, type PlacedShape } from '@/lib/piece/placement';
import { layOutLabel } from '@/lib/piece/text-layout';
import type { PieceImage, PieceShape } from '@/types/piece';

import { layOutDisplayName } from './name-layout';
import { getLineData, getMarkData, getOutlineData } from './piece-strokes';
import { PieceTextDrawing } from './piece-text';

interface ClipProps {
  pathData: string;
  children: ReactNode;
}

/** Nest these to intersect clips: the native renderers ignore `clipPath` on a `ClipPath`. */
function Clip({ pathData, children }: ClipProps): ReactNode {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={pathData} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}

interface ImagePreviewProps {
  image: PieceImage;
  /** View points per millimetre. */
  scale: number;
}

function ImagePreview({ image, scale }: ImagePreviewProps): ReactNode {
  const { documentFiles } = useServices();
  const preview = (
    <G transform={formatSvgTransform(image.imageToPiece)}>
      <Image
        href={documentFiles.getUri(image.previewPath)}
        width={image.widthPx}
        height={image.heightPx}
        preserveAspectRatio="none"
      />
    </G>
  );
  const imageClip = getImageClip(image);
  if (!imageClip) return preview;
  return <Clip pathData={getOutlineData(imageClip, scale)}>{preview}</Clip>;
}

interface PieceLinesProps {
  shape: PieceShape;
  /** View points per millimetre. Line widths are the same at every scale. */
  scale: number;
  name?: string;
  /** The piece's rotation on screen. A name that would be upside down is turned around. */
  rotationDeg?: number;
  isOverPhoto?: boolean;
}

/** The outline, lines, marks and text of a piece, as SVG elements in its local frame. */
export function PieceLines({
  shape,
  scale,
  name,
  rotationDeg,
  isOverPhoto,
}: PieceLinesProps): ReactNode {
  const { ink, seam, markLine, white } = FIXED_COLORS;
  const lineData = getLineData(shape.lines, scale);
  const nameLayout = name === undefined ? null : layOutDisplayName(name, shape, scale, rotationDeg);
  const commonProps = { scale, haloColor: isOverPhoto ? white : undefined };
  return (
    <>
      <Stroke {...commonProps} pathData={lineData.seam} color={seam} width={1} isDashed />
      <Stroke {...commonProps} pathData={lineData.mark_line} color={markLine} width={1} />
      <Stroke {...commonProps} pathData={lineData.grainline} color={ink} width={1} />
      <Stroke
        {...commonProps}
        pathData={getOutlineData(shape.outline, scale)}
        color={ink}
        width={1.4}
      />
      <Stroke {...commonProps} pathData={getMarkData(shape.marks)} color={ink} width={1.4} />
      {shape.marks.map(
        (mark) =>
          mark.text !== null && (
            <PieceTextDrawing key={mark.id} {...commonProps} layout={layOutLabel(mark)} />
          ),
      )}
      {nameLayout && <PieceTextDrawing {...commonProps} layout={nameLayout} />}
    </>
  );
}

interface PieceDrawingProps extends Omit<PieceLinesProps, 'isOverPhoto'> {
  showImage?: boolean;
  isSelected?: boolean;
}

/** A piece as manila card or as its photo, in its local frame. */
export function PieceDrawing({
  shape,
  showImage,
  isSelected,
  ...linesProps
}: PieceDrawingProps): ReactNode {
  const outlineData = getOutlineData(shape.outline, linesProps.scale);
  const image = showImage ? shape.image : null;
  return (
    <>
      <Path d={outlineData} fill={isSelected ? FIXED_COLORS.pieceSelected : FIXED_COLORS.piece} />
      {image && (
        <Clip pathData={outlineData}>
          <ImagePreview image={image} scale={linesProps.scale} />
        </Clip>
      )}
      <PieceLines shape={shape} isOverPhoto={image !== null} {...linesProps} />
    </>
  );
}

/** A piece in world millimetres. */
export const PlacedPieceDrawing = memo(function PlacedPieceDrawing(
  props: PieceDrawingProps & { shape: PlacedShape },
): ReactNode {
  return (
    <G transform={formatSvgTransform(getPieceToWorld(props.shape))}>
      <PieceDrawing {...props} rotationDeg={props.shape.rotationDeg} />
    </G>
  );
});
