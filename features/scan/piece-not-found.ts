import type { Status } from '@/components/ui/status-pill';

export const PIECE_NOT_FOUND_STATUS: Status = {
  tone: 'warning',
  message: 'Piece not found — use contrasting background or trace manually.',
};
