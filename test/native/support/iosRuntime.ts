import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

import { transformFileAsync } from '@babel/core';

import { PROJECT_DIRECTORY, runNodeScript } from './expoCli';

const HOME_SCREEN_ENVIRONMENT = {
  widgetFamily: 'systemSmall',
  colorScheme: 'light',
  widgetRenderingMode: 'fullColor',
  showsContainerBackground: true,
  configuration: { setup: 'setup1' },
};

/** The JavaScript that expo-widgets builds into the extension, made by its own build script. */
export async function buildExtensionRuntime() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tickpane-runtime-'));
  const bundlePath = path.join(directory, 'ExpoWidgets.bundle');
  try {
    const scriptPath = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
    await runNodeScript([
      scriptPath,
      PROJECT_DIRECTORY,
      '--bundle-output',
      bundlePath,
      '--max-workers',
      '2',
    ]);
    return await readFile(bundlePath, 'utf8');
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** The layout function as the string that Metro puts in the app. */
export async function compileLayout({ isDev }: { isDev: boolean }): Promise<string> {
  const { code } = await transformFileAsync(
    path.join(PROJECT_DIRECTORY, 'src/widgets/ios/layout.tsx'),
    {
      presets: ['babel-preset-expo'],
      envName: isDev ? 'development' : 'production',
      caller: {
        name: 'metro',
        bundler: 'metro',
        platform: 'ios',
        engine: 'hermes',
        supportsReactCompiler: true,
        isDev,
      },
    },
  );
  const exports = {};
  vm.runInNewContext(code, { exports, require: () => ({}) });
  return exports.renderIosWidget;
}

/** Evaluates `layout` as the extension does. The renderer returns every view, in reading order. */
export function createIosRenderer(runtime: string, layout: string) {
  const context = vm.createContext();
  vm.runInContext(`${runtime}\n;__expoWidgetLayout = (${layout});`, context);
  return (props: object, environment = {}) =>
    listViews(context.__expoWidgetRender(props, { ...HOME_SCREEN_ENVIRONMENT, ...environment }));
}

export function findModifier(view, type: string) {
  return view.props.modifiers?.find((modifier) => modifier.$type === type);
}

function listViews(view) {
  return [view, ...[view.props.children].flat().filter(Boolean).flatMap(listViews)];
}
