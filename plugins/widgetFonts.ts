import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { WIDGET_FONT_FILES, type WidgetFont } from '@tickpane/core/widgets/fonts';

export const WIDGET_FONT_NAMES = Object.keys(WIDGET_FONT_FILES) as WidgetFont[];

/** Android finds a font by its file name, so each file takes the name that the trees use. */
export function getFontFileName(font: WidgetFont): string {
  return `${font}.ttf`;
}

export async function copyFonts(fonts: readonly WidgetFont[], directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const font of fonts) {
    const sourcePath = require.resolve(WIDGET_FONT_FILES[font]);
    await copyFile(sourcePath, path.join(directory, getFontFileName(font)));
  }
}
