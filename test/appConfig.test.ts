import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { LANGUAGES } from '@/domain/settings';
import { colors } from '@/theme';

import easConfig from '../eas.json';

type ResourceXml = AndroidConfig.Resources.ResourceXML;

type IntrospectedConfig = ExpoConfig & {
  _internal: {
    modResults: {
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
        colors: ResourceXml;
        strings: ResourceXml;
        styles: ResourceXml;
      };
      ios: { infoPlist: InfoPlist; entitlements: object; expoPlist: object };
    };
  };
};

const PROJECT_ROOT = path.resolve(__dirname, '..');
const INTERNET = 'android.permission.INTERNET';
const VIBRATE = 'android.permission.VIBRATE';

const UPDATE_CLIENT_PATTERN = /expo-updates|expo-dev-client|eas-client|code-?push|hot-updater/;
const ANALYTICS_CLIENT_PATTERN =
  /analytics|expo-(insights|observe)|firebase|sentry|bugsnag|datadog|newrelic|appcenter|amplitude|mixpanel|posthog|appsflyer|aptabase|fbsdk/;

function introspectConfig(profileEnvironment: { APP_VARIANT?: string }): IntrospectedConfig {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_VARIANT: profileEnvironment.APP_VARIANT,
      },
    },
  );
  return JSON.parse(output);
}

function getPermissions(config: IntrospectedConfig) {
  const { manifest } = config._internal.modResults.android.manifest;
  const requested: string[] = [];
  const blocked: string[] = [];
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    (attributes['tools:node'] === 'remove' ? blocked : requested).push(attributes['android:name']);
  }
  return { requested, blocked };
}

function getResourceValues(items: AndroidConfig.Resources.ResourceItemXML[] = []) {
  return Object.fromEntries(items.map((item) => [item.$.name, item._]));
}

function findManifestPaths(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    if (entry.isDirectory()) return findManifestPaths(path.join(directory, entry.name));
    return entry.name === 'AndroidManifest.xml' ? [path.join(directory, entry.name)] : [];
  });
}

function readDeclaredPermissions(manifestPath: string) {
  const permissionPattern = /<uses-permission[^>]*?android:name\s*=\s*["']([^"']+)/g;
  const matches = readFileSync(manifestPath, 'utf8').matchAll(permissionPattern);
  return [...matches].map(([, permission = '']) => ({ manifestPath, permission }));
}

function readPngHeader(relativePath = '') {
  const png = readFileSync(path.join(PROJECT_ROOT, relativePath));
  // IHDR stores width, height and colour type at byte offsets 16, 20 and 25; bit 2 flags alpha.
  return {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    hasAlpha: (png.readUInt8(25) & 0b100) !== 0,
  };
}

const defaultConfig = introspectConfig({});

describe('native projects', () => {
  const { android, ios } = defaultConfig._internal.modResults;

  test('declares the scene manifest without which iOS 27 stops the app at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
  });

  test('has an opaque icon and transparent adaptive foreground layers', () => {
    const adaptiveIcon = defaultConfig.android?.adaptiveIcon;
    const opaqueHeader = { width: 1024, height: 1024, hasAlpha: false };
    const transparentHeader = { ...opaqueHeader, hasAlpha: true };

    expect(readPngHeader(defaultConfig.icon)).toEqual(opaqueHeader);
    expect(readPngHeader(adaptiveIcon?.backgroundImage)).toEqual(opaqueHeader);
    expect(readPngHeader(adaptiveIcon?.foregroundImage)).toEqual(transparentHeader);
    expect(readPngHeader(adaptiveIcon?.monochromeImage)).toEqual(transparentHeader);
  });

  test('launches with a dark splash screen, window and system bars on Android', () => {
    const appTheme = android.styles.resources.style?.find((style) => style.$.name === 'AppTheme');

    expect(getResourceValues(android.colors.resources.color)).toMatchObject({
      splashscreen_background: colors.background,
      activityBackground: colors.background,
    });
    expect(getResourceValues(appTheme?.item)).toMatchObject({
      'android:windowBackground': '@color/activityBackground',
      'android:windowLightStatusBar': 'false',
      'android:windowLightNavigationBar': 'false',
      'android:enforceNavigationBarContrast': 'false',
    });
    expect(getResourceValues(android.strings.resources.string)).toMatchObject({
      expo_system_ui_user_interface_style: 'dark',
    });
  });

  test('launches with a dark root view and status bar on iOS', () => {
    expect(ios.infoPlist).toMatchObject({
      RCTRootViewBackgroundColor: 0xff121619,
      UIUserInterfaceStyle: 'Dark',
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    });
  });

  test('declares the app’s languages to both platforms', () => {
    expect(new Set(ios.infoPlist.CFBundleLocalizations as string[])).toEqual(new Set(LANGUAGES));
    expect(android.manifest.manifest.application?.[0]?.$).toMatchObject({
      'android:localeConfig': '@xml/locales_config',
    });
  });

  test('raises the Android AsyncStorage limit to 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

describe.each([
  ['APP_VARIANT unset', defaultConfig],
  ['the preview profile', introspectConfig(easConfig.build.preview.env)],
  ['the production profile', introspectConfig(easConfig.build.production.env)],
])('release privacy with %s', (_description, config) => {
  const { android, ios } = config._internal.modResults;
  const application = android.manifest.manifest.application?.[0];

  test('blocks INTERNET and requests only VIBRATE on Android', () => {
    const { requested, blocked } = getPermissions(config);

    expect(requested).toEqual([VIBRATE]);
    expect(blocked).toContain(INTERNET);
  });

  test('requests no permission or entitlement on iOS', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription$/.test(key))).toEqual([]);
    expect(ios.entitlements).toEqual({});
  });

  test('excludes stored data from cloud backups', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('disables over-the-air updates', () => {
    expect(application?.['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
    expect(ios.expoPlist).toMatchObject({ EXUpdatesEnabled: false });
  });
});

describe('the development profile', () => {
  const config = introspectConfig(easConfig.build.development.env);

  test('does not block INTERNET, which the Metro connection needs', () => {
    expect(config.android?.permissions).toContain(INTERNET);
    expect(config.android?.blockedPermissions).not.toContain(INTERNET);
  });

  test('has its own identifiers', () => {
    expect(config.ios?.bundleIdentifier).not.toBe(defaultConfig.ios?.bundleIdentifier);
    expect(config.android?.package).not.toBe(defaultConfig.android?.package);
  });
});

describe('dependencies', () => {
  test('every permission that an installed library declares is used or blocked', () => {
    const { blocked } = getPermissions(defaultConfig);
    const manifestPaths = findManifestPaths(path.join(PROJECT_ROOT, 'node_modules'));
    const unblockedDeclarations = manifestPaths
      .flatMap(readDeclaredPermissions)
      .filter(({ permission }) => !blocked.includes(permission));

    expect(unblockedDeclarations).toEqual([
      { manifestPath: expect.stringContaining('expo-haptics'), permission: VIBRATE },
    ]);
  });

  test.each([
    ['update', UPDATE_CLIENT_PATTERN],
    ['analytics', ANALYTICS_CLIENT_PATTERN],
  ])('the lockfile has no %s client', (_clientType, clientPattern) => {
    const lockfile = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8'));
    const packagePaths = Object.keys(lockfile.packages);

    expect(packagePaths).toContain('node_modules/expo');
    expect(packagePaths.filter((packagePath) => clientPattern.test(packagePath))).toEqual([]);
  });
});
