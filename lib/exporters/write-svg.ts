import { applyAffine, composeAffine, createTranslation, invertAffine } from '@/lib/geometry/affine';
import { expandBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { formatPathData, formatPolylineData } from '@/lib/geometry/path-data';
import { getImageClip } from '@/lib/piece/image-clip';
import { DRILL_RADIUS_MM } from '@/lib/piece/symbols';
import type { PieceText } from '@/lib/piece/text-layout';
import { transformPath } from '@/lib/piece/transform';
import type { AffineMatrix, Point, Size } from '@/types/geometry';
import type { PieceImage } from '@/types/piece';

import type { ExportJob } from './export-job';
import { formatMatrix, formatNumber } from './format-number';
import { createImageReader } from './image-reader';
import type { ScenePiece, Stroke } from './scene';
import { IMAGE_OPACITY, STROKE_STYLES, TEXT_COLOR, type StrokeKind } from './styles';

/** Half of the widest stroke, and the rounding of coordinates. */
const CANVAS_MARGIN_MM = 0.3;

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function escapeXml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/"/g, '&quot;');
}

function formatProlog(projectName: string, sizeMm: Size): string {
  const width = formatNumber(sizeMm.width);
  const height = formatNumber(sizeMm.height);
  return (
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"' +
    ' xmlns:inkscape="http://www.inkscape.org/namespaces/inkscape" version="1.1"' +
    ` width="${width}mm" height="${height}mm" viewBox="0 0 ${width} ${height}">\n` +
    `<title>${escapeXml(projectName)}</title>\n`
  );
}

function formatStrokeAttributes(kind: StrokeKind): string {
  const { color, widthMm, dashesMm } = STROKE_STYLES[kind];
  return (
    `inkscape:label="${kind}" fill="none" stroke="${color}" stroke-width="${widthMm}"` +
    ' stroke-linecap="round" stroke-linejoin="round"' +
    (dashesMm ? ` stroke-dasharray="${dashesMm.join(' ')}"` : '')
  );
}

function formatStroke({ kind, points, closed }: Stroke, worldToCanvas: AffineMatrix): string {
  const pathData = formatPathData(transformPath(points, worldToCanvas), closed);
  return `<path ${formatStrokeAttributes(kind)} d="${pathData}"/>\n`;
}

function formatDrillHole(center: Point, worldToCanvas: AffineMatrix): string {
  const { x, y } = applyAffine(worldToCanvas, center);
  const geometry = `cx="${formatNumber(x)}" cy="${formatNumber(y)}" r="${DRILL_RADIUS_MM}"`;
  return `<circle ${formatStrokeAttributes('drill')} ${geometry}/>\n`;
}

function formatText(pieceText: PieceText, worldToCanvas: AffineMatrix): string {
  const { text, angleDeg, fontSizeMm } = pieceText;
  const anchor = applyAffine(worldToCanvas, pieceText.anchor);
  const [x, y] = [anchor.x, anchor.y].map(formatNumber);
  return (
    `<text x="${x}" y="${y}" transform="rotate(${formatNumber(angleDeg)} ${x} ${y})"` +
    ` font-family="Noto Sans, Arial, sans-serif" font-size="${formatNumber(fontSizeMm)}"` +
    ` text-anchor="middle" fill="${TEXT_COLOR}">${escapeXml(text)}</text>\n`
  );
}

function formatShapes(piece: ScenePiece, worldToCanvas: AffineMatrix): string {
  return [
    ...piece.strokes.map((stroke) => formatStroke(stroke, worldToCanvas)),
    ...piece.drillHoles.map((center) => formatDrillHole(center, worldToCanvas)),
    ...[piece.name, ...piece.labels].map((text) => formatText(text, worldToCanvas)),
  ].join('');
}

/** Returns the markup before and after the image's base64 data. */
function formatImage(
  image: PieceImage,
  outline: Stroke,
  pieceId: string,
  worldToCanvas: AffineMatrix,
): { prefix: string; suffix: string } {
  const { widthPx, heightPx, imageToPiece: imageToWorld } = image;
  const imageToCanvas = composeAffine(imageToWorld, worldToCanvas);
  const outlineData = formatPathData(transformPath(outline.points, worldToCanvas), true);
  // A clip path is in the coordinates of the element that refers to it: here, image pixels.
  const clipMatrix = formatMatrix(invertAffine(imageToCanvas));
  const prefix =
    `<clipPath id="${pieceId}-clip"><path transform="matrix(${clipMatrix})" d="${outlineData}"/></clipPath>\n` +
    `<image width="${widthPx}" height="${heightPx}" preserveAspectRatio="none"` +
    ` transform="matrix(${formatMatrix(imageToCanvas)})" opacity="${IMAGE_OPACITY}"` +
    ` clip-path="url(#${pieceId}-clip)" xlink:href="data:image/jpeg;base64,`;
  const suffix = '"/>\n';

  const imageClip = getImageClip(image);
  if (!imageClip) return { prefix, suffix };
  const clipData = formatPolylineData(transformPath(imageClip, worldToCanvas), true);
  const groupStart =
    `<clipPath id="${pieceId}-image-clip"><path d="${clipData}"/></clipPath>\n` +
    `<g clip-path="url(#${pieceId}-image-clip)">\n`;
  return { prefix: groupStart + prefix, suffix: `${suffix}</g>\n` };
}

export async function writeSvg(job: ExportJob): Promise<void> {
  const { projectName, scene, options, io, runStage } = job;
  const canvas = expandBounds(scene.bounds, CANVAS_MARGIN_MM);
  const worldToCanvas = createTranslation(-canvas.minX, -canvas.minY);
  const readImage = createImageReader(async (path) => {
    const content = await io.readImageBase64(path);
    return { content, byteCount: content.length * BYTES_PER_BASE64_CHARACTER };
  });

  await io.appendOutput(formatProlog(projectName, getBoundsSize(canvas)));
  await runStage(scene.pieces, 1, async (piece, index) => {
    const { name, outline, image } = piece;
    const id = `piece-${index + 1}`;
    let markup = `<g id="${id}" inkscape:groupmode="layer" inkscape:label="${escapeXml(name.text)}">\n`;
    if (options.includeImages && image) {
      const { prefix, suffix } = formatImage(image, outline, id, worldToCanvas);
      await io.appendOutput(markup + prefix);
      // A chunk of its own, because concatenation would copy megabytes.
      await io.appendOutput(await readImage(image.path, name.text));
      markup = suffix;
    }
    await io.appendOutput(`${markup}${formatShapes(piece, worldToCanvas)}</g>\n`);
  });
  await io.appendOutput('</svg>\n');
}
