import { getColorMagnitude } from './log-color';
import { BORDER_LABEL, type Superpixels } from './superpixels';

/** Superpixels that differ by less than this share of the faintest edge's contrast differ only by noise. */
const MAX_NOISE_CONTRAST_SHARE = 0.25;

/** Two superpixels that touch. */
export interface Link {
  lowLabel: number;
  highLabel: number;
  /** The pixel sides that they share: twice the pixel's index for its left side, plus 1 for its top. */
  sides: number[];
  /** Between their colours. It is infinite if `lowLabel` is `BORDER_LABEL`. */
  difference: number;
  /** The previous link of `highLabel`. */
  previous: Link | null;
}

function getDifference(logLevels: Int32Array, firstLabel: number, secondLabel: number): number {
  return getColorMagnitude(
    logLevels[firstLabel * 3] - logLevels[secondLabel * 3],
    logLevels[firstLabel * 3 + 1] - logLevels[secondLabel * 3 + 1],
    logLevels[firstLabel * 3 + 2] - logLevels[secondLabel * 3 + 2],
  );
}

/** Returns the links in row-major order of their first sides. */
export function findLinks({ labels, labelCount, logLevels }: Superpixels, width: number): Link[] {
  const links: Link[] = [];
  const lastLinks = new Array<Link | null>(labelCount).fill(null);
  const addSide = (label: number, otherLabel: number, side: number): void => {
    const lowLabel = label < otherLabel ? label : otherLabel;
    const highLabel = label + otherLabel - lowLabel;
    const previous = lastLinks[highLabel];
    let link = previous;
    while (link !== null && link.lowLabel !== lowLabel) link = link.previous;
    if (link !== null) {
      link.sides.push(side);
      return;
    }
    const difference =
      lowLabel === BORDER_LABEL ? Infinity : getDifference(logLevels, lowLabel, highLabel);
    link = { lowLabel, highLabel, sides: [side], difference, previous };
    lastLinks[highLabel] = link;
    links.push(link);
  };
  let leftLabel = BORDER_LABEL;
  for (let pixel = width, endPixel = labels.length; pixel < endPixel; pixel++) {
    const label = labels[pixel];
    const topLabel = labels[pixel - width];
    if (label !== leftLabel) addSide(label, leftLabel, 2 * pixel);
    if (label !== topLabel) addSide(label, topLabel, 2 * pixel + 1);
    leftLabel = label;
  }
  return links;
}

/** Union-find with path halving. */
function findRoot(parents: Int32Array, label: number): number {
  let root = label;
  while (parents[root] !== root) root = parents[root] = parents[parents[root]];
  return root;
}

/**
 * Makes the merges that need no priority queue, and returns the lowest label of each label's group.
 * Superpixels join if only noise separates them. Each also joins its most similar neighbour within
 * `minContrast` (one round of Borůvka's algorithm), so one that lies on an edge joins one side only.
 */
export function groupSuperpixels(
  links: readonly Link[],
  labelCount: number,
  minContrast: number,
): Int32Array {
  const minDifferences = new Float64Array(labelCount).fill(minContrast);
  links.forEach(({ lowLabel, highLabel, difference }) => {
    if (difference < minDifferences[lowLabel]) minDifferences[lowLabel] = difference;
    if (difference < minDifferences[highLabel]) minDifferences[highLabel] = difference;
  });
  const parents = new Int32Array(labelCount).map((_, label) => label);
  const maxNoise = MAX_NOISE_CONTRAST_SHARE * minContrast;
  links.forEach(({ lowLabel, highLabel, difference }) => {
    const isJoined =
      difference < maxNoise ||
      difference === minDifferences[lowLabel] ||
      difference === minDifferences[highLabel];
    if (!isJoined) return;
    const firstRoot = findRoot(parents, lowLabel);
    const secondRoot = findRoot(parents, highLabel);
    if (firstRoot < secondRoot) parents[secondRoot] = firstRoot;
    else parents[firstRoot] = secondRoot;
  });
  return parents.map((label) => findRoot(parents, label));
}
