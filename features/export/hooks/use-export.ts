import { useState } from 'react';

import { useProjectStore } from '@/context/project-context';
import { useServices } from '@/context/services-context';
import { useIsPremium } from '@/features/billing';
import { useHaptics } from '@/hooks/use-haptics';
import { useTask } from '@/hooks/use-task';
import { createFileName, MIME_TYPES } from '@/lib/exporters/file-name';
import { writeExport } from '@/lib/exporters/write-export';
import type { ExportOptions, ExportRecord } from '@/types/export';
import type { Piece } from '@/types/piece';

interface FileRequest {
  pieces: readonly Piece[];
  options: ExportOptions;
  typedName: string;
}

interface Exporter {
  /** From 0 to 1 while a file is being written, otherwise null. */
  progress: number | null;
  /** Writes the file, then opens the share sheet. */
  startExport: (request: FileRequest) => void;
  cancelExport: () => void;
  shareAgain: (record: ExportRecord) => void;
}

export function useExport(): Exporter {
  const { cacheFiles, documentFiles, pdfFonts, sharing } = useServices();
  const projectStore = useProjectStore();
  const isPremium = useIsPremium();
  const playHaptic = useHaptics();
  const task = useTask();
  const [progress, setProgress] = useState<number | null>(null);

  function shareRecord({ filePath, fileName, format }: ExportRecord): Promise<void> {
    return sharing.shareFile({
      uri: cacheFiles.getUri(filePath),
      fileName,
      mimeType: MIME_TYPES[format],
    });
  }

  function writeFile(
    { pieces, options, typedName }: FileRequest,
    signal: AbortSignal,
  ): Promise<ExportRecord> {
    const { project, saveExport } = projectStore.getState();
    const { format, includeImages } = options;
    const fileName = createFileName(typedName, format);
    return saveExport(
      { format, includeImages, fileName, usesFreeExport: !isPremium },
      (appendOutput) =>
        writeExport(
          { projectName: project.name, pieces, options, createdAt: new Date() },
          {
            appendOutput,
            readImageBytes: documentFiles.readBytes,
            readImageBase64: documentFiles.readBase64,
            loadFontBytes: pdfFonts.loadFontBytes,
            signal,
            onProgress: setProgress,
          },
        ),
    );
  }

  function startExport(request: FileRequest): void {
    task.run(async (signal) => {
      setProgress(0);
      const record = await writeFile(request, signal).finally(() => setProgress(null));
      playHaptic('success');
      await shareRecord(record);
    });
  }

  return {
    progress,
    startExport,
    cancelExport: task.cancel,
    shareAgain: (record) => task.run(() => shareRecord(record)),
  };
}
