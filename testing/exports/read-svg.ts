import { Resvg } from '@resvg/resvg-js';
import { DOMParser } from '@xmldom/xmldom';
import parsePathData from 'svgpath';

import { FONT_PATH } from './run-export';
import { samplePath } from './sample-path';

function readPath(element) {
  const commands = [];
  parsePathData(element.getAttribute('d'))
    .abs()
    .iterate(([, ...operands]) => {
      const points = [];
      while (operands.length > 0) points.push({ x: operands.shift(), y: operands.shift() });
      if (points.length > 0) commands.push(points);
    });
  return {
    kind: element.getAttribute('inkscape:label'),
    color: element.getAttribute('stroke'),
    ...samplePath(commands),
  };
}

export function readSvg(bytes) {
  const root = new DOMParser().parseFromString(bytes.toString(), 'image/svg+xml').documentElement;
  const getElements = (tagName) => Array.from(root.getElementsByTagName(tagName));
  const [, , widthMm, heightMm] = root.getAttribute('viewBox').split(' ').map(Number);
  return { root, getElements, widthMm, heightMm, paths: getElements('path').map(readPath) };
}

/** Renders with resvg, which throws on malformed XML. */
export function renderSvg(bytes, pixelsPerMm) {
  const dpi = 25.4 * pixelsPerMm;
  const font = { loadSystemFonts: false, fontFiles: [FONT_PATH] };
  const { width, height, pixels } = new Resvg(bytes, { background: 'white', dpi, font }).render();
  return { width, height, pixels, pixelsPerMm };
}
