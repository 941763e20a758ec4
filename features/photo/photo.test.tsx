import { screen } from '@testing-library/react-native';

import { createDetectedRectangle } from '@/dev/fakes/fake-contour-service';
import { matchPoint, parsePath } from '@/testing/outlines';
import { createRectangle } from '@/testing/pieces';
import { photoCanvas, reviewCanvas } from '@/testing/screens/canvas';
import { advanceTime } from '@/testing/screens/clock';
import {
  enterText,
  getButton,
  getCheckbox,
  pressAndroidBack,
  pressButton,
  queryHeading,
  selectRadio,
  testOnAndroid,
  toggleCheckbox,
} from '@/testing/screens/controls';
import { createProjectFixture, openProjectRoute } from '@/testing/screens/project';
import { reopenProject } from '@/testing/storage';

/** The top-left corner of the sheet that the fake contour service detects. */
const SHEET_CORNER_PX = { x: 900, y: 2900 };

let fixture;
let contours;
let photoPicker;
let calibrations;

beforeEach(() => {
  fixture = createProjectFixture();
  ({ contours, photoPicker } = fixture.services);
  fixture.services.ar.setSupported(false);
  recordCalibrations();
  return openProjectRoute(fixture, 'photo');
});

function recordCalibrations() {
  const { analyzePhoto } = contours;
  calibrations = [];
  contours.analyzePhoto = async (...parameters) => {
    const analysis = await analyzePhoto(...parameters);
    function scanPhoto(calibration, options) {
      calibrations.push(calibration);
      return analysis.scanPhoto(calibration, options);
    }
    return { ...analysis, scanPhoto };
  };
}

describe('choosing a photo', () => {
  test('a photo from a 50 MP sensor is accepted', async () => {
    photoPicker.setPhoto({ widthPx: 8192, heightPx: 6144 });

    await pressButton('Take a photo');

    expect(queryHeading('Set the scale')).toBeOnTheScreen();
  });

  test('a larger photo is refused without being decoded', async () => {
    const readAsJpeg = jest.fn();
    photoPicker.setPhoto({ widthPx: 12_000, heightPx: 9000, readAsJpeg });

    await pressButton('Choose a photo');

    expect(screen.getByText(/^This photo is 108 megapixels/)).toBeOnTheScreen();
    expect(readAsJpeg).not.toHaveBeenCalled();
  });

  test('an unreadable photo is reported, and another can be chosen', async () => {
    photoPicker.setPhoto({
      readAsJpeg: () => Promise.reject(new Error('Injected decode failure')),
    });

    await pressButton('Choose a photo');

    expect(screen.getByText(/^This photo couldn’t be read/)).toBeOnTheScreen();
    expect(getButton('Choose a photo')).toBeEnabled();
  });

  test('a cancelled picker changes nothing', async () => {
    photoPicker.setPhoto(null);

    await pressButton('Choose a photo');

    expect(queryHeading('Use a photo')).toBeOnTheScreen();
  });

  test('the analysis can be cancelled', async () => {
    contours.setDurationMs(1000);
    await pressButton('Choose a photo');

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(queryHeading('Use a photo')).toBeOnTheScreen();
  });

  test('without the camera permission, the library still works', async () => {
    fixture.services.cameraPermission.setStatus('denied');
    await pressButton('Take a photo');
    expect(getButton('Open Settings')).toBeOnTheScreen();

    await pressButton('Choose a photo');

    expect(queryHeading('Set the scale')).toBeOnTheScreen();
  });
});

