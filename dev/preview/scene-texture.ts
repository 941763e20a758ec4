import { type SceneName, SCENES } from '@/dev/table/scenes';
import { createTableTexture, type TableTexture } from '@/dev/table/table-texture';

import { createBrowserContext } from './browser-canvas';

/** The texture must stay below Safari's limit of 16.7 million pixels per canvas. */
const TEXTURE_HEIGHT_PX = 4600;

let latest: { sceneName: SceneName; texture: TableTexture } | undefined;

/** Keeps only the latest texture, which takes over 100 MB. */
export function getSceneTexture(sceneName: SceneName): TableTexture {
  if (latest?.sceneName !== sceneName) {
    const texture = createTableTexture(SCENES[sceneName], TEXTURE_HEIGHT_PX, createBrowserContext);
    latest = { sceneName, texture };
  }
  return latest.texture;
}
