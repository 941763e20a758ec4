import { createStores } from '@/store/stores';

import { dumpStorage } from './storage';

async function describePiece({ documentFiles }, { id, projectId, createdAt, image, ...piece }) {
  if (!image) return { ...piece, image };
  const { path, previewPath, ...geometry } = image;
  const files = await Promise.all([path, previewPath].map(documentFiles.readBase64));
  return { ...piece, image: { ...geometry, files } };
}

/**
 * Returns what a user can see of a project, with file contents in place of paths and without
 * generated ids or timestamps. Rejects if a file is missing.
 */
export async function describeProject(services, state) {
  const describeAll = (pieces) =>
    Promise.all(pieces.map((piece) => describePiece(services, piece)));
  const description = {
    name: state.project.name,
    units: state.project.units,
    pieceCount: state.project.pieceCount,
    unreadablePieceCount: state.unreadablePieceCount,
    pieces: await describeAll(state.pieces),
    drafts: await describeAll(state.drafts),
    exportFiles: await Promise.all(
      state.exportRecords.map(({ filePath }) => services.cacheFiles.readBase64(filePath)),
    ),
  };
  // JSON has no negative zero, which `toEqual` distinguishes from zero.
  return JSON.parse(JSON.stringify(description));
}

/** Describes the whole library, by default as the next launch would read it. */
export async function describeLibrary(services, stores = createStores(services)) {
  const { projects, unreadableProjectCount } = stores.library.getState();
  const states = projects.map(({ id }) => stores.openProject(id).getState());
  const descriptions = await Promise.all(states.map((state) => describeProject(services, state)));
  return {
    projects: descriptions.sort((first, second) => first.name.localeCompare(second.name)),
    unreadableProjectCount,
  };
}

/** Returns the keys and files that no project, piece, draft or export record names. */
export async function listOrphans(services) {
  const { records, documentFiles, cacheFiles } = await dumpStorage(services);
  const stores = createStores(services);
  const usedLocations = ['schema-version', 'settings', 'entitlement', 'project-index'];
  for (const { id, thumbnailPath } of stores.library.getState().projects) {
    const { layout, draftRecordIds } = JSON.parse(records[`projects/${id}/project`]).data;
    const { pieces, drafts, exportRecords } = stores.openProject(id).getState();
    usedLocations.push(
      `projects/${id}/project`,
      thumbnailPath,
      ...layout.map(({ recordId }) => `projects/${id}/pieces/${recordId}`),
      ...draftRecordIds.map((recordId) => `projects/${id}/drafts/${recordId}`),
      ...[...pieces, ...drafts].flatMap(({ image }) => [image?.path, image?.previewPath]),
      ...exportRecords.map(({ filePath }) => filePath),
    );
  }
  return [records, documentFiles, cacheFiles]
    .flatMap(Object.keys)
    .filter((location) => !usedLocations.includes(location));
}
