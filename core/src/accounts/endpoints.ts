import { APP_URL_SCHEME } from '../widgets/appLinks';

export const OAUTH_CLIENT_ID = 'tickpane';
export const SIGN_IN_CALLBACK_PATH = 'signed-in';
export const NATIVE_REDIRECT_URI = `${APP_URL_SCHEME}://${SIGN_IN_CALLBACK_PATH}`;

export const PRIVACY_PATH = '/legal/privacy';
export const TERMS_PATH = '/legal/terms';
