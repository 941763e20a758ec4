import { useState } from 'react';

import { useProjectStore } from '@/context/project-context';
import { tryAction } from '@/hooks/toasts';
import type { DraftPiece } from '@/types/piece';

import { shareGridPitch } from '../share-grid-pitch';

export type DraftDetails = Partial<Pick<DraftPiece, 'name' | 'keepImage'>>;

export interface DraftHistory {
  draft: DraftPiece;
  canUndo: boolean;
  commitDraft: (draft: DraftPiece) => void;
  /** Changes the fields that undo leaves alone. */
  updateDetails: (details: DraftDetails) => void;
  undo: () => void;
}

/** Holds the draft that is being edited, and stores every change so that it survives a kill. */
export function useDraftHistory(initialDraft: DraftPiece): DraftHistory {
  const projectStore = useProjectStore();
  const [draft, setDraft] = useState(initialDraft);
  const [undoStack, setUndoStack] = useState<DraftPiece[]>([]);

  function replaceDraft(nextDraft: DraftPiece): void {
    setDraft(nextDraft);
    // On a full disk the edit stays on screen, and can be saved once there is room.
    tryAction(() => {
      projectStore.getState().putDraft(nextDraft);
      shareGridPitch(projectStore.getState(), draft, nextDraft);
    });
  }

  function commitDraft(nextDraft: DraftPiece): void {
    if (nextDraft === draft) return;
    setUndoStack([...undoStack, draft]);
    replaceDraft(nextDraft);
  }

  function undo(): void {
    const previousDraft = undoStack.at(-1);
    if (!previousDraft) return;
    setUndoStack(undoStack.slice(0, -1));
    replaceDraft({ ...previousDraft, name: draft.name, keepImage: draft.keepImage });
  }

  return {
    draft,
    canUndo: undoStack.length > 0,
    commitDraft,
    updateDetails: (details) => replaceDraft({ ...draft, ...details }),
    undo,
  };
}
