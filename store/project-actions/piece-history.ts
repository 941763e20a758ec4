import { MAX_PIECE_COUNT } from '@/lib/records/limits';
import { UserFacingError } from '@/lib/user-facing-error';
import type { PieceRepository } from '@/store/persistence/piece-repository';
import type { ProjectPatch } from '@/store/persistence/project-repository';
import type { Piece } from '@/types/piece';

const MAX_UNDO_STEP_COUNT = 100;

export interface PieceHistoryState {
  /** In drawing order. An unchanged piece keeps its identity, and a moved one its geometry's. */
  pieces: Piece[];
  canUndo: boolean;
  canRedo: boolean;
}

/** Each change is stored before it takes effect, so a failed write changes nothing. */
export interface PieceHistory {
  getState: () => PieceHistoryState;
  pushPieces: (pieces: readonly Piece[], patch?: ProjectPatch) => void;
  undo: () => void;
  redo: () => void;
  clearHistory: () => void;
}

function assignZOrder(pieces: readonly Piece[]): Piece[] {
  return pieces.map((piece, zOrder) => (piece.zOrder === zOrder ? piece : { ...piece, zOrder }));
}

export function createPieceHistory(
  repository: PieceRepository,
  onChange: (state: PieceHistoryState) => void,
): PieceHistory {
  let snapshots = [repository.initialPieces];
  let currentIndex = 0;

  function getState(): PieceHistoryState {
    return {
      pieces: snapshots[currentIndex],
      canUndo: currentIndex > 0,
      canRedo: currentIndex < snapshots.length - 1,
    };
  }

  function restoreSnapshot(index: number): void {
    if (index < 0 || index >= snapshots.length) return;
    repository.commitPieces(snapshots[index]);
    currentIndex = index;
    onChange(getState());
  }

  function pushPieces(pieces: readonly Piece[], patch?: ProjectPatch): void {
    if (pieces.length > MAX_PIECE_COUNT) {
      throw new UserFacingError(`A project can hold up to ${MAX_PIECE_COUNT} pieces`);
    }
    const snapshot = assignZOrder(pieces);
    repository.commitPieces(snapshot, patch);
    const undoSnapshots = snapshots.slice(0, currentIndex + 1).slice(-MAX_UNDO_STEP_COUNT);
    snapshots = [...undoSnapshots, snapshot];
    currentIndex = undoSnapshots.length;
    onChange(getState());
  }

  return {
    getState,
    pushPieces,
    undo: () => restoreSnapshot(currentIndex - 1),
    redo: () => restoreSnapshot(currentIndex + 1),
    clearHistory: () => {
      snapshots = [snapshots[currentIndex]];
      currentIndex = 0;
      onChange(getState());
    },
  };
}
