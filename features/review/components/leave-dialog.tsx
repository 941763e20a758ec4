import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { navigateBack } from '@/utils/navigation';

interface LeaveDialogProps {
  isSavedPiece: boolean;
  onDiscard: () => void;
  onDismiss: () => void;
}

export function LeaveDialog({ isSavedPiece, onDiscard, onDismiss }: LeaveDialogProps): ReactNode {
  return (
    <Dialog
      icon="content-save-alert-outline"
      title="Leave without saving?"
      message="You can finish later from the Workspace."
      onDismiss={onDismiss}
    >
      <Button label="Keep editing" onPress={onDismiss} />
      <Button label="Finish later" variant="secondary" onPress={navigateBack} />
      <Button
        label={isSavedPiece ? 'Discard changes' : 'Discard this piece'}
        variant="destructive"
        onPress={onDiscard}
      />
    </Dialog>
  );
}
