import type { FrameSource } from '@/dev/FakeAr';
import { addHandDrift } from '@/dev/camera/hand-motion';
import { type PhotoOptions, renderPhoto, STILL_SIZE_PX } from '@/dev/camera/render-photo';
import { SCENES } from '@/dev/table/scenes';
import { waitMs } from '@/lib/async';
import type { PickedPhoto } from '@/services/photo-picker';

import { createBrowserContext } from './browser-canvas';
import { usePreviewOptions } from './preview-options';
import { getSceneTexture } from './scene-texture';
import { TableView } from './table-view';

const PLANE_SEARCH_MS = 1400;
const FRAME_LATENCY_MS = 90;
const CAMERA_SWITCH_MS = 500;

function photographTable(options: PhotoOptions): Uint8Array {
  const texture = getSceneTexture(usePreviewOptions.getState().scene);
  return renderPhoto(texture, options, createBrowserContext);
}

export const TABLE_FRAME_SOURCE: FrameSource = {
  View: TableView,
  planeSearchMs: PLANE_SEARCH_MS,
  renderFrame: async (placement, sizePx) => {
    await waitMs(FRAME_LATENCY_MS);
    return photographTable({ placement, sizePx });
  },
  renderStill: async (placement) => {
    await waitMs(CAMERA_SWITCH_MS);
    return photographTable({
      placement: addHandDrift(placement),
      sizePx: STILL_SIZE_PX,
      quarterTurnCount: 3,
    });
  },
};

export function takeTablePhoto(): Promise<PickedPhoto> {
  const placement = SCENES[usePreviewOptions.getState().scene].camera;
  const jpegBytes = photographTable({ placement, sizePx: STILL_SIZE_PX });
  return Promise.resolve({
    widthPx: STILL_SIZE_PX.width,
    heightPx: STILL_SIZE_PX.height,
    readAsJpeg: () => Promise.resolve(jpegBytes),
  });
}
