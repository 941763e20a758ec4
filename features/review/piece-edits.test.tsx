import { screen } from '@testing-library/react-native';

import { measureOutline } from '@/lib/piece/measure';
import { parsePath } from '@/testing/outlines';
import { createDraftPiece, createLine, createMark, createRectangle } from '@/testing/pieces';
import { reviewCanvas } from '@/testing/screens/canvas';
import { enterText, pressButton, selectRadio } from '@/testing/screens/controls';
import { createProjectFixture, openProjectRoute, readDraft } from '@/testing/screens/project';
import { openReview } from '@/testing/screens/review';

async function chooseEdit(label) {
  await pressButton('More');
  await pressButton(label);
}

/** Returns the width and the height that Review shows, such as "20.0 cm × 30.0 cm". */
function getDisplayedSize() {
  return [/^Width /, /^Height /]
    .map((prefix) => screen.getByLabelText(prefix).props['aria-label'].replace(prefix, ''))
    .join(' × ');
}

test('Measure gives the length along the outline between two snapped points', async () => {
  await openReview({ marks: [createMark({ kind: 'notch', x: 100, y: 0, angleDeg: 180 })] });
  await pressButton('Measure');

  await reviewCanvas.tapAt(...parsePath('-97,-148 98,3'));

  expect(screen.getByText('35.0 cm along the edge')).toBeOnTheScreen();
  expect(screen.getByText('25.0 cm straight · 65.0 cm the other way round')).toBeOnTheScreen();
});

describe('the scale', () => {
  async function correctLongSide(lengthText) {
    await openReview({ scaleSource: 'ar' });
    await pressButton('Correct');
    await reviewCanvas.tapAt(...parsePath('98,-147 102,148'));
    await pressButton('Enter measurement');
    await enterText('Measured length', lengthText);
    await pressButton('Resize piece');
  }

  test('one tape measurement corrects the size', async () => {
    await correctLongSide('30,6');

    expect(getDisplayedSize()).toBe('20.4 cm × 30.6 cm');
    expect(screen.getByText('Sized from your measurement')).toBeOnTheScreen();
  });

  test('Undo restores the size and its source', async () => {
    await correctLongSide('30,6');

    await pressButton('Undo');

    expect(getDisplayedSize()).toBe('20.0 cm × 30.0 cm');
    expect(screen.getByText('Size is a camera estimate')).toBeOnTheScreen();
  });

  test.each([
    ['about thirty', /^Type a length/],
    ['3060', /Check the units/],
  ])('the measurement "%s" is refused beside its field', async (lengthText, expectedMessage) => {
    await correctLongSide(lengthText);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Measured length')).toHaveDisplayValue(lengthText);
  });

  test('another mat square size rescales the piece', async () => {
    await openReview({ scaleSource: 'mat_grid', gridPitchMm: 10 });

    await pressButton('Change');
    await selectRadio('½ in');

    expect(getDisplayedSize()).toBe('25.4 cm × 38.1 cm');
    expect(screen.getByText('Sized from your mat’s ½ in grid')).toBeOnTheScreen();
  });

  test('a change of over 10% takes a second tap', async () => {
    await correctLongSide('76');
    expect(screen.getByRole('alert')).toHaveTextContent(/153% larger/);

    await pressButton('Resize piece');

    expect(getDisplayedSize()).toBe('50.7 cm × 76.0 cm');
  });
});

describe('a grid size that is changed for one piece of a capture', () => {
  const matScale = { scaleSource: 'mat_grid', gridPitchMm: 10 };
  const capture = { id: 'first', pieceCount: 2, scaleFactor: 1 };

  beforeEach(async () => {
    await openReview(
      { ...matScale, capture },
      { ...matScale, capture, name: 'Sleeve' },
      { ...matScale, capture: { ...capture, id: 'second' }, name: 'Cuff' },
    );
    await pressButton('Change');
    await selectRadio('½ in');
  });

  test('applies to its other pieces', async () => {
    await selectRadio('Sleeve');

    expect(getDisplayedSize()).toBe('25.4 cm × 38.1 cm');
  });

  test('does not apply to another capture', async () => {
    await selectRadio('Cuff');

    expect(getDisplayedSize()).toBe('20.0 cm × 30.0 cm');
  });

  test('is undone for its other pieces too', async () => {
    await pressButton('Undo');
    await selectRadio('Sleeve');

    expect(getDisplayedSize()).toBe('20.0 cm × 30.0 cm');
  });

  test('can be undone after a look at another piece', async () => {
    await selectRadio('Sleeve');
    await selectRadio('Front');
    await pressButton('Undo');

    expect(getDisplayedSize()).toBe('20.0 cm × 30.0 cm');
  });
});

