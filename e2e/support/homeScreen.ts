import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from './appDriver';
import { DESKTOP_VIEWPORT } from './browser';

/** Loads `path` beside an empty home screen. */
export async function openWithHomeScreen(app: AppDriver, path = '/'): Promise<void> {
  await app.page.setViewportSize(DESKTOP_VIEWPORT);
  // A home screen whose first widget id is unused would get the starter widgets.
  await app.seedStore('tickpane.dev.homeScreen', { widgets: [], nextWidgetId: 2 });
  await app.open(path);
}

/** Excludes the home screen and the control panel, which repeat some of the app's text. */
export function getAppScreen(page: Page): Locator {
  return page.getByRole('region', { name: 'App', exact: true });
}

function getHomeScreen(page: Page): Locator {
  return page.getByRole('region', { name: 'Home screen' });
}

/** `title` is a type's title, such as `Single Stock`. */
export function getWidget(page: Page, title: string): Locator {
  return getHomeScreen(page).getByRole('group', { name: `${title} widget`, exact: true });
}

export function getConfigureSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Configure widget' });
}

/** Places a widget from the home screen's picker, which opens the Configure sheet in the app. */
export async function placeWidget(page: Page, title: string): Promise<void> {
  await getHomeScreen(page).getByRole('button', { name: 'Add widget' }).click();
  await getHomeScreen(page)
    .getByRole('button', { name: new RegExp(`^${title},`) })
    .click();
}

/** Selects each of `choiceNames`, such as a list or a style, in the open Configure sheet and saves. */
export async function saveConfigureSheet(page: Page, choiceNames: string[] = []): Promise<void> {
  const sheet = getConfigureSheet(page);
  for (const name of choiceNames) await sheet.getByRole('radio', { name, exact: true }).click();
  await sheet.getByRole('button', { name: 'Save' }).click();
  await sheet.waitFor({ state: 'detached' });
}

export async function addWidget(
  page: Page,
  title: string,
  choiceNames?: string[],
): Promise<Locator> {
  await placeWidget(page, title);
  await saveConfigureSheet(page, choiceNames);
  return getWidget(page, title);
}

/** Taps the widget's padding, outside its linked rows. */
export async function tapWidget(widget: Locator): Promise<void> {
  await widget.click({ position: { x: 4, y: 60 } });
}
