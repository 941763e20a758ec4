import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ThumbnailStrip } from '@/components/piece/thumbnail-strip';
import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen } from '@/components/ui/screen';
import { useProjectStore } from '@/context/project-context';
import { createDraftFromPiece } from '@/lib/piece/draft';
import type { ProjectState } from '@/store/project-store';
import type { DraftPiece } from '@/types/piece';
import { navigateBack } from '@/utils/navigation';

import { PieceReview } from './piece-review';
import { useDraftHistory } from '../hooks/use-draft-history';
import { useReviewQueue } from '../hooks/use-review-queue';
import type { ToolName } from '../tools/editor-tool';

function findInitialDraft(
  { drafts, pieces }: ProjectState,
  pieceId: string | undefined,
): DraftPiece | undefined {
  if (pieceId === undefined) return drafts.at(0);
  const piece = pieces.find(({ id }) => id === pieceId);
  return drafts.find(({ id }) => id === pieceId) ?? (piece && createDraftFromPiece(piece));
}

interface ReviewFlowProps {
  initialDraft: DraftPiece;
  initialTool: ToolName;
}

function ReviewFlow({ initialDraft, initialTool }: ReviewFlowProps): ReactNode {
  const history = useDraftHistory(initialDraft);
  const { queuedDrafts, hasNextDraft, selectDraft, saveAndContinue, discardAndContinue } =
    useReviewQueue(history);
  const stripItems = queuedDrafts.map(({ id, name, outline }) => ({
    label: name,
    outline,
    isSelected: id === history.draft.id,
  }));
  return (
    <PieceReview
      key={history.draft.id}
      history={history}
      initialTool={initialTool}
      subtitle={hasNextDraft ? `${queuedDrafts.length} pieces to save` : undefined}
      queueStrip={
        hasNextDraft && (
          <ThumbnailStrip role="radio" isVertical items={stripItems} onPress={selectDraft} />
        )
      }
      onSave={saveAndContinue}
      onDiscard={discardAndContinue}
    />
  );
}

/** Opens the draft or saved piece `pieceId`, then steps through the project's other drafts. */
export function ReviewScreen(): ReactNode {
  const { pieceId, tool } = useLocalSearchParams<{ pieceId?: string; tool?: string }>();
  const projectStore = useProjectStore();
  const [initialDraft] = useState(() => findInitialDraft(projectStore.getState(), pieceId));

  if (initialDraft) {
    return (
      <ReviewFlow initialDraft={initialDraft} initialTool={tool === 'seam' ? 'seam' : 'points'} />
    );
  }
  return (
    <Screen>
      <MessageCard
        icon="check"
        title="Nothing to review"
        message="Every piece in this project is saved."
      >
        <Button label="Go back" onPress={navigateBack} />
      </MessageCard>
    </Screen>
  );
}
