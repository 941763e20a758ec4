import { createAnchor, getCameraTransform } from '@/testing/mock-viro';

import { createPlaneLock } from './plane-lock';

const CAMERA = { position: [1, 0.25, 2] };
const TABLE = createAnchor({ anchorId: 'table', position: [1, -0.25, 2] });
const FLOOR = createAnchor({ anchorId: 'floor', position: [0, -1, 0], sideM: 8 });

function lockAmong(anchors, camera = CAMERA) {
  const planeLock = createPlaneLock();
  anchors.forEach(planeLock.updateAnchor);
  planeLock.tryLock(getCameraTransform(camera));
  return planeLock;
}

function getHeightM(planeLock) {
  return planeLock.getBasis().origin[1];
}

describe('locking', () => {
  test('takes the nearest surface on the optical axis', () => {
    expect(getHeightM(lockAmong([FLOOR, TABLE]))).toBeCloseTo(-0.25);
  });

  test('takes the floor when the axis passes beside the table', () => {
    expect(getHeightM(lockAmong([FLOOR, TABLE], { position: [2, 0.25, 2] }))).toBeCloseTo(-1);
  });

  test.each([
    ['a wall', { ...TABLE, alignment: 'Vertical' }],
    ['a downward plane', { ...TABLE, alignment: 'HorizontalDownward' }],
    ['a ceiling', { ...TABLE, position: [1, 1.5, 2] }],
    ['a plane without a boundary', { ...TABLE, vertices: [] }],
    ['an anchor that is no plane', { anchorId: 'point', type: 'anchor', position: [1, 0, 2] }],
  ])('ignores %s', (_name, anchor) => {
    expect(lockAmong([anchor]).getBasis()).toBeNull();
  });

  test('waits while the camera looks across the room', () => {
    expect(lockAmong([FLOOR], { ...CAMERA, tiltDeg: 70 }).getBasis()).toBeNull();
  });

  test('places the boundary of an anchor whose yaw exceeds 90°', () => {
    // A yaw of 150° takes the local point (1, 0, 0) to (-0.87, 0, -0.5).
    const anchor = createAnchor({
      position: [1.87, -0.25, 2.5],
      rotation: [180, 30, 180],
      vertices: [
        [0.9, 0, -0.1],
        [1.2, 0, 0],
        [0.9, 0, 0.1],
      ],
    });

    expect(lockAmong([anchor]).getBasis()).not.toBeNull();
  });

  test('points the x axis to the right of the screen', () => {
    const { xAxis } = lockAmong([TABLE], { ...CAMERA, yawDeg: 90, tiltDeg: 30 }).getBasis();

    expect(xAxis).toEqual([expect.closeTo(0), 0, expect.closeTo(-1)]);
  });
});

describe('a locked plane', () => {
  test('follows the height of its anchor, but not its sliding and turning', () => {
    const planeLock = lockAmong([TABLE]);
    const { xAxis } = planeLock.getBasis();

    planeLock.updateAnchor({ ...TABLE, position: [1.3, -0.26, 1.8], rotation: [0, 20, 0] });

    expect(planeLock.getBasis()).toEqual({ origin: [1, -0.26, 2], xAxis });
  });

  test('ignores a second estimate of the surface while its anchor exists', () => {
    const planeLock = lockAmong([TABLE]);

    planeLock.updateAnchor(createAnchor({ anchorId: 'duplicate', position: [1, -0.22, 2] }));

    expect(getHeightM(planeLock)).toBeCloseTo(-0.25);
  });

  test('follows the anchor that it was merged into', () => {
    const merged = createAnchor({ anchorId: 'merged', position: [1.4, -0.26, 2], sideM: 0.4 });
    const planeLock = lockAmong([TABLE, merged, FLOOR]);

    planeLock.removeAnchor('table');
    planeLock.updateAnchor({ ...TABLE, anchorId: 'merged', position: [1.2, -0.27, 2] });

    expect(getHeightM(planeLock)).toBeCloseTo(-0.27);
  });

  test('keeps its height above the floor when its anchor is removed', () => {
    const planeLock = lockAmong([TABLE, FLOOR]);

    planeLock.removeAnchor('table');

    expect(getHeightM(planeLock)).toBeCloseTo(-0.25);
  });

  test('moves from the floor to a table that was in the way but not yet detected', () => {
    const planeLock = lockAmong([FLOOR]);

    planeLock.updateAnchor(TABLE);

    expect(getHeightM(planeLock)).toBeCloseTo(-0.25);
  });

  test('stays on the floor when a table is detected elsewhere', () => {
    const planeLock = lockAmong([FLOOR], { position: [2, 0.25, 2] });

    planeLock.updateAnchor(TABLE);

    expect(getHeightM(planeLock)).toBeCloseTo(-1);
  });
});
