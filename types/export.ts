export type ExportFormat = 'pdf' | 'dxf' | 'svg';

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

export interface ExportRecord {
  id: string;
  projectId: string;
  format: ExportFormat;
  includeImages: boolean;
  createdAt: string;
  fileName: string;
  /** Relative to the cache directory, which the system may empty. */
  filePath: string;
}
