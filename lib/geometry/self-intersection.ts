import type { Bounds, Point } from '@/types/geometry';

import { getBounds } from './bounds';
import { intersectSegments } from './segment';
import { createSpatialIndex } from './spatial-index';

/** Longer chains have looser bounds; shorter chains make the spatial index larger. */
const MAX_CHAIN_SEGMENT_COUNT = 64;

/** Consecutive segments that all advance in the direction of the first, and so cannot cross each other. */
interface MonotoneChain {
  startIndex: number;
  endIndex: number;
  bounds: Bounds;
}

/** Returns the vertices without consecutive duplicates, and with the first repeated at the end. */
function createRing(polygon: readonly Point[]): Point[] {
  const ring: Point[] = [];
  let previous = polygon[polygon.length - 1];
  for (let index = 0; index < polygon.length; index++) {
    const vertex = polygon[index];
    if (vertex.x !== previous.x || vertex.y !== previous.y) ring.push(vertex);
    previous = vertex;
  }
  return ring.concat(ring.slice(0, 1));
}

function findChainEnd(ring: readonly Point[], startIndex: number): number {
  let end = ring[startIndex + 1];
  const directionX = end.x - ring[startIndex].x;
  const directionY = end.y - ring[startIndex].y;
  const maxIndex = Math.min(startIndex + MAX_CHAIN_SEGMENT_COUNT, ring.length - 1);
  for (let index = startIndex + 1; index < maxIndex; index++) {
    const next = ring[index + 1];
    if ((next.x - end.x) * directionX + (next.y - end.y) * directionY <= 0) return index;
    end = next;
  }
  return maxIndex;
}

function splitIntoChains(ring: readonly Point[]): MonotoneChain[] {
  const chains: MonotoneChain[] = [];
  let startIndex = 0;
  while (startIndex < ring.length - 1) {
    const endIndex = findChainEnd(ring, startIndex);
    chains.push({ startIndex, endIndex, bounds: getBounds(ring.slice(startIndex, endIndex + 1)) });
    startIndex = endIndex;
  }
  return chains;
}

function findSegmentsInBounds(
  ring: readonly Point[],
  chain: MonotoneChain,
  { minX, minY, maxX, maxY }: Bounds,
): number[] {
  const segmentIndices: number[] = [];
  for (let index = chain.startIndex; index < chain.endIndex; index++) {
    const start = ring[index];
    const end = ring[index + 1];
    const isOutside =
      (start.x < minX && end.x < minX) ||
      (start.x > maxX && end.x > maxX) ||
      (start.y < minY && end.y < minY) ||
      (start.y > maxY && end.y > maxY);
    if (!isOutside) segmentIndices.push(index);
  }
  return segmentIndices;
}

function intersectChains(
  ring: readonly Point[],
  earlier: MonotoneChain,
  later: MonotoneChain,
): Point | null {
  const lastSegmentIndex = ring.length - 2;
  const laterIndices = findSegmentsInBounds(ring, later, earlier.bounds);
  for (const first of findSegmentsInBounds(ring, earlier, later.bounds)) {
    for (const second of laterIndices) {
      const areAdjacent = second - first === 1 || second - first === lastSegmentIndex;
      if (areAdjacent) continue;
      const point = intersectSegments(ring[first], ring[first + 1], ring[second], ring[second + 1]);
      if (point) return point;
    }
  }
  return null;
}

/** Returns a point where two non-adjacent edges of `polygon` cross or touch, or null. */
export function findSelfIntersection(polygon: readonly Point[]): Point | null {
  const ring = createRing(polygon);
  const chains = splitIntoChains(ring);
  if (chains.length === 0) return null;

  const spatialIndex = createSpatialIndex(chains.map((chain) => chain.bounds));
  for (const [chainIndex, chain] of chains.entries()) {
    const { minX, minY, maxX, maxY } = chain.bounds;
    const laterIndices = spatialIndex.search(minX, minY, maxX, maxY, (index) => index > chainIndex);
    for (const laterIndex of laterIndices) {
      const point = intersectChains(ring, chain, chains[laterIndex]);
      if (point) return point;
    }
  }
  return null;
}
