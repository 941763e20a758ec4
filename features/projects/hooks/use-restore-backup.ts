import { router } from 'expo-router';

import { useServices } from '@/context/services-context';
import { useLibrary } from '@/context/stores-context';
import { useTask } from '@/hooks/use-task';
import { showToast } from '@/utils/toasts';

interface BackupRestoration {
  isRestoring: boolean;
  /** Asks for a backup file, restores it as a new project, and shows it on Home. */
  pickAndRestoreBackup: () => void;
}

export function useRestoreBackup(): BackupRestoration {
  const { filePicker } = useServices();
  const restoreBackup = useLibrary((state) => state.restoreBackup);
  const task = useTask();

  function pickAndRestoreBackup(): void {
    task.run(async (signal) => {
      const file = await filePicker.pickFile();
      if (!file) return;
      const project = await restoreBackup(file);
      showToast('success', `Restored “${project.name}”`);
      if (!signal.aborted) router.dismissTo('/');
    });
  }

  return { isRestoring: task.isRunning, pickAndRestoreBackup };
}
