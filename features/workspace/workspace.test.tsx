import { screen } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { findOverlappingPieces } from '@/lib/exporters/find-overlapping-pieces';
import { toViewPoint } from '@/lib/viewport/viewport';
import { getPieceKeyPrefix } from '@/store/persistence/locations';
import { createMark } from '@/testing/pieces';
import { onCommit } from '@/testing/screens/app';
import { workspaceCanvas } from '@/testing/screens/canvas';
import { advanceTime, VIEW_SIZE } from '@/testing/screens/clock';
import { getButton, pressButton } from '@/testing/screens/controls';
import { createProjectFixture, openWorkspace, writeSettings } from '@/testing/screens/project';
import { reopenProject } from '@/testing/storage';

import { ROTATE_HANDLE_OFFSET } from './piece-gesture';

const FRONT_CENTER = { x: 0, y: 0 };
const EMPTY_POINT = { x: 200, y: 0 };

let fixture;

beforeAll(() => setUpTests());

beforeEach(() => {
  fixture = createProjectFixture(
    { name: 'Front', marks: [createMark({ x: 50 })] },
    { name: 'Sleeve' },
  );
});

function readPieces() {
  return reopenProject(fixture).pieces;
}

async function selectFront() {
  await openWorkspace(fixture);
  await workspaceCanvas.tapAt(FRONT_CENTER);
}

