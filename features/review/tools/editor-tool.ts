import type { ReactNode } from 'react';

import type { Handle } from '@/lib/piece/edits/handles';
import type { Point } from '@/types/geometry';
import type { DraftPiece, MarkKind, PieceShape } from '@/types/piece';
import type { Units } from '@/types/project';

export type ToolName = 'points' | 'seam' | 'marks' | 'measure' | 'correct_size' | 'unfold';

/** What the user is in the middle of. It is reset when the tool changes. */
export interface ToolState {
  toolName: ToolName;
  selection: Handle | null;
  /** Tapped points that are not part of the piece: a measurement's ends, or a line's start. */
  pickedPoints: readonly Point[];
  /** The line that further taps extend. */
  openLineId: string | null;
  lineKind: 'seam' | 'mark_line';
  markKind: MarkKind | 'grainline';
  isCurve: boolean;
  foldEdgeIndex: number;
}

export type EditorSheet =
  | { name: 'more' | 'seam_allowance' | 'inner_seam' | 'grid_pitch' }
  | { name: 'correct_size'; first: Point; second: Point }
  | { name: 'add_label'; position: Point }
  | { name: 'edit_label'; markId: string; text: string };

export interface PieceEditor {
  draft: DraftPiece;
  state: ToolState;
  units: Units;
  /** The reach of a finger at the current zoom. */
  touchRadiusMm: number;
  /** Records `draft` as one undo step. */
  commitDraft: (draft: DraftPiece) => void;
  /** Records an edit of the whole piece, returns to the Points tool, and fits the piece in view. */
  commitTransform: (draft: DraftPiece) => void;
  /** Records `draft`, the piece at another size, and asks again for an allowance that this distorts. */
  commitRescale: (draft: DraftPiece) => void;
  updateState: (patch: Partial<ToolState>) => void;
  /** Opens a new draft that has this one's image and no outline yet. */
  traceAnotherPiece: () => void;
  selectTool: (toolName: ToolName) => void;
  showSheet: (sheet: EditorSheet | null) => void;
}

/** How the editor behaves and what it shows while one tool is active. */
export interface EditorTool {
  hint: string;
  /** May throw `UserFacingError`. */
  handleTap: (point: Point) => void;
  /** The parts of the piece that can be selected and dragged. */
  editableShape: PieceShape;
  /** Returns where a picked point goes when it is dragged to `point`. By default, there. */
  constrainPoint?: (point: Point) => Point;
  /** Shown below the hint, in place of the name and image rows. Null shows the hint alone there. */
  controls?: ReactNode;
  /** Returns SVG elements to draw above the piece. */
  renderOverlay?: (scale: number) => ReactNode;
}

export const EMPTY_SHAPE: PieceShape = { outline: [], lines: [], marks: [], image: null };

/** The part of the state that refers to the current geometry. */
export const NO_SELECTION = {
  selection: null,
  pickedPoints: [],
  openLineId: null,
  foldEdgeIndex: 0,
} satisfies Partial<ToolState>;

export function createToolState(toolName: ToolName): ToolState {
  return { ...NO_SELECTION, toolName, lineKind: 'seam', markKind: 'notch', isCurve: false };
}
