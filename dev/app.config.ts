// Lets Expo's config loader import another TypeScript file.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

const config: ExpoConfig = {
  ...appConfig,
  platforms: ['web'],
  icon: '../assets/icon.png',
  plugins: ['expo-router'],
  web: { output: 'single' },
};

export default config;
