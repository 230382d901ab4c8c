import { APPLICATION_ID } from '@tickpane/core/applicationId';
import {
  LOCK_SCREEN_FAMILIES,
  WIDGET_CATALOG,
  WIDGET_SIZES,
  WIDGET_TYPES,
  type WidgetType,
} from '@tickpane/core/widgets/catalog';
import { IOS_FAMILY_NAMES } from '@tickpane/core/widgets/iosFamilies';
import {
  DEFAULT_SETUP_NUMBER,
  getSetupKey,
  WIDGET_SETUP_NUMBERS,
} from '@tickpane/core/widgets/setupNumbers';
import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { withExtensionFonts } from './withExtensionFonts';
import { withTimelineRefresh } from './withTimelineRefresh';

/** Generates the WidgetKit extension, with one widget for each type in the catalog. */
const withIosWidgets: ConfigPlugin = (config) => {
  const options = {
    bundleIdentifier: `${APPLICATION_ID}.widgets`,
    groupIdentifier: `group.${APPLICATION_ID}`,
    widgets: WIDGET_TYPES.map(describeWidget),
  };
  // Mods run in reverse order of registration, so ours see the library's output.
  return withPlugins(config, [withExtensionFonts, withTimelineRefresh, ['expo-widgets', options]]);
};

export default withIosWidgets;

function describeWidget(type: WidgetType): object {
  const { nativeName, title, description, supportsLockScreen } = WIDGET_CATALOG[type];
  const families = supportsLockScreen ? [...WIDGET_SIZES, ...LOCK_SCREEN_FAMILIES] : WIDGET_SIZES;
  const setup = {
    title: 'Setup',
    type: 'enum',
    default: getSetupKey(DEFAULT_SETUP_NUMBER),
    values: WIDGET_SETUP_NUMBERS.map((setupNumber) => ({
      name: `Setup ${setupNumber}`,
      value: getSetupKey(setupNumber),
    })),
  };
  return {
    name: nativeName,
    displayName: title,
    description,
    ios: {
      supportedFamilies: families.map((family) => IOS_FAMILY_NAMES[family]),
      contentMarginsDisabled: true,
      configuration: { title, parameters: { setup } },
    },
  };
}
