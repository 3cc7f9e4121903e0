import type { ExpoConfig } from 'expo/config';

const PURPLE = '#7c3aee';
const APP_ID = process.env.APP_ID ?? 'app.thrum';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const cameraPermission = 'Thrum uses the camera for workout clips and your profile photo.';
const microphonePermission = 'Thrum records sound with your workout clips.';

const config: ExpoConfig = {
  name: 'Thrum',
  slug: 'thrum',
  scheme: 'thrum',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSBluetoothAlwaysUsageDescription: 'Thrum reads your heart-rate sensor over Bluetooth.',
      UIBackgroundModes: ['bluetooth-central'],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: PURPLE,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { hasAndroidMap: Boolean(mapsKey) },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/withHeartRateSensors',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: PURPLE }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: PURPLE }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission,
        photosPermission: 'Thrum uses the picture that you choose as your photo or club logo.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Thrum records your route, distance and pace during a GPS workout.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
};

export default config;
