import { createDraftPiece } from '@/testing/pieces';

import { createProjectFixture, openProjectRoute } from './project';

/** Opens Review on stored drafts. Each of `drafts` overrides fields of a 200×300 mm rectangle. */
export async function openReview(...drafts) {
  const fixture = createProjectFixture();
  drafts.forEach((overrides) => fixture.getState().putDraft(createDraftPiece(overrides)));
  await openProjectRoute(fixture, 'review');
  return fixture;
}
