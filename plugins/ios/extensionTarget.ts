/** The name that expo-widgets gives the extension's target, Xcode group and directory. */
export const EXTENSION_TARGET_NAME = 'ExpoWidgetsTarget';
