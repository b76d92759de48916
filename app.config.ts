import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BACKGROUND_COLOR = '#121619';
const ACCENT_COLOR = '#63C6A4';

const SUPPORTED_LOCALES = 'nb en es fr de pt sv da nl ko fi pl cs hu it el'.split(' ');

// Declared by Expo's native template or expo-file-system. Exports and imports go through the
// share sheet and the document picker, which need no storage permission.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// A debug build needs these to reach Metro and to draw React Native's debug overlays.
const DEBUG_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

// Every other APP_VARIANT value, including none, selects the release configuration.
const isDevelopment = process.env.APP_VARIANT === 'development';

// A separate identifier keeps a debug install from replacing a release install and its data.
const applicationId = isDevelopment ? 'app.sevenline.coach.dev' : 'app.sevenline.coach';

const config: ExpoConfig = {
  name: isDevelopment ? 'Sevenline Dev' : 'Sevenline',
  slug: 'sevenline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      // AsyncStorage's default, pinned so that an upgrade cannot move the data into iCloud.
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    softwareKeyboardLayoutMode: 'resize',
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopment ? [] : DEBUG_PERMISSIONS)],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    // Built with Xcode 27, an app without the scene life cycle stops at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-system-ui',
    // While contrast is enforced, React Native styles the bar from the system's light or dark mode.
    ['expo-navigation-bar', { style: 'light', enforceContrast: false }],
    ['expo-status-bar', { style: 'light' }],
    ['expo-localization', { supportedLocales: SUPPORTED_LOCALES, supportsRTL: false }],
    ['./plugins/withAsyncStorageSize', { sizeMb: 256 }],
  ],
};

export default config;
