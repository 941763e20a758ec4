import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ThumbnailStrip } from '@/components/piece/thumbnail-strip';
import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen } from '@/components/ui/screen';
import { useProject, useProjectStore } from '@/context/project-context';
import { navigateBack } from '@/hooks/navigation';
import { tryAction } from '@/hooks/toasts';
import { useHaptics } from '@/hooks/use-haptics';
import { createDraftFromPiece } from '@/lib/piece/draft';
import type { ProjectState } from '@/store/project-store';
import type { DraftPiece } from '@/types/piece';

import { PieceReview } from './piece-review';
import { useDraftHistory } from '../hooks/use-draft-history';
import type { ToolName } from '../tools/editor-tool';

function findInitialDraft(
  { drafts, pieces }: ProjectState,
  pieceId: string | undefined,
): DraftPiece | undefined {
  if (pieceId === undefined) return drafts.at(0);
  const piece = pieces.find(({ id }) => id === pieceId);
  return drafts.find(({ id }) => id === pieceId) ?? (piece && createDraftFromPiece(piece));
}

interface ReviewQueueProps {
  initialDraft: DraftPiece;
  initialTool: ToolName;
}

function ReviewQueue({ initialDraft, initialTool }: ReviewQueueProps): ReactNode {
  const { drafts, saveDraft, discardDraft } = useProject((state) => state);
  const playHaptic = useHaptics();
  const history = useDraftHistory(initialDraft);
  const { draft, openDraft } = history;
  // A saved piece that is opened for editing is reviewed without the drafts that were waiting.
  const [excludedIds] = useState(() => {
    const draftIds = drafts.map(({ id }) => id);
    return draftIds.includes(initialDraft.id) ? [] : draftIds;
  });
  const queue = drafts.filter(({ id }) => !excludedIds.includes(id));
  const nextDraft = queue.find(({ id }) => id !== draft.id);

  function showNextDraft(): void {
    if (nextDraft) openDraft(nextDraft);
    else navigateBack();
  }

  function handleSave(): void {
    if (!tryAction(() => saveDraft(draft))) return;
    playHaptic('success');
    showNextDraft();
  }

  function handleDiscard(): void {
    if (tryAction(() => discardDraft(draft.id))) showNextDraft();
  }

  const stripItems = queue.map(({ id, name, outline }) => ({
    label: name,
    outline,
    isSelected: id === draft.id,
  }));
  return (
    <PieceReview
      key={draft.id}
      history={history}
      initialTool={initialTool}
      subtitle={nextDraft && `${queue.length} pieces to save`}
      queueStrip={
        nextDraft && (
          <ThumbnailStrip
            role="radio"
            isVertical
            items={stripItems}
            onPress={(index) => openDraft(queue[index])}
          />
        )
      }
      onSave={handleSave}
      onDiscard={handleDiscard}
    />
  );
}

/** Opens the draft or saved piece `pieceId`, then steps through the project's other drafts. */
export function ReviewScreen(): ReactNode {
  const { pieceId, tool } = useLocalSearchParams<{ pieceId?: string; tool?: string }>();
  const projectStore = useProjectStore();
  const [initialDraft] = useState(() => findInitialDraft(projectStore.getState(), pieceId));

  if (initialDraft)
    return (
      <ReviewQueue initialDraft={initialDraft} initialTool={tool === 'seam' ? 'seam' : 'points'} />
    );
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
