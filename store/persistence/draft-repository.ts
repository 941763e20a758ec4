import { createId } from '@/lib/create-id';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { DraftPiece } from '@/types/piece';

import { discardKeys } from './discard';
import { getDraftKey } from './locations';
import type { Persistence } from './persistence';
import type { ProjectPatch } from './project-repository';
import { readRecord, writeRecord } from './record-io';
import { draftSchema, type ProjectRecord } from './record-schemas';

interface StoredDraft {
  draft: DraftPiece;
  recordId: string;
}

export interface DraftRepository {
  initialDrafts: DraftPiece[];
  unreadableCount: number;
  writeDraft: (draft: DraftPiece) => void;
  /** Pass `commitPatch` to write the removal to the project record together with other changes. */
  removeDraft: (draftId: string, commitPatch?: (patch: ProjectPatch) => void) => void;
}

/** Returns the readable drafts, oldest first. */
export function readDrafts(storage: KeyValueStorage, record: ProjectRecord): StoredDraft[] {
  return record.draftRecordIds.flatMap((recordId) => {
    const draft = readRecord(storage, getDraftKey(record.id, recordId), draftSchema);
    return draft ? [{ draft, recordId }] : [];
  });
}

/** Writes a draft record that the project record does not name yet, and returns its id. */
export function stageDraft(storage: KeyValueStorage, projectId: string, draft: DraftPiece): string {
  const recordId = createId();
  writeRecord(storage, getDraftKey(projectId, recordId), draftSchema, draft);
  return recordId;
}

export function createDraftRepository(
  { storage, projects }: Persistence,
  projectId: string,
): DraftRepository {
  const storedDrafts = readDrafts(storage, projects.getRecord(projectId));
  const recordIds = new Map(storedDrafts.map(({ draft, recordId }) => [draft.id, recordId]));
  const getCommittedIds = (): string[] => projects.getRecord(projectId).draftRecordIds;

  function insertDraft(draft: DraftPiece): void {
    const recordId = stageDraft(storage, projectId, draft);
    try {
      projects.updateRecord(projectId, { draftRecordIds: [...getCommittedIds(), recordId] });
    } catch (error) {
      discardKeys(storage, [getDraftKey(projectId, recordId)]);
      throw error;
    }
    recordIds.set(draft.id, recordId);
  }

  return {
    initialDrafts: storedDrafts.map(({ draft }) => draft),
    unreadableCount: getCommittedIds().length - storedDrafts.length,
    writeDraft: (draft) => {
      const recordId = recordIds.get(draft.id);
      if (recordId && getCommittedIds().includes(recordId)) {
        writeRecord(storage, getDraftKey(projectId, recordId), draftSchema, draft);
      } else {
        insertDraft(draft);
      }
    },
    removeDraft: (
      draftId,
      commitPatch = (patch): void => projects.updateRecord(projectId, patch),
    ) => {
      const recordId = recordIds.get(draftId);
      commitPatch({ draftRecordIds: getCommittedIds().filter((id) => id !== recordId) });
      if (recordId) discardKeys(storage, [getDraftKey(projectId, recordId)]);
    },
  };
}
