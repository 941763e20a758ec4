import { z } from 'zod';

import {
  pieceContentSchema,
  placementSchema,
  timestampSchema,
  unitsSchema,
} from '@/lib/records/schemas';
import type { Entitlement } from '@/types/entitlement';
import type { ExportRecord } from '@/types/export';
import type { DraftPiece } from '@/types/piece';
import type { Settings } from '@/types/settings';

const exportOptionsSchema = z.object({
  format: z.enum(['pdf', 'dxf', 'svg']),
  includeImages: z.boolean(),
  pageSize: z.enum(['a4', 'letter', 'a0', 'single_sheet']),
  dxfVariant: z.enum(['standard', 'aama']),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  defaultUnits: unitsSchema,
  snapDeg: z.literal([0, 5, 15]),
  hapticsOn: z.boolean(),
  lastExportOptions: exportOptionsSchema.nullable(),
  freeExportsUsed: z.int().nonnegative(),
  hasSeenDepthNotice: z.boolean(),
  hasSeenCaptureGuide: z.boolean(),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  isPremium: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: timestampSchema.nullable(),
  lastCheckedAt: timestampSchema,
});

export const projectIndexSchema = z.array(z.string());

export const draftSchema: z.ZodType<DraftPiece> = pieceContentSchema.extend({
  keepImage: z.boolean(),
  isOutlineOpen: z.boolean(),
  capture: z
    .object({ id: z.string(), pieceCount: z.int(), scaleFactor: z.number().positive() })
    .nullable(),
});

const exportRecordSchema: z.ZodType<ExportRecord> = z.object({
  id: z.string(),
  projectId: z.string(),
  format: exportOptionsSchema.shape.format,
  includeImages: z.boolean(),
  createdAt: timestampSchema,
  fileName: z.string(),
  filePath: z.string(),
});

const layoutEntrySchema = placementSchema.extend({
  recordId: z.string(),
  showImage: z.boolean(),
  /** Repeated from the piece record, so that cleanup keeps the files without reading it. */
  imagePaths: z.array(z.string()),
});

export const projectRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  units: unitsSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  thumbnailPath: z.string().nullable(),
  isThumbnailStale: z.boolean(),
  /** One entry per piece, in drawing order. */
  layout: z.array(layoutEntrySchema),
  draftRecordIds: z.array(z.string()),
  exports: z.array(exportRecordSchema),
});

export type LayoutEntry = z.infer<typeof layoutEntrySchema>;
export type ProjectRecord = z.infer<typeof projectRecordSchema>;
