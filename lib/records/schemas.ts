import { z } from 'zod';

import { MIN_LINE_POINT_COUNT, MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { getDeterminant } from '@/lib/geometry/affine';
import { memoizeByIdentity } from '@/lib/memoize';
import type { PathPoint } from '@/types/geometry';

// Stored records and backup files share these schemas: a change needs a new version of both.

/** No gesture reaches this far, and world coordinates still resolve far less than a micrometre. */
const MAX_POSITION_MM = 1e8;

/** Cached, because each write of a draft repeats all but one of its paths. */
const areValidPoints = memoizeByIdentity((values: readonly unknown[]): boolean => {
  const { isFinite } = Number;
  for (let index = 0; index < values.length; index++) {
    const point = values[index] as Record<string, unknown> | null;
    if (!point || !isFinite(point.x) || !isFinite(point.y)) return false;
    if (point.isCurve !== undefined && typeof point.isCurve !== 'boolean') return false;
  }
  return true;
});

function isPath(value: unknown): value is readonly PathPoint[] {
  return Array.isArray(value) && areValidPoints(value);
}

/** A plain loop, because an object schema per point is too slow without a JIT. */
const pathSchema = z.custom<readonly PathPoint[]>(isPath, 'Expected points with finite x and y');

const closedPathSchema = pathSchema.refine((points) => points.length >= MIN_OUTLINE_POINT_COUNT);

const lineSchema = z.object({
  id: z.string(),
  kind: z.enum(['seam', 'grainline', 'mark_line']),
  points: pathSchema,
  closed: z.boolean(),
});

const markSchema = z.object({
  id: z.string(),
  kind: z.enum(['notch', 'drill', 'label']),
  x: z.number(),
  y: z.number(),
  angleDeg: z.number(),
  text: z.string().nullable(),
});

export const unitsSchema = z.enum(['mm', 'cm', 'in']);

export const timestampSchema = z.iso.datetime({ offset: true });

export const placementSchema = z.object({
  posX: z.number().gte(-MAX_POSITION_MM).lte(MAX_POSITION_MM),
  posY: z.number().gte(-MAX_POSITION_MM).lte(MAX_POSITION_MM),
  rotationDeg: z.number().gte(0).lt(360),
});

export const pieceImageSchema = z.object({
  path: z.string(),
  previewPath: z.string(),
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  imageToPiece: z
    .tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()])
    .readonly()
    .refine((matrix) => getDeterminant(matrix) !== 0, 'Expected an invertible matrix'),
  clipPolygon: closedPathSchema.nullable(),
});

/** Accepts any number of points, as a draft can have. */
export const pieceContentSchema = z.object({
  id: z.string(),
  name: z.string(),
  captureMethod: z.enum(['manual', 'auto', 'photo']),
  scaleSource: z.enum(['ar', 'mat_grid', 'reference_rectangle', 'measured_length']),
  gridPitchMm: z.number().positive().nullable(),
  outline: pathSchema,
  lines: z.array(lineSchema).readonly(),
  marks: z.array(markSchema).readonly(),
  image: pieceImageSchema.nullable(),
});

export const savedContentSchema = pieceContentSchema.extend({
  outline: closedPathSchema,
  lines: z
    .array(lineSchema.refine((line) => line.points.length >= MIN_LINE_POINT_COUNT))
    .readonly(),
  createdAt: timestampSchema,
});
