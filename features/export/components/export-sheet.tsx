import { sum } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CheckboxRow } from '@/components/form/checkbox-row';
import { InputRow } from '@/components/form/input-row';
import { PickerRow } from '@/components/form/picker-row';
import { RowGroup } from '@/components/form/row';
import { Sheet } from '@/components/sheet/sheet';
import { Button } from '@/components/ui/button';
import { ChipGroup, type Option } from '@/components/ui/chip-group';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useProject } from '@/context/project-context';
import { useServices } from '@/context/services-context';
import { findOverlappingPieces } from '@/lib/exporters/find-overlapping-pieces';
import { MAX_EXPORT_IMAGE_BYTES } from '@/lib/exporters/limits';
import { planExport } from '@/lib/exporters/plan-export';
import type { DxfVariant, PageSize, ExportFormat } from '@/types/export';

import { ExportButton } from './export-button';
import { ExportPreview } from './export-preview';
import { RecentExports } from './recent-exports';
import { useExport } from '../hooks/use-export';

const FORMAT_OPTIONS: readonly Option<ExportFormat>[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'dxf', label: 'DXF' },
  { value: 'svg', label: 'SVG' },
];
const PAGE_SIZE_OPTIONS: readonly Option<PageSize>[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
  { value: 'a0', label: 'A0' },
  { value: 'single_sheet', label: 'Single large sheet' },
];
const DXF_VARIANT_OPTIONS: readonly Option<DxfVariant>[] = [
  { value: 'standard', label: 'Standard' },
  { value: 'aama', label: 'Apparel (AAMA)' },
];

/** Returns why this export cannot include images, or undefined if it can. */
function findImageRestriction(format: ExportFormat, imageByteCount: number): string | undefined {
  if (format === 'dxf') return 'DXF files hold lines only';
  if (imageByteCount === 0) return 'These pieces have no images';
  if (imageByteCount > MAX_EXPORT_IMAGE_BYTES)
    return `Over the ${MAX_EXPORT_IMAGE_BYTES / 1e6} MB limit for one file`;
  return undefined;
}

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { documentFiles } = useServices();
  const projectName = useProject((state) => state.project.name);
  const pieces = useProject((state) => state.pieces);
  const { progress, startExport, cancelExport, shareAgain } = useExport();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [pageSize, setPageSize] = useState<PageSize>('a4');
  const [dxfVariant, setDxfVariant] = useState<DxfVariant>('standard');
  const [areImagesRequested, setAreImagesRequested] = useState(true);
  const [fileName, setFileName] = useState(projectName);

  const imageByteCount = useMemo(
    () => sum(pieces, ({ image }) => image && documentFiles.getFileSize(image.path)),
    [pieces, documentFiles],
  );
  const imageRestriction = findImageRestriction(format, imageByteCount);
  const includeImages = areImagesRequested && imageRestriction === undefined;
  const options = useMemo(
    () => ({ format, pageSize, dxfVariant, includeImages }),
    [format, pageSize, dxfVariant, includeImages],
  );
  const plan = useMemo(() => planExport(pieces, options), [pieces, options]);
  const overlapCount = useMemo(() => findOverlappingPieces(pieces).length, [pieces]);

  return (
    <Sheet
      title="Export"
      onClose={onClose}
      isProtected={progress !== null || fileName !== projectName}
    >
      <ChipGroup
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
        disabled={progress !== null}
        hasEqualWidths
      />
      {!isKeyboardVisible && <ExportPreview plan={plan} includeImages={includeImages} />}
      {overlapCount > 0 && (
        <Notice
          tone="warning"
          message={`${overlapCount} pieces overlap, and will in the file too.`}
        />
      )}
      {plan.limitMessage !== null && <Notice tone="error" message={plan.limitMessage} />}
      <RowGroup>
        {format === 'pdf' && (
          <PickerRow
            label="Page size"
            options={PAGE_SIZE_OPTIONS}
            value={pageSize}
            onChange={setPageSize}
          />
        )}
        {format === 'dxf' && (
          <PickerRow
            label="DXF form"
            options={DXF_VARIANT_OPTIONS}
            value={dxfVariant}
            onChange={setDxfVariant}
          />
        )}
        <CheckboxRow
          label="Include images"
          description={imageRestriction}
          isChecked={includeImages}
          onChange={setAreImagesRequested}
          disabled={imageRestriction !== undefined}
        />
        <InputRow
          label="File name"
          suffix={`.${format}`}
          value={fileName}
          onChangeText={setFileName}
          autoCorrect={false}
          isInSheet
        />
      </RowGroup>
      {progress === null ? (
        <ExportButton
          onExport={() => startExport(options, fileName)}
          disabled={plan.limitMessage !== null}
        />
      ) : (
        <>
          <Button label="Cancel export" variant="secondary" onPress={cancelExport} />
          <ProgressBar label="Export progress" fraction={progress} />
        </>
      )}
      <RecentExports onShare={shareAgain} />
    </Sheet>
  );
}