test('a tap selects a piece, and a tap beside it deselects it', async () => {
  await selectFront();
  expect(getButton('Edit')).toBeOnTheScreen();

  await workspaceCanvas.tapAt(EMPTY_POINT);

  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

test('an unreadable piece is reported, and the others still open', async () => {
  const { keyValueStorage } = fixture.services;
  const keys = await keyValueStorage.listKeys();
  keyValueStorage.setString(
    keys.find((key) => key.startsWith(getPieceKeyPrefix(fixture.projectId))),
    '{"trunc',
  );

  await openWorkspace(fixture);

  expect(screen.getByText(/^1 piece couldn’t be read/)).toBeOnTheScreen();
  expect(screen.getByText('1 piece · 20.0 × 30.0 cm')).toBeOnTheScreen();
});

describe('moving', () => {
  test('a drag writes once, at its end', async () => {
    await openWorkspace(fixture);
    const setString = jest.spyOn(fixture.services.keyValueStorage, 'setString');

    const release = await workspaceCanvas.startDrag({ x: 30, y: 40 }, { x: 80, y: 240 });
    expect(setString).not.toHaveBeenCalled();
    await release();

    expect(setString).toHaveBeenCalledTimes(1);
    expect(readPieces()[0]).toMatchObject({ posX: expect.closeTo(50), posY: expect.closeTo(200) });
  });

  test('a drag causes no React render per frame', async () => {
    await selectFront();
    onCommit.mockClear();

    await workspaceCanvas.startDrag(FRONT_CENTER, { x: 50, y: 200 });

    // The first frame selects the piece.
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(1);
  });

  test.each([
    ['a second finger', () => workspaceCanvas.pinchBy(2)],
    ['the system', () => workspaceCanvas.cancelTouches()],
  ])('a drag that %s interrupts moves nothing', async (_description, interruptDrag) => {
    await openWorkspace(fixture);
    await workspaceCanvas.startDrag(FRONT_CENTER, { x: 50, y: 200 });

    await interruptDrag();

    expect(readPieces()[0]).toMatchObject({ posX: 0, posY: 0 });
  });

  test('a move that cannot be stored is reported and leaves the layout unchanged', async () => {
    await selectFront();
    fixture.services.keyValueStorage.setFull(true);

    await workspaceCanvas.dragBetween(FRONT_CENTER, { x: 50, y: 200 });

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(screen.getByText('2 pieces · 60.0 × 30.0 cm')).toBeOnTheScreen();
  });

  test('a screen reader action moves the selected piece by 10 mm', async () => {
    await selectFront();

    await workspaceCanvas.runAccessibilityAction('Move down');

    expect(readPieces()[0]).toMatchObject({ posX: 0, posY: 10 });
  });

  test('Undo reverts a move, and Redo repeats it', async () => {
    await openWorkspace(fixture);
    expect(getButton('Undo')).toBeDisabled();
    await workspaceCanvas.dragBetween(FRONT_CENTER, { x: 0, y: 200 });

    await pressButton('Undo');
    expect(readPieces()[0].posY).toBe(0);
    await pressButton('Redo');

    expect(readPieces()[0].posY).toBeCloseTo(200);
  });
});

describe('rotating', () => {
  test.each([
    [15, 38, 45],
    [5, 38, 40],
    [0, 38, 38],
    [15, -38, 315],
  ])(
    'with a snap angle of %i°, a twist of %i° gives %i°',
    async (snapDeg, twistDeg, expectedDeg) => {
      writeSettings(fixture.services, { snapDeg });
      await selectFront();

      await workspaceCanvas.twistBy(twistDeg);

      expect(readPieces()[0].rotationDeg).toBeCloseTo(expectedDeg);
      expect(screen.getByTestId('angle-readout')).toHaveAnimatedProps({ text: `${expectedDeg}°` });
    },
  );

  test('the handle turns the piece about its centroid, with snapping', async () => {
    await selectFront();
    const handlePoint = {
      x: 0,
      y: -150 - ROTATE_HANDLE_OFFSET / workspaceCanvas.getViewport().scale,
    };

    await workspaceCanvas.dragBetween(handlePoint, { x: 200, y: -10 });

    expect(readPieces()[0]).toMatchObject({ posX: 0, posY: 0, rotationDeg: 90 });
  });

  test('Rotate 90° turns the piece clockwise', async () => {
    await selectFront();

    await pressButton('Rotate 90°');

    expect(readPieces()[0].rotationDeg).toBe(90);
  });
});

describe('the viewport', () => {
  test('a drag beside the pieces pans and moves none of them', async () => {
    await openWorkspace(fixture);
    const { y, scale } = workspaceCanvas.getViewport();

    await workspaceCanvas.dragBetween(EMPTY_POINT, { x: 200, y: 100 });

    expect(workspaceCanvas.getViewport().y).toBeCloseTo(y + 100 * scale);
    expect(getButton('Undo')).toBeDisabled();
  });

  test('a pinch zooms and leaves the selected piece unchanged', async () => {
    await selectFront();
    const { scale } = workspaceCanvas.getViewport();

    await workspaceCanvas.pinchBy(2);

    expect(workspaceCanvas.getViewport().scale).toBeCloseTo(2 * scale);
    expect(getButton('Undo')).toBeDisabled();
  });

  test('Zoom to fit restores the initial viewport', async () => {
    await openWorkspace(fixture);
    const expected = { ...workspaceCanvas.getViewport() };
    await workspaceCanvas.pinchBy(3);

    await pressButton('Zoom to fit');
    await advanceTime(500);

    expect(workspaceCanvas.getViewport()).toEqual(expected);
  });
});

describe('the selection bar', () => {
  test('Flip mirrors the piece with its marks', async () => {
    await selectFront();

    await pressButton('Flip');

    expect(readPieces()[0].marks).toMatchObject([{ x: expect.closeTo(-50) }]);
  });

  test('Duplicate puts a copy at a free position and brings it into view', async () => {
    await selectFront();

    await pressButton('Duplicate');
    await advanceTime(500);

    const { name, posX, posY } = readPieces()[2];
    const viewPoint = toViewPoint(workspaceCanvas.getViewport(), { x: posX, y: posY });
    expect(name).toBe('Front copy');
    expect(findOverlappingPieces(readPieces())).toEqual([]);
    expect(viewPoint.x).toBeLessThan(VIEW_SIZE.width);
    expect(viewPoint.y).toBeLessThan(VIEW_SIZE.height);
  });

  test('Delete can be undone', async () => {
    await selectFront();

    await pressButton('Delete');
    expect(readPieces()).toMatchObject([{ name: 'Sleeve' }]);
    await pressButton('Undo');

    expect(readPieces()).toMatchObject([{ name: 'Front' }, { name: 'Sleeve' }]);
  });
});
