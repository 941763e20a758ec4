import type { EditorTool, PieceEditor, ToolName } from './editor-tool';
import { createMarksTool } from './marks-tool';
import { createCorrectSizeTool, createMeasureTool } from './measure-tool';
import { createPointsTool } from './points-tool';
import { createSeamTool } from './seam-tool';
import { createTraceTool } from './trace-tool';
import { createUnfoldTool } from './unfold-tool';

const TOOL_FACTORIES: Record<ToolName, (editor: PieceEditor) => EditorTool> = {
  points: createPointsTool,
  seam: createSeamTool,
  marks: createMarksTool,
  measure: createMeasureTool,
  correct_size: createCorrectSizeTool,
  unfold: createUnfoldTool,
};

export function createActiveTool(editor: PieceEditor): EditorTool {
  // Every other tool needs a closed outline.
  if (editor.draft.isOutlineOpen) return createTraceTool(editor);
  return TOOL_FACTORIES[editor.state.toolName](editor);
}
