import type { ExportOptions } from '@/types/export';

import type { RunStage } from './progress';
import type { Scene } from './scene';

export interface ExportIo {
  /** Appends to the output file. Strings are encoded as UTF-8. */
  appendOutput: (chunk: Uint8Array | string) => Promise<void>;
  readImageBytes: (path: string) => Promise<Uint8Array>;
  readImageBase64: (path: string) => Promise<string>;
  /** Returns the TrueType font that is embedded in PDF files. */
  loadFontBytes: () => Promise<Uint8Array>;
  signal?: AbortSignal;
  /** Receives increasing fractions, the last of which is 1. */
  onProgress?: (fraction: number) => void;
}

/** The input of each format's writer. */
export interface ExportJob {
  projectName: string;
  scene: Scene;
  options: ExportOptions;
  createdAt: Date;
  io: ExportIo;
  runStage: RunStage;
}
