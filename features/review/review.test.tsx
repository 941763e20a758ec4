import { screen } from '@testing-library/react-native';

import { findOverlappingPieces } from '@/lib/exporters/find-overlapping-pieces';
import { createDraftFromPiece } from '@/lib/piece/draft';
import { getWorldBounds } from '@/lib/piece/placement';
import { createDraftPiece, createMark } from '@/testing/pieces';
import { restartApp } from '@/testing/screens/app';
import { reviewCanvas, workspaceCanvas } from '@/testing/screens/canvas';
import {
  enterText,
  getButton,
  getCheckbox,
  pressAndroidBack,
  pressButton,
  queryHeading,
  selectRadio,
  testOnAndroid,
  toggleCheckbox,
  waitForSheetAnimation,
} from '@/testing/screens/controls';
import { createProjectFixture, openProjectRoute, openWorkspace } from '@/testing/screens/project';
import { openReview } from '@/testing/screens/review';
import { putDraftWithImage, reopenProject } from '@/testing/storage';

const TOP_RIGHT = { x: 100, y: -150 };

describe('saving', () => {
  test('stores the named piece at a free position, and removes the draft', async () => {
    const fixture = createProjectFixture({ name: 'Front' });
    fixture.getState().putDraft(createDraftPiece());
    await openProjectRoute(fixture, 'review');

    await enterText('Name', ' Sleeve ');
    await pressButton('Save');

    const { pieces, drafts } = reopenProject(fixture);
    expect(pieces).toMatchObject([{ name: 'Front' }, { name: 'Sleeve' }]);
    expect(findOverlappingPieces(pieces)).toEqual([]);
    expect(drafts).toEqual([]);
  });

  test('needs a name', async () => {
    await openReview({ name: 'Front' });

    await enterText('Name', '');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
    expect(getButton('Save')).toBeDisabled();
  });

  test('a failed save stays in Review and can be repeated', async () => {
    const fixture = await openReview({ name: 'Front' });
    fixture.services.keyValueStorage.setFull(true);
    await enterText('Name', 'Sleeve');
    await pressButton('Save');
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    fixture.services.keyValueStorage.setFull(false);

    await pressButton('Save');

    expect(reopenProject(fixture).pieces).toMatchObject([{ name: 'Sleeve' }]);
  });

  test('with Keep image off, the image file is deleted when the project closes', async () => {
    const fixture = createProjectFixture();
    const { image } = await putDraftWithImage(fixture.getState, 'Front');
    await openProjectRoute(fixture, 'review');

    await toggleCheckbox('Keep image');
    await pressButton('Save');
    await pressButton('Back');

    expect(reopenProject(fixture).pieces).toMatchObject([{ image: null }]);
    expect(fixture.services.documentFiles.getFileSize(image.path)).toBeNull();
  });

  test('Keep image is disabled for a piece without an image', async () => {
    await openReview({ image: null });

    expect(getCheckbox('Keep image')).toBeDisabled();
  });
});

