/** A refusal whose `message` is written for the app's user, and is shown unchanged. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}
