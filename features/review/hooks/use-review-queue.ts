import { useState } from 'react';

import { useProject } from '@/context/project-context';
import { useHaptics } from '@/hooks/use-haptics';
import type { DraftPiece } from '@/types/piece';
import { navigateBack } from '@/utils/navigation';
import { tryAction } from '@/utils/toasts';

import type { DraftHistory } from './use-draft-history';

interface ReviewQueue {
  queuedDrafts: DraftPiece[];
  hasNextDraft: boolean;
  selectDraft: (index: number) => void;
  saveAndContinue: () => void;
  discardAndContinue: () => void;
}

/** Steps through the project's drafts, and leaves Review after the last one. */
export function useReviewQueue({ draft, openDraft, flushEdits }: DraftHistory): ReviewQueue {
  const { drafts, saveDraft, discardDraft } = useProject((state) => state);
  const playHaptic = useHaptics();
  // A saved piece that is opened for editing is reviewed without the drafts that were waiting.
  const [excludedIds] = useState(() => {
    const draftIds = drafts.map(({ id }) => id);
    return draftIds.includes(draft.id) ? [] : draftIds;
  });
  const queuedDrafts = drafts.filter(({ id }) => !excludedIds.includes(id));
  const nextDraft = queuedDrafts.find(({ id }) => id !== draft.id);

  function showNextDraft(): void {
    if (nextDraft) openDraft(nextDraft.id);
    else navigateBack();
  }

  return {
    queuedDrafts,
    hasNextDraft: nextDraft !== undefined,
    selectDraft: (index) => {
      if (flushEdits()) openDraft(queuedDrafts[index].id);
    },
    saveAndContinue: () => {
      const isSaved = flushEdits() && tryAction(() => saveDraft(draft));
      if (!isSaved) return;
      playHaptic('success');
      showNextDraft();
    },
    discardAndContinue: () => {
      if (tryAction(() => discardDraft(draft.id))) showNextDraft();
    },
  };
}
