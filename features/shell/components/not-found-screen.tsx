import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen } from '@/components/ui/screen';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'Page not found',
  message = 'This link doesn’t lead anywhere in Oaktag.',
}: NotFoundScreenProps): ReactNode {
  return (
    <Screen>
      <MessageCard icon="file-question-outline" title={title} message={message}>
        <Button label="Go to projects" onPress={() => router.dismissTo('/')} />
      </MessageCard>
    </Screen>
  );
}
