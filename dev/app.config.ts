import type { ExpoConfig } from 'expo/config';

// Only JavaScript is served from here. The native development client is built from the root.
const config: ExpoConfig = {
  name: 'Thrum',
  slug: 'thrum',
  scheme: 'thrum',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
