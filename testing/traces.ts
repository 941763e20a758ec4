import { addTappedPoint, selectTool } from '@/lib/trace/actions';
import { EMPTY_TRACE } from '@/lib/trace/trace';

import { parsePath } from './outlines';

/** Selects `tool` and taps each point of `text`, in the notation of `parsePath`. */
export function tapPoints(tool, text, trace = EMPTY_TRACE) {
  return parsePath(text).reduce(
    (result, point) => addTappedPoint(result, point, point.isCurve ?? false),
    selectTool(trace, tool),
  );
}
