import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useProject } from '@/context/project-context';
import { getBoundsSize } from '@/lib/geometry/bounds';
import { getLayoutBounds } from '@/lib/piece/placement';
import { formatCount } from '@/lib/text/format-count';
import { formatSize } from '@/lib/units/format';
import type { Piece } from '@/types/piece';
import type { Units } from '@/types/project';
import { tryAction } from '@/utils/toasts';

function describeLayout(pieces: readonly Piece[], units: Units): string {
  if (pieces.length === 0) return 'No pieces yet';
  return `${formatCount(pieces.length, 'piece')} · ${formatSize(getBoundsSize(getLayoutBounds(pieces)), units)}`;
}

export function WorkspaceHeader({ onZoomToFit }: { onZoomToFit: () => void }): ReactNode {
  const { project, pieces, canUndo, canRedo, undo, redo } = useProject((state) => state);
  return (
    <ScreenHeader title={project.name} subtitle={describeLayout(pieces, project.units)}>
      <IconButton
        icon="undo-variant"
        label="Undo"
        disabled={!canUndo}
        onPress={() => tryAction(undo)}
      />
      <IconButton
        icon="redo-variant"
        label="Redo"
        disabled={!canRedo}
        onPress={() => tryAction(redo)}
      />
      <IconButton
        icon="fit-to-screen-outline"
        label="Zoom to fit"
        disabled={pieces.length === 0}
        onPress={onZoomToFit}
      />
    </ScreenHeader>
  );
}
