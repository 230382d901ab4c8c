import { useLocalSearchParams } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui';
import { reportSignIn } from '@/hooks/useSignIn';
import { getText } from '@/i18n';
import { completeSignIn, type SignInResponse } from '@/lib/account/signIn';
import { navigateBack } from '@/lib/navigation';
import { useTheme } from '@/theme';

/** Finishes a sign-in whose prompt is gone, as when the system killed the app in the meantime. */
export function SignInCallbackScreen() {
  const { tw, colors } = useTheme();
  const { code, state } = useLocalSearchParams<SignInResponse>();

  useEffect(() => {
    // In a browser popup, the window that opened it completes the sign-in.
    if (maybeCompleteAuthSession().type === 'success') return;
    let isMounted = true;
    void reportSignIn(completeSignIn({ code, state })).then(() => isMounted && navigateBack());
    return () => {
      isMounted = false;
    };
  }, [code, state]);

  return (
    <View style={tw('flex-1 items-center justify-center gap-4 bg-canvas')}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={getText('common.loading')}
      />
      <AppText color="secondary">{getText('account.signingIn')}</AppText>
    </View>
  );
}
