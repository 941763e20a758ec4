import { screen } from '@testing-library/react-native';

import { measureOutline } from '@/lib/piece/measure';
import { readDxf } from '@/testing/exports/read-dxf';
import { parsePath } from '@/testing/outlines';
import { createRectangle } from '@/testing/pieces';
import { launchApp, restartApp } from '@/testing/screens/app';
import { reviewCanvas, workspaceCanvas } from '@/testing/screens/canvas';
import { addTracePoints, openCamera, waitForSurfaceSetup } from '@/testing/screens/capture';
import { advanceTime } from '@/testing/screens/clock';
import {
  enterText,
  getButton,
  getCheckbox,
  longPressButton,
  pressButton,
  queryHeading,
  selectRadio,
  toggleCheckbox,
} from '@/testing/screens/controls';
import {
  createProjectFixture,
  openWorkspace,
  readProjects,
  writeSettings,
} from '@/testing/screens/project';
import { reopenProject, savePieceWithImage } from '@/testing/storage';

async function startCapture(fixture, modeLabel) {
  await openWorkspace(fixture);
  await pressButton('Add Piece');
  await pressButton(modeLabel);
  await pressButton('Close guide');
  await waitForSurfaceSetup();
}

test('1. Empty start: shows the empty state and New Project, with no sample data', async () => {
  const services = await launchApp();

  expect(screen.getByText('No projects yet — create one to start tracing.')).toBeOnTheScreen();
  expect(getButton('New Project')).toBeEnabled();
  expect(readProjects(services)).toEqual([]);
});

test('2. Create project: "Bodice" in cm opens an empty Workspace', async () => {
  const services = await launchApp();

  await pressButton('New Project');
  await enterText('Project name', 'Bodice');
  await pressButton('Create');

  expect(queryHeading('Bodice')).toBeOnTheScreen();
  expect(screen.getByText('Add your first piece.')).toBeOnTheScreen();
  expect(readProjects(services)).toMatchObject([{ name: 'Bodice', units: 'cm' }]);
});

test('3. Manual trace: a 200×300 mm rectangle appears, and measures within 3 mm', async () => {
  const fixture = createProjectFixture();
  fixture.services.ar.setScaleError(0.005);
  await startCapture(fixture, 'Trace manually');

  await addTracePoints(fixture, createRectangle(200, 300));
  await pressButton('Close Shape');
  await pressButton('Finish');
  await pressButton('Save');

  expect(screen.getByText(/^1 piece · /)).toBeOnTheScreen();
  const { widthMm, heightMm } = measureOutline(reopenProject(fixture).pieces[0].outline);
  expect(Math.abs(widthMm - 200)).toBeLessThanOrEqual(3);
  expect(Math.abs(heightMm - 300)).toBeLessThanOrEqual(3);
});

