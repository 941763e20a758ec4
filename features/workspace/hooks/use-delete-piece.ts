import { useProject } from '@/context/project-context';
import type { Piece } from '@/types/piece';
import { showToast, tryAction } from '@/utils/toasts';

export function useDeletePiece(): (piece: Piece) => void {
  const deletePiece = useProject((state) => state.deletePiece);
  return ({ id, name }) => {
    if (tryAction(() => deletePiece(id))) {
      showToast('success', `Deleted “${name}”. Undo brings it back.`);
    }
  };
}
