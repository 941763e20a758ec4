import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ActionRow, RowGroup } from '@/components/form/row';
import { Sheet } from '@/components/sheet/sheet';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useServices } from '@/context/services-context';
import { useStores } from '@/context/stores-context';
import { useTheme } from '@/context/theme-context';
import { useTask } from '@/hooks/use-task';
import { BACKUP_MIME_TYPE } from '@/lib/backup/format';
import { formatCount } from '@/lib/text/format-count';
import type { Omissions } from '@/store/library-actions/read-intact-pieces';
import type { Project } from '@/types/project';
import { showToast } from '@/utils/toasts';

import { ProjectSheet } from './project-sheet';

interface ProjectActionsProps {
  project: Project;
  onClose: () => void;
}

function reportOmissions({ omittedPieceCount, omittedImageCount }: Omissions): void {
  if (omittedPieceCount + omittedImageCount === 0) return;
  const omitted = `${formatCount(omittedPieceCount, 'piece')} and ${formatCount(omittedImageCount, 'image')}`;
  showToast('error', `${omitted} couldn’t be read, and were left out.`);
}

function DeleteProjectDialog({ project, onClose }: ProjectActionsProps): ReactNode {
  const { deleteProject } = useStores().library.getState();
  const deletion = useTask();

  async function confirmDeletion(): Promise<void> {
    await deleteProject(project.id);
    onClose();
  }

  return (
    <Dialog
      icon="trash-can-outline"
      title={`Delete “${project.name}”?`}
      message="Its pieces and their images will be removed from this phone. This can’t be undone."
      onDismiss={onClose}
    >
      <Button
        label="Delete project"
        variant="destructive"
        isBusy={deletion.isRunning}
        onPress={() => deletion.run(confirmDeletion)}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

/** A project's menu, and the sheet or dialog that each of its entries leads to. */
export function ProjectActions({ project, onClose }: ProjectActionsProps): ReactNode {
  const { colors } = useTheme();
  const { cacheFiles, sharing } = useServices();
  const { duplicateProject, writeBackup } = useStores().library.getState();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const duplication = useTask();
  const backup = useTask();

  async function createDuplicate(): Promise<void> {
    const copy = await duplicateProject(project.id);
    showToast('success', `Created “${copy.name}”`);
    reportOmissions(copy);
    onClose();
  }

  async function shareBackup(): Promise<void> {
    const { filePath, fileName, ...omissions } = await writeBackup(project.id);
    await sharing.shareFile({
      uri: cacheFiles.getUri(filePath),
      fileName,
      mimeType: BACKUP_MIME_TYPE,
    });
    reportOmissions(omissions);
    onClose();
  }

  if (step === 'rename') return <ProjectSheet project={project} onClose={onClose} />;
  if (step === 'delete') return <DeleteProjectDialog project={project} onClose={onClose} />;

  const isBusy = duplication.isRunning || backup.isRunning;
  return (
    <Sheet title={project.name} onClose={onClose} isProtected={isBusy}>
      <RowGroup>
        <ActionRow
          icon="pencil-outline"
          label="Rename"
          disabled={isBusy}
          onPress={() => setStep('rename')}
        />
        <ActionRow
          icon="content-duplicate"
          label="Duplicate"
          disabled={isBusy}
          onPress={() => duplication.run(createDuplicate)}
        >
          {duplication.isRunning && <ActivityIndicator color={colors.text} />}
        </ActionRow>
        <ActionRow
          icon="archive-arrow-up-outline"
          label="Back up"
          description="One file with every piece and image. Always free."
          disabled={isBusy}
          onPress={() => backup.run(shareBackup)}
        >
          {backup.isRunning && <ActivityIndicator color={colors.text} />}
        </ActionRow>
        <ActionRow
          icon="trash-can-outline"
          label="Delete"
          color="error"
          disabled={isBusy}
          onPress={() => setStep('delete')}
        />
      </RowGroup>
    </Sheet>
  );
}
