// Lets Expo's config loader import another TypeScript file.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../../app.config';

// This project only serves JavaScript. The development build comes from the root project.
const config: ExpoConfig = {
  ...appConfig,
  icon: undefined,
  android: { ...appConfig.android, adaptiveIcon: undefined },
  plugins: ['expo-router'],
};

export default config;
