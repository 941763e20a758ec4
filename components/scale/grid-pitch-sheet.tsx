import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LengthSheet } from '@/components/sheet/length-sheet';
import { Sheet } from '@/components/sheet/sheet';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { formatGridPitch } from '@/lib/units/format';
import { UserFacingError } from '@/lib/user-facing-error';
import { tryAction } from '@/utils/toasts';

const PITCH_ROWS = [
  { label: 'Metric squares', pitchesMm: [5, 10, 50] },
  { label: 'Inch squares', pitchesMm: [6.35, 12.7, 25.4] },
];
const MIN_PITCH_MM = 2;
const MAX_PITCH_MM = 200;

interface GridPitchChipsProps {
  pitchMm: number | null;
  onChange: (pitchMm: number) => void;
}

export function GridPitchChips({
  pitchMm,
  onChange,
  onChooseOther,
}: GridPitchChipsProps & { onChooseOther: () => void }): ReactNode {
  const isCustom =
    pitchMm !== null && !PITCH_ROWS.some(({ pitchesMm }) => pitchesMm.includes(pitchMm));
  return (
    <View>
      {PITCH_ROWS.map(({ label, pitchesMm }) => (
        <ChipGroup
          key={label}
          label={label}
          options={pitchesMm.map((value) => ({ value, label: formatGridPitch(value) }))}
          value={pitchMm}
          onChange={onChange}
          hasEqualWidths
        />
      ))}
      <Button
        label={isCustom ? `Another size: ${formatGridPitch(pitchMm)}` : 'Another size'}
        variant={isCustom ? 'primary' : 'secondary'}
        onPress={onChooseOther}
        isSmall
      />
    </View>
  );
}

interface GridPitchSheetProps extends GridPitchChipsProps {
  onClose: () => void;
}

export function CustomPitchSheet({
  onChange,
  onClose,
}: Omit<GridPitchSheetProps, 'pitchMm'>): ReactNode {
  function submitPitch(pitchMm: number): void {
    if (pitchMm < MIN_PITCH_MM || pitchMm > MAX_PITCH_MM) {
      throw new UserFacingError(`A square can be ${MIN_PITCH_MM} to ${MAX_PITCH_MM} mm wide`);
    }
    onChange(pitchMm);
  }
  return (
    <LengthSheet
      title="Mat square size"
      description="Measure one side of the smallest square on your mat."
      label="Side of one square"
      submitLabel="Use this size"
      onSubmit={submitPitch}
      onClose={onClose}
    />
  );
}

export function GridPitchSheet({ pitchMm, onChange, onClose }: GridPitchSheetProps): ReactNode {
  const [isCustom, setIsCustom] = useState(false);
  if (isCustom) return <CustomPitchSheet onChange={onChange} onClose={onClose} />;
  return (
    <Sheet title="Mat square size" onClose={onClose}>
      <AppText color="textSecondary">
        How wide is the smallest square on your mat? Every measurement follows from it.
      </AppText>
      <GridPitchChips
        pitchMm={pitchMm}
        onChange={(value) => tryAction(() => onChange(value))}
        onChooseOther={() => setIsCustom(true)}
      />
    </Sheet>
  );
}
