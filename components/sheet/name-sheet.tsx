import { type ReactNode, useState } from 'react';

import { TextField } from '@/components/form/text-field';
import { useSubmit } from '@/components/form/use-submit';
import { Button } from '@/components/ui/button';
import { parseName } from '@/lib/text/name';

import { Sheet } from './sheet';

interface NameSheetProps {
  title: string;
  label: string;
  placeholder: string;
  initialName: string;
  submitLabel: string;
  /** Receives a valid, normalized name. If it throws, the error is shown beside the field. */
  onSubmit: (name: string) => void;
  onClose: () => void;
  /** Further fields. */
  children?: ReactNode;
}

export function NameSheet({
  title,
  label,
  placeholder,
  initialName,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: NameSheetProps): ReactNode {
  const [name, setName] = useState(initialName);
  const { submit, error } = useSubmit(() => onSubmit(parseName(name)));
  return (
    <Sheet title={title} onClose={onClose} isProtected={name !== initialName}>
      <TextField
        label={label}
        placeholder={placeholder}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        error={error}
        autoFocus
        selectTextOnFocus
      />
      {children}
      <Button label={submitLabel} onPress={submit} />
    </Sheet>
  );
}
