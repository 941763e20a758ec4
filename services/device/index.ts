import { Skia } from '@shopify/react-native-skia';
import type { Skia as SkiaApi } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { Directory, Paths } from 'expo-file-system';

import type { Services } from '@/services/services';
import { createSkiaContourService } from '@/services/skia-contour-service';

import { createArSession } from './ar/ar-session';
import { billing } from './billing';
import { cameraPermission } from './camera-permission';
import { connectivity } from './connectivity';
import { filePicker } from './file-picker';
import { createFileStore } from './file-store';
import { haptics } from './haptics';
import { createKeyValueStorage } from './key-value-storage';
import { links } from './links';
import { pdfFonts } from './pdf-fonts';
import { createPhotoPicker } from './photo-picker';
import { sharing } from './sharing';
import { wakeLock } from './wake-lock';

/** Keeps libraries' files, such as the MMKV database on Android, out of reach of file cleanup. */
const FILE_STORE_DIRECTORY = 'oaktag';

export function createDeviceServices(): Services {
  return {
    ar: createArSession(),
    billing,
    cacheFiles: createFileStore(new Directory(Paths.cache, FILE_STORE_DIRECTORY)),
    cameraPermission,
    connectivity,
    // The package ships its declarations twice, and the enums of the two copies are incompatible.
    contours: createSkiaContourService(Skia as unknown as SkiaApi),
    documentFiles: createFileStore(new Directory(Paths.document, FILE_STORE_DIRECTORY)),
    filePicker,
    haptics,
    keyValueStorage: createKeyValueStorage(),
    links,
    pdfFonts,
    photoPicker: createPhotoPicker(),
    sharing,
    wakeLock,
  };
}
