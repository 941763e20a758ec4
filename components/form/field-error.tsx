import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';

export function FieldError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" variant="detail" color="error">
      {message}
    </AppText>
  );
}
