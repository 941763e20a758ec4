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

function findInitialDraft(
  { drafts, pieces }: ProjectState,
  pieceId: string | undefined,
): DraftPiece | undefined {
  if (pieceId === undefined) return drafts.at(0);
  const piece = pieces.find(({ id }) => id === pieceId);
  return drafts.find(({ id }) => id === pieceId) ?? (piece && createDraftFromPiece(piece));
}

/** Opens the draft or saved piece `pieceId`, then steps through the project's other drafts. */
export function ReviewScreen(): ReactNode {
  const { pieceId, tool } = useLocalSearchParams<{ pieceId?: string; tool?: string }>();
  const projectStore = useProjectStore();
  const { drafts, saveDraft, discardDraft } = useProject((state) => state);
  const playHaptic = useHaptics();
  const [current, setCurrent] = useState(() => findInitialDraft(projectStore.getState(), pieceId));
  // A saved piece that is opened for editing is reviewed alone.
  const [isQueued] = useState(() => drafts.some(({ id }) => id === current?.id));

  if (!current) {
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

  const queue = isQueued ? drafts : [];
  const nextDraft = queue.find(({ id }) => id !== current.id);

  function showNextDraft(): void {
    if (nextDraft) setCurrent(nextDraft);
    else navigateBack();
  }

  function handleSave(draft: DraftPiece): void {
    if (!tryAction(() => saveDraft(draft))) return;
    playHaptic('success');
    showNextDraft();
  }

  function handleDiscard(draftId: string): void {
    if (tryAction(() => discardDraft(draftId))) showNextDraft();
  }

  const stripItems = queue.map(({ id, name, outline }) => ({
    label: name,
    outline,
    isSelected: id === current.id,
  }));
  return (
    <PieceReview
      key={current.id}
      initialDraft={current}
      initialTool={tool === 'seam' ? 'seam' : 'points'}
      subtitle={nextDraft && `${queue.length} pieces to save`}
      queueStrip={
        nextDraft && (
          <ThumbnailStrip
            role="radio"
            isVertical
            items={stripItems}
            onPress={(index) => setCurrent(queue[index])}
          />
        )
      }
      onSave={handleSave}
      onDiscard={() => handleDiscard(current.id)}
    />
  );
}
