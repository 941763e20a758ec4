import { type ReactNode, useState } from 'react';

import { LengthField, requireLength } from '@/components/form/length-field';
import { useSubmit } from '@/components/form/use-submit';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useProject } from '@/context/project-context';

import { Sheet } from './sheet';

interface LengthSheetProps {
  title: string;
  description: string;
  label: string;
  initialText?: string;
  submitLabel: string;
  /** If it throws, the error is shown beside the field. */
  onSubmit: (lengthMm: number) => void;
  onClose: () => void;
}

/** Asks for one length in the open project's units. */
export function LengthSheet({
  title,
  description,
  label,
  initialText = '',
  submitLabel,
  onSubmit,
  onClose,
}: LengthSheetProps): ReactNode {
  const units = useProject((state) => state.project.units);
  const [text, setText] = useState(initialText);
  const { submit, error } = useSubmit(() => onSubmit(requireLength(text, units)));
  return (
    <Sheet title={title} onClose={onClose} isProtected={text !== initialText}>
      <AppText color="textSecondary">{description}</AppText>
      <LengthField
        label={label}
        units={units}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={error}
        autoFocus
      />
      <Button label={submitLabel} onPress={submit} />
    </Sheet>
  );
}
