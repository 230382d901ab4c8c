import { APPLICATION_ID } from '@tickpane/core/applicationId';
import { APP_URL_SCHEME } from '@tickpane/core/widgets/appLinks';
import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#2447C9';

/**
 * The Expo config shared by the release project and the development project. `rootPath` is the
 * repository root, relative to that project.
 */
export function createAppConfig(rootPath: '.' | '..'): ExpoConfig {
  const assetDirectory = `${rootPath}/assets`;
  return {
    name: 'Tickpane',
    slug: 'tickpane',
    version: '1.0.0',
    scheme: APP_URL_SCHEME,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      appleTeamId: process.env.APPLE_TEAM_ID,
      // Configurable widgets use App Intents.
      deploymentTarget: '17.0',
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
            // The app's own defaults, and those of its app group.
            NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
          },
        ],
      },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      // Storage and widget pictures hold portfolio data. Device-to-device transfer ignores this
      // flag, but follows expo-secure-store's rules, which include only shared preferences.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { output: 'single', favicon: `${assetDirectory}/favicon.png` },
    plugins: [
      'expo-router',
      'expo-background-task',
      'expo-iap',
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-sharing',
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: '#FCFAF8',
          dark: { backgroundColor: '#0D0C0B' },
        },
      ],
      'expo-web-browser',
      `${rootPath}/plugins/ios/withIosWidgets`,
      [`${rootPath}/plugins/android/withAndroidWidgets`, { assetDirectory }],
    ],
    experiments: { reactCompiler: true },
  };
}
