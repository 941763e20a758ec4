import { getDirectionDeg, getDistance } from '@/lib/geometry/point';
import { drawGrid, getOutlineError, refineRenderedPiece } from '@/testing/render-piece';

const V_NOTCH = '<path d="M57 19V20L60 26L63 20V19Z"/>';
const HOLE = '<circle cx="70" cy="60" r="2"/>';

const near = (x, y) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
const drawInk = (path, transform = '') =>
  `<path d="${path}" transform="${transform}" fill="none" stroke="#181818" stroke-width="0.7"/>`;
const drawArrow = (angleDeg) =>
  drawInk('M55 75H125M63 72L55 75L63 78M117 72L125 75L117 78', `rotate(${angleDeg} 90 75)`);

const DART = drawInk('M115 50.4L55 60L115 69.6');

describe('notches', () => {
  test('finds a V at the centre of its mouth, pointing into the piece', () => {
    const { notches } = refineRenderedPiece({ cuts: V_NOTCH });
    expect(notches).toEqual([{ ...near(60, 20), angleDeg: expect.closeTo(90, -1) }]);
  });

  test('finds a slit', () => {
    const { notches } = refineRenderedPiece({ cuts: '<path d="M154 79.3h7v1.4h-7z"/>' });
    expect(notches).toEqual([{ ...near(160, 80), angleDeg: expect.closeTo(180, -1) }]);
  });

  test('finds both halves of a double notch', () => {
    const cuts = `${V_NOTCH}<g transform="translate(10)">${V_NOTCH}</g>`;
    expect(refineRenderedPiece({ cuts }).notches).toHaveLength(2);
  });

  test('takes a notch out of the outline', () => {
    expect(getOutlineError(refineRenderedPiece({ cuts: V_NOTCH }).outline)).toBeLessThan(0.3);
  });

  test.each([
    ['squarely', 'M60 20V70'],
    ['at a slant', 'M60 20L80 70'],
  ])('ignores a printed line that meets the edge %s', (_, path) => {
    expect(refineRenderedPiece({ print: drawInk(path), background: '#202020' }).notches).toEqual(
      [],
    );
  });
});

describe('drill holes', () => {
  test.each([
    ['in plain material', {}],
    ['with a grid line under it', { under: drawGrid('#e8f0e8', 0) }],
    ['that the legs of a dart touch', { print: DART }],
  ])('finds a hole %s', (_, scene) => {
    expect(refineRenderedPiece({ cuts: HOLE, ...scene }).drillHoles).toEqual([near(70, 60)]);
  });

  test('finds a hole with both a grid line and a dart to within 1 mm', () => {
    const under = '<path d="M60 58.7h20v0.6h-20z" fill="#e8f0e8"/>';
    const [hole] = refineRenderedPiece({ cuts: HOLE, print: DART, under }).drillHoles;
    expect(getDistance(hole, { x: 70, y: 60 })).toBeLessThan(1);
  });

  test.each([
    ['a printed dot', { print: HOLE }],
    [
      'a letter O in the colour of the table',
      { print: '<circle cx="70" cy="60" r="2" fill="none" stroke="#2a6a48" stroke-width="1.2"/>' },
    ],
    [
      'the opening of a ring weight',
      { over: '<circle cx="70" cy="60" r="13" fill="none" stroke="#2a6a48" stroke-width="20"/>' },
    ],
  ])('ignores %s', (_, scene) => {
    expect(refineRenderedPiece(scene).drillHoles).toEqual([]);
  });
});

describe('grainline', () => {
  test.each([0, 33, 90, 127])('finds an arrow at %d° within half a degree', (angleDeg) => {
    const { grainline } = refineRenderedPiece({ print: drawArrow(angleDeg) });
    const errorDeg = ((getDirectionDeg(...grainline) - angleDeg + 450) % 180) - 90;
    expect(Math.abs(errorDeg)).toBeLessThan(0.5);
  });

  test('ignores a line without arrowheads', () => {
    expect(refineRenderedPiece({ print: drawInk('M40 75H140') }).grainline).toBeNull();
  });

  test('ignores the rim of an object, even if its ends resemble arrowheads', () => {
    const ruler = '<path d="M66 75h48v20h-48z" fill="#777"/>';
    expect(refineRenderedPiece({ print: ruler + drawArrow(0) }).grainline).toBeNull();
  });

  test('reports none if two arrows disagree', () => {
    expect(refineRenderedPiece({ print: drawArrow(0) + drawArrow(90) }).grainline).toBeNull();
  });
});