describe('with a mat', () => {
  beforeEach(() => {
    contours.setGrid({ pitchMm: 10, needsConfirmation: false });
    return pressButton('Choose a photo');
  });

  test('the square size must be chosen, and is saved with the piece', async () => {
    expect(getButton('Find pieces')).toBeDisabled();

    await selectRadio('1 in');
    await pressButton('Find pieces');
    await pressButton('Accept');
    await pressButton('Save');

    expect(reopenProject(fixture).pieces).toMatchObject([
      { captureMethod: 'photo', scaleSource: 'mat_grid', gridPitchMm: 25.4 },
    ]);
  });

  test('a sheet can be used instead', async () => {
    await pressButton('Use a sheet');

    expect(screen.getByRole('radio', { name: 'A4' })).toBeOnTheScreen();
  });

  test('an outline is traced by hand on the rectified photo', async () => {
    await selectRadio('1 cm');
    await pressButton('Find pieces');
    await toggleCheckbox('Piece 1');

    await pressButton('Trace by hand');
    expect(getButton('Save')).toBeDisabled();
    await reviewCanvas.tapAt(...createRectangle(150, 400));
    await pressButton('Close Shape');
    await pressButton('Save');

    expect(screen.getByText('1 piece · 15.0 × 40.0 cm')).toBeOnTheScreen();
    expect(reopenProject(fixture).pieces[0].image).not.toBeNull();
  });

  describe('while tracing by hand', () => {
    beforeEach(async () => {
      await selectRadio('1 cm');
      await pressButton('Find pieces');
      await pressButton('Trace by hand');
      await reviewCanvas.tapAt(...createRectangle(150, 400));
    });

    test('the ticked pieces are kept as drafts', () => {
      expect(screen.getByText('2 pieces to save')).toBeOnTheScreen();
    });

    test('the stored outline stays open', () => {
      expect(reopenProject(fixture).drafts[0].isOutlineOpen).toBe(true);
    });

    test('Undo reopens a closed outline', async () => {
      await pressButton('Close Shape');

      await pressButton('Undo');

      expect(getButton('Close Shape')).toBeEnabled();
    });

    test('another piece can be traced on the same photo', async () => {
      await pressButton('Close Shape');

      await pressButton('More');
      await pressButton('Trace another piece');

      const { drafts } = reopenProject(fixture);
      expect(drafts.at(-1)).toMatchObject({ outline: [], image: { path: drafts[0].image.path } });
    });
  });

  testOnAndroid('Back returns one step at a time', async () => {
    await selectRadio('1 cm');
    await pressButton('Find pieces');

    await pressAndroidBack();
    expect(queryHeading('Set the scale')).toBeOnTheScreen();
    await pressAndroidBack();

    expect(queryHeading('Use a photo')).toBeOnTheScreen();
  });
});

describe('with a detected sheet', () => {
  beforeEach(() => {
    contours.setSheet(true);
    return pressButton('Choose a photo');
  });

  test('the scan uses a dragged corner and the chosen paper size', async () => {
    await photoCanvas.dragBetween(SHEET_CORNER_PX, { x: 800, y: 2800 });
    await selectRadio('Letter');

    await pressButton('Find pieces');

    expect(calibrations[0].corners).toContainEqual(matchPoint(800, 2800));
    expect(calibrations[0].sizeMm).toEqual({ width: 279.4, height: 215.9 });
  });

  test('Back from the result keeps the corners and the paper size', async () => {
    await photoCanvas.dragBetween(SHEET_CORNER_PX, { x: 800, y: 2800 });
    await selectRadio('Letter');
    await pressButton('Find pieces');

    await pressButton('Back');
    await pressButton('Find pieces');

    expect(calibrations[1]).toEqual(calibrations[0]);
  });

  test('a measured rectangle is accepted with its sides in either order', async () => {
    await selectRadio('Other');
    await enterText('Long side', '30,5');
    await enterText('Short side', '45');
    await pressButton('Use this size');

    await pressButton('Find pieces');

    expect(calibrations[0].sizeMm).toEqual({ width: 450, height: 305 });
  });

  test('concave corners are refused', async () => {
    await selectRadio('A4');

    await photoCanvas.dragBetween(SHEET_CORNER_PX, { x: 1800, y: 3550 });

    expect(screen.getByText('These four points don’t make a rectangle')).toBeOnTheScreen();
    expect(getButton('Find pieces')).toBeDisabled();
  });

  test('the sheet itself starts unticked', async () => {
    const sheet = { ...createDetectedRectangle(), outline: createRectangle(297, 210) };
    contours.setPieces([sheet, createDetectedRectangle({ x: 300, y: 0 })]);
    await selectRadio('A4');

    await pressButton('Find pieces');

    expect(getCheckbox('Piece 1')).not.toBeChecked();
    expect(getCheckbox('Piece 2')).toBeChecked();
  });
});

test('without a detected sheet, all four default corners must be dragged', async () => {
  await pressButton('Choose a photo');
  await selectRadio('A4');

  for (const corner of parsePath('907,1210 2117,1210 2117,2822 907,2822')) {
    expect(getButton('Find pieces')).toBeDisabled();
    await photoCanvas.dragBetween(corner, { ...corner, y: corner.y + 200 });
  }

  expect(getButton('Find pieces')).toBeEnabled();
});
