import type { Skia } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/full';

let skia: Promise<Skia> | undefined;

/** Returns React Native Skia's API over CanvasKit, for scripts and tests. */
export function loadNodeSkia(): Promise<Skia> {
  skia ??= initializeCanvasKit().then(JsiSkApi);
  return skia;
}
