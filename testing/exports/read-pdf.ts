import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { samplePath } from './sample-path';

let worker;

afterAll(() => worker?.terminate());

async function callWorker(request) {
  worker ??= new Worker(join(__dirname, 'pdf-worker.mjs')).on('error', () => (worker = undefined));
  worker.postMessage(request);
  const [response] = await once(worker, 'message');
  return response;
}

/** Reads `bytes` with pdf.js. Strokes are unclipped, in millimetres from the page's top left. */
export async function readPdf(bytes) {
  const pdf = await callWorker({ bytes });
  const pages = pdf.pages.map((page) => ({
    ...page,
    strokes: page.strokes.map(({ commands, ...style }) => ({ ...style, ...samplePath(commands) })),
  }));
  return { ...pdf, pages };
}

export function renderPdfPage(bytes, pageNumber, pixelsPerMm) {
  return callWorker({ bytes, rendering: { pageNumber, pixelsPerMm } });
}

/** Returns the pages other than the cover, each with its offset in the assembled sheet. */
export function assemblePages(pages) {
  if (pages.length === 1) return [{ ...pages[0], label: 'A1', offset: { x: 0, y: 0 } }];
  return pages.flatMap((page) => {
    const match = /([A-Z])(\d+) · (Page|Print)/.exec(page.text);
    if (!match) return [];
    const [, rowLetter, columnNumber] = match;
    const headerHeightMm = page.text.includes('test square') ? 60 : 0;
    // Two 10 mm margins and one 10 mm overlap.
    const offset = {
      x: (columnNumber - 1) * (page.widthMm - 30),
      y: (rowLetter.charCodeAt(0) - 'A'.charCodeAt(0)) * (page.heightMm - 30 - headerHeightMm),
    };
    return [{ ...page, label: rowLetter + columnNumber, offset }];
  });
}
