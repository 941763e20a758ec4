import { router } from 'expo-router';
import { useState } from 'react';

import { useProjectStore } from '@/context/project-context';
import { useProjectHref } from '@/hooks/use-project-href';
import { useTask } from '@/hooks/use-task';

import { createDrafts, type DraftRequest } from '../create-drafts';

interface DraftCreation {
  /** From 0 to 1 while drafts are being created, otherwise null. */
  progress: number | null;
  /** Stores the drafts, then opens the first one in Review with `tool`. */
  startCreation: (request: DraftRequest, tool: 'points' | 'seam') => void;
  cancelCreation: () => void;
}

export function useDraftCreation(): DraftCreation {
  const projectStore = useProjectStore();
  const projectHref = useProjectHref();
  const task = useTask();
  const [progress, setProgress] = useState(0);

  return {
    progress: task.isRunning ? progress : null,
    startCreation: (request, tool) =>
      task.run(async (signal) => {
        const draftId = await createDrafts(request, {
          projectStore,
          signal,
          onProgress: setProgress,
        });
        router.replace(`${projectHref}/review?pieceId=${draftId}&tool=${tool}`);
      }),
    cancelCreation: task.cancel,
  };
}
