import { NATIVE_REDIRECT_URI } from '@tickpane/core';

import { isSignInPromptOpen } from '@/lib/account/signIn';

/** Android also delivers a sign-in redirect as a deep link. Null leaves it to the open prompt. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(NATIVE_REDIRECT_URI) && isSignInPromptOpen() ? null : path;
}
