import { screen } from '@testing-library/react-native';

import { createDetectedRectangle } from '@/dev/fakes/fake-contour-service';
import { formatPathData } from '@/lib/geometry/path-data';
import { openCamera, waitForSurfaceSetup } from '@/testing/screens/capture';
import { advanceTime, runAction } from '@/testing/screens/clock';
import { getButton, pressButton, queryHeading } from '@/testing/screens/controls';
import { createProjectFixture } from '@/testing/screens/project';

let fixture;
let ar;
let contours;

beforeEach(() => {
  fixture = createProjectFixture();
  ({ ar, contours } = fixture.services);
});

function setFrameMotion(motionMm) {
  const { captureFrame } = ar;
  ar.captureFrame = async () => ({ ...(await captureFrame()), motionMm });
}

describe('the live view', () => {
  test('draws the detected contour', async () => {
    await openCamera(fixture, 'auto');

    const paths = screen.UNSAFE_getAllByType('SkiaPath').map(({ props }) => props.path);
    expect(paths).toContain(formatPathData(createDetectedRectangle().outline, true));
    expect(screen.getByText(/^1 piece found/)).toBeOnTheScreen();
  });

  test('replaces the not-found message when a piece appears', async () => {
    contours.setPieces([]);
    await openCamera(fixture, 'auto');
    await advanceTime(5000);
    expect(screen.getByText(/^Piece not found/)).toBeOnTheScreen();

    contours.setPieces([createDetectedRectangle()]);
    await advanceTime(1000);

    expect(screen.getByText(/^1 piece found/)).toBeOnTheScreen();
  });

  test('offers Manual Trace for a piece that is cut off', async () => {
    contours.setPieces([]);
    contours.setCutOff(true);
    await openCamera(fixture, 'auto');
    expect(screen.getByText('Piece is cut off — step back or trace manually.')).toBeOnTheScreen();

    await pressButton('Trace');

    expect(getButton('Add point')).toBeEnabled();
  });

  test('pauses capture while tracking is limited', async () => {
    await openCamera(fixture, 'auto');

    await runAction(() => ar.setTrackingState('few_features'));

    expect(screen.getByText('Tracking lost — move slowly.')).toBeOnTheScreen();
    expect(getButton('Capture')).toBeDisabled();
  });

  test('warns of a tilted phone', async () => {
    await openCamera(fixture, 'auto');

    await runAction(() => ar.moveCamera({ tiltDeg: 45 }));

    expect(screen.getByText(/^Too tilted/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone is tilted')).toBeOnTheScreen();
  });
});

describe('Capture', () => {
  test('scans the frame together with the still', async () => {
    const scanCapture = jest.spyOn(contours, 'scanCapture');
    await openCamera(fixture, 'auto');

    await pressButton('Capture');

    expect(scanCapture.mock.calls[0][0].stillBytes.length).toBeGreaterThan(0);
  });

  test('uses the frame alone when the still fails', async () => {
    ar.setStillFails(true);
    await openCamera(fixture, 'auto');

    await pressButton('Capture');

    expect(queryHeading('1 piece found')).toBeOnTheScreen();
  });

  test('uses the frame alone when the still times out', async () => {
    jest.spyOn(ar, 'captureStill').mockReturnValue(new Promise(() => {}));
    await openCamera(fixture, 'auto');

    await pressButton('Capture');
    expect(screen.getByText('Keep holding still')).toBeOnTheScreen();
    await advanceTime(12_000);

    expect(queryHeading('1 piece found')).toBeOnTheScreen();
  });

  test('refuses an unsteady frame and keeps the session', async () => {
    setFrameMotion(50);
    await openCamera(fixture, 'auto');
    expect(screen.getByText('Hold the phone still')).toBeOnTheScreen();

    await pressButton('Capture');

    expect(screen.getByText(/^The phone was moving/)).toBeOnTheScreen();
    expect(getButton('Capture')).toBeEnabled();
  });

  describe('during a slow scan', () => {
    beforeEach(async () => {
      contours.setDurationMs(1000);
      await openCamera(fixture, 'auto');
      await pressButton('Capture');
      await advanceTime(400);
    });

    test('the current stage is shown', () => {
      expect(screen.getByText('Looking for a mat grid')).toBeOnTheScreen();
    });

    test('Cancel returns to the camera', async () => {
      await pressButton('Cancel');
      await waitForSurfaceSetup();

      expect(getButton('Capture')).toBeEnabled();
    });
  });

  test('reports a failed scan and starts a new session', async () => {
    contours.setFailure(new Error('Injected scan failure'));
    await openCamera(fixture, 'auto');

    await pressButton('Capture');
    await waitForSurfaceSetup();

    expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen();
    expect(ar.getState().phase).toBe('locked');
  });

  test('Retake passes through Surface Setup again', async () => {
    await openCamera(fixture, 'auto');
    await pressButton('Capture');
    ar.setPlaneLocks(false);

    await pressButton('Retake');

    expect(screen.getByText('Move phone slowly over the table')).toBeOnTheScreen();
  });
});
