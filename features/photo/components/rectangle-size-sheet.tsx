import { type ReactNode, useState } from 'react';

import { FieldError } from '@/components/form/field-error';
import { LengthField, requireLength } from '@/components/form/length-field';
import { useSubmit } from '@/components/form/use-submit';
import { Sheet } from '@/components/sheet/sheet';
import { Button } from '@/components/ui/button';
import { useProject } from '@/context/project-context';
import { formatLength } from '@/lib/units/format';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Size } from '@/types/geometry';

// From a bank card to a cutting table. A side beyond these comes from mistyped units.
const MIN_SIDE_MM = 50;
const MAX_SIDE_MM = 5000;

interface RectangleSizeSheetProps {
  /** `width` is the long side. */
  onSubmit: (sizeMm: Size) => void;
  onClose: () => void;
}

export function RectangleSizeSheet({ onSubmit, onClose }: RectangleSizeSheetProps): ReactNode {
  const units = useProject((state) => state.project.units);
  const [longSide, setLongSide] = useState('');
  const [shortSide, setShortSide] = useState('');

  const { submit, error } = useSubmit(() => {
    const sidesMm = [longSide, shortSide].map((text) => requireLength(text, units));
    const sizeMm = { width: Math.max(...sidesMm), height: Math.min(...sidesMm) };
    if (sizeMm.height < MIN_SIDE_MM || sizeMm.width > MAX_SIDE_MM) {
      throw new UserFacingError(
        `Each side can be ${formatLength(MIN_SIDE_MM, units)} to ${formatLength(MAX_SIDE_MM, units)}`,
      );
    }
    onSubmit(sizeMm);
  });

  return (
    <Sheet
      title="Measured rectangle"
      onClose={onClose}
      isProtected={longSide !== '' || shortSide !== ''}
    >
      <LengthField
        label="Long side"
        units={units}
        value={longSide}
        onChangeText={setLongSide}
        autoFocus
      />
      <LengthField
        label="Short side"
        units={units}
        value={shortSide}
        onChangeText={setShortSide}
        onSubmitEditing={submit}
      />
      <FieldError message={error} />
      <Button label="Use this size" onPress={submit} />
    </Sheet>
  );
}
