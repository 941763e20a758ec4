import { useState } from 'react';

import { useProjectStore } from '@/context/project-context';
import { showToast, tryAction } from '@/hooks/toasts';
import type { DraftPiece } from '@/types/piece';

import { describeSiblingRescale, rescaleSiblings } from '../capture-scale';

export interface DraftHistory {
  draft: DraftPiece;
  /** What `undo` would restore, or undefined if there is nothing to undo. */
  previousDraft: DraftPiece | undefined;
  /** Switches to another draft. Each draft keeps its own undo steps. */
  openDraft: (draft: DraftPiece) => void;
  commitDraft: (draft: DraftPiece) => void;
  /** Changes the fields that undo leaves alone. */
  updateDetails: (details: Partial<Pick<DraftPiece, 'name' | 'keepImage'>>) => void;
  undo: () => void;
}

/** Holds the draft that is being edited, and stores every change so that it survives a kill. */
export function useDraftHistory(initialDraft: DraftPiece): DraftHistory {
  const projectStore = useProjectStore();
  const { putDraft } = projectStore.getState();
  const [draft, setDraft] = useState(initialDraft);
  const [undoStacks, setUndoStacks] = useState<Partial<Record<string, DraftPiece[]>>>({});
  const undoStack = undoStacks[draft.id] ?? [];
  const previousDraft = undoStack.at(-1);

  function setUndoStack(draftId: string, stack: DraftPiece[]): void {
    setUndoStacks((stacks) => ({ ...stacks, [draftId]: stack }));
  }

  function shareScale(source: DraftPiece): void {
    const siblings = rescaleSiblings(source, projectStore.getState().drafts);
    for (const sibling of siblings) {
      putDraft(sibling);
      // Its earlier states are at the old scale.
      setUndoStack(sibling.id, []);
    }
    const message = describeSiblingRescale(source, siblings.length);
    if (message !== '') showToast('info', message);
  }

  function replaceDraft(nextDraft: DraftPiece): void {
    setDraft(nextDraft);
    // On a full disk the edit stays on screen, and can be saved once there is room.
    tryAction(() => {
      putDraft(nextDraft);
      if (nextDraft.capture?.scaleFactor !== draft.capture?.scaleFactor) shareScale(nextDraft);
    });
  }

  function commitDraft(nextDraft: DraftPiece): void {
    if (nextDraft === draft) return;
    setUndoStack(draft.id, [...undoStack, draft]);
    replaceDraft(nextDraft);
  }

  function undo(): void {
    if (!previousDraft) return;
    setUndoStack(draft.id, undoStack.slice(0, -1));
    replaceDraft({ ...previousDraft, name: draft.name, keepImage: draft.keepImage });
  }

  return {
    draft,
    previousDraft,
    openDraft: setDraft,
    commitDraft,
    updateDetails: (details) => replaceDraft({ ...draft, ...details }),
    undo,
  };
}
