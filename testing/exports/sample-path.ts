function evaluateCubic(controls, t) {
  const weights = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t ** 2 * (1 - t), t ** 3];
  const blend = (axis) =>
    controls.reduce((sum, point, index) => sum + point[axis] * weights[index], 0);
  return { x: blend('x'), y: blend('y') };
}

/**
 * Each of `commands` is the point of a move or a line, or the three points of a cubic curve.
 * Returns their end points as `nodes`, and those with points along the curves as `samples`.
 */
export function samplePath(commands) {
  const nodes = commands.map((points) => points.at(-1));
  const samples = commands.flatMap((points, index) =>
    points.length === 1
      ? points
      : [0.25, 0.5, 0.75, 1].map((t) => evaluateCubic([nodes[index - 1], ...points], t)),
  );
  return { nodes, samples };
}
