// Expo's runtime provides the dynamic import below.
import 'expo';
import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import './preview/preview.css';

// Skia's modules read CanvasKit when they are evaluated, so the app is imported afterwards.
void LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` })
  .then(() => import('./preview/start-preview'))
  .then(({ startPreview }) => startPreview());
