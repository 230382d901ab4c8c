import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

import {
  buildIosTimeline,
  buildWidgetTree,
  IOS_FAMILY_NAMES,
  buildLockScreenTree,
  LOCK_SCREEN_FAMILIES,
  WIDGET_DIMENSIONS,
  WIDGET_TYPES,
} from '@tickpane/core';
import { beforeAll, describe, expect, test } from 'vitest';

import { SAMPLE_TIME } from '../../dev/app/gallery/sampleBuilders';
import { SAMPLE_DATA } from '../../dev/app/gallery/sampleData';
import { buildWidgetOptions } from '../fixtures/widgets';
import {
  buildExtensionRuntime,
  compileLayout,
  createIosRenderer,
  findModifier,
} from './support/iosRuntime';
import { getPreviewContent, STYLE_SIZE_PAIRS } from './support/widgetCases';

let runtime: string;
let renderViews: ReturnType<typeof createIosRenderer>;

beforeAll(async () => {
  runtime = await buildExtensionRuntime();
  renderViews = createIosRenderer(runtime, await compileLayout({ isDev: false }));
});

async function buildProps(overrides = {}) {
  const setup = { ...buildWidgetOptions(overrides), setupNumber: 1 };
  const input = { type: setup.type, setups: [setup], data: SAMPLE_DATA, screenWidth: 393 };
  const [entry] = await buildIosTimeline(input, SAMPLE_TIME, setImmediate);
  return entry.props;
}

function getContent(views) {
  const getProps = (type) => views.filter((view) => view.type === type).map((view) => view.props);
  return {
    texts: getProps('TextView').map((props) => props.text),
    urls: [
      findModifier(views[0], 'widgetURL')?.url,
      ...getProps('LinkView').map((props) => props.destination),
    ],
    labels: views.map((view) => findModifier(view, 'accessibilityLabel')?.label).filter(Boolean),
  };
}

function getBackgroundColor([rootView]) {
  return findModifier(rootView, 'containerBackground').style.color;
}

function readLibrarySource(filePath: string) {
  return readFile(new URL(`../../node_modules/${filePath}`, import.meta.url), 'utf8');
}

describe('content', () => {
  test.each(WIDGET_TYPES)(
    '%s has the texts, order, links and labels of the preview',
    async (type) => {
      for (const { style, size } of STYLE_SIZE_PAIRS) {
        const options = buildWidgetOptions({ type, style });
        const tree = buildWidgetTree(options, SAMPLE_DATA, WIDGET_DIMENSIONS[size], SAMPLE_TIME);
        const views = renderViews(await buildProps(options), {
          widgetFamily: IOS_FAMILY_NAMES[size],
        });
        expect(getContent(views), `${style} ${size}`).toEqual(getPreviewContent(tree));
      }
    },
  );

  test.each(['singleStock', 'marketStatus'])('%s draws each lock screen family', async (type) => {
    for (const family of LOCK_SCREEN_FAMILIES) {
      const options = buildWidgetOptions({ type });
      const tree = buildLockScreenTree(options, SAMPLE_DATA, family, SAMPLE_TIME);
      const views = renderViews(await buildProps(options), {
        widgetFamily: IOS_FAMILY_NAMES[family],
      });
      expect(getContent(views), family).toEqual(getPreviewContent(tree));
    }
  });

  test('an unused setup links to its editor', async () => {
    const views = renderViews(await buildProps(), { configuration: { setup: 'setup3' } });
    expect(getContent(views)).toMatchObject({
      texts: ['Tap to create Setup 3'],
      urls: ['tickpane://widgets?type=singleStock&setupNumber=3'],
    });
  });

  test('an entry without props asks the user to open the app', () => {
    expect(getContent(renderViews({})).texts).toEqual(['Open Tickpane to load prices']);
  });

  test('a development build draws what a release build draws', async () => {
    const renderDevViews = createIosRenderer(runtime, await compileLayout({ isDev: true }));
    const props = await buildProps();
    expect(getContent(renderDevViews(props))).toEqual(getContent(renderViews(props)));
  });
});

describe('appearance', () => {
  test.each(['light', 'dark'])(
    'the background follows the %s color scheme',
    async (colorScheme) => {
      const props = await buildProps();
      const { palettes } = JSON.parse(props.trees.setup1.systemSmall);
      expect(getBackgroundColor(renderViews(props, { colorScheme }))).toBe(
        palettes[colorScheme].background,
      );
    },
  );

  test('opacity 0 makes the container background transparent', async () => {
    expect(getBackgroundColor(renderViews(await buildProps({ opacity: 0 })))).toMatch(/^#\w{6}00$/);
  });

  test('a tinted widget draws translucent pills, so that their text stays visible', async () => {
    const views = renderViews(await buildProps({ type: 'watchlist' }), {
      widgetFamily: 'systemMedium',
      widgetRenderingMode: 'accented',
    });
    const fills = views.flatMap((view) => findModifier(view, 'background')?.style.color ?? []);
    expect(new Set(fills)).toEqual(new Set(['#FFFFFF33']));
  });

  test('a chart spans 0 to 100 on both axes', async () => {
    const { data, referenceLines } = renderViews(await buildProps()).findLast(
      (view) => view.type === 'ChartView',
    ).props;
    expect([data[0].x, data.at(-1).x]).toEqual([0, 100]);
    expect(referenceLines.map((line) => line.y)).toEqual(expect.arrayContaining([0, 100]));
  });
});

test('the extension implements every view and modifier that the layout uses', async () => {
  const swiftSources = await Promise.all(
    [
      'expo-widgets/ios/Widgets/DynamicView.swift',
      'expo-widgets/ios/Widgets/WidgetModifiers.swift',
      '@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
    ].map(readLibrarySource),
  );
  const implementedNames = swiftSources.join('').match(/(?<=(case |register\()")\w+/g);
  const propsList = await Promise.all(
    WIDGET_TYPES.flatMap((type) =>
      ['ios', 'paper', 'nothing'].map((style) => buildProps({ type, style })),
    ),
  );
  const usedNames = propsList
    .flatMap((props) => renderViews(props, { widgetFamily: 'systemLarge' }))
    .flatMap((view) => [view.type, ...(view.props.modifiers ?? []).map(({ $type }) => $type)]);
  expect(implementedNames).toEqual(expect.arrayContaining([...new Set(usedNames)]));
});
