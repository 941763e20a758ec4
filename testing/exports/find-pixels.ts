/** Returns the centres, in millimetres, of the pixels whose red, green and blue satisfy `isMatch`. */
export function findPixels({ width, pixels, pixelsPerMm }, isMatch) {
  const points = [];
  for (let index = 0; index < pixels.length / 4; index++) {
    if (!isMatch(pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2])) continue;
    points.push({
      x: ((index % width) + 0.5) / pixelsPerMm,
      y: (Math.floor(index / width) + 0.5) / pixelsPerMm,
    });
  }
  return points;
}

export function findInk(rendering) {
  return findPixels(rendering, (_red, green) => green < 160);
}