test('a grid size that was changed on a full disk reaches the other pieces at Save', async () => {
  const capture = { id: 'first', pieceCount: 2, scaleFactor: 1 };
  const draft = { scaleSource: 'mat_grid', gridPitchMm: 10, capture };
  const { services } = await openReview(draft, { ...draft, name: 'Sleeve' });
  services.keyValueStorage.setFull(true);
  await pressButton('Change');
  await selectRadio('½ in');
  services.keyValueStorage.setFull(false);

  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sleeve');
  expect(getDisplayedSize()).toBe('25.4 cm × 38.1 cm');
});

describe('seam allowance', () => {
  test('the outline grows, and the traced line becomes the seam line', async () => {
    const fixture = await openReview({ lines: [] });

    await chooseEdit('Add seam allowance');
    await enterText('Seam allowance', '1,2');
    await pressButton('Add allowance');

    expect(getDisplayedSize()).toBe('22.4 cm × 32.4 cm');
    expect(readDraft(fixture).lines).toMatchObject([
      { kind: 'seam', points: createRectangle(200, 300), closed: true },
    ]);
  });

  test('a resize that distorts the allowance asks for it again', async () => {
    await openReview({ scaleSource: 'mat_grid', gridPitchMm: 10 });
    await chooseEdit('Add seam allowance');
    await pressButton('Add allowance');

    await pressButton('Change');
    await selectRadio('½ in');

    expect(screen.getByText(/^It is 1.9 cm now/)).toBeOnTheScreen();
  });

  test('a second allowance replaces the first', async () => {
    await openReview({ lines: [] });
    await chooseEdit('Add seam allowance');
    await pressButton('Add allowance');

    await chooseEdit('Change seam allowance');
    await enterText('Seam allowance', '1');
    await pressButton('Change allowance');

    expect(getDisplayedSize()).toBe('22.0 cm × 32.0 cm');
  });

  test('a project in inches takes a fraction', async () => {
    const fixture = createProjectFixture();
    fixture.stores.library
      .getState()
      .updateProject(fixture.projectId, { name: 'Bodice', units: 'in' });
    fixture.getState().putDraft(createDraftPiece());
    await openProjectRoute(fixture, 'review');

    await chooseEdit('Add seam allowance');
    await enterText('Seam allowance', '3/8');
    await pressButton('Add allowance');

    expect(measureOutline(readDraft(fixture).outline).widthMm).toBeCloseTo(219.05, 1);
  });

  test('a seam line drawn inside leaves the outline unchanged', async () => {
    const fixture = await openReview({ lines: [] });

    await chooseEdit('Draw seam line inside');
    await pressButton('Draw seam line');

    expect(getDisplayedSize()).toBe('20.0 cm × 30.0 cm');
    expect(measureOutline(readDraft(fixture).lines[0].points).widthMm).toBeCloseTo(170, 1);
  });
});

describe('Unfold', () => {
  test('mirrors the piece across the tapped edge', async () => {
    await openReview({ lines: [] });
    await chooseEdit('Unfold');

    await reviewCanvas.tapAt({ x: 0, y: -148 });
    await pressButton('Unfold');

    expect(getDisplayedSize()).toBe('20.0 cm × 60.0 cm');
  });

  test.each([
    ['On seam line', '37.0 cm × 30.0 cm'],
    ['On cut edge', '40.0 cm × 30.0 cm'],
  ])('with a seam allowance, "%s" gives %s', async (label, expected) => {
    await openReview({ lines: [createLine({ points: createRectangle(170, 270), closed: true })] });
    await chooseEdit('Unfold');

    await reviewCanvas.tapAt({ x: -95, y: 0 });
    await pressButton(label);

    expect(getDisplayedSize()).toBe(expected);
  });

  test('reports a piece without a straight edge', async () => {
    await openReview({ outline: parsePath('100,0~ 0,100~ -100,0~ 0,-100~') });

    await chooseEdit('Unfold');

    expect(screen.getByText(/no straight edge/)).toBeOnTheScreen();
  });
});

test('Flip mirrors the marks', async () => {
  const fixture = await openReview({ marks: [createMark({ x: 50 })] });

  await chooseEdit('Flip');

  expect(readDraft(fixture).marks[0].x).toBeCloseTo(-50);
});

test.each(['Rotate 90°', 'Straighten'])(
  '%s turns a piece with a horizontal grainline',
  async (label) => {
    await openReview({
      lines: [createLine({ kind: 'grainline', points: parsePath('-50,0 50,0') })],
    });

    await chooseEdit(label);

    expect(getDisplayedSize()).toBe('30.0 cm × 20.0 cm');
  },
);
