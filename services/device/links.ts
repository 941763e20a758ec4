import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { Links } from '@/services/links';

export const links: Links = {
  supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL || null,
  openInAppBrowser: async (url) => {
    await openBrowserAsync(url);
  },
  openSystemSettings: openSettings,
};
