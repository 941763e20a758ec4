import { useState } from 'react';

import { useProjectStore } from '@/context/project-context';
import type { DraftPiece } from '@/types/piece';
import { showToast, tryAction } from '@/utils/toasts';

import { describeSiblingRescale, getScaleFactor, rescaleSiblings } from '../capture-scale';

export interface DraftHistory {
  draft: DraftPiece;
  /** What `undo` would restore, or undefined if there is nothing to undo. */
  previousDraft: DraftPiece | undefined;
  /** Switches to another stored draft. Each draft keeps its own undo steps. */
  openDraft: (draftId: string) => void;
  /** Retries the latest write if it failed, and returns whether every edit is now stored. */
  flushEdits: () => boolean;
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
  const [hasUnstoredEdit, setHasUnstoredEdit] = useState(false);
  const undoStack = undoStacks[draft.id] ?? [];
  const previousDraft = undoStack.at(-1);

  function setUndoStack(draftId: string, stack: DraftPiece[]): void {
    setUndoStacks((stacks) => ({ ...stacks, [draftId]: stack }));
  }

  function storeDraft(nextDraft: DraftPiece): boolean {
    const isStored = tryAction(() => {
      putDraft(nextDraft);
      for (const sibling of rescaleSiblings(nextDraft, projectStore.getState().drafts)) {
        putDraft(sibling);
        // Its earlier states are at the old scale.
        setUndoStack(sibling.id, []);
      }
    });
    setHasUnstoredEdit(!isStored);
    return isStored;
  }

  function replaceDraft(nextDraft: DraftPiece): void {
    // On a full disk the edit stays on screen, and can be saved once there is room.
    setDraft(nextDraft);
    const isStored = storeDraft(nextDraft);
    if (isStored && getScaleFactor(nextDraft) !== getScaleFactor(draft)) {
      const message = describeSiblingRescale(nextDraft, projectStore.getState().drafts);
      if (message !== '') showToast('info', message);
    }
  }

  function openDraft(draftId: string): void {
    const storedDraft = projectStore.getState().drafts.find(({ id }) => id === draftId);
    if (!storedDraft) throw new Error(`No stored draft has draftId "${draftId}"`);
    setDraft(storedDraft);
    setHasUnstoredEdit(false);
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
    openDraft,
    flushEdits: () => !hasUnstoredEdit || storeDraft(draft),
    commitDraft,
    updateDetails: (details) => replaceDraft({ ...draft, ...details }),
    undo,
  };
}
