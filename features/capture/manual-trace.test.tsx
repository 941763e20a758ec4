import { act, fireEvent, screen } from '@testing-library/react-native';

import { measureOutline } from '@/lib/piece/measure';
import { parsePath } from '@/testing/outlines';
import { restartApp } from '@/testing/screens/app';
import { addTracePoints, aimAt, openCamera } from '@/testing/screens/capture';
import { advanceTime, runAction } from '@/testing/screens/clock';
import {
  getButton,
  pressAndroidBack,
  pressButton,
  queryHeading,
  selectRadio,
  testOnAndroid,
} from '@/testing/screens/controls';
import { createProjectFixture, readDraft } from '@/testing/screens/project';

const HOLD_DURATION_MS = 400;
const RECTANGLE = '0,0 200,0 200,300 0,300';

let fixture;
let ar;

beforeEach(async () => {
  fixture = createProjectFixture();
  ar = fixture.services.ar;
  await openCamera(fixture, 'manual');
});

function tapPoints(pathText) {
  return addTracePoints(fixture, parsePath(pathText));
}

async function traceRectangle() {
  await tapPoints(RECTANGLE);
  await pressButton('Close Shape');
}

/** Holds Add point and moves the reticle from the origin along +x, in steps of 1 mm. */
async function holdAndMove(lengthMm) {
  fireEvent(getButton('Add point'), 'pressIn');
  await advanceTime(HOLD_DURATION_MS);
  for (let x = 1; x <= lengthMm; x++) act(() => ar.aimAt({ x, y: 0 }));
}

function releaseAddPoint() {
  fireEvent(getButton('Add point'), 'pressOut');
  return pressButton('Add point');
}

describe('points', () => {
  test('a point closer than 2 mm to the previous one is ignored', async () => {
    await tapPoints('0,0 1.9,0');
    expect(readDraft(fixture).outline).toHaveLength(1);

    await tapPoints('2.1,0');

    expect(readDraft(fixture).outline).toHaveLength(2);
  });

  test('holding samples every 5 mm', async () => {
    await holdAndMove(17);

    const { path } = screen.UNSAFE_getAllByType('SkiaPath')[0].props;
    expect(path.match(/[\d.]+/g).map(Number)).toEqual([0, 0, 5, 0, 10, 0, 15, 0]);
  });

  test('a held stroke ends at the release point', async () => {
    await holdAndMove(17);

    await releaseAddPoint();

    const { widthMm, heightMm } = measureOutline(readDraft(fixture).outline);
    expect(Math.hypot(widthMm, heightMm)).toBeCloseTo(17);
  });

  test('a slow tap with a mark tool still places its mark', async () => {
    await traceRectangle();
    await selectRadio('Mark');

    await holdAndMove(0);
    await releaseAddPoint();

    expect(readDraft(fixture).marks).toHaveLength(1);
  });

  test('Curve makes the next points curve points', async () => {
    await tapPoints('0,0 200,0');

    await selectRadio('Curve');
    await tapPoints('100,100');

    expect(readDraft(fixture).outline.filter(({ isCurve }) => isCurve)).toHaveLength(1);
  });

  test('the live segment shows its length', async () => {
    await tapPoints('0,0');

    await aimAt(fixture, { x: 30, y: 40 });

    expect(screen.getByText('5.0 cm')).toBeOnTheScreen();
  });

  test('Undo point removes the third point, which Finish and Close Shape need', async () => {
    await tapPoints('0,0 200,0 200,300');
    expect(getButton('Finish')).toBeEnabled();

    await pressButton('Undo point');

    expect(getButton('Finish')).toBeDisabled();
    expect(getButton('Close Shape')).toBeDisabled();
  });

  test('a tap near the first point closes the outline without adding a point', async () => {
    await tapPoints(RECTANGLE);
    await aimAt(fixture, { x: 2, y: 3 });
    expect(screen.getByText('Tap to close')).toBeOnTheScreen();

    await pressButton('Add point');

    expect(screen.getByText(/^Outline closed/)).toBeOnTheScreen();
    expect(readDraft(fixture).outline).toHaveLength(4);
  });
});

