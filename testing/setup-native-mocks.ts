import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// expo-router's testing library substitutes this mock, under which a bottom sheet never closes.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'SkiaCanvas',
  Group: 'SkiaGroup',
  Path: 'SkiaPath',
  Points: 'SkiaPoints',
}));

// The test renderer has no native view tags, and a bottom sheet needs one for its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
