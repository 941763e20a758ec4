// Colours are compared as logarithms of their levels. A shadow then shifts all three channels by
// one constant, so the difference across an edge does not depend on the illumination.

/** Added to each 8-bit level, so that sensor noise in dark areas does not become contrast. */
export const BLACK_LEVEL_OFFSET = 32;

/** Materials differ in chroma, whereas grain, creases and shadows differ mostly in luminance. */
const SQUARED_CHROMA_WEIGHT = 3;

/** Log levels are fixed-point, because an interpreter adds integers faster than fractions. */
const LOG_UNIT = 1024;

function toLogLevel(level: number): number {
  return Math.round(LOG_UNIT * Math.log(level + BLACK_LEVEL_OFFSET));
}

export function toLevel(logLevel: number): number {
  return Math.exp(logLevel / LOG_UNIT) - BLACK_LEVEL_OFFSET;
}

export const LOG_LEVELS = Int16Array.from({ length: 256 }, (_, level) => toLogLevel(level));

/** Returns what `logLevel` becomes under `gain` times the light. */
export function applyGain(logLevel: number, gain: number): number {
  return toLogLevel(toLevel(logLevel) * gain);
}

/** Returns the size of a difference of log levels, in opponent coordinates. 0.1 is about 10%. */
export function getColorMagnitude(red: number, green: number, blue: number): number {
  const luminance = (red + green + blue) / 3;
  const redGreen = red - green;
  const yellowBlue = (red + green) / 2 - blue;
  const squaredChroma = redGreen * redGreen + yellowBlue * yellowBlue;
  return Math.sqrt(luminance * luminance + SQUARED_CHROMA_WEIGHT * squaredChroma) / LOG_UNIT;
}
