import { expect, test } from './support/fixtures';
import { findTextFitProblems } from './support/textFit';

// Ten types, four styles and at least three sizes.
const MIN_WIDGET_COUNT = 120;

// At a scale of 1, Chromium rounds each glyph's width to a whole point, which no phone does.
test.use({ deviceScaleFactor: 2 });

async function findProblemsInScenarios(page, sizeSet, scenarios) {
  await page.getByText(sizeSet, { exact: true }).click();
  const problems = [];
  for (const scenario of scenarios) {
    const choice = page.locator('[role=radio]').getByText(scenario, { exact: true });
    await choice.click();
    await expect(choice.locator('..')).toBeChecked();
    const widgets = page.getByTestId('widget-background');
    expect(await widgets.count()).toBeGreaterThanOrEqual(MIN_WIDGET_COUNT);
    const scenarioProblems = await widgets.evaluateAll(findTextFitProblems);
    problems.push(...scenarioProblems.map((problem) => `${scenario}: ${problem}`));
  }
  return problems;
}

test.beforeEach(async ({ app }) => {
  await app.open('/?gallery');
  await expect(app.page.getByTestId('gallery')).toBeVisible();
});

test('widget text fits the smallest iPhone sizes in every scenario', async ({ page }) => {
  test.slow();
  const choices = page.locator('[role=radiogroup]').first().locator('[role=radio]');
  const scenarios = await choices.allTextContents();

  expect(scenarios).toContain('Long symbols');
  expect(await findProblemsInScenarios(page, 'Small iPhone', scenarios)).toEqual([]);
});

for (const sizeSet of ['Large iPhone', 'Android']) {
  test(`widget text fits ${sizeSet} sizes`, async ({ page }) => {
    test.slow();
    const scenarios = ['Normal', 'Huge and tiny prices', 'Larger, long symbols'];

    expect(await findProblemsInScenarios(page, sizeSet, scenarios)).toEqual([]);
  });
}

test('the fit check reports text that is drawn wider than it was measured', async ({ page }) => {
  await page.addStyleTag({ content: '[dir] { letter-spacing: 0.3em }' });

  const problems = (await findProblemsInScenarios(page, 'Small iPhone', ['Normal'])).join('\n');

  expect(problems).toContain('is clipped');
  expect(problems).toContain('overlaps');
});
