import { createFakeServices } from '@/dev/fake-services';
import { createStores } from '@/store/stores';
import { createDraftPiece } from '@/testing/pieces';
import { openNewProject, reopenProject } from '@/testing/storage';

import { launchApp, navigateTo } from './app';

/**
 * Stores the project "Bodice", in centimetres, before the app launches. Each of `pieces` overrides
 * fields of a 200×300 mm rectangle named "Front". The pieces lie 400 mm apart along the x axis.
 */
export function createProjectFixture(...pieces) {
  const fixture = openNewProject(createFakeServices());
  pieces.forEach((overrides, index) => {
    const { id } = fixture.getState().saveDraft(createDraftPiece(overrides));
    fixture.getState().placePiece(id, { posX: 400 * index, posY: 0, rotationDeg: 0 });
  });
  return fixture;
}

export function writeSettings(services, patch) {
  createStores(services).settings.getState().updateSettings(patch);
}

export function readSettings(services) {
  return createStores(services).settings.getState().settings;
}

export function readProjects(services) {
  return createStores(services).library.getState().projects;
}

export async function openWorkspace({ services, projectId }) {
  await launchApp(services, `/projects/${projectId}`);
}

/** Opens the route `path` of the fixture's project, above its Workspace. */
export async function openProjectRoute(fixture, path) {
  await openWorkspace(fixture);
  await navigateTo(`/projects/${fixture.projectId}/${path}`);
}

/** Returns the oldest stored draft, as the next launch would read it. */
export function readDraft(fixture) {
  return reopenProject(fixture).drafts[0];
}
