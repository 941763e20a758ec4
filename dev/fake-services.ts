import type { Services } from '@/services/services';

import { createFakeAr, type FakeAr } from './FakeAr';
import { createFakeBilling, type FakeBilling } from './FakeBilling';
import { createFakeContourService, type FakeContourService } from './fakes/fake-contour-service';
import {
  createFakeFilePicker,
  createFakePhotoPicker,
  type FakeFilePicker,
  type FakePhotoPicker,
} from './fakes/fake-pickers';
import { createFakeSharing, type FakeSharing } from './fakes/fake-sharing';
import {
  createFakeCameraPermission,
  createFakeConnectivity,
  createFakeHaptics,
  createFakeLinks,
  createFakeWakeLock,
  type FakeCameraPermission,
  type FakeConnectivity,
  type FakeHaptics,
  type FakeLinks,
  type FakeWakeLock,
} from './fakes/fake-system-services';
import { createNodePdfFonts } from './fakes/node-pdf-fonts';
import { createMemoryFileStore, type MemoryFileStore } from './storage/memory-file-store';
import {
  createMemoryKeyValueStorage,
  type MemoryKeyValueStorage,
} from './storage/memory-key-value-storage';

interface FakeServices extends Services {
  ar: FakeAr;
  billing: FakeBilling;
  cacheFiles: MemoryFileStore;
  cameraPermission: FakeCameraPermission;
  connectivity: FakeConnectivity;
  contours: FakeContourService;
  documentFiles: MemoryFileStore;
  filePicker: FakeFilePicker;
  haptics: FakeHaptics;
  keyValueStorage: MemoryKeyValueStorage;
  links: FakeLinks;
  photoPicker: FakePhotoPicker;
  sharing: FakeSharing;
  wakeLock: FakeWakeLock;
}

/** Returns in-memory services for tests. They need neither Skia nor a DOM. */
export function createFakeServices(): FakeServices {
  const cacheFiles = createMemoryFileStore();
  return {
    ar: createFakeAr(),
    billing: createFakeBilling(),
    cacheFiles,
    cameraPermission: createFakeCameraPermission(),
    connectivity: createFakeConnectivity(),
    contours: createFakeContourService(),
    documentFiles: createMemoryFileStore(),
    filePicker: createFakeFilePicker(),
    haptics: createFakeHaptics(),
    keyValueStorage: createMemoryKeyValueStorage(),
    links: createFakeLinks(),
    pdfFonts: createNodePdfFonts(),
    photoPicker: createFakePhotoPicker(),
    sharing: createFakeSharing(cacheFiles),
    wakeLock: createFakeWakeLock(),
  };
}
