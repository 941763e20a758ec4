import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  drawMat,
  fillRectangle,
  fillTable,
  getRoundedBox,
  PAPER,
  renderFrame,
  WALNUT,
} from '@/testing/table-drawings';

const directory = mkdtempSync(join(tmpdir(), 'digitize-'));
const outputDirectory = join(directory, 'output');
let result;

const listOutputs = (name) =>
  readdirSync(outputDirectory).filter((fileName) => fileName.startsWith(name));
const readReport = (name) =>
  JSON.parse(readFileSync(join(outputDirectory, `${name}.json`), 'utf8'));

beforeAll(() => {
  const piece = fillRectangle(PAPER, 150, 120, 300, 200);
  const { imageBytes, frameToPlane } = renderFrame([fillTable(WALNUT), piece]);
  mkdirSync(join(directory, 'capture'));
  writeFileSync(join(directory, 'capture/frame.jpg'), imageBytes);
  writeFileSync(join(directory, 'capture/capture.json'), JSON.stringify({ frameToPlane }));
  writeFileSync(join(directory, 'broken.jpg'), 'not an image');
  writeFileSync(join(directory, 'table.jpg'), imageBytes);
  writeFileSync(
    join(directory, 'mat.jpg'),
    renderFrame([drawMat(0, 0, 600, 450), piece]).imageBytes,
  );

  const inputPaths = ['broken.jpg', 'capture', 'table.jpg', 'mat.jpg'].map((name) =>
    join(directory, name),
  );
  const options = ['--output-directory', outputDirectory, '--grid-pitch', '10'];
  result = spawnSync('npm', ['run', 'digitize', '--', ...inputPaths, ...options], {
    encoding: 'utf8',
  });
});

afterAll(() => rmSync(directory, { recursive: true }));

test('writes a report, an overlay and each export', () => {
  expect(listOutputs('capture')).toEqual(
    ['aama.dxf', 'dxf', 'json', 'overlay.jpg', 'pdf', 'svg'].map(
      (extension) => `capture.${extension}`,
    ),
  );
});

test.each(['capture', 'mat'])(
  'reports the piece of the %s input upright, at its true size',
  (name) => {
    expect(getRoundedBox(readReport(name).pieces[0].outline, 1)).toEqual([-100, -150, 200, 300]);
  },
);

test('gives no size to a photo without a grid', () => {
  expect(readReport('table')).toMatchObject({ scaleSource: null, pieces: [] });
  expect(listOutputs('table')).toEqual(['table.json', 'table.overlay.jpg']);
});

test('names an unreadable input and exits with status 1', () => {
  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('broken.jpg: This photo could not be read'),
  });
});
