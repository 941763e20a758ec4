import { getCenter, pinchFingers } from '@/e2e/support/touch';

import type { Flow } from './flow';

export const CAPTURE_FLOWS: Record<string, Flow> = {
  access: async (app, saveScreenshot) => {
    await app.createProject('Bodice block');
    await app.tapButton('Add Piece');
    await saveScreenshot('add-piece');
    await app.tapButton('Close');
    await app.setOptions({ arMode: 'unsupported' });
    await app.tapButton('Add Piece');
    await saveScreenshot('add-piece-no-ar');
    await app.tapButton('Close');
    await app.setOptions({ arMode: 'never_starts', permission: 'denied' });
    await app.tapButton('Add Piece');
    await saveScreenshot('add-piece-camera-denied');
    await app.tapButton('Open Settings');
    await app.tapButton('Auto-detect');
    await app.tapButton('Close guide');
    await app.getButton('Try again').waitFor();
    await saveScreenshot('setup-ar-failed');
    await app.tapButton('Try again');
    await app.setOptions({ arMode: 'no_plane' });
    await saveScreenshot('setup-searching');
  },

  'auto-detect': async (app, saveScreenshot) => {
    await app.setOptions({ hasDepthSensor: false });
    await app.createProject('Linen shirt');
    await app.openCamera('Auto-detect');
    await app.getText('Accuracy may be lower').waitFor();
    await saveScreenshot('setup-depth-notice');
    await app.tapButton('Got it');
    await app.getText(/found · hold still/).waitFor();
    await saveScreenshot('auto-detect');
    await app.tapButton('Capture');
    await saveScreenshot('auto-detect-capturing');
    await app.getCanvas('Detected pieces').waitFor();
    await app.page.getByRole('checkbox', { name: 'Piece 2' }).tap();
    await saveScreenshot('scan-result');
    await app.tapButton(/^Accept/);
    await app.getButton('Save').waitFor();
    await saveScreenshot('review');
    const center = await getCenter(app.getCanvas('Piece'));
    await pinchFingers(app.page, { x: center.x + 20, y: center.y - 40 }, 2);
    await saveScreenshot('review-zoomed');
    await app.tapButton('More');
    await app.tapButton('Unfold');
    await app.tapButton('Unfold');
    await saveScreenshot('review-unfolded-photo');
    while (await app.getButton('Save').isVisible()) {
      await app.tapButton('Save');
    }
    await saveScreenshot('workspace-images');
  },

  'auto-detect-problems': async (app, saveScreenshot) => {
    await app.setOptions({ scene: 'empty' });
    await app.createProject('Linen shirt');
    await app.openCamera('Auto-detect');
    await app.getText(/Piece not found/).waitFor();
    await saveScreenshot('auto-detect-not-found');
    await app.setOptions({ scene: 'cut_off' });
    await app.getText(/cut off/).waitFor();
    await saveScreenshot('auto-detect-cut-off');
    await app.tapButton('Cancel');
    await app.setOptions({ scene: 'inch_mat', scaleError: 0.06 });
    await app.tapButton('Add Piece');
    await app.tapButton('Auto-detect');
    await app.captureDetectedPieces();
    await saveScreenshot('scan-result-confirm-grid');
    await app.tapButton('Set size');
    await app.tapChip('½ in');
    await app.setOptions({ storageMode: 'files_full' });
    await app.tapButton(/^Accept/);
    await app.getText('Not enough storage').waitFor();
    await saveScreenshot('review-storage-full');
  },

  trace: async (app, saveScreenshot) => {
    await app.setOptions({ scene: 'dark_table' });
    await app.createProject('Bodice block');
    await app.openCamera('Trace manually');
    await app.getButton('Add point').waitFor();
    await saveScreenshot('trace-start');
    const [{ outline }] = await app.page.evaluate(() => window.oaktagDev.getScenePieces());
    await app.tracePoints(outline.slice(0, 6));
    await app.aimAt(outline[6]);
    await saveScreenshot('trace');
    await app.setOptions({ trackingState: 'excessive_motion' });
    await saveScreenshot('trace-tracking-lost');
    await app.setOptions({ trackingState: 'normal' });
    await app.tapChip('Mark');
    await app.tracePoints([outline[5]]);
    await saveScreenshot('trace-marks');
    await app.tapButton('Cancel');
    await saveScreenshot('trace-discard');
    await app.tapButton('Keep tracing');
    await app.tapChip('Outline');
    await app.tracePoints([{ x: outline[0].x, y: outline[0].y - 90 }]);
    await app.tapButton('Close Shape');
    await saveScreenshot('trace-crossing');
    await app.tapButton('Finish');
    await saveScreenshot('review-crossing');
  },

  photo: async (app, saveScreenshot) => {
    await app.createProject('Linen shirt');
    await app.tapButton('Add Piece');
    await app.tapButton('Use a photo');
    await saveScreenshot('photo-source');
    await app.tapButton('Take a photo');
    await app.tapChip('1 cm');
    await saveScreenshot('photo-mat');
    await app.tapButton('Back');
    await app.setOptions({ scene: 'a4_sheet' });
    await app.tapButton('Take a photo');
    await app.tapChip('Other');
    await saveScreenshot('photo-rectangle-size');
    await app.tapButton('Close');
    await app.tapChip('A4');
    await saveScreenshot('photo-sheet');
    await app.tapButton('Find pieces');
    await app.getCanvas('Detected pieces').waitFor();
    await saveScreenshot('photo-result');
    await app.tapButton('Trace by hand');
    await app.getButton('Close Shape').waitFor();
    await app.waitUntilSettled();
    await app.tapButton('Zoom in');
    const { x, y } = await getCenter(app.getCanvas('Piece'));
    await app.tapPoint({ x: x - 70, y: y - 20 });
    await app.tapPoint({ x, y: y - 10 });
    await app.tapPoint({ x: x - 5, y: y + 70 });
    await saveScreenshot('photo-trace');
  },
};
