import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Image as SvgImage } from 'react-native-svg';

import { CanvasSurface } from '@/components/canvas/canvas-surface';
import { interpolatePoints, offsetPoint } from '@/lib/geometry/point';
import { toViewPoint } from '@/lib/viewport/viewport';

import { runAction, VIEW_SIZE } from './clock';

const MOVE_EVENT_COUNT = 10;
const VIEW_CENTER = { x: VIEW_SIZE.width / 2, y: VIEW_SIZE.height / 2 };
const FINGER_RADIUS = 60;
const STATE_MANAGER = { activate: () => {}, end: () => {} };

function getFingerPair(angleDeg, scale) {
  return [angleDeg + 180, angleDeg].map((directionDeg) =>
    offsetPoint(VIEW_CENTER, directionDeg, FINGER_RADIUS * scale),
  );
}

/** Returns touch input for the canvas that has the accessibility label `label`. */
function createCanvasDriver(label) {
  const getView = () => screen.getByRole('img', { name: label });

  function getViewport() {
    const surface = screen
      .UNSAFE_getAllByType(CanvasSurface)
      .find(({ props }) => props.label === label);
    return surface.props.controller.liveViewport.get();
  }

  // `fireGestureHandler` cannot send the raw touch events that a manual gesture reads.
  function sendTouches(callbackName, allTouches, numberOfTouches = allTouches.length) {
    getByGestureTestId(label).handlers[callbackName](
      { allTouches, numberOfTouches },
      STATE_MANAGER,
    );
  }

  /**
   * Touches down and moves, and returns the function that releases. `getTouches` maps the
   * gesture's progress, from 0 to 1, to the view point of each finger.
   */
  async function startGesture(getTouches, moveEventCount = MOVE_EVENT_COUNT) {
    expect(getView()).toBeOnTheScreen();
    sendTouches('onTouchesDown', getTouches(0));
    for (let index = 1; index <= moveEventCount; index++) {
      sendTouches('onTouchesMove', getTouches(index / moveEventCount));
      await act(() => jest.advanceTimersByTimeAsync(16));
    }
    return () => runAction(() => sendTouches('onTouchesUp', getTouches(1), 0));
  }

  async function performGesture(getTouches, moveEventCount?) {
    const release = await startGesture(getTouches, moveEventCount);
    await release();
  }

  function createDragTouches(start, end) {
    const viewport = getViewport();
    return (progress) => [toViewPoint(viewport, interpolatePoints(start, end, progress))];
  }

  // Points are in content units: millimetres, or the pixels of a photo.
  return {
    getViewport,
    tapAt: async (...points) => {
      for (const point of points) await performGesture(createDragTouches(point, point), 0);
    },
    startDrag: (start, end) => startGesture(createDragTouches(start, end)),
    dragBetween: (start, end) => performGesture(createDragTouches(start, end)),
    cancelTouches: () => runAction(() => sendTouches('onTouchesCancelled', [])),
    pinchBy: (scale) => performGesture((progress) => getFingerPair(0, scale ** progress)),
    twistBy: (angleDeg) => performGesture((progress) => getFingerPair(angleDeg * progress, 1)),
    runAccessibilityAction: (actionName) =>
      runAction(() => fireEvent(getView(), 'accessibilityAction', { nativeEvent: { actionName } })),
    listImageUris: () => [
      ...getView()
        .findAllByType(SvgImage)
        .map(({ props }) => props.href),
      ...getView()
        .findAllByType(Image)
        .map(({ props }) => props.source),
    ],
  };
}

export const workspaceCanvas = createCanvasDriver('Workspace');
export const reviewCanvas = createCanvasDriver('Piece');
export const scanCanvas = createCanvasDriver('Detected pieces');
export const photoCanvas = createCanvasDriver('Photo');
