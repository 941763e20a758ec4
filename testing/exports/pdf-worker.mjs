// pdf.js is an ES module that Jest cannot load, so read-pdf.ts runs it in this worker thread.
import { parentPort } from 'node:worker_threads';

import { createCanvas } from '@napi-rs/canvas';
import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MM_PER_POINT = 25.4 / 72;
const COMMAND_POINT_COUNTS = { [OPS.moveTo]: 1, [OPS.lineTo]: 1, [OPS.curveTo]: 3 };

/** Returns each subpath as a list of commands, and each command as the list of its points. */
function readSubpaths([operators, operands], matrix) {
  const coordinates = [...operands];
  const readPoint = () => {
    const [x, y] = Util.applyTransform(coordinates.splice(0, 2), matrix);
    return { x, y };
  };
  const subpaths = [];
  for (const operator of operators.filter((value) => value !== OPS.closePath)) {
    if (operator === OPS.moveTo) subpaths.push([]);
    subpaths.at(-1).push(Array.from({ length: COMMAND_POINT_COUNTS[operator] }, readPoint));
  }
  return subpaths;
}

function readStrokes({ fnArray, argsArray }, pageToMm, layers) {
  const strokes = [];
  const states = [{ matrix: pageToMm, lineWidth: 1 }];
  const layerStack = [];
  fnArray.forEach((operator, index) => {
    const args = argsArray[index];
    const state = states.at(-1);
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) states.push({ ...state });
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) states.pop();
    if (operator === OPS.transform) state.matrix = Util.transform(state.matrix, args);
    if (operator === OPS.setLineWidth) state.lineWidth = args[0];
    if (operator === OPS.beginMarkedContentProps) layerStack.push(layers[args[1]?.id]?.name);
    if (operator === OPS.endMarkedContent) layerStack.pop();
    if (operator === OPS.stroke) {
      const widthMm = state.lineWidth * Math.hypot(state.matrix[0], state.matrix[1]);
      for (const commands of readSubpaths(argsArray[index - 1], state.matrix)) {
        strokes.push({ layer: layerStack.at(-1), widthMm, commands });
      }
    }
  });
  return strokes;
}

async function readPage(page, layers) {
  const viewport = page.getViewport({ scale: MM_PER_POINT });
  const { items } = await page.getTextContent({ disableNormalization: true });
  return {
    widthMm: viewport.width,
    heightMm: viewport.height,
    userUnit: page.userUnit,
    text: items
      .map(({ str }) => str)
      .join(' ')
      .replace(/\s+/g, ' '),
    strokes: readStrokes(await page.getOperatorList(), viewport.transform, layers),
  };
}

async function readDocument(pdf) {
  const layers = (await pdf.getOptionalContentConfig()).getGroups();
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push(await readPage(await pdf.getPage(pageNumber), layers));
  }
  return {
    pages,
    title: (await pdf.getMetadata()).info.Title,
    layerNames: Object.values(layers).map(({ name }) => name),
    viewerPreferences: await pdf.getViewerPreferences(),
  };
}

async function renderPage(pdf, { pageNumber, pixelsPerMm }) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: MM_PER_POINT * pixelsPerMm });
  const [width, height] = [viewport.width, viewport.height].map(Math.round);
  const canvasContext = createCanvas(width, height).getContext('2d');
  await page.render({ canvasContext, viewport }).promise;
  const pixels = new Uint8Array(canvasContext.getImageData(0, 0, width, height).data);
  return { width, height, pixels, pixelsPerMm };
}

parentPort.on('message', async ({ bytes, rendering }) => {
  const pdf = await getDocument({ data: bytes, stopAtErrors: true }).promise;
  parentPort.postMessage(await (rendering ? renderPage(pdf, rendering) : readDocument(pdf)));
  await pdf.destroy();
});
