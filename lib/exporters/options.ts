import type { ExportFormat } from '@/types/export';

export type PageSize = 'a4' | 'letter' | 'a0' | 'single_sheet';
export type DxfVariant = 'standard' | 'aama';

export interface ExportOptions {
  format: ExportFormat;
  /** Ignored for DXF, which has no images. */
  includeImages: boolean;
  /** Applies to PDF only. */
  pageSize: PageSize;
  /** Applies to DXF only. */
  dxfVariant: DxfVariant;
}
