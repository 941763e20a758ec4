import { render } from '@testing-library/react-native';

import { applyHomography } from '@/lib/geometry/homography';

import { createFakeAr } from './FakeAr';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSession(ar = createFakeAr()) {
  render(<ar.CameraView />);
  jest.runAllTimers();
  return ar;
}

it('reports normal tracking and then the plane', () => {
  const ar = createFakeAr();
  const listener = jest.fn();
  ar.onTrackingState(listener);
  ar.onPlane(listener);
  startSession(ar);
  expect(listener.mock.calls).toEqual([['normal'], [{ hasDepthSensor: true }]]);
});

it('reports nothing from a session that does not start', () => {
  const ar = createFakeAr();
  const listener = jest.fn();
  ar.onTrackingState(listener);
  ar.setSessionStarts(false);
  startSession(ar);
  expect(listener).not.toHaveBeenCalled();
});

it('has no reticle point while tracking is limited', () => {
  const ar = startSession();
  ar.setTrackingState('low_light');
  expect(ar.hitTest()).toBeNull();
});

it('applies the scale error to the reticle and to the frame alike', async () => {
  const ar = startSession();
  ar.setScaleError(0.02);
  ar.moveCamera({ target: { x: 100, y: -50 }, tiltDeg: 20, rollDeg: 30 });
  const { frameToPlane } = await ar.captureFrame();

  const expected = { x: expect.closeTo(102), y: expect.closeTo(-51) };
  expect(ar.hitTest()).toEqual(expected);
  expect(applyHomography(frameToPlane, { x: 390, y: 844 })).toEqual(expected);
});