describe('an unsaved piece', () => {
  test('survives a kill with its edits', async () => {
    const fixture = await openReview({ name: 'Front' });
    await enterText('Name', 'Sleeve');
    await reviewCanvas.dragBetween(TOP_RIGHT, { x: 130, y: -150 });

    await restartApp(fixture.services);
    await pressButton('Bodice');
    await pressButton('Review');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sleeve');
    expect(screen.getByLabelText('Width 23.0 cm')).toBeOnTheScreen();
  });

  test.each([
    ['Finish later', 1],
    ['Discard this piece', 0],
  ])('Back and then %s leaves %i drafts', async (label, expectedCount) => {
    const fixture = await openReview({ name: 'Front' });

    await pressButton('Back');
    await pressButton(label);

    expect(getButton('Add Piece')).toBeOnTheScreen();
    expect(reopenProject(fixture).drafts).toHaveLength(expectedCount);
  });

  testOnAndroid('Back closes an open sheet first, and then asks before leaving', async () => {
    await openReview({ name: 'Front' });
    await pressButton('More');
    await waitForSheetAnimation();

    await pressAndroidBack();
    await waitForSheetAnimation();
    expect(queryHeading('Review')).toBeOnTheScreen();
    await pressAndroidBack();

    expect(queryHeading('Leave without saving?')).toBeOnTheScreen();
  });

  test('keeps its edits while another piece of the strip is shown', async () => {
    await openReview({ name: 'Front' }, { name: 'Sleeve' });
    await reviewCanvas.dragBetween(TOP_RIGHT, { x: 130, y: -150 });

    await selectRadio('Sleeve');
    expect(screen.getByLabelText('Width 20.0 cm')).toBeOnTheScreen();
    await selectRadio('Front');

    expect(screen.getByLabelText('Width 23.0 cm')).toBeOnTheScreen();
  });

  test('stays on screen while its latest edit cannot be stored', async () => {
    const { services } = await openReview({ name: 'Front' }, { name: 'Sleeve' });
    services.keyValueStorage.setFull(true);
    await reviewCanvas.dragBetween(TOP_RIGHT, { x: 130, y: -150 });

    await selectRadio('Sleeve');

    expect(screen.getByLabelText('Width 23.0 cm')).toBeOnTheScreen();
  });
});

describe('a saved piece', () => {
  let fixture;

  beforeEach(() => {
    fixture = createProjectFixture({ name: 'Front', marks: [createMark({ x: 50 })] });
  });

  async function selectPiece() {
    await openWorkspace(fixture);
    await workspaceCanvas.tapAt({ x: 0, y: 0 });
  }

  function storeUnfinishedEdit() {
    const { pieces, putDraft } = fixture.getState();
    putDraft(createDraftFromPiece(pieces[0]));
  }

  test('is replaced by its edit, and its other points keep their world positions', async () => {
    await selectPiece();
    await pressButton('Edit');

    await reviewCanvas.dragBetween(TOP_RIGHT, { x: 160, y: -150 });
    await pressButton('Save');

    expect(reopenProject(fixture).pieces.map(getWorldBounds)).toMatchObject([
      { minX: expect.closeTo(-100), maxX: expect.closeTo(160) },
    ]);
  });

  test('closes without a question when it is unchanged', async () => {
    await selectPiece();
    await pressButton('Edit');

    await pressButton('Back');

    expect(getButton('Add Piece')).toBeOnTheScreen();
  });

  test('is unchanged after Discard changes', async () => {
    const { pieces } = reopenProject(fixture);
    await selectPiece();
    await pressButton('Edit');
    await reviewCanvas.dragBetween(TOP_RIGHT, { x: 160, y: -150 });

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(reopenProject(fixture)).toMatchObject({ pieces, drafts: [] });
  });

  // Saving the unfinished edit would silently revert the flip or the name.
  test('cannot be flipped on the Workspace while it has an unfinished edit', async () => {
    storeUnfinishedEdit();
    await selectPiece();

    await pressButton('Flip');

    expect(screen.getByText(/^This piece has unsaved changes/)).toBeOnTheScreen();
    expect(reopenProject(fixture).pieces[0].marks[0].x).toBeCloseTo(50);
  });

  test('cannot be renamed in the Piece List while it has an unfinished edit', async () => {
    storeUnfinishedEdit();
    await openWorkspace(fixture);
    await pressButton('Pieces');
    await pressButton('Options for Front');

    await pressButton('Rename');
    await enterText('Piece name', 'Left front');
    await pressButton('Save');

    expect(screen.getByText(/^This piece has unsaved changes/)).toBeOnTheScreen();
    expect(reopenProject(fixture).pieces[0].name).toBe('Front');
  });
});

test('a link to an unknown piece shows that there is nothing to review', async () => {
  await openProjectRoute(createProjectFixture(), 'review?pieceId=unknown');

  expect(queryHeading('Nothing to review')).toBeOnTheScreen();
});
