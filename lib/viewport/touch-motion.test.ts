import { parsePath } from '@/testing/outlines';

import { getTouchMotion, getTravel, isTwist } from './touch-motion';

function parseMotion(startText, currentText) {
  return getTouchMotion(parsePath(startText), parsePath(currentText));
}

test('one finger neither scales nor rotates', () => {
  expect(parseMotion('10,20', '40,60')).toMatchObject({
    isMultiTouch: false,
    start: { x: 10, y: 20 },
    current: { x: 40, y: 60 },
    scale: 1,
    rotationDeg: 0,
  });
});

test('two fingers give their midpoint, scale and clockwise rotation', () => {
  expect(parseMotion('0,0 100,0', '50,0 50,200')).toMatchObject({
    isMultiTouch: true,
    current: { x: 50, y: 100 },
    scale: 2,
    rotationDeg: 90,
  });
});

test('a rotation across the negative x axis takes the short direction', () => {
  expect(parseMotion('0,0 -100,100', '0,0 -100,-100').rotationDeg).toBeCloseTo(90);
});

test('a third finger is ignored', () => {
  expect(parseMotion('0,0 100,0 5,5', '0,0 200,0 90,90')).toEqual(
    parseMotion('0,0 100,0', '0,0 200,0'),
  );
});

test('fingers that start at one point have a scale of 1', () => {
  expect(parseMotion('5,5 5,5', '0,0 10,0').scale).toBe(1);
});

describe.each([
  ['pan', '30,40 130,40', 50, false],
  ['pinch with a slight rotation', '-10,-2 110,2', 20, false],
  ['quarter turn', '50,-50 50,50', 157, true],
])('a %s of two fingers', (_description, currentText, expectedTravel, expectedTwist) => {
  const motion = parseMotion('0,0 100,0', currentText);

  test(`travels ${expectedTravel} points`, () => {
    expect(getTravel(motion)).toBeCloseTo(expectedTravel, 0);
  });

  test(`${expectedTwist ? 'is' : 'is not'} a twist`, () => {
    expect(isTwist(motion)).toBe(expectedTwist);
  });
});
