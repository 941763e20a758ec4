import Share from 'react-native-share';

import type { Sharing } from '@/services/sharing';

export const sharing: Sharing = {
  shareFile: async ({ uri, mimeType }) => {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
