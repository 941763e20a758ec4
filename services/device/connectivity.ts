import { getNetworkStateAsync } from 'expo-network';

import type { Connectivity } from '@/services/connectivity';

export const connectivity: Connectivity = {
  isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
};
