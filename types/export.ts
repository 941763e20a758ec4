export type ExportFormat = 'pdf' | 'dxf' | 'svg';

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
