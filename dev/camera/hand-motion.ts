import type { CameraPlacement } from './pinhole';

// Physiological tremor lies between 8 and 12 Hz.
const TREMOR_X_HZ = 8.3;
const TREMOR_Y_HZ = 10.9;

/** Tremor is a function of time and needs no timer, so an idle camera costs nothing. */
export function addHandTremor(
  placement: CameraPlacement,
  amplitudeMm: number,
  timeMs: number,
): CameraPlacement {
  const getOffsetMm = (frequencyHz: number): number =>
    amplitudeMm * Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000);
  const { x, y } = placement.target;
  return {
    ...placement,
    target: { x: x + getOffsetMm(TREMOR_X_HZ), y: y + getOffsetMm(TREMOR_Y_HZ) },
  };
}

/** Returns where the hand has drifted to by the time that the still is taken. */
export function addHandDrift({
  target,
  distanceMm,
  tiltDeg,
  rollDeg,
}: CameraPlacement): CameraPlacement {
  return {
    target: { x: target.x + 11, y: target.y - 8 },
    distanceMm: distanceMm * 1.015,
    tiltDeg: tiltDeg + 1.2,
    rollDeg: rollDeg - 1.4,
  };
}
