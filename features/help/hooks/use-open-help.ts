import { router } from 'expo-router';

import { useServices } from '@/context/services-context';
import { useTask } from '@/hooks/use-task';
import { UserFacingError } from '@/lib/user-facing-error';

/** Returns a function that opens the support page, or the capture guide in a build without one. */
export function useOpenHelp(): () => void {
  const { connectivity, links } = useServices();
  const task = useTask();

  async function openHelp(): Promise<void> {
    if (links.supportUrl === null) {
      router.navigate('/guide');
      return;
    }
    if (!(await connectivity.isOnline())) throw new UserFacingError('Help needs a connection');
    await links.openInAppBrowser(links.supportUrl);
  }

  return () => task.run(openHelp);
}
