import { useMutation } from '@tanstack/react-query';

import { getText } from '@/i18n';
import { promptSignIn } from '@/lib/account/signIn';
import { getErrorText } from '@/lib/api/errors';
import { showToast } from '@/stores/toast';

/** Shows the outcome of `signIn` as a toast. Never rejects. */
export async function reportSignIn(signIn: Promise<boolean>): Promise<void> {
  try {
    if (await signIn) showToast({ kind: 'success', message: getText('account.signedIn') });
  } catch (error) {
    showToast({ kind: 'error', message: getErrorText(error) });
  }
}

export function useSignIn(): { readonly signIn: () => void; readonly isSigningIn: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: () => reportSignIn(promptSignIn()) });
  return { signIn: () => mutate(), isSigningIn: isPending };
}
