import { createEmitter, type Subscribe } from '@/lib/emitter';
import { memoizeByIdentity } from '@/lib/memoize';
import { UserFacingError } from '@/lib/user-facing-error';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Project } from '@/types/project';

import { runBestEffort } from './best-effort';
import { getProjectKey, getRecoveryMarkerKey, PROJECT_INDEX_KEY } from './locations';
import { hasKey, readRecord, writeRecord, writeSingletonRecord } from './record-io';
import { projectIndexSchema, type ProjectRecord, projectRecordSchema } from './record-schemas';

export type ProjectPatch = Partial<Omit<ProjectRecord, 'id' | 'createdAt' | 'updatedAt'>>;
type NewProject = Pick<ProjectRecord, 'id' | 'name' | 'units'> & ProjectPatch;

/** The project records, cached in memory. Writing one commits a change to its project. */
export interface ProjectRepository {
  listRecords: () => ProjectRecord[];
  findRecord: (projectId: string) => ProjectRecord | null;
  getRecord: (projectId: string) => ProjectRecord;
  /** Returns the unreadable projects that no earlier launch has recovered. */
  listUnreadableIds: () => string[];
  insertRecord: (project: NewProject) => ProjectRecord;
  /** Advances `updatedAt` if `patch` has a name, units or a layout. */
  updateRecord: (projectId: string, patch: ProjectPatch) => void;
  removeRecord: (projectId: string) => void;
  /** Loads those of `projectIds` that the index lacks, and rewrites an index that is out of date. */
  repairIndex: (projectIds: readonly string[]) => void;
  /** Reports the id of each project whose record is written, removed or newly found. */
  onChange: Subscribe<string>;
}

export const toProject = memoizeByIdentity((record: ProjectRecord): Project => {
  const { id, name, units, createdAt, updatedAt, thumbnailPath, layout } = record;
  return { id, name, units, createdAt, updatedAt, thumbnailPath, pieceCount: layout.length };
});

/** Timestamps increase strictly, so that changes within one millisecond keep their order. */
function createMonotonicClock(): () => string {
  let lastTimeMs = 0;
  return () => {
    lastTimeMs = Math.max(Date.now(), lastTimeMs + 1);
    return new Date(lastTimeMs).toISOString();
  };
}

export function createProjectRepository(storage: KeyValueStorage): ProjectRepository {
  const storedIds = new Set<string>();
  const unreadableIds = new Set<string>();
  const records = new Map<string, ProjectRecord>();
  const changes = createEmitter<string>();
  const getTimestamp = createMonotonicClock();

  function readIndex(): string[] {
    return readRecord(storage, PROJECT_INDEX_KEY, projectIndexSchema) ?? [];
  }

  function writeIndex(projectIds: string[]): void {
    writeSingletonRecord(storage, PROJECT_INDEX_KEY, projectIndexSchema, projectIds);
  }

  function loadRecord(projectId: string): void {
    if (storedIds.has(projectId)) return;
    const key = getProjectKey(projectId);
    const record = readRecord(storage, key, projectRecordSchema);
    if (!record && !hasKey(storage, key)) return;

    storedIds.add(projectId);
    if (record?.id === projectId) records.set(projectId, record);
    else if (!hasKey(storage, getRecoveryMarkerKey(projectId))) unreadableIds.add(projectId);
    changes.emit(projectId);
  }

  function commitRecord(record: ProjectRecord): void {
    writeRecord(storage, getProjectKey(record.id), projectRecordSchema, record);
    storedIds.add(record.id);
    records.set(record.id, record);
    changes.emit(record.id);
  }

  function syncIndex(): void {
    if (readIndex().join() !== [...storedIds].join()) {
      runBestEffort(() => writeIndex([...storedIds]));
    }
  }

  function getRecord(projectId: string): ProjectRecord {
    const record = records.get(projectId);
    if (!record) throw new UserFacingError('This project no longer exists');
    return record;
  }

  function insertRecord(project: NewProject): ProjectRecord {
    const createdAt = getTimestamp();
    const record: ProjectRecord = {
      createdAt,
      updatedAt: createdAt,
      thumbnailPath: null,
      isThumbnailStale: false,
      layout: [],
      draftRecordIds: [],
      exports: [],
      ...project,
    };
    writeIndex([...storedIds, record.id]);
    try {
      commitRecord(record);
    } catch (error) {
      syncIndex();
      throw error;
    }
    return record;
  }

  readIndex().forEach(loadRecord);

  return {
    listRecords: () => [...records.values()],
    findRecord: (projectId) => records.get(projectId) ?? null,
    getRecord,
    listUnreadableIds: () => [...unreadableIds],
    insertRecord,
    updateRecord: (projectId, patch) => {
      const record = getRecord(projectId);
      const isUserEdit = 'name' in patch || 'units' in patch || 'layout' in patch;
      const updatedAt = isUserEdit ? getTimestamp() : record.updatedAt;
      commitRecord({ ...record, ...patch, updatedAt });
    },
    removeRecord: (projectId) => {
      if (!records.has(projectId)) return;
      storage.removeKey(getProjectKey(projectId));
      storedIds.delete(projectId);
      records.delete(projectId);
      changes.emit(projectId);
      syncIndex();
    },
    repairIndex: (projectIds) => {
      projectIds.forEach(loadRecord);
      syncIndex();
    },
    onChange: changes.subscribe,
  };
}
