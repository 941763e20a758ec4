import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen } from '@/components/ui/screen';
import { NewerDataError } from '@/store/newer-data-error';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      {error instanceof NewerDataError ? (
        <MessageCard
          icon="update"
          title="Update Oaktag"
          message="Your projects were saved by a newer version. They are untouched, and will open once you update the app."
        />
      ) : (
        <MessageCard
          icon="alert-outline"
          title="Something went wrong"
          message="Your projects are safe, and so is any piece you were working on."
        >
          <Button label="Try again" onPress={() => void retry()} />
        </MessageCard>
      )}
    </Screen>
  );
}
