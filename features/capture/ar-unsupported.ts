export const AR_UNSUPPORTED_MESSAGE =
  'This phone doesn’t support AR, which Auto-detect and tracing need. You can still use a photo.';
