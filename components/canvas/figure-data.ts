import type { Bounds, Point } from '@/types/geometry';

// SVG path data for simple figures, so that many of them can share one element.

export function formatCircleData({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function formatSquareData({ x, y }: Point, side: number): string {
  return `M${x - side / 2} ${y - side / 2}h${side}v${side}h${-side}Z`;
}

/** `radius` must not exceed half of the shorter side. */
export function formatRoundedRectangleData(
  { minX, minY, maxX, maxY }: Bounds,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${minX} ${minY + radius}${arc} ${radius} ${-radius}`,
    `H${maxX - radius}${arc} ${radius} ${radius}`,
    `V${maxY - radius}${arc} ${-radius} ${radius}`,
    `H${minX + radius}${arc} ${-radius} ${-radius}Z`,
  ].join('');
}
