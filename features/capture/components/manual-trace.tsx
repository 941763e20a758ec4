import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import type { Status } from '@/components/ui/status-pill';
import { useBackHandler } from '@/hooks/use-back-handler';
import {
  canFinish,
  findTraceViolation,
  isOutlineClosed,
  isTraceEmpty,
} from '@/lib/trace/selectors';
import type { Trace, TraceTool } from '@/lib/trace/trace';

import { CameraChrome } from './camera-chrome';
import { PlaneOverlay } from './plane-overlay';
import { Reticle } from './reticle';
import { TraceControls } from './trace-controls';
import type { ArStatus } from '../hooks/use-ar-status';
import { useTrace } from '../hooks/use-trace';
import { useTraceDraft } from '../hooks/use-trace-draft';
import { getTraceFigures } from '../plane-figures';

const TOOL_HINTS: Record<TraceTool, string> = {
  outline: 'Aim at the edge. Tap, or hold to draw.',
  seam: 'Aim at the seam line. Tap, or hold to draw.',
  notch: 'Aim at a notch and tap.',
  drill: 'Aim at a drill hole and tap.',
  grainline: 'Tap at each end of the grainline.',
};

function getTraceStatus(trace: Trace): Status {
  const violation = findTraceViolation(trace);
  if (violation) {
    return {
      tone: 'warning',
      message: violation.message,
      detail: 'Undo points, or fix it after Finish.',
    };
  }
  if (trace.tool === 'outline' && isOutlineClosed(trace)) {
    return { tone: 'success', message: 'Outline closed. Add lines and marks, or finish.' };
  }
  return { message: TOOL_HINTS[trace.tool] };
}

export function ManualTrace({ arStatus }: { arStatus: ArStatus }): ReactNode {
  const { trackingWarning, tiltWarning } = arStatus;
  const session = useTrace();
  const { trace } = session;
  const { finishTrace, discardTrace } = useTraceDraft(trace);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  function handleCancel(): void {
    if (isTraceEmpty(trace)) discardTrace();
    else setIsConfirmingCancel(true);
  }
  useBackHandler(handleCancel);

  const keepTracing = (): void => setIsConfirmingCancel(false);
  return (
    <CameraChrome
      status={trackingWarning ?? tiltWarning ?? getTraceStatus(trace)}
      onCancel={handleCancel}
      topAction={
        <Button
          label="Finish"
          variant="cameraPrimary"
          disabled={!canFinish(trace)}
          onPress={finishTrace}
          isSmall
        />
      }
      background={
        <>
          <PlaneOverlay figures={getTraceFigures(trace)} />
          {!trackingWarning && <Reticle trace={trace} />}
        </>
      }
      overlay={
        isConfirmingCancel && (
          <Dialog
            icon="vector-polyline-remove"
            title="Discard this trace?"
            message="The points you have placed will be lost."
            onDismiss={keepTracing}
          >
            <Button label="Keep tracing" onPress={keepTracing} />
            <Button label="Discard" variant="destructive" onPress={discardTrace} />
          </Dialog>
        )
      }
    >
      <TraceControls session={session} isPaused={trackingWarning !== null} />
    </CameraChrome>
  );
}
