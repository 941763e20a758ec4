import { MonaSans_600SemiBold } from '@expo-google-fonts/mona-sans/600SemiBold';
import { loadAsync as loadFont } from 'expo-font';
import { TextInput } from 'react-native';

import { addSampleProjects } from '@/dev/sample-projects';
import { PRINT_FONT_FAMILY } from '@/dev/table/draw-text';
import { SCENES } from '@/dev/table/scenes';
import { startApp } from '@/start-app';

import { openBrowserStorage } from './browser-storage';
import type { DevControls } from './dev-controls';
import { usePreviewOptions } from './preview-options';
import { createPreviewServices } from './preview-services';
import { PreviewShell } from './preview-shell';

export async function startPreview(): Promise<void> {
  // The bottom sheet's text input calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  await loadFont(PRINT_FONT_FAMILY, MonaSans_600SemiBold);
  const storage = await openBrowserStorage();
  const services = createPreviewServices(storage);

  window.oaktagDev = {
    setOptions: (options) => usePreviewOptions.setState(options),
    moveCamera: services.ar.moveCamera,
    aimAt: services.ar.aimAt,
    getScenePieces: () => SCENES[usePreviewOptions.getState().scene].pieces,
    addSampleProjects: async (projectCount) => {
      await addSampleProjects(services, projectCount);
      await storage.waitUntilPersisted();
    },
    eraseEverything: () => {
      usePreviewOptions.setState({ subscriptionExpiresAt: null });
      return storage.eraseDatabases();
    },
    overwriteRecord: async (keyPart, text) => {
      const key = (await storage.keyValueStorage.listKeys()).find((candidate) =>
        candidate.includes(keyPart),
      );
      if (key === undefined) throw new Error(`No stored key contains keyPart "${keyPart}"`);
      storage.keyValueStorage.setString(key, text);
    },
    waitUntilPersisted: storage.waitUntilPersisted,
  } satisfies DevControls;

  startApp(services, PreviewShell);
}
