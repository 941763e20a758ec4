import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.oaktag.digitizer';

const config: ExpoConfig = {
  name: 'Oaktag',
  slug: 'oaktag',
  scheme: 'oaktag',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // The prebuilt ViroKit framework requires this version.
    deploymentTarget: '17.6',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        'Oaktag uses the camera to measure and photograph your pattern pieces.',
      // The app never requests the permissions below. Viro links their APIs, and the App Store
      // requires a usage description for each linked API.
      NSLocationWhenInUseUsageDescription: 'Oaktag does not use your location.',
      NSMicrophoneUsageDescription: 'Oaktag does not record sound.',
      NSPhotoLibraryAddUsageDescription: 'Oaktag does not add anything to your photo library.',
      NSPhotoLibraryUsageDescription: 'Oaktag reads only the photos that you choose.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1C1C1E' },
    // Declared by libraries or by Expo's template, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.NFC',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.oculus.permission.EYE_TRACKING',
    ],
  },
  plugins: [
    'expo-router',
    ['@reactvision/react-viro', { provider: 'none', android: { xRMode: ['AR'] } }],
    ['expo-camera', { recordAudioAndroid: false, barcodeScannerEnabled: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FAFAFA',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0E0E10' },
      },
    ],
  ],
};

export default config;
