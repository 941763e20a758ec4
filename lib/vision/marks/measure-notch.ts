import { median, minIndex } from 'd3-array';

import { normalizeDegrees } from '@/lib/geometry/angle';
import { fitLine, getLinePoint } from '@/lib/geometry/line';
import { getDirectionDeg } from '@/lib/geometry/point';
import { type ColorTolerance, isBackgroundColor } from '@/lib/vision/edges/background-color';
import { MAX_NOTCH_DEPTH_MM } from '@/lib/vision/edges/bridge';
import { getRgbDistance, mixColors } from '@/lib/vision/edges/color';
import {
  createSampleLine,
  type PlaneImage,
  samplePointColor,
  sampleProfile,
} from '@/lib/vision/edges/plane-image';
import type { Station } from '@/lib/vision/edges/stations';
import type { DetectedNotch } from '@/types/vision';

const FIRST_ROW_DEPTH_MM = 0.9;
const ROW_STEP_MM = 0.4;
const COLUMN_STEP_MM = 0.25;

/** Blur closes the last millimetre of a V, so a notch of 3.5 mm is open to the minimum. */
const MIN_DEPTH_MM = 2.4;

/** Something very narrow must be deeper, or it is a nick or the end of a pencil line. */
const MAX_HAIRLINE_HALF_WIDTH_MM = 1.5;
const MIN_HAIRLINE_DEPTH_MM = 3.2;

/** A grid line can close the mouth to this depth. Handwriting near the edge starts deeper. */
const MAX_MOUTH_DEPTH_MM = 2.2;

/** A notch has plain material within this width on each side. */
const FLANK_WIDTH_MM = 1.5;
const MIN_FLANK_COVERAGE = 0.6;

/** A row of the notch is open where its coverage falls to this share of its flanks'. */
const MAX_OPEN_COVERAGE = 0.62;

/** A notch has ended where it stays closed for longer than a crossing grid line would close it. */
const MAX_CLOSED_LENGTH_MM = 2.2;
const END_CLEARANCE_MM = 6;
const MIN_END_COVERAGE = 0.75;

/** Sections beyond the end of a cut, along its own direction. */
const CONTINUATION_POSITIONS_MM = [2, 4, 6, 8];
const CONTINUATION_RADIUS_MM = 2.5;

/** A notch runs straight into the piece: most of its rows are centred this near to one normal. */
const MAX_CENTER_OFFSET_MM = 0.75;
const MIN_CENTERED_ROW_COUNT = 4;
const MIN_CENTERED_SHARE = 0.55;

/** A narrow slit is blurred with the piece, and a grid line can fill it partly or wholly. */
const COLOR_TOLERANCE: ColorTolerance = { maxPieceShare: 0.5, maxErrorShare: 0.16 };
const LINE_SHARES = [0, 0.3, 0.65, 1];

/** A crease or a pencil mark differs less from the piece: in levels, and as a share of the contrast. */
const MIN_CONTRAST = 20;
const MIN_CONTRAST_SHARE = 0.4;

/** The cut on one row. Positions are along the edge, from the station. */
interface Opening {
  depthMm: number;
  centerMm: number;
  /** Where the least of the piece shows. */
  clearestMm: number;
}

function measureOpening(
  view: PlaneImage,
  station: Station,
  halfWidthMm: number,
  depthMm: number,
): Opening | null {
  const radius = Math.ceil((halfWidthMm + FLANK_WIDTH_MM) / COLUMN_STEP_MM);
  const start = getLinePoint(station, -radius * COLUMN_STEP_MM, depthMm);
  const end = getLinePoint(station, radius * COLUMN_STEP_MM, depthMm);
  const row = sampleProfile(
    view,
    createSampleLine(view, start, end, 2 * radius + 1),
    station.colors,
  );

  const flankSize = FLANK_WIDTH_MM / COLUMN_STEP_MM;
  const flankCoverage = Math.min(
    1,
    Math.max(...row.slice(0, flankSize)),
    Math.max(...row.slice(-flankSize)),
  );
  if (flankCoverage < MIN_FLANK_COVERAGE) return null;
  const isOpen = row.map((coverage) => coverage <= MAX_OPEN_COVERAGE * flankCoverage);
  // The ends of the row may be in the other half of a double notch.
  const firstIndex = isOpen.indexOf(true, isOpen.indexOf(false));
  const lastIndex = isOpen.lastIndexOf(true, isOpen.lastIndexOf(false));
  if (firstIndex < 0 || lastIndex < firstIndex) return null;
  return {
    depthMm,
    centerMm: ((firstIndex + lastIndex) / 2 - radius) * COLUMN_STEP_MM,
    clearestMm:
      (firstIndex + minIndex(row.slice(firstIndex, lastIndex + 1)) - radius) * COLUMN_STEP_MM,
  };
}

