import { createId } from '@/lib/create-id';
import { savedContentSchema } from '@/lib/records/schemas';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Piece } from '@/types/piece';

import { discardKeys } from './discard';
import { getImagePaths } from './image-files';
import { getPieceKey } from './locations';
import type { Persistence } from './persistence';
import type { ProjectPatch } from './project-repository';
import { readRecord, writeRecord } from './record-io';
import type { LayoutEntry, ProjectRecord } from './record-schemas';

const CONTENT_FIELDS = savedContentSchema.keyof().options;

interface StoredPiece {
  piece: Piece;
  recordId: string;
}

export interface PieceRepository {
  initialPieces: Piece[];
  unreadableCount: number;
  /** Atomically replaces the readable pieces and applies `patch` to the project record. */
  commitPieces: (pieces: readonly Piece[], patch?: ProjectPatch) => void;
}

function toLayoutEntry({ piece, recordId }: StoredPiece): LayoutEntry {
  const { posX, posY, rotationDeg, showImage, image } = piece;
  return { recordId, posX, posY, rotationDeg, showImage, imagePaths: getImagePaths(image) };
}

/** Piece records are immutable: new content gets a new key, which the project record then names. */
function writePieceRecord(storage: KeyValueStorage, piece: Piece): StoredPiece {
  const recordId = createId();
  writeRecord(storage, getPieceKey(piece.projectId, recordId), savedContentSchema, piece);
  return { piece, recordId };
}

/** Writes the record of a piece whose project is not yet committed. */
export function stagePiece(storage: KeyValueStorage, piece: Piece): LayoutEntry {
  return toLayoutEntry(writePieceRecord(storage, piece));
}

function readLayout(
  storage: KeyValueStorage,
  { id: projectId, layout }: ProjectRecord,
): { storedPieces: StoredPiece[]; unreadableEntries: LayoutEntry[] } {
  const storedPieces: StoredPiece[] = [];
  const unreadableEntries: LayoutEntry[] = [];
  for (const entry of layout) {
    const { recordId, posX, posY, rotationDeg, showImage } = entry;
    const content = readRecord(storage, getPieceKey(projectId, recordId), savedContentSchema);
    if (content) {
      const zOrder = storedPieces.length;
      const piece = { ...content, projectId, posX, posY, rotationDeg, showImage, zOrder };
      storedPieces.push({ piece, recordId });
    } else {
      unreadableEntries.push(entry);
    }
  }
  return { storedPieces, unreadableEntries };
}

/** Returns the readable pieces in drawing order. */
export function readPieces(storage: KeyValueStorage, record: ProjectRecord): Piece[] {
  return readLayout(storage, record).storedPieces.map(({ piece }) => piece);
}

function hasSameContent(first: Piece, second: Piece): boolean {
  return first === second || CONTENT_FIELDS.every((field) => first[field] === second[field]);
}

export function createPieceRepository(
  { storage, projects }: Persistence,
  projectId: string,
): PieceRepository {
  const initial = readLayout(storage, projects.getRecord(projectId));
  const getStoredLayout = (): LayoutEntry[] => projects.getRecord(projectId).layout;
  let committedPieces = initial.storedPieces;
  let committedLayout = getStoredLayout();

  function discardUnusedRecords(candidates: StoredPiece[]): void {
    const retainedIds = new Set(getStoredLayout().map(({ recordId }) => recordId));
    const keys = candidates
      .filter(({ recordId }) => !retainedIds.has(recordId))
      .map(({ recordId }) => getPieceKey(projectId, recordId));
    discardKeys(storage, keys);
  }

  function commitPieces(pieces: readonly Piece[], patch?: ProjectPatch): void {
    if (getStoredLayout() !== committedLayout) {
      throw new Error(`Another store has changed the layout of project "${projectId}"`);
    }
    const committedById = new Map(committedPieces.map((stored) => [stored.piece.id, stored]));
    const stagedPieces: StoredPiece[] = [];
    try {
      for (const piece of pieces) {
        const stored = committedById.get(piece.id);
        const canReuseRecord = stored && hasSameContent(stored.piece, piece);
        stagedPieces.push(
          canReuseRecord ? { piece, recordId: stored.recordId } : writePieceRecord(storage, piece),
        );
      }
      const layout = [...stagedPieces.map(toLayoutEntry), ...initial.unreadableEntries];
      projects.updateRecord(projectId, { ...patch, layout, isThumbnailStale: true });
      committedLayout = layout;
      committedPieces = stagedPieces;
    } finally {
      discardUnusedRecords([...committedById.values(), ...stagedPieces]);
    }
  }

  return {
    initialPieces: committedPieces.map(({ piece }) => piece),
    unreadableCount: initial.unreadableEntries.length,
    commitPieces,
  };
}
