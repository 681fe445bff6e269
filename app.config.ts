import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.duely';
const BRAND_COLOR = '#4F46E5';

export default {
  name: 'Duely',
  slug: 'duely',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // Google's sign-in redirects to `<application id>:/oauthredirect`.
  scheme: ['duely', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The cache holds private lists and chats, which stay out of device backups.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#0E1020' },
      },
    ],
    './plugins/withAsyncStorageSize',
  ],
} satisfies ExpoConfig;
