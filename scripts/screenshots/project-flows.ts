import { dragFinger, getCenter, pinchFingers, twistFingers } from '@/e2e/support/touch';

import type { Flow } from './flow';

export const PROJECT_FLOWS: Record<string, Flow> = {
  workspace: async (app, saveScreenshot) => {
    await app.addSampleProjects(1);
    await app.tapButton('Linen shirt');
    await saveScreenshot('workspace');
    await app.tapButton('Export');
    await saveScreenshot('export-pdf');
    await app.tapChip('DXF');
    await saveScreenshot('export-dxf');
    await app.tapButton('Export');
    await app.getText('2 free exports left').waitFor();
    await saveScreenshot('export-recent');
    await app.tapButton('Close');
    await app.tapButton('Pieces');
    await app.tapButton('Options for Sleeve');
    await saveScreenshot('workspace-piece-list');
    await app.tapButton('Rename');
    await saveScreenshot('workspace-rename-piece');
    await app.tapButton('Save');
    await app.tapButton('Sleeve');
    const sleeve = await getCenter(app.getText('Sleeve'));
    await twistFingers(app.page, sleeve, 32);
    await saveScreenshot('workspace-selected');
    await pinchFingers(app.page, sleeve, 2.5);
    await saveScreenshot('workspace-zoomed');
    await app.tapButton('Export');
    await app.tapChip('SVG');
    await saveScreenshot('export-overlap');
    await app.exportFile('SVG');
    await app.exportFile('DXF');
    await app.tapButton('Export');
    await saveScreenshot('paywall-limit-reached');
  },

  review: async (app, saveScreenshot) => {
    await app.addSampleProjects(1);
    await app.tapButton('Linen shirt');
    await app.tapButton('Pieces');
    await app.tapButton('Front');
    await app.tapButton('Edit');
    await saveScreenshot('review-saved-piece');
    const { x, y } = await getCenter(app.getCanvas('Piece'));
    await app.tapButton('Marks');
    await app.tapChip('Label');
    await app.tapPoint({ x: x + 22, y: y - 14 });
    await app.fillField('Label text', 'Cut 2');
    await saveScreenshot('review-label');
    await app.tapButton('Add label');
    await app.tapPoint({ x: x + 22, y: y - 14 });
    await saveScreenshot('review-mark-selected');
    await app.tapButton('Measure');
    await app.tapPoint({ x: x - 10, y: y - 70 });
    await app.tapPoint({ x: x + 30, y: y + 20 });
    await saveScreenshot('review-measure');
    await dragFinger(app.page, { x: x + 30, y: y + 20 }, { x: 30, y: 0 }, () =>
      saveScreenshot('review-magnifier'),
    );
    await app.tapButton('More');
    await saveScreenshot('review-more');
    await app.tapButton('Unfold');
    await saveScreenshot('review-unfold');
    await app.tapButton('On seam line');
    await app.tapButton('More');
    await app.tapButton('Change seam allowance');
    await saveScreenshot('review-seam-allowance');
    await app.tapButton('Change allowance');
    await saveScreenshot('review-unfolded');
    await app.tapButton('Seam');
    await saveScreenshot('review-seam');
    await app.tapButton('More');
    await app.tapButton('Correct the size');
    await app.tapPoint({ x: x - 60, y });
    await app.tapPoint({ x: x + 60, y });
    await saveScreenshot('review-correct-size');
    await app.tapButton('Enter measurement');
    await app.fillField('Measured length', 'about ten');
    await app.tapButton('Resize piece');
    await saveScreenshot('review-length-error');
    await app.tapButton('Close');
    await app.tapButton('Change');
    await saveScreenshot('review-grid-size');
    await app.tapButton('Close');
    await app.tapButton('Back');
    await saveScreenshot('review-leave');
    await app.tapButton('Finish later');
    await saveScreenshot('workspace-unsaved-piece');
  },
};
