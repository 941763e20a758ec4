import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useProject } from '@/context/project-context';
import { useProjectHref } from '@/hooks/use-project-href';
import { formatCount } from '@/lib/text/format-count';

export function WorkspaceNotices(): ReactNode {
  const draftCount = useProject((state) => state.drafts.length);
  const unreadableCount = useProject((state) => state.unreadablePieceCount);
  const projectHref = useProjectHref();
  return (
    <>
      {draftCount > 0 && (
        <Notice
          tone="warning"
          icon="history"
          message={`You have ${formatCount(draftCount, 'unsaved piece')}`}
          action={{ label: 'Review', onPress: () => router.navigate(`${projectHref}/review`) }}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="error"
          message={`${formatCount(unreadableCount, 'piece')} couldn’t be read. The rest of the project is fine.`}
        />
      )}
    </>
  );
}
