import type { RgbaImage } from '@/lib/vision/image/rgba-image';

import { LOG_LEVELS } from './log-color';
import type { Boundary, Region, RegionGraph } from './region-graph';
import { findLinks, groupSuperpixels, type Link } from './superpixel-links';
import { BORDER_LABEL, computeSuperpixels, type Superpixels } from './superpixels';

function createEmptyRegion(): Region {
  return {
    labels: [],
    areaPx: 0,
    perimeterPx: 0,
    borderLengthPx: 0,
    firstPixel: 0,
    red: 0,
    green: 0,
    blue: 0,
    innerLengthPx: 0,
    innerDifference: 0,
    boundaries: new Map(),
  };
}

/** Returns the region of each label. `groupLabels` holds the lowest label of each label's group. */
function createRegions({ areasPx, logLevels }: Superpixels, groupLabels: Int32Array): Region[] {
  const regionsByLabel: Region[] = [];
  groupLabels.forEach((groupLabel, label) => {
    const region = groupLabel === label ? createEmptyRegion() : regionsByLabel[groupLabel];
    const areaPx = areasPx[label];
    region.labels.push(label);
    region.areaPx += areaPx;
    region.red += logLevels[label * 3] * areaPx;
    region.green += logLevels[label * 3 + 1] * areaPx;
    region.blue += logLevels[label * 3 + 2] * areaPx;
    regionsByLabel.push(region);
  });
  return regionsByLabel;
}

function connectRegions(first: Region, second: Region): Boundary {
  const boundary = {
    first,
    second,
    lengthPx: 0,
    wideRed: 0,
    wideGreen: 0,
    wideBlue: 0,
    difference: 0,
    narrowRed: 0,
    narrowGreen: 0,
    narrowBlue: 0,
  };
  first.boundaries.set(second, boundary);
  second.boundaries.set(first, boundary);
  return boundary;
}

/** Adds a link's sides to `boundary`. `firstLabel` is the link's label in `boundary.first`. */
function extendBoundary(
  boundary: Boundary,
  { lowLabel, highLabel, sides, difference }: Link,
  { width, data }: RgbaImage,
  { labels, logLevels }: Superpixels,
  firstLabel: number,
): void {
  // Without a JIT, each use of an import is a property lookup.
  const logTable = LOG_LEVELS;
  const secondLabel = lowLabel + highLabel - firstLabel;
  const lengthPx = sides.length;
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let index = 0; index < lengthPx; index++) {
    const pixel = sides[index] >> 1;
    const otherPixel = pixel - (sides[index] & 1 ? width : 1);
    const firstPixel = labels[pixel] === firstLabel ? pixel : otherPixel;
    const secondPixel = pixel + otherPixel - firstPixel;
    const step = secondPixel - firstPixel;
    // A superpixel that is one pixel thick here is sampled at that pixel.
    const start = (labels[firstPixel - step] === firstLabel ? firstPixel - step : firstPixel) * 4;
    const end = (labels[secondPixel + step] === secondLabel ? secondPixel + step : secondPixel) * 4;
    red += logTable[data[end]] - logTable[data[start]];
    green += logTable[data[end + 1]] - logTable[data[start + 1]];
    blue += logTable[data[end + 2]] - logTable[data[start + 2]];
  }
  boundary.lengthPx += lengthPx;
  boundary.narrowRed += red;
  boundary.narrowGreen += green;
  boundary.narrowBlue += blue;
  boundary.wideRed += (logLevels[secondLabel * 3] - logLevels[firstLabel * 3]) * lengthPx;
  boundary.wideGreen += (logLevels[secondLabel * 3 + 1] - logLevels[firstLabel * 3 + 1]) * lengthPx;
  boundary.wideBlue += (logLevels[secondLabel * 3 + 2] - logLevels[firstLabel * 3 + 2]) * lengthPx;
  boundary.difference += difference * lengthPx;
}

/** Over-segments `image`, into regions that no edge of `minContrast` crosses. */
export function createRegionGraph(image: RgbaImage, minContrast: number): RegionGraph {
  const { width, height } = image;
  const superpixels = computeSuperpixels(image, minContrast);
  const { labels, labelCount } = superpixels;
  const links = findLinks(superpixels, width);
  const regionsByLabel = createRegions(
    superpixels,
    groupSuperpixels(links, labelCount, minContrast),
  );
  links.forEach((link) => {
    const { lowLabel, highLabel, sides, difference } = link;
    const low = regionsByLabel[lowLabel];
    const high = regionsByLabel[highLabel];
    regionsByLabel[labels[sides[0] >> 1]].firstPixel ||= sides[0] >> 1;
    if (low === high) {
      high.innerLengthPx += sides.length;
      high.innerDifference += difference * sides.length;
      return;
    }
    low.perimeterPx += sides.length;
    high.perimeterPx += sides.length;
    if (lowLabel === BORDER_LABEL) {
      high.borderLengthPx += sides.length;
      return;
    }
    const boundary = low.boundaries.get(high) ?? connectRegions(low, high);
    extendBoundary(
      boundary,
      link,
      image,
      superpixels,
      boundary.first === low ? lowLabel : highLabel,
    );
  });
  return { width, height, labels, regionsByLabel, regions: new Set(regionsByLabel.slice(1)) };
}
