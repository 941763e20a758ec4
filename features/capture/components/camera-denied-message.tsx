import type { ComponentType, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { MessageBlockProps } from '@/components/ui/message-block';
import { useServices } from '@/context/services-context';
import { showError } from '@/utils/toasts';

interface CameraDeniedMessageProps {
  /** `MessageCard` on a screen, or `MessageBlock` in a sheet. */
  Container: ComponentType<MessageBlockProps>;
  /** The secondary button. */
  children: ReactNode;
}

export function CameraDeniedMessage({ Container, children }: CameraDeniedMessageProps): ReactNode {
  const { links } = useServices();
  return (
    <Container
      icon="camera-off-outline"
      title="Camera access is off"
      message="Oaktag needs the camera to see and measure your pattern pieces. Nothing it sees leaves your phone."
    >
      <Button
        label="Open Settings"
        onPress={() => void links.openSystemSettings().catch(showError)}
      />
      {children}
    </Container>
  );
}
