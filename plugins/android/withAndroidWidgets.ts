import path from 'node:path';

import {
  WIDGET_CATALOG,
  WIDGET_TYPES,
  type WidgetSize,
  type WidgetType,
} from '@tickpane/core/widgets/catalog';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { copyFonts, WIDGET_FONT_NAMES } from '../widgetFonts';

/** Android's shortest period. The update redraws from the cache, so old prices dim even offline. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const TARGET_CELLS: Record<WidgetSize, object> = {
  small: { targetCellWidth: 2, targetCellHeight: 2 },
  medium: { targetCellWidth: 4, targetCellHeight: 2 },
  large: { targetCellWidth: 4, targetCellHeight: 4 },
};

const SHARED_ACTIVITY_ATTRIBUTES = [
  'android:configChanges',
  'android:windowSoftInputMode',
] as const;

/** Declares one app widget for each type in the catalog. */
const withAndroidWidgets: ConfigPlugin<{ assetDirectory: string }> = (config, options) => {
  const widgets = WIDGET_TYPES.map((type) => describeWidget(type, options.assetDirectory));
  // Mods run in reverse order of registration, so ours see the library's output.
  return withPlugins(config, [
    withFontAssets,
    withConfigureActivityAttributes,
    ['react-native-android-widget', { widgets }],
  ]);
};

export default withAndroidWidgets;

function describeWidget(type: WidgetType, assetDirectory: string): object {
  const { nativeName, title, description, defaultSize } = WIDGET_CATALOG[type];
  return {
    name: nativeName,
    label: title,
    description,
    previewImage: `${assetDirectory}/widgets/${type}.png`,
    minWidth: '110dp',
    minHeight: '110dp',
    ...TARGET_CELLS[defaultSize],
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

const withFontAssets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/assets/fonts');
      await copyFonts(WIDGET_FONT_NAMES, directory);
      return mod;
    },
  ]);

/** Without these, rotating the phone recreates the configuration screen and loses its draft. */
const withConfigureActivityAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const configureActivity = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    ).activity?.find(({ $ }) => $['android:name'] === '.WidgetConfigurationActivity');
    if (!configureActivity) throw new Error('The manifest has no WidgetConfigurationActivity');

    for (const name of SHARED_ACTIVITY_ATTRIBUTES) {
      Object.assign(configureActivity.$, { [name]: mainActivity.$[name] });
    }
    return mod;
  });
