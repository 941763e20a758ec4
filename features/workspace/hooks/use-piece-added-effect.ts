import { useEffect, useEffectEvent, useRef } from 'react';

import { useProject } from '@/context/project-context';

export function usePieceAddedEffect(onPieceAdded: () => void): void {
  const pieceCount = useProject((state) => state.pieces.length);
  const previousCount = useRef(pieceCount);
  const handlePieceAdded = useEffectEvent(onPieceAdded);

  useEffect(() => {
    if (pieceCount > previousCount.current) handlePieceAdded();
    previousCount.current = pieceCount;
  }, [pieceCount]);
}
