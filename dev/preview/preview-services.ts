import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { Skia } from '@shopify/react-native-skia';
import type { Skia as SkiaApi } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { Asset } from 'expo-asset';

import { createFakeAr, type FakeAr } from '@/dev/FakeAr';
import { createFakeBilling } from '@/dev/FakeBilling';
import {
  createFakeCameraPermission,
  createFakeConnectivity,
  createFakeHaptics,
  createFakeWakeLock,
} from '@/dev/fakes/fake-system-services';
import type { Links } from '@/services/links';
import type { Services } from '@/services/services';
import { createSkiaContourService } from '@/services/skia-contour-service';

import { downloadFile, pickFile, pickPhoto } from './browser-files';
import type { BrowserStorage } from './browser-storage';
import { type PreviewOptions, usePreviewOptions } from './preview-options';
import { TABLE_FRAME_SOURCE, takeTablePhoto } from './table-camera';

const PREVIEW_LINKS: Links = {
  get supportUrl() {
    return usePreviewOptions.getState().hasSupportUrl ? `${location.origin}/support.txt` : null;
  },
  openInAppBrowser: (url) => {
    window.open(url);
    return Promise.resolve();
  },
  // Acts as a user who allows the camera in the system settings and comes back.
  openSystemSettings: () => {
    usePreviewOptions.setState({ permission: 'granted' });
    return Promise.resolve();
  },
};

async function loadFontBytes(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(NotoSans_400Regular).uri);
  return new Uint8Array(await response.arrayBuffer());
}

function recordPurchase(subscriptionExpiresAt: string): void {
  usePreviewOptions.setState(({ billingMode }) => ({
    subscriptionExpiresAt,
    billingMode: billingMode === 'expired' ? 'ok' : billingMode,
  }));
}

function configureAr(ar: FakeAr, options: PreviewOptions): void {
  ar.setSupported(options.arMode !== 'unsupported');
  ar.setSessionStarts(options.arMode !== 'never_starts');
  ar.setPlaneLocks(options.arMode !== 'no_plane');
  ar.setStillFails(options.arMode === 'no_still');
  ar.setDepthSensor(options.hasDepthSensor);
  ar.setTrackingState(options.trackingState);
  ar.setScaleError(options.scaleError);
  ar.setTremorMm(options.tremorMm);
}

/** Returns the browser's stand-ins, which follow the preview options from then on. */
export function createPreviewServices({
  keyValueStorage,
  documentFiles,
  cacheFiles,
}: BrowserStorage): Services & { ar: FakeAr } {
  const ar = createFakeAr(TABLE_FRAME_SOURCE);
  const billing = createFakeBilling(recordPurchase);
  const cameraPermission = createFakeCameraPermission();
  const connectivity = createFakeConnectivity();

  function applyOptions(options: PreviewOptions): void {
    configureAr(ar, options);
    billing.setMode(options.isOnline ? options.billingMode : 'offline');
    billing.setExpiresAt(options.subscriptionExpiresAt);
    cameraPermission.setStatus(options.permission);
    connectivity.setOnline(options.isOnline);
    keyValueStorage.setFull(options.storageMode === 'full');
    documentFiles.setFull(options.storageMode !== 'ok');
    cacheFiles.setFull(options.storageMode !== 'ok');
  }

  applyOptions(usePreviewOptions.getState());
  usePreviewOptions.subscribe((options, previous) => {
    applyOptions(options);
    // A permission changes outside the app, so AppState reports a return to the foreground.
    if (options.permission !== previous.permission) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  return {
    ar,
    billing,
    cacheFiles,
    cameraPermission,
    connectivity,
    // The package ships its declarations twice, and the enums of the two copies are incompatible.
    contours: createSkiaContourService(Skia as unknown as SkiaApi),
    documentFiles,
    filePicker: { pickFile },
    haptics: createFakeHaptics(),
    keyValueStorage,
    links: PREVIEW_LINKS,
    pdfFonts: { loadFontBytes },
    photoPicker: { pickPhoto, takePhoto: takeTablePhoto },
    sharing: { shareFile: downloadFile },
    wakeLock: createFakeWakeLock(),
  };
}
