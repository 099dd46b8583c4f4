import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const APPLICATION_ID = 'com.luxward.app';

// iOS resolves a font by its PostScript name, so Android registers each file under that name too.
const FONTS = [
  { style: 'Medium', weight: 500 },
  { style: 'SemiBold', weight: 600 },
  { style: 'Bold', weight: 700 },
].map(({ style, weight }) => ({
  fontFamily: `Inter-${style}`,
  path: `./node_modules/@expo-google-fonts/inter/${weight}${style}/Inter_${weight}${style}.ttf`,
  weight,
}));

const UNUSED_ANDROID_PERMISSIONS = [
  // From Expo's template and modules.
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // From androidx.biometric, a Maven dependency of expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // From ShortcutBadger, a Maven dependency of expo-notifications. The app sets no icon badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const themeCss = readFileSync(join(__dirname, 'src/global.css'), 'utf8');

/** Returns the values of `--color-<name>`; global.css declares the light theme first. */
function getThemeColors(name: string): { light?: string; dark?: string } {
  const [light, dark] = themeCss.match(new RegExp(`(?<=--color-${name}: )#\\w+`, 'g')) ?? [];
  return { light, dark };
}

/**
 * Lets Android play http camera streams. Android has no exception for media alone, and camera hosts
 * are unknown at build time. `parseApiUrl` still restricts a release build's API to https.
 */
const withCleartextTraffic: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return manifestConfig;
  });

/** Removes the push entitlement that expo-notifications adds. Local notifications do not need it. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

const background = getThemeColors('background');

const config: ExpoConfig = {
  name: 'Luxward',
  slug: 'luxward',
  scheme: 'luxward',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      // Outside the local network, only the video player may use http.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsForMedia: true,
        NSAllowsLocalNetworking: true,
      },
      NSLocalNetworkUsageDescription: 'Luxward uses the local network to show your cameras live.',
    },
  },
  android: {
    package: APPLICATION_ID,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: getThemeColors('foreground').light,
    },
  },
  locales: {
    vi: {
      ios: {
        NSCameraUsageDescription:
          'Luxward dùng camera để quét mã QR trên bộ trung tâm và thiết bị.',
        NSLocalNetworkUsageDescription:
          'Luxward dùng mạng cục bộ để phát trực tiếp camera của bạn.',
        NSLocationWhenInUseUsageDescription:
          'Luxward dùng vị trí của bạn để đặt vị trí cơ sở hoặc cửa và hiện cửa gần bạn nhất.',
        NSPhotoLibraryUsageDescription: 'Luxward dùng ảnh bạn chọn làm ảnh đại diện.',
      },
    },
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Luxward uses the camera to scan the QR codes on gateways and devices.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Luxward uses the photo that you choose as your profile photo.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Luxward uses your location to set the position of a site or door, and to show the door nearest to you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-font',
      {
        ios: { fonts: FONTS.map(({ path }) => path) },
        android: {
          fonts: FONTS.map(({ fontFamily, ...definition }) => ({
            fontFamily,
            fontDefinitions: [definition],
          })),
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: background.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: background.dark },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'vi'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: getThemeColors('success').light },
    ],
  ],
};

export default withoutPushEntitlement(withCleartextTraffic(config));
