import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Language, Parser } from 'web-tree-sitter';

import { insertRefreshCall } from '../../plugins/ios/withTimelineRefresh';
import { PROJECT_DIRECTORY, resolveModule, runExpo } from './support/expoCli';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'index.ts', 'assets', 'plugins'];
const EXTENSION_DIRECTORY = 'ios/ExpoWidgetsTarget';
const ANDROID_DIRECTORY = 'android/app/src/main';

// Both systems remove a user's placed widgets when one of these names changes.
const NATIVE_NAMES = [
  'SingleStockWidget',
  'WatchlistWidget',
  'SplitWatchlistWidget',
  'IndexDashboardWidget',
  'MarketStatusWidget',
  'MarketNewsWidget',
  'DigestWidget',
  'PortfolioGraphWidget',
  'PortfolioNewsWidget',
  'PerformanceWidget',
];

const IOS_FONT_FILES = [
  'JetBrainsMono-Regular.ttf',
  'JetBrainsMono-Bold.ttf',
  'Newsreader-Regular.ttf',
  'Newsreader-SemiBold.ttf',
  'Newsreader-MediumItalic.ttf',
  'Doto-Black.ttf',
];

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'tickpane-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_DIRECTORY, name), getPath(name), { recursive: true });
  }
  await symlink(path.join(PROJECT_DIRECTORY, 'node_modules'), getPath('node_modules'));
  await runExpo('prebuild --no-install', outputDirectory);
});

afterAll(() => rm(outputDirectory, { recursive: true }));

function getPath(...segments: string[]) {
  return path.join(outputDirectory, ...segments);
}

function readOutput(...segments: string[]) {
  return readFile(getPath(...segments), 'utf8');
}

describe('iOS', () => {
  function listBuildFiles(phaseName: string) {
    const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
    const { buildPhases } = project.pbxTargetByName('ExpoWidgetsTarget');
    const phaseId = buildPhases.find((phase) => phase.comment === phaseName).value;
    const { files } = project.hash.project.objects[`PBX${phaseName}BuildPhase`][phaseId];
    return files.map((file) => file.comment.replace(` in ${phaseName}`, ''));
  }

  test('the extension compiles one widget for each type', () => {
    const widgetFiles = NATIVE_NAMES.map((name) => `${name}.swift`);
    expect(listBuildFiles('Sources')).toEqual(['index.swift', ...widgetFiles]);
  });

  test('the extension targets iOS 17, which its generated providers need to compile', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
    expect(
      project.getBuildProperty('IPHONEOS_DEPLOYMENT_TARGET', 'Release', 'ExpoWidgetsTarget'),
    ).toBe('"17.0"');
  });

  test.each(['Tickpane', 'ExpoWidgetsTarget'])('%s belongs to the app group', async (target) => {
    expect(await readOutput('ios', target, `${target}.entitlements`)).toContain(
      '<string>group.app.tickpane</string>',
    );
  });

  test.each(IOS_FONT_FILES)('the extension bundles and registers %s', async (fileName) => {
    expect(await readdir(getPath(EXTENSION_DIRECTORY))).toContain(fileName);
    expect(listBuildFiles('Resources')).toContain(fileName);
    expect(await readOutput(EXTENSION_DIRECTORY, 'Info.plist')).toContain(fileName);
  });

  test('only Single Stock and Market Status offer lock screen families', async () => {
    const lockScreenNames = [];
    for (const name of NATIVE_NAMES) {
      const source = await readOutput(EXTENSION_DIRECTORY, `${name}.swift`);
      if (source.includes('.accessoryRectangular')) lockScreenNames.push(name);
    }
    expect(lockScreenNames).toEqual(['SingleStockWidget', 'MarketStatusWidget']);
  });

  test('each provider awaits the refresh function before it reads the timeline', async () => {
    expect(await readOutput(EXTENSION_DIRECTORY, 'index.swift')).toContain(
      'func refreshStoredTimeline(widgetName: String) async',
    );
    for (const name of NATIVE_NAMES) {
      expect(await readOutput(EXTENSION_DIRECTORY, `${name}.swift`)).toContain(
        `await refreshStoredTimeline(widgetName: "${name}")\n    let entries`,
      );
    }
  });

  test('the plugin refuses a provider whose shape has changed', () => {
    expect(() => insertRefreshCall('struct DigestWidget {}', 'DigestWidget')).toThrow(
      'expo-widgets changed DigestWidget.swift',
    );
  });

  test('the generated Swift parses without errors', async () => {
    await Parser.init();
    const grammarPath = resolveModule('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm');
    const parser = new Parser().setLanguage(await Language.load(grammarPath));
    for (const fileName of listBuildFiles('Sources')) {
      const { rootNode } = parser.parse(await readOutput(EXTENSION_DIRECTORY, fileName));
      expect(rootNode.hasError, fileName).toBe(false);
    }
  });
});

describe('Android', () => {
  let manifest;

  beforeAll(async () => {
    const manifestPath = getPath(ANDROID_DIRECTORY, 'AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  });

  test('the manifest has one receiver for each type', () => {
    const receiverNames = manifest.application[0].receiver.map(({ $ }) => $['android:name']);
    expect(receiverNames).toEqual(NATIVE_NAMES.map((name) => `.widget.${name}`));
  });

  test('each widget has a picker image', async () => {
    expect(await readdir(getPath(ANDROID_DIRECTORY, 'res/drawable'))).toEqual(
      expect.arrayContaining(NATIVE_NAMES.map((name) => `${name.toLowerCase()}_preview.png`)),
    );
  });

  test('the fonts are assets with the names that the trees use', async () => {
    const fileNames = await readdir(getPath(ANDROID_DIRECTORY, 'assets/fonts'));
    expect(new Set(fileNames)).toEqual(
      new Set([...IOS_FONT_FILES, 'Inter-Medium.ttf', 'Inter-SemiBold.ttf']),
    );
  });

  test('the app manifest asks only for the network, vibration and billing', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(permissions.map(({ $ }) => $['android:name'])).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('stored data is excluded from backup and device transfer', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});

test.each(['http://api.tickpane.example', ''])(
  'the release config refuses the API URL "%s"',
  async (apiUrl) => {
    await expect(runExpo('config', outputDirectory, { TICKPANE_API_URL: apiUrl })).rejects.toThrow(
      'TICKPANE_API_URL must be an https:// URL',
    );
  },
);
