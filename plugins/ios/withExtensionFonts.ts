import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { IOS_SYSTEM_FONT_WEIGHTS } from '@tickpane/core/widgets/fonts';
import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';

import { copyFonts, getFontFileName, WIDGET_FONT_NAMES } from '../widgetFonts';
import { EXTENSION_TARGET_NAME } from './extensionTarget';

const EXTENSION_FONTS = WIDGET_FONT_NAMES.filter((font) => !IOS_SYSTEM_FONT_WEIGHTS[font]);
const FONT_FILE_NAMES = EXTENSION_FONTS.map(getFontFileName);

/** Bundles the widget fonts with the extension, which cannot use the ones that the app loads. */
export const withExtensionFonts: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const directory = path.join(mod.modRequest.platformProjectRoot, EXTENSION_TARGET_NAME);
    addFontResources(mod.modResults);
    await copyFonts(EXTENSION_FONTS, directory);
    await registerFonts(path.join(directory, 'Info.plist'));
    return mod;
  });

function addFontResources(project: XcodeProject): void {
  const targetUuid = project.findTargetKey(EXTENSION_TARGET_NAME);
  if (!targetUuid) throw new Error(`The Xcode project has no ${EXTENSION_TARGET_NAME} target`);

  if (!project.buildPhase('Resources', targetUuid)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  for (const filepath of FONT_FILE_NAMES) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      filepath,
      groupName: EXTENSION_TARGET_NAME,
      isBuildFile: true,
    });
  }
}

async function registerFonts(infoPlistPath: string): Promise<void> {
  const infoPlist = plist.parse(await readFile(infoPlistPath, 'utf8'));
  await writeFile(infoPlistPath, plist.build({ ...infoPlist, UIAppFonts: FONT_FILE_NAMES }));
}
