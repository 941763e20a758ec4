export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle from 0 to 359.99, rounded to two decimals. */
export function normalizeDegrees(angleDeg: number): number {
  'worklet';
  const hundredths = Math.round(angleDeg * 100) % 36_000;
  return ((hundredths + 36_000) % 36_000) / 100;
}
