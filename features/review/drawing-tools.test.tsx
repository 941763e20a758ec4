import { screen } from '@testing-library/react-native';

import { matchPoint, parsePath } from '@/testing/outlines';
import { createLine, createMark, createRectangle } from '@/testing/pieces';
import { reviewCanvas } from '@/testing/screens/canvas';
import { enterText, getButton, pressButton, selectRadio } from '@/testing/screens/controls';
import { readDraft } from '@/testing/screens/project';
import { openReview } from '@/testing/screens/review';

const CENTER = { x: 0, y: 0 };
const TOP_RIGHT = { x: 100, y: -150 };
const MARK_DISTANCE_MESSAGE = 'Marks must be inside the outline or within 20 mm of it';

async function openTool(label, overrides = {}) {
  const fixture = await openReview(overrides);
  await pressButton(label);
  return fixture;
}

describe('Points', () => {
  test('a drag moves a point under the magnifier', async () => {
    const fixture = await openTool('Points');

    const release = await reviewCanvas.startDrag(TOP_RIGHT, { x: 120, y: -160 });
    expect(screen.getByTestId('magnifier')).toBeOnTheScreen();
    await release();

    expect(readDraft(fixture).outline[1]).toEqual(matchPoint(120, -160));
  });

  test('a tap beside an edge adds a point on the edge', async () => {
    const fixture = await openTool('Points');

    await reviewCanvas.tapAt({ x: 103, y: 20 });

    expect(readDraft(fixture).outline[2]).toMatchObject(matchPoint(100, 20));
  });

  test('a selected point can be deleted', async () => {
    const fixture = await openTool('Points');

    await reviewCanvas.tapAt(TOP_RIGHT);
    await pressButton('Delete point');

    expect(readDraft(fixture).outline).toEqual(parsePath('-100,-150 100,150 -100,150'));
  });

  test('the last three points cannot be deleted', async () => {
    await openTool('Points', { outline: parsePath('-100,-150 100,-150 0,150') });

    await reviewCanvas.tapAt(TOP_RIGHT);
    await pressButton('Delete point');

    expect(screen.getByText('An outline needs at least 3 points')).toBeOnTheScreen();
  });

  test('a corner can become a curve point', async () => {
    const fixture = await openTool('Points');

    await reviewCanvas.tapAt(TOP_RIGHT);
    await selectRadio('Curve');

    expect(readDraft(fixture).outline[1].isCurve).toBe(true);
  });

  test('a screen reader can select and move a point', async () => {
    await openTool('Points');

    await reviewCanvas.runAccessibilityAction('Select next point');
    await reviewCanvas.runAccessibilityAction('Move left');

    expect(screen.getByLabelText('Width 20.1 cm')).toBeOnTheScreen();
  });

  test('a drag across the outline blocks Save until it is undone', async () => {
    await openTool('Points');
    await reviewCanvas.dragBetween(TOP_RIGHT, { x: -150, y: 0 });
    expect(screen.getByText('Outline crosses itself')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();

    await pressButton('Undo');

    expect(getButton('Save')).toBeEnabled();
  });

  test('Undo keeps a name that was typed after the edit', async () => {
    const fixture = await openTool('Points');
    await reviewCanvas.dragBetween(TOP_RIGHT, { x: 120, y: -160 });
    await enterText('Name', 'Sleeve');

    await pressButton('Undo');

    expect(readDraft(fixture)).toMatchObject({
      name: 'Sleeve',
      outline: createRectangle(200, 300),
    });
  });
});

describe('Seam', () => {
  test.each([
    ['Seam line', 'seam'],
    ['Mark line', 'mark_line'],
  ])('taps draw a %s', async (label, kind) => {
    const fixture = await openTool('Seam');
    await selectRadio(label);

    await reviewCanvas.tapAt(...parsePath('-50,-50 50,-50 50,50'));
    await pressButton('Done');

    const points = [matchPoint(-50, -50), matchPoint(50, -50), matchPoint(50, 50)];
    expect(readDraft(fixture).lines).toMatchObject([{ kind, points, closed: false }]);
  });

  test('a tap on the first point closes the line', async () => {
    const fixture = await openTool('Seam');

    await reviewCanvas.tapAt(...parsePath('-50,-50 50,-50 50,50 -49,-50'));

    expect(readDraft(fixture).lines).toMatchObject([{ points: { length: 3 }, closed: true }]);
  });

  test('a line continues after its last point is undone', async () => {
    const fixture = await openTool('Seam');
    await reviewCanvas.tapAt(...parsePath('-50,-50 50,-50 80,0'));

    await pressButton('Undo');
    await reviewCanvas.tapAt({ x: 50, y: 50 });

    const points = [matchPoint(-50, -50), matchPoint(50, -50), matchPoint(50, 50)];
    expect(readDraft(fixture).lines).toMatchObject([{ points }]);
  });

  test('a single tap stores no line', async () => {
    const fixture = await openTool('Seam');

    await reviewCanvas.tapAt(CENTER);

    expect(readDraft(fixture).lines).toEqual([]);
    expect(getButton('Save')).toBeEnabled();
  });

  test('a selected line moves as a whole', async () => {
    const fixture = await openTool('Seam', { lines: [createLine()] });

    await reviewCanvas.tapAt(CENTER);
    await reviewCanvas.dragBetween(CENTER, { x: 30, y: 0 });

    expect(readDraft(fixture).lines[0].points).toEqual([matchPoint(30, -50), matchPoint(30, 50)]);
  });

  test('a selected line can be deleted', async () => {
    const fixture = await openTool('Seam', { lines: [createLine()] });

    await reviewCanvas.tapAt(CENTER);
    await pressButton('Delete line');

    expect(readDraft(fixture).lines).toEqual([]);
  });
});

describe('Marks', () => {
  test('a notch lands on the edge and points into the piece', async () => {
    const fixture = await openTool('Marks');

    await reviewCanvas.tapAt({ x: 105, y: 40 });

    expect(readDraft(fixture).marks).toMatchObject([
      {
        kind: 'notch',
        x: expect.closeTo(100),
        y: expect.closeTo(40),
        angleDeg: expect.closeTo(180),
      },
    ]);
  });

  test('a drill hole is accepted 19 mm outside the outline', async () => {
    const fixture = await openTool('Marks');
    await selectRadio('Drill hole');

    await reviewCanvas.tapAt({ x: 119, y: 0 });

    expect(readDraft(fixture).marks).toMatchObject([{ kind: 'drill', x: expect.closeTo(119) }]);
  });

  test.each(['Notch', 'Drill hole', 'Label'])(
    'a %s is refused 21 mm outside the outline',
    async (label) => {
      const fixture = await openTool('Marks');
      await selectRadio(label);

      await reviewCanvas.tapAt({ x: 121, y: 0 });

      expect(screen.getByText(MARK_DISTANCE_MESSAGE)).toBeOnTheScreen();
      expect(readDraft(fixture).marks).toEqual([]);
    },
  );

  test.each([
    [60, 60],
    [130, 0],
  ])('a drill hole dragged to x = %i mm ends at x = %i mm', async (x, expectedX) => {
    const fixture = await openTool('Marks', { marks: [createMark()] });

    await reviewCanvas.dragBetween(CENTER, { x, y: 0 });

    expect(readDraft(fixture).marks[0].x).toBeCloseTo(expectedX);
  });

  test('an outline edit that leaves a mark over 20 mm outside blocks Save', async () => {
    await openTool('Points', { marks: [createMark({ x: 80, y: -120 })] });

    await reviewCanvas.dragBetween(TOP_RIGHT, { x: 0, y: -100 });

    expect(screen.getByText(MARK_DISTANCE_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('a label takes typed text', async () => {
    const fixture = await openTool('Marks');
    await selectRadio('Label');

    await reviewCanvas.tapAt(CENTER);
    await enterText('Label text', 'Cut 2');
    await pressButton('Add label');

    expect(readDraft(fixture).marks).toMatchObject([{ kind: 'label', text: 'Cut 2' }]);
  });

  test('the text of a label can be edited', async () => {
    const fixture = await openTool('Marks', {
      marks: [createMark({ kind: 'label', text: 'Cut 2' })],
    });

    await reviewCanvas.tapAt(CENTER);
    await pressButton('Edit text');
    await enterText('Label text', 'Cut 4');
    await pressButton('Save label');

    expect(readDraft(fixture).marks).toMatchObject([{ text: 'Cut 4' }]);
  });

  test('a selected mark can be deleted', async () => {
    const fixture = await openTool('Marks', { marks: [createMark()] });

    await reviewCanvas.tapAt(CENTER);
    await pressButton('Delete mark');

    expect(readDraft(fixture).marks).toEqual([]);
  });

  test('two taps replace the grainline', async () => {
    const fixture = await openTool('Marks', { lines: [createLine({ kind: 'grainline' })] });
    await selectRadio('Grainline');

    await reviewCanvas.tapAt(...parsePath('60,-100 60,100'));

    expect(readDraft(fixture).lines).toMatchObject([
      { kind: 'grainline', points: [matchPoint(60, -100), matchPoint(60, 100)] },
    ]);
  });
});
