import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportRecord } from '@/types/export';
import type { PieceImage } from '@/types/piece';
import type { Project } from '@/types/project';
import type { RectifiedPieceImage } from '@/types/vision';

import { createDraftRepository } from './persistence/draft-repository';
import type { Persistence } from './persistence/persistence';
import { createPieceRepository } from './persistence/piece-repository';
import { toProject } from './persistence/project-repository';
import {
  createDraftActions,
  type DraftActions,
  type DraftState,
} from './project-actions/draft-actions';
import { createPieceActions, type PieceActions } from './project-actions/piece-actions';
import { createPieceHistory, type PieceHistoryState } from './project-actions/piece-history';
import {
  type SaveExportRequest,
  listAvailableExports,
  saveExport,
  type WriteExportContent,
} from './project-actions/save-export';
import { writePieceImage } from './project-actions/write-piece-image';
import type { SettingsStore } from './settings-store';

export interface ProjectState extends PieceHistoryState, PieceActions, DraftState, DraftActions {
  project: Project;
  /** The pieces and drafts whose records cannot be read. The records and their files are kept. */
  unreadablePieceCount: number;
  undo: () => void;
  redo: () => void;
  clearHistory: () => void;
  /** The files are deleted when the project closes, unless a piece or a draft names them. */
  writePieceImage: (image: RectifiedPieceImage) => Promise<PieceImage>;
  /** The recent exports whose files still exist, newest first. */
  exportRecords: ExportRecord[];
  /** `request.fileName` must be one path segment. If `writeContent` rejects, no file is left. */
  saveExport: (
    request: SaveExportRequest,
    writeContent: WriteExportContent,
  ) => Promise<ExportRecord>;
}

export type ProjectStore = StoreApi<ProjectState>;

export function createProjectStore(
  persistence: Persistence,
  settingsStore: SettingsStore,
  projectId: string,
): ProjectStore {
  const pieceRepository = createPieceRepository(persistence, projectId);
  const draftRepository = createDraftRepository(persistence, projectId);

  return createStore<ProjectState>((setState, getState) => {
    const history = createPieceHistory(pieceRepository, setState);
    return {
      project: toProject(persistence.projects.getRecord(projectId)),
      unreadablePieceCount: pieceRepository.unreadableCount + draftRepository.unreadableCount,
      drafts: draftRepository.initialDrafts,
      exportRecords: listAvailableExports(persistence, projectId),
      ...history.getState(),
      ...createPieceActions(history),
      ...createDraftActions({
        projectId,
        repository: draftRepository,
        history,
        getState,
        setState,
      }),
      undo: history.undo,
      redo: history.redo,
      clearHistory: history.clearHistory,
      writePieceImage: (image) => writePieceImage(persistence, projectId, image),
      saveExport: async (request, writeContent) => {
        const record = await saveExport(
          persistence,
          settingsStore,
          projectId,
          request,
          writeContent,
        );
        setState({ exportRecords: listAvailableExports(persistence, projectId) });
        return record;
      },
    };
  });
}
