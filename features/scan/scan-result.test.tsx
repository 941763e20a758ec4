import { screen } from '@testing-library/react-native';

import { createDetectedRectangle } from '@/dev/fakes/fake-contour-service';
import { createRectangle } from '@/testing/pieces';
import { scanCanvas } from '@/testing/screens/canvas';
import { openCamera } from '@/testing/screens/capture';
import { advanceTime, delayMethod } from '@/testing/screens/clock';
import {
  enterText,
  getButton,
  getCheckbox,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '@/testing/screens/controls';
import { createProjectFixture } from '@/testing/screens/project';
import { reopenProject } from '@/testing/storage';

const SECOND_CENTER = { x: 250, y: 0 };

let fixture;
let contours;

beforeEach(() => {
  fixture = createProjectFixture();
  contours = fixture.services.contours;
});

async function captureScene() {
  await openCamera(fixture, 'auto');
  await pressButton('Capture');
}

describe('several pieces', () => {
  beforeEach(() => {
    contours.setPieces([
      createDetectedRectangle(),
      { ...createDetectedRectangle(SECOND_CENTER), drillHoles: [SECOND_CENTER] },
    ]);
    return captureScene();
  });

  test('are reviewed and saved one after another', async () => {
    await pressButton('Accept 2 pieces');

    await pressButton('Save');
    await pressButton('Save');

    expect(getButton('Add Piece')).toBeOnTheScreen();
    expect(reopenProject(fixture).pieces).toMatchObject([
      { name: 'Piece 1', captureMethod: 'auto' },
      { name: 'Piece 2', captureMethod: 'auto' },
    ]);
  });

  test('an unticked piece is left out', async () => {
    await toggleCheckbox('Piece 1');

    await pressButton('Accept');

    expect(reopenProject(fixture).drafts).toMatchObject([{ marks: [{ kind: 'drill' }] }]);
  });

  test('a tap on a piece unticks it', async () => {
    await scanCanvas.tapAt(SECOND_CENTER);

    expect(getCheckbox('Piece 2')).not.toBeChecked();
  });

  test('Accept needs a ticked piece', async () => {
    await scanCanvas.tapAt(SECOND_CENTER, { x: 0, y: 0 });

    expect(getButton('Accept')).toBeDisabled();
  });
});

describe('missing pieces', () => {
  test('a tap on a missed piece detects it', async () => {
    contours.setMissedPiece(createDetectedRectangle(SECOND_CENTER));
    await captureScene();

    await scanCanvas.tapAt(SECOND_CENTER);

    expect(getButton('Accept 2 pieces')).toBeEnabled();
  });

  test('a tap on the bare table reports no piece', async () => {
    await captureScene();

    await scanCanvas.tapAt(SECOND_CENTER);

    expect(screen.getByText(/^No piece found there/)).toBeOnTheScreen();
  });

  test('a piece that was cut off is reported', async () => {
    contours.setCutOff(true);

    await captureScene();

    expect(screen.getByText(/ran out of view/)).toBeOnTheScreen();
  });

  test('an empty scan offers tracing by hand', async () => {
    contours.setPieces([]);

    await captureScene();

    expect(screen.getByText(/^Piece not found/)).toBeOnTheScreen();
    expect(getButton('Trace by hand')).toBeEnabled();
  });
});

describe('the scale', () => {
  test('is called an estimate without a mat', async () => {
    await captureScene();

    expect(screen.getByText('Size is a camera estimate')).toBeOnTheScreen();
  });

  test('a grid that disagrees with AR must be confirmed before Accept', async () => {
    contours.setGrid({ pitchMm: 10, needsConfirmation: true });
    await captureScene();
    expect(getButton('Accept')).toBeDisabled();

    await pressButton('Set size');
    await selectRadio('1 cm');
    await pressButton('Accept');

    expect(screen.getByLabelText('Width 20.0 cm')).toBeOnTheScreen();
  });

  test('another square size rescales the piece', async () => {
    contours.setGrid({ pitchMm: 10, needsConfirmation: false });
    await captureScene();

    await pressButton('Change');
    await pressButton('Another size');
    await enterText('Side of one square', '2,5');
    await pressButton('Use this size');
    await pressButton('Accept');

    expect(screen.getByLabelText('Width 50.0 cm')).toBeOnTheScreen();
    expect(screen.getByText('Sized from your mat’s 25 mm grid')).toBeOnTheScreen();
  });

  test('a square size that makes one piece too long stores no draft', async () => {
    const longPiece = { ...createDetectedRectangle(), outline: createRectangle(200, 1100) };
    contours.setPieces([createDetectedRectangle(SECOND_CENTER), longPiece]);
    contours.setGrid({ pitchMm: 10, needsConfirmation: true });
    await captureScene();
    await pressButton('Set size');
    await selectRadio('5 cm');

    await pressButton('Accept 2 pieces');

    expect(screen.getByText(/over 5 m/)).toBeOnTheScreen();
    expect(reopenProject(fixture).drafts).toEqual([]);
  });
});

test('Add lines and marks opens Review with the Seam tool', async () => {
  await captureScene();

  await pressButton('Add lines and marks');

  expect(getButton('Seam')).toBeSelected();
});

test('when storage is full, the image is reported lost and the geometry is saved', async () => {
  await captureScene();
  fixture.services.documentFiles.setFull(true);

  await pressButton('Accept');
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  await pressButton('Save');

  expect(reopenProject(fixture).pieces).toMatchObject([{ image: null, outline: { length: 4 } }]);
});

test.each(['Accept', 'Trace by hand'])(
  'Cancel while %s writes the image stores no draft',
  async (label) => {
    await captureScene();
    delayMethod(fixture.services.documentFiles, 'writeFile', 300);
    await pressButton(label);

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(reopenProject(fixture).drafts).toHaveLength(0);
    expect(getButton('Retake')).toBeOnTheScreen();
  },
);
