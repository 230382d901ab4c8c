import { beforeAll, describe, expect, test } from 'vitest';

import { exportProductionBundle, PLATFORMS } from './support/productionBundles';

const OTHER_PLATFORM_LIBRARY = { ios: 'react-native-android-widget', android: 'expo-widgets' };

describe.each(PLATFORMS)('the %s production bundle', (platform) => {
  let sources: string[];

  beforeAll(async () => {
    ({ sources } = await exportProductionBundle(platform));
  });

  test('has the widget host of its platform', () => {
    expect(sources).toContain(`/src/services/widgetHost/nativeWidgetHost.${platform}.ts`);
  });

  test('has no development, test or server code', () => {
    expect(sources.filter((source) => /^\/(dev|test|e2e|bench|server)\//.test(source))).toEqual([]);
  });

  test('omits the widget library of the other platform', () => {
    const libraryPath = `/node_modules/${OTHER_PLATFORM_LIBRARY[platform]}/`;
    expect(sources.filter((source) => source.startsWith(libraryPath))).toEqual([]);
  });
});
