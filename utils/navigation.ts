import { router } from 'expo-router';

/** Returns to the previous screen, or to Home if this one was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function getProjectHref(projectId: string): string {
  return `/projects/${projectId}`;
}
