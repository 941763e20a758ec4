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
import { findOverlappingPieces } from '@/lib/exporters/find-overlapping-pieces';
import { planExport } from '@/lib/exporters/plan-export';
import type { DxfVariant, PageSize, ExportFormat } from '@/types/export';

import { ExportButton } from './export-button';
import { ExportPreview } from './export-preview';
import { RecentExports } from './recent-exports';
import { useExport } from '../hooks/use-export';
import { useExportOptions } from '../hooks/use-export-options';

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

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const projectName = useProject((state) => state.project.name);
  const { pieces, options, imageRestriction, updateOptions, storeOptions } = useExportOptions();
  const { format, pageSize, dxfVariant, includeImages } = options;
  const { progress, startExport, cancelExport, shareAgain } = useExport();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [fileName, setFileName] = useState(projectName);

  const plan = useMemo(() => planExport(pieces, options), [pieces, options]);
  const overlapCount = useMemo(() => findOverlappingPieces(pieces).length, [pieces]);

  function exportFile(): void {
    storeOptions();
    startExport({ pieces, options, typedName: fileName });
  }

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
        onChange={(value) => updateOptions({ format: value })}
        disabled={progress !== null}
        hasEqualWidths
      />
      {!isKeyboardVisible && (
        <ExportPreview pieces={pieces} plan={plan} includeImages={includeImages} />
      )}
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
            onChange={(value) => updateOptions({ pageSize: value })}
          />
        )}
        {format === 'dxf' && (
          <PickerRow
            label="DXF form"
            options={DXF_VARIANT_OPTIONS}
            value={dxfVariant}
            onChange={(value) => updateOptions({ dxfVariant: value })}
          />
        )}
        <CheckboxRow
          label="Include images"
          description={imageRestriction}
          isChecked={includeImages}
          onChange={(value) => updateOptions({ includeImages: value })}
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
        <ExportButton onExport={exportFile} disabled={plan.limitMessage !== null} />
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
