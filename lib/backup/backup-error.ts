import { MAX_BACKUP_BYTES, MAX_IMAGE_BYTES, MAX_PIECE_COUNT } from '@/lib/records/limits';
import { UserFacingError } from '@/lib/user-facing-error';

const MAX_BACKUP_GIGABYTES = MAX_BACKUP_BYTES / 1e9;
const MAX_IMAGE_MEGABYTES = MAX_IMAGE_BYTES / 1e6;

const MESSAGES = {
  foreign: 'This file isn’t an Oaktag backup',
  newer: 'This backup is from a newer version of Oaktag. Update the app to restore it.',
  damaged: 'This backup is incomplete or damaged. Try another copy of it.',
  oversized: `This file is too large to restore. The limits are ${MAX_BACKUP_GIGABYTES} GB, ${MAX_PIECE_COUNT} pieces and ${MAX_IMAGE_MEGABYTES} MB per image.`,
};

export class BackupError extends UserFacingError {
  override name = 'BackupError';

  constructor(reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
  }
}
