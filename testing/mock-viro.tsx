import { File } from 'expo-file-system';
import { inverse, Matrix } from 'ml-matrix';
import { Component } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import { toRadians } from '@/lib/geometry/angle';

// Replaces @reactvision/react-viro. It projects with OpenGL matrices in single precision, as the
// renderer does, and shares no camera code with the app.

export const VIEW_SIZE = { width: 375, height: 812 };
export const SCREENSHOT_ENCODING_MS = 300;

/** On iOS this is the native scale of an iPhone mini, which differs from `PixelRatio`. */
export const PIXELS_PER_POINT = Platform.OS === 'ios' ? 2.88 : PixelRatio.get();

const SCREENSHOT_PATH = Platform.select({
  ios: '/private/var/mobile/Containers/Data/Application/1A2B/tmp/viro_media/NAME.png',
  android: '/storage/emulated/0/Android/data/app.oaktag.digitizer/files/Pictures/NAME.jpg',
});

/** Its principal point is off the centre of the view. The depth row is left out. */
const PROJECTION = new Matrix([
  [3.3, 0, 0.02, 0],
  [0, (3.3 * VIEW_SIZE.width) / VIEW_SIZE.height, -0.015, 0],
  [0, 0, -1, 0],
]);

/** The state and reason codes of `onTrackingUpdated`. */
export const TRACKING_CODES = {
  normal: [3, 1],
  limitedByMotion: [2, 2],
  lostByMotion: [1, 2],
  lostByFewFeatures: [1, 3],
};

export const isARSupportedOnDevice = jest.fn();

export const mockViro = {
  /** `tiltDeg` is measured from straight down, and `yawDeg` about the world's y axis. */
  camera: null,
  project: jest.fn(),
  takeScreenshot: jest.fn(),
  onNavigatorUnmount: jest.fn(),
};

function createRotation(firstAxis, secondAxis, angleDeg) {
  const [cosine, sine] = [Math.cos(toRadians(angleDeg)), Math.sin(toRadians(angleDeg))];
  return Matrix.eye(4)
    .set(firstAxis, firstAxis, cosine)
    .set(firstAxis, secondAxis, -sine)
    .set(secondAxis, firstAxis, sine)
    .set(secondAxis, secondAxis, cosine);
}

function getCameraToWorld({ position, yawDeg = 0, tiltDeg = 0, rollDeg = 0 }) {
  return createRotation(2, 0, yawDeg)
    .mmul(createRotation(1, 2, tiltDeg - 90))
    .mmul(createRotation(0, 1, rollDeg))
    .setColumn(3, [...position, 1]);
}

/** Returns the argument of `onCameraTransformUpdate`. */
export function getCameraTransform(camera) {
  const cameraToWorld = getCameraToWorld(camera);
  const getColumn = (index) => cameraToWorld.getColumn(index).slice(0, 3).map(Math.fround);
  return { position: getColumn(3), forward: getColumn(2).map((value) => -value), up: getColumn(1) };
}

export function projectToPixel(camera, worldPoint) {
  const [x, y, weight] = PROJECTION.mmul(inverse(getCameraToWorld(camera)))
    .mmul(Matrix.columnVector([...worldPoint.map(Math.fround), 1]))
    .to1DArray()
    .map(Math.fround);
  return {
    x: Math.fround(((1 + x / weight) / 2) * VIEW_SIZE.width * PIXELS_PER_POINT),
    y: Math.fround(((1 - y / weight) / 2) * VIEW_SIZE.height * PIXELS_PER_POINT),
  };
}

/** Returns a square plane anchor as the current platform reports it. */
export function createAnchor({ anchorId = 'table', position, sideM = 1, ...overrides }) {
  const half = sideM / 2;
  return {
    anchorId,
    type: 'plane',
    position,
    rotation: [0, 0, 0],
    scale: [1, 1, 1],
    width: sideM,
    height: sideM,
    vertices: [
      [-half, 0, -half],
      [half, 0, -half],
      [half, 0, half],
      [-half, 0, half],
    ],
    ...Platform.select({
      ios: { center: position, alignment: 'Horizontal', classification: 'Table' },
      android: { center: [0, 0, 0], alignment: 'HorizontalUpward', classification: 'Floor' },
    }),
    ...overrides,
  };
}

async function projectWithCurrentCamera(worldPoint) {
  const { x, y } = projectToPixel(mockViro.camera, worldPoint);
  return { screenPosition: [x, y] };
}

async function writeScreenshot(fileName) {
  const path = SCREENSHOT_PATH.replace('NAME', fileName);
  const header = new Uint8Array(24);
  if (Platform.OS === 'ios') {
    new DataView(header.buffer).setUint32(16, Math.round(VIEW_SIZE.width * PIXELS_PER_POINT));
  }
  await new Promise((resolve) => setTimeout(resolve, SCREENSHOT_ENCODING_MS));
  const file = new File(`file://${path}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(header);
  return { success: true, url: path, errorCode: -1 };
}

export function resetMockViro() {
  mockViro.project.mockReset().mockImplementation(projectWithCurrentCamera);
  mockViro.takeScreenshot.mockReset().mockImplementation(writeScreenshot);
  mockViro.onNavigatorUnmount.mockReset();
}

export class ViroARScene extends Component {
  render() {
    return <View testID="viro-scene" {...this.props} />;
  }
}

export class ViroARSceneNavigator extends Component {
  arSceneNavigator = { project: mockViro.project, takeScreenshot: mockViro.takeScreenshot };
  initialScene = this.props.initialScene;
  state = { remountCount: 0 };

  componentWillUnmount() {
    mockViro.onNavigatorUnmount();
  }

  render() {
    return (
      <View
        key={this.state.remountCount}
        testID="viro-navigator"
        onTabSwitch={() => this.setState({ remountCount: this.state.remountCount + 1 })}
        {...this.props}
      >
        <this.initialScene.scene />
      </View>
    );
  }
}
