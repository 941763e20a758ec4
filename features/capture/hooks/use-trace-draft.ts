import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useProjectStore } from '@/context/project-context';
import { useProjectHref } from '@/hooks/use-project-href';
import { createDraftIdentity } from '@/lib/piece/draft';
import { orientUpright } from '@/lib/piece/upright';
import { canFinish, isTraceEmpty } from '@/lib/trace/selectors';
import type { Trace } from '@/lib/trace/trace';
import { getTraceShape } from '@/lib/trace/trace-shape';
import { navigateBack } from '@/utils/navigation';
import { tryAction } from '@/utils/toasts';

interface TraceDraft {
  finishTrace: () => void;
  discardTrace: () => void;
}

/** Stores the trace as a draft after every tap and stroke, so that it survives a kill. */
export function useTraceDraft(trace: Trace): TraceDraft {
  const projectStore = useProjectStore();
  const projectHref = useProjectHref();
  const [identity] = useState(() => createDraftIdentity(projectStore.getState()));
  const { putDraft, discardDraft } = projectStore.getState();

  function storeDraft(): void {
    if (isTraceEmpty(trace)) {
      discardDraft(identity.id);
      return;
    }
    const shape = orientUpright(getTraceShape(trace));
    putDraft({
      ...identity,
      ...shape,
      captureMethod: 'manual',
      scaleSource: 'ar',
      gridPitchMm: null,
      keepImage: false,
      isOutlineOpen: !canFinish(trace),
      capture: null,
    });
  }

  const handleTraceChange = useEffectEvent(() => tryAction(storeDraft));
  useEffect(() => {
    if (trace.strokeStartIndex === null) handleTraceChange();
  }, [trace]);

  return {
    finishTrace: () => {
      if (tryAction(storeDraft)) router.replace(`${projectHref}/review?pieceId=${identity.id}`);
    },
    discardTrace: () => {
      if (tryAction(() => discardDraft(identity.id))) navigateBack();
    },
  };
}