describe('lines and marks', () => {
  beforeEach(traceRectangle);

  test('End line separates seam lines, and one with a single point is dropped', async () => {
    await selectRadio('Seam line');

    await tapPoints('15,15 185,15');
    await pressButton('End line');
    await tapPoints('15,285');

    expect(getButton('End line')).toBeDisabled();
    expect(readDraft(fixture).lines).toMatchObject([{ kind: 'seam', points: { length: 2 } }]);
  });

  test.each([
    ['Notch', '203,100', { marks: [{ kind: 'notch' }] }],
    ['Drill hole', '100,100', { marks: [{ kind: 'drill' }] }],
    ['Grainline', '100,50 100,250', { lines: [{ kind: 'grainline' }] }],
  ])('the mark type %s is stored', async (label, pathText, expected) => {
    await selectRadio('Mark');
    await selectRadio(label);

    await tapPoints(pathText);

    expect(readDraft(fixture)).toMatchObject(expected);
  });

  test('a mark more than 20 mm outside the outline is refused', async () => {
    await selectRadio('Mark');

    await tapPoints('221,100');

    expect(screen.getByText(/within 20 mm/)).toBeOnTheScreen();
    expect(readDraft(fixture).marks).toEqual([]);
  });
});

describe('tracking loss', () => {
  test.each([
    ['excessive_motion', /too fast/],
    ['low_light', /too dark/],
  ])('the state %s pauses capture and names its cause', async (trackingState, expectedHint) => {
    await runAction(() => ar.setTrackingState(trackingState));

    expect(screen.getByText('Tracking lost — move slowly.')).toBeOnTheScreen();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    expect(getButton('Add point')).toBeDisabled();
  });

  test('keeps the points', async () => {
    await tapPoints('0,0 200,0');

    await runAction(() => ar.setTrackingState('few_features'));
    await runAction(() => ar.setTrackingState('normal'));
    await tapPoints('200,300 0,300');

    expect(measureOutline(readDraft(fixture).outline).perimeterMm).toBeCloseTo(1000);
  });

  test('ends a held stroke, so that it does not jump to where tracking resumes', async () => {
    await holdAndMove(20);

    await runAction(() => ar.setTrackingState('excessive_motion'));
    await aimAt(fixture, { x: 300, y: 0 });
    await runAction(() => ar.setTrackingState('normal'));

    const { widthMm, heightMm } = measureOutline(readDraft(fixture).outline);
    expect(Math.hypot(widthMm, heightMm)).toBeCloseTo(20);
  });
});

describe('leaving', () => {
  test('the screen stays awake until the camera closes', async () => {
    expect(fixture.services.wakeLock.isHeld()).toBe(true);

    await pressButton('Cancel');

    expect(fixture.services.wakeLock.isHeld()).toBe(false);
  });

  test('a confirmed Cancel discards the trace', async () => {
    await tapPoints('0,0');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getButton('Add Piece')).toBeOnTheScreen();
    expect(readDraft(fixture)).toBeUndefined();
  });

  testOnAndroid('Back asks before discarding, and a second Back keeps tracing', async () => {
    await tapPoints('0,0');

    await pressAndroidBack();
    expect(queryHeading('Discard this trace?')).toBeOnTheScreen();
    await pressAndroidBack();

    expect(getButton('Undo point')).toBeEnabled();
  });

  test('a rectangle that lay askew is measured upright in Review', async () => {
    await tapPoints('0,0 240,180 120,340 -120,160');

    await pressButton('Finish');

    expect(screen.getByLabelText('Width 20.0 cm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Height 30.0 cm')).toBeOnTheScreen();
  });

  test.each([
    [RECTANGLE, 'Review'],
    ['0,0 200,0', 'Trace'],
  ])('the trace "%s" survives a kill and reopens in "%s"', async (pathText, expectedTitle) => {
    await tapPoints(pathText);

    await restartApp(fixture.services);
    await pressButton('Bodice');
    await pressButton('Review');

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
    expect(readDraft(fixture).outline).toHaveLength(parsePath(pathText).length);
  });
});
