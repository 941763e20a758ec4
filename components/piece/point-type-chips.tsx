import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';

const OPTIONS = [
  { value: 'corner', label: 'Corner' },
  { value: 'curve', label: 'Curve' },
];

interface PointTypeChipsProps {
  isCurve: boolean;
  onChange: (isCurve: boolean) => void;
  isOverCamera?: boolean;
}

export function PointTypeChips({
  isCurve,
  onChange,
  isOverCamera,
}: PointTypeChipsProps): ReactNode {
  return (
    <ChipGroup
      label="Point type"
      options={OPTIONS}
      value={isCurve ? 'curve' : 'corner'}
      onChange={(value) => onChange(value === 'curve')}
      isOverCamera={isOverCamera}
    />
  );
}
