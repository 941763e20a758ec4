/** The stored data was written by a newer version of the app, and has been left untouched. */
export class NewerDataError extends Error {
  override name = 'NewerDataError';
}
