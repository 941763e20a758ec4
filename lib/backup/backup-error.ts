import { MAX_IMAGE_BYTES, MAX_PIECE_COUNT } from '@/lib/records/limits';
import { UserFacingError } from '@/lib/user-facing-error';

const MAX_IMAGE_MEGABYTES = MAX_IMAGE_BYTES / (1024 * 1024);

const MESSAGES = {
  foreign: 'This file isn’t an Oaktag backup',
  newer: 'This backup is from a newer version of Oaktag. Update the app to restore it.',
  damaged: 'This backup is incomplete or damaged. Try another copy of it.',
  oversized: `This backup is too large. Oaktag restores up to ${MAX_PIECE_COUNT} pieces, with images of up to ${MAX_IMAGE_MEGABYTES} MB each.`,
};

export class BackupError extends UserFacingError {
  override name = 'BackupError';

  constructor(reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
  }
}
