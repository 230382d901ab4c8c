// The Expo config loads this file, so it must have no runtime imports.

export const APP_URL_SCHEME = 'tickpane';

/** Followed by an in-app path such as `/plans`, this makes a URL that opens the app. */
export const APP_LINK_PREFIX = `${APP_URL_SCHEME}:/`;
