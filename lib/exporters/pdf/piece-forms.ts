import { composeAffine } from '@/lib/geometry/affine';
import { expandBounds } from '@/lib/geometry/bounds';
import { getImageClip } from '@/lib/piece/image-clip';
import { DRILL_RADIUS_MM } from '@/lib/piece/symbols';
import type { PieceText } from '@/lib/piece/text-layout';
import { estimateTextWidthEm } from '@/lib/piece/text-metrics';
import type { Bounds } from '@/types/geometry';
import type { PieceImage } from '@/types/piece';

import type { ScenePiece } from '../scene';
import { STROKE_STYLES, type StrokeKind } from '../styles';
import { drawText } from './draw-text';
import type { EmbeddedFont } from './embedded-font';
import { assignLayer, type Layer } from './layers';
import { applyOpacity } from './opacity';
import {
  clipContent,
  constructCircle,
  constructPath,
  constructPolygon,
  drawXObjects,
  strokePath,
  transformContent,
} from './operators';
import { addForm, type PdfBuilder, type XObject } from './pdf-builder';

/** More than half of the widest stroke, which a form's bounding box would otherwise clip. */
const FORM_MARGIN_MM = 2;

const STROKE_LAYERS: Record<StrokeKind, Layer> = {
  outline: 'outline',
  seam: 'seams',
  grainline: 'marks',
  mark_line: 'marks',
  notch: 'marks',
  drill: 'marks',
};

/** A form in world coordinates. */
interface PieceForm extends XObject {
  bounds: Bounds;
}

/** Each list is in drawing order. */
export interface PieceForms {
  images: PieceForm[];
  linework: PieceForm[];
}

function drawPieceText(
  font: EmbeddedFont,
  { text, anchor, angleDeg, fontSizeMm, clearWidthMm = 0 }: PieceText,
): string {
  // A transliteration can be wider than the space that the scene reserved.
  const maxWidthMm = Math.max(clearWidthMm, estimateTextWidthEm(text) * fontSizeMm);
  return drawText(font, text, anchor, { fontSizeMm, angleDeg, maxWidthMm, align: 'center' });
}

function drawStroke(kind: StrokeKind, path: string, widthFactor: number): string {
  const style = STROKE_STYLES[kind];
  const content = strokePath(path, { ...style, widthMm: style.widthMm * widthFactor });
  return assignLayer(STROKE_LAYERS[kind], content);
}

export function addLineworkForm(
  builder: PdfBuilder,
  piece: ScenePiece,
  strokeWidthFactor: number,
): PieceForm {
  const strokes = piece.strokes.map(({ kind, points, closed }) =>
    drawStroke(kind, constructPath(points, closed), strokeWidthFactor),
  );
  const drillHoles = piece.drillHoles.map((center) =>
    drawStroke('drill', constructCircle(center, DRILL_RADIUS_MM), strokeWidthFactor),
  );
  const texts = [piece.name, ...piece.labels].map((text) => drawPieceText(builder.font, text));
  const content = strokes.join('') + drillHoles.join('') + assignLayer('text', texts.join(''));
  const bounds = expandBounds(piece.bounds, FORM_MARGIN_MM);
  return { ...addForm(builder, bounds, content), bounds };
}

/** Draws `jpeg` faded at the position of `image`, inside the outline and the image's own clip. */
export function addImageForm(
  builder: PdfBuilder,
  { outline, bounds }: ScenePiece,
  image: PieceImage,
  jpeg: XObject,
): PieceForm {
  const { widthPx, heightPx, imageToPiece: imageToWorld } = image;
  // A PDF image fills the unit square, with its first row at y = 1.
  const unitSquareToWorld = composeAffine([widthPx, 0, 0, -heightPx, 0, heightPx], imageToWorld);
  const photo = applyOpacity('image', transformContent(unitSquareToWorld, drawXObjects([jpeg])));
  const imageClip = getImageClip(image);
  const content = clipContent(
    constructPolygon(outline.vertices),
    imageClip ? clipContent(constructPolygon(imageClip), photo) : photo,
  );
  return { ...addForm(builder, bounds, assignLayer('images', content), [jpeg]), bounds };
}
