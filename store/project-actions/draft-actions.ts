import { getPieceContent } from '@/lib/piece/draft';
import { parseName } from '@/lib/text/name';
import type { DraftRepository } from '@/store/persistence/draft-repository';
import type { DraftPiece, Piece, PieceContent } from '@/types/piece';

import type { PieceHistory } from './piece-history';
import { placeAtFreePosition, preparePiece } from './prepare-piece';

export interface DraftState {
  /** Unsaved pieces, oldest first. They survive a restart. */
  drafts: DraftPiece[];
}

export interface DraftActions {
  /** Inserts `draft` or replaces the one with its `id`. Its geometry may be invalid or empty. */
  putDraft: (draft: DraftPiece) => void;
  discardDraft: (draftId: string) => void;
  /**
   * Saves `draft` at a free position, or in place of the piece with its `id`, and removes the
   * stored draft in the same commit. An edit is undoable. A new piece clears the history instead,
   * because every earlier snapshot lacks it and its draft is gone.
   */
  saveDraft: (draft: DraftPiece) => Piece;
}

interface DraftDependencies {
  projectId: string;
  repository: DraftRepository;
  history: PieceHistory;
  getState: () => DraftState;
  setState: (state: DraftState) => void;
}

function getSavedContent(draft: DraftPiece): PieceContent {
  const name = parseName(draft.name);
  const image = draft.keepImage ? draft.image : null;
  return { ...getPieceContent(draft), name, image };
}

function createPieceFromDraft(
  draft: DraftPiece,
  projectId: string,
  pieces: readonly Piece[],
): Piece {
  const content = getSavedContent(draft);
  const savedPiece = pieces.find(({ id }) => id === draft.id);
  if (savedPiece) return preparePiece({ ...savedPiece, ...content });

  const newPiece = preparePiece({
    ...content,
    projectId,
    posX: 0,
    posY: 0,
    rotationDeg: 0,
    zOrder: 0,
    showImage: true,
    createdAt: new Date().toISOString(),
  });
  return placeAtFreePosition(newPiece, pieces);
}

function upsertById<Item extends { id: string }>(items: readonly Item[], newItem: Item): Item[] {
  if (!items.some(({ id }) => id === newItem.id)) return [...items, newItem];
  return items.map((item) => (item.id === newItem.id ? newItem : item));
}

export function createDraftActions(dependencies: DraftDependencies): DraftActions {
  const { projectId, repository, history, getState, setState } = dependencies;

  function removeFromState(draftId: string): void {
    setState({ drafts: getState().drafts.filter(({ id }) => id !== draftId) });
  }

  return {
    putDraft: (draft) => {
      repository.writeDraft(draft);
      setState({ drafts: upsertById(getState().drafts, draft) });
    },
    discardDraft: (draftId) => {
      if (!getState().drafts.some(({ id }) => id === draftId)) return;
      repository.removeDraft(draftId);
      removeFromState(draftId);
    },
    saveDraft: (draft) => {
      const { pieces } = history.getState();
      const piece = createPieceFromDraft(draft, projectId, pieces);
      const updatedPieces = upsertById(pieces, piece);
      repository.removeDraft(draft.id, (patch) => history.pushPieces(updatedPieces, patch));
      if (updatedPieces.length > pieces.length) history.clearHistory();
      removeFromState(draft.id);
      return piece;
    },
  };
}
