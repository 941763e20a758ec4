import type { z } from 'zod';

import { findFreePosition } from '@/lib/piece/free-position';
import { savedContentSchema } from '@/lib/records/schemas';
import { createTimeSlicer } from '@/lib/time-slicer';
import { copyProject, type ProjectContent } from '@/store/library-actions/import-project';
import {
  getDraftKeyPrefix,
  getPieceKeyPrefix,
  getRecoveryMarkerKey,
} from '@/store/persistence/locations';
import type { Persistence } from '@/store/persistence/persistence';
import { readRecord } from '@/store/persistence/record-io';
import { draftSchema } from '@/store/persistence/record-schemas';
import type { Units } from '@/types/project';

const RECOVERED_PROJECT_NAME = 'Recovered pieces';

/**
 * Copies the intact pieces and drafts of a project whose record is unreadable into a new project.
 * Only the name, units and arrangement are lost. The damaged project's keys and files are kept.
 */
export async function recoverProject(
  persistence: Persistence,
  projectId: string,
  units: Units,
): Promise<void> {
  const { storage } = persistence;
  const markerKey = getRecoveryMarkerKey(projectId);
  const keys = await storage.listKeys();
  if (keys.includes(markerKey)) return;

  const readRecords = <Value>(keyPrefix: string, schema: z.ZodType<Value>): Value[] =>
    keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => readRecord(storage, key, schema))
      .filter((value) => value !== null);

  const yieldIfDue = createTimeSlicer();
  const pieces: ProjectContent['pieces'] = [];
  for (const content of readRecords(getPieceKeyPrefix(projectId), savedContentSchema)) {
    const { x, y } = findFreePosition(content, pieces);
    pieces.push({ ...content, posX: x, posY: y, rotationDeg: 0, showImage: true });
    await yieldIfDue();
  }
  const drafts = readRecords(getDraftKeyPrefix(projectId), draftSchema);

  if (pieces.length > 0 || drafts.length > 0) {
    await copyProject(persistence, { name: RECOVERED_PROJECT_NAME, units, pieces, drafts });
  }
  storage.setString(markerKey, new Date().toISOString());
}