test('4. Self-crossing outline: a figure eight shows the message and disables Save', async () => {
  const fixture = createProjectFixture();
  await openCamera(fixture, 'manual');

  await addTracePoints(fixture, parsePath('0,0 200,300 200,0 0,300'));
  await pressButton('Close Shape');
  expect(screen.getByText('Outline crosses itself')).toBeOnTheScreen();
  await pressButton('Finish');

  expect(screen.getByText('Outline crosses itself')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('5. Auto-detect: Review shows the contour and the image, and keeps the image', async () => {
  const fixture = createProjectFixture();
  const { documentFiles } = fixture.services;
  await startCapture(fixture, 'Auto-detect');

  await pressButton('Capture');
  await pressButton('Accept');
  expect(screen.getByLabelText('Perimeter 100.0 cm')).toBeOnTheScreen();
  expect(getCheckbox('Keep image')).toBeChecked();
  const reviewedUris = reviewCanvas.listImageUris();
  await pressButton('Save');

  const [{ image }] = reopenProject(fixture).pieces;
  expect(reviewedUris).toEqual([documentFiles.getUri(image.path)]);
  expect(documentFiles.getFileSize(image.path)).toBeGreaterThan(0);
});

test('6. Nothing to detect: the not-found message appears within 5 s', async () => {
  const fixture = createProjectFixture();
  fixture.services.contours.setPieces([]);
  const detectLive = fixture.services.contours.detectLive;
  let searchStartMs;
  jest.spyOn(fixture.services.contours, 'detectLive').mockImplementationOnce((frame) => {
    searchStartMs = Date.now();
    return detectLive(frame);
  });
  await startCapture(fixture, 'Auto-detect');

  await advanceTime(searchStartMs + 5000 - Date.now());

  expect(
    screen.getByText('Piece not found — use contrasting background or trace manually.'),
  ).toBeOnTheScreen();
});

test('7. Arrange pieces: a rotation of 90° and a move persist after a restart', async () => {
  const fixture = createProjectFixture({ name: 'Front' }, { name: 'Back' });
  await openWorkspace(fixture);

  await workspaceCanvas.tapAt({ x: 400, y: 0 });
  await workspaceCanvas.twistBy(90);
  await workspaceCanvas.dragBetween({ x: 400, y: 0 }, { x: 300, y: 250 });
  await restartApp(fixture.services);
  await pressButton('Bodice');

  expect(screen.getByText('2 pieces · 55.0 × 50.0 cm')).toBeOnTheScreen();
  expect(reopenProject(fixture).pieces).toMatchObject([
    { name: 'Front', posX: 0, posY: 0, rotationDeg: 0 },
    { name: 'Back', posX: expect.closeTo(300), posY: expect.closeTo(250), rotationDeg: 90 },
  ]);
});

test('8. DXF export: shares a file with mm units and layers, and shows 2 exports left', async () => {
  const fixture = createProjectFixture({ name: 'Front' });
  await openWorkspace(fixture);

  await pressButton('Export');
  await selectRadio('DXF');
  await pressButton('Export');

  const { sharedFiles } = fixture.services.sharing;
  expect(sharedFiles).toMatchObject([{ fileName: 'Bodice.dxf' }]);
  const { header, tables } = readDxf(Buffer.from(sharedFiles[0].bytes));
  const millimeterUnitCode = 4;
  expect(header.$INSUNITS).toBe(millimeterUnitCode);
  expect(Object.keys(tables.layer.layers)).toEqual(
    expect.arrayContaining(['OUTLINE', 'SEAM', 'MARK', 'GRAIN']),
  );
  expect(screen.getByText('2 free exports left')).toBeOnTheScreen();
});

test('9. SVG without images: the file contains no image elements', async () => {
  const fixture = createProjectFixture();
  await savePieceWithImage(fixture.getState, 'Front');
  await openWorkspace(fixture);

  await pressButton('Export');
  await selectRadio('SVG');
  await toggleCheckbox('Include images');
  await pressButton('Export');

  const markup = Buffer.from(fixture.services.sharing.sharedFiles[0].bytes).toString();
  expect(markup).toContain('<path');
  expect(markup).not.toContain('<image');
});

test('10. Export limit: the Paywall opens, and the export proceeds after a purchase', async () => {
  const fixture = createProjectFixture({ name: 'Front' });
  const { sharedFiles } = fixture.services.sharing;
  writeSettings(fixture.services, { freeExportsUsed: 3 });
  await openWorkspace(fixture);

  await pressButton('Export');
  await pressButton('Export');
  expect(queryHeading('Oaktag Premium')).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
  await pressButton('Subscribe');

  expect(queryHeading('Export')).toBeOnTheScreen();
  expect(sharedFiles).toMatchObject([{ fileName: 'Bodice.pdf' }]);
});

test('11. Camera denied: Add Piece shows the explanation and Open Settings', async () => {
  const fixture = createProjectFixture();
  fixture.services.cameraPermission.setStatus('denied');
  await openWorkspace(fixture);

  await pressButton('Add Piece');

  expect(screen.getByText(/^Oaktag needs the camera/)).toBeOnTheScreen();
  expect(getButton('Open Settings')).toBeEnabled();
});

test('12. Delete project: it leaves the list, and its image files are removed', async () => {
  const { services, getState } = createProjectFixture();
  const { image } = await savePieceWithImage(getState, 'Front');
  await savePieceWithImage(getState, 'Back');
  await launchApp(services);
  expect(await services.documentFiles.listFiles('projects')).toContain(image.path);

  await longPressButton('Bodice');
  await pressButton('Delete');
  await pressButton('Delete project');

  expect(screen.getByText('No projects yet — create one to start tracing.')).toBeOnTheScreen();
  expect(await services.documentFiles.listFiles('projects')).toEqual([]);
});
