import { sum } from 'd3-array';
import { useMemo, useState } from 'react';

import { useProject } from '@/context/project-context';
import { useServices } from '@/context/services-context';
import { useSettings } from '@/context/stores-context';
import { MAX_EXPORT_IMAGE_BYTES } from '@/lib/exporters/limits';
import type { ExportFormat, ExportOptions } from '@/types/export';
import type { Piece } from '@/types/piece';
import type { Units } from '@/types/project';
import { tryAction } from '@/utils/toasts';

interface ExportOptionsState {
  /** The project's pieces, without the images that are hidden on the Workspace. */
  pieces: Piece[];
  options: ExportOptions;
  /** Why this export cannot include images, if it cannot. */
  imageRestriction: string | undefined;
  updateOptions: (patch: Partial<ExportOptions>) => void;
  /** Makes the chosen options the starting point of the next export. */
  storeOptions: () => void;
}

function getDefaultOptions(units: Units): ExportOptions {
  return {
    format: 'pdf',
    includeImages: true,
    pageSize: units === 'in' ? 'letter' : 'a4',
    dxfVariant: 'standard',
  };
}

function findImageRestriction(format: ExportFormat, imageByteCount: number): string | undefined {
  if (format === 'dxf') return 'DXF files hold lines only';
  if (imageByteCount === 0) return 'These pieces show no images';
  if (imageByteCount > MAX_EXPORT_IMAGE_BYTES) {
    return `Over the ${MAX_EXPORT_IMAGE_BYTES / 1e6} MB limit for one file`;
  }
  return undefined;
}

export function useExportOptions(): ExportOptionsState {
  const { documentFiles } = useServices();
  const { project, pieces: projectPieces } = useProject((state) => state);
  const { settings, updateSettings } = useSettings((state) => state);
  const [chosenOptions, setChosenOptions] = useState(
    settings.lastExportOptions ?? getDefaultOptions(project.units),
  );

  const pieces = useMemo(
    () => projectPieces.map((piece) => (piece.showImage ? piece : { ...piece, image: null })),
    [projectPieces],
  );
  const imageByteCount = useMemo(
    () => sum(pieces, ({ image }) => image && documentFiles.getFileSize(image.path)),
    [pieces, documentFiles],
  );
  const imageRestriction = findImageRestriction(chosenOptions.format, imageByteCount);
  const options = useMemo(
    () =>
      imageRestriction === undefined ? chosenOptions : { ...chosenOptions, includeImages: false },
    [chosenOptions, imageRestriction],
  );

  return {
    pieces,
    options,
    imageRestriction,
    updateOptions: (patch) => setChosenOptions({ ...chosenOptions, ...patch }),
    storeOptions: () => void tryAction(() => updateSettings({ lastExportOptions: chosenOptions })),
  };
}
