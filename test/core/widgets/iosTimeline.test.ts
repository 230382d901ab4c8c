import { buildIosTimeline, WIDGET_SETUP_NUMBERS, WIDGET_TYPES } from '@tickpane/core';
import { expect, test, vi } from 'vitest';

import { buildWidgetOptions } from '../../fixtures/widgets';
import { buildTree, SAMPLE_DATA, SAMPLE_TIME } from './sampleTrees';

function buildTimeline(type, yieldToEventLoop = vi.fn()) {
  const options = buildWidgetOptions({ type });
  const setups = WIDGET_SETUP_NUMBERS.map((setupNumber) => ({ ...options, setupNumber }));
  const input = { type, setups, data: SAMPLE_DATA, screenWidth: 393 };
  return buildIosTimeline(input, SAMPLE_TIME, yieldToEventLoop);
}

test('building yields to the event loop for each setup of each entry', async () => {
  const yieldToEventLoop = vi.fn();

  const timeline = await buildTimeline('watchlist', yieldToEventLoop);

  expect(yieldToEventLoop).toHaveBeenCalledTimes(timeline.length * WIDGET_SETUP_NUMBERS.length);
});

test('a timeline holds only ASCII characters', async () => {
  expect(JSON.stringify(await buildTimeline('watchlist'))).not.toMatch(/[^ -~]/);
});

test('six setups of every type fit in the 4 MB that UserDefaults holds', async () => {
  const timelines = await Promise.all(WIDGET_TYPES.map((type) => buildTimeline(type)));

  const trees = timelines
    .flat()
    .flatMap(({ props }) => Object.values(props.trees).flatMap(Object.values));

  expect(trees.join('').length).toBeLessThan(4_000_000);
});

test('a stored tree parses to the tree that the preview draws', async () => {
  const [{ props }] = await buildTimeline('watchlist');

  expect(JSON.parse(props.trees.setup1.systemMedium)).toEqual(buildTree('watchlist'));
});