/** Follows a cut into the piece. Returns nothing if it does not end, as a printed line does not. */
function findOpenings(view: PlaneImage, station: Station, halfWidthMm: number): Opening[] {
  const openings: Opening[] = [];
  let endDepthMm = FIRST_ROW_DEPTH_MM;
  for (
    let depthMm = endDepthMm;
    depthMm <= endDepthMm + MAX_CLOSED_LENGTH_MM;
    depthMm += ROW_STEP_MM
  ) {
    const opening = measureOpening(view, station, halfWidthMm, depthMm);
    if (!opening) continue;
    if (depthMm > MAX_NOTCH_DEPTH_MM) return [];
    openings.push(opening);
    endDepthMm = depthMm;
  }
  return openings;
}

function showsBackground(
  view: PlaneImage,
  station: Station,
  { clearestMm, depthMm }: Opening,
): boolean {
  const color = samplePointColor(view, getLinePoint(station, clearestMm, depthMm));
  const { piece, background, lineColor, contrast } = station.colors;
  if (getRgbDistance(color, piece) < Math.max(MIN_CONTRAST, MIN_CONTRAST_SHARE * contrast)) {
    return false;
  }
  return LINE_SHARES.some((lineShare) =>
    isBackgroundColor(
      { ...station.colors, background: mixColors(background, lineColor ?? background, lineShare) },
      color,
      COLOR_TOLERANCE,
    ),
  );
}

/** A faint line, or one of several, can seem to end although it goes on. */
function endsInMaterial(
  view: PlaneImage,
  station: Station,
  { clearestMm, depthMm }: Opening,
): boolean {
  const start = getLinePoint(station, clearestMm, depthMm + 1);
  const end = getLinePoint(station, clearestMm, depthMm + END_CLEARANCE_MM);
  const coverages = sampleProfile(
    view,
    createSampleLine(view, start, end, 2 * END_CLEARANCE_MM - 1),
    station.colors,
  );
  return (median(coverages) ?? 0) >= MIN_END_COVERAGE;
}

/** A printed line that meets the edge at a slant seems to end where it leaves the searched strip. */
function continuesAtSlant(
  view: PlaneImage,
  station: Station,
  openings: readonly Opening[],
): boolean {
  const points = openings.map(({ clearestMm, depthMm }) =>
    getLinePoint(station, clearestMm, depthMm),
  );
  const axis = { ...fitLine(points), origin: points[points.length - 1] };
  return CONTINUATION_POSITIONS_MM.every((positionMm) => {
    const start = getLinePoint(axis, positionMm, -CONTINUATION_RADIUS_MM);
    const end = getLinePoint(axis, positionMm, CONTINUATION_RADIUS_MM);
    const line = createSampleLine(
      view,
      start,
      end,
      (2 * CONTINUATION_RADIUS_MM) / COLUMN_STEP_MM + 1,
    );
    return Math.min(...sampleProfile(view, line, station.colors)) < MIN_END_COVERAGE;
  });
}

/** Returns the notch within `halfWidthMm` of `station`, or null if what is there is not one. */
export function measureNotch(
  view: PlaneImage,
  station: Station,
  halfWidthMm: number,
): DetectedNotch | null {
  const openings = findOpenings(view, station, halfWidthMm);
  const centerMm = median(openings, (opening) => opening.centerMm) ?? 0;
  const centered = openings.filter(
    (opening) => Math.abs(opening.centerMm - centerMm) <= MAX_CENTER_OFFSET_MM,
  );
  if (centered.length < MIN_CENTERED_ROW_COUNT || openings[0].depthMm > MAX_MOUTH_DEPTH_MM) {
    return null;
  }

  const { depthMm } = centered[centered.length - 1];
  const rowCount = (depthMm - FIRST_ROW_DEPTH_MM) / ROW_STEP_MM + 1;
  const minDepthMm =
    halfWidthMm <= MAX_HAIRLINE_HALF_WIDTH_MM ? MIN_HAIRLINE_DEPTH_MM : MIN_DEPTH_MM;
  if (depthMm < minDepthMm || centered.length < MIN_CENTERED_SHARE * rowCount) return null;
  if (
    centered.filter((opening) => showsBackground(view, station, opening)).length <
    centered.length / 3
  ) {
    return null;
  }

  if (!endsInMaterial(view, station, centered[centered.length - 1])) return null;

  if (continuesAtSlant(view, station, openings)) return null;

  const mouth = getLinePoint(station, centerMm);
  return {
    ...mouth,
    angleDeg: normalizeDegrees(getDirectionDeg(mouth, getLinePoint(station, centerMm, 1))),
  };
}
