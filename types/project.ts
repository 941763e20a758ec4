export type Units = 'mm' | 'cm' | 'in';

/** Timestamps here and in the other records are ISO 8601 strings. */
export interface Project {
  id: string;
  name: string;
  units: Units;
  createdAt: string;
  updatedAt: string;
  /** Relative to the documents directory. */
  thumbnailPath: string | null;
  pieceCount: number;
}
