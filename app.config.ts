import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import palettes from './src/theme/palettes.json';

const { light, dark } = palettes;
const APP_ID = 'app.skincareroutinejournal';
/** 1.2.3 is 1002003: each part of the version has three digits. */
const build = version.split('.').reduce((sum, part) => sum * 1000 + Number(part), 0);
const cameraPermission = 'The camera takes progress photos, which stay inside this app.';

const config: ExpoConfig = {
  name: 'Skincare Routine Journal',
  slug: 'skincare-routine-journal',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(build),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: build,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark-white.png',
      monochromeImage: './assets/mark-white.png',
      backgroundColor: light.accent,
    },
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM'],
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it at launch from Android 14.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    // First in the list runs last, so it can undo what the others add.
    './plugins/withDeviceOnlyData',
    './plugins/withReleaseKey',
    // Built with Xcode 27, an app without a scene manifest stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'The photo that you choose is copied into your private journal.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your journal.' }],
    // With contrast enforced, the three-button bar ignores the app's theme.
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: light.accent }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark-light.png',
        imageWidth: 200,
        backgroundColor: light.page,
        dark: { image: './assets/mark-dark.png', backgroundColor: dark.page },
      },
    ],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
