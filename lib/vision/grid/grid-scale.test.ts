import { composeAffine, createRotation, createScaling } from '@/lib/geometry/affine';
import { getDirectionDeg, getDistance } from '@/lib/geometry/point';
import { mapImageToPlane, transformPlane } from '@/lib/vision/mapping/plane-mapping';
import { createView } from '@/testing/plane-views';

import { createGridMapping, selectGridPitch } from './grid-scale';

const { mapping } = createView({ rollDeg: 70, tiltDeg: 25 });

function createGrid(pitchMm) {
  const mmToSquares = composeAffine(createRotation(123), createScaling(1 / pitchMm));
  return { mapping: transformPlane(mapping, mmToSquares), crossings: [{ x: 200, y: 150 }] };
}

it.each([
  [5, 1.02, false],
  [6.35, 0.98, false],
  [10, 1.029, false],
  [10, 1.06, true],
  [12.7, 0.94, true],
  [25.4, 1, false],
  [50, 0.969, true],
])(
  'selects %d mm at an AR scale of %d, with needsConfirmation %s',
  (pitchMm, arScale, needsConfirmation) => {
    const arMapping = transformPlane(mapping, createScaling(arScale));

    expect(selectGridPitch(createGrid(pitchMm), arMapping)).toEqual({ pitchMm, needsConfirmation });
  },
);

it('takes its scale from the grid, and its position and rotation from AR', () => {
  const pixel = { x: 20, y: 330 };
  const arMapping = transformPlane(mapping, createScaling(1.05));

  const planePoint = mapImageToPlane(createGridMapping(createGrid(10), 10, arMapping), pixel);

  expect(getDistance(planePoint, mapImageToPlane(mapping, pixel))).toBeCloseTo(0);
});

it('keeps a photo upright', () => {
  const gridMapping = createGridMapping(createGrid(10), 10);

  const [top, bottom] = [0, 360].map((y) => mapImageToPlane(gridMapping, { x: 240, y }));

  expect(getDirectionDeg(top, bottom)).toBeCloseTo(90);
});
