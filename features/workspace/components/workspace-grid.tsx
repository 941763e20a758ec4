import type { ReactNode } from 'react';

import { Stroke } from '@/components/canvas/stroke';
import type { ViewportController } from '@/components/canvas/use-viewport';
import { useProject } from '@/context/project-context';
import { useTheme } from '@/context/theme-context';
import { getGridSteps } from '@/lib/units/grid-step';
import { formatGridData } from '@/lib/viewport/grid-data';

export function WorkspaceGrid({ controller }: { controller: ViewportController }): ReactNode {
  const { colors } = useTheme();
  const units = useProject((state) => state.project.units);
  const { visibleBounds, viewport } = controller;
  const { minorMm, majorMm } = getGridSteps(viewport.scale, units);
  return (
    <>
      <Stroke
        pathData={formatGridData(visibleBounds, minorMm)}
        scale={viewport.scale}
        color={colors.gridMinor}
        width={1}
      />
      <Stroke
        pathData={formatGridData(visibleBounds, majorMm)}
        scale={viewport.scale}
        color={colors.gridMajor}
        width={1}
      />
    </>
  );
}
