import { useMutation } from '@tanstack/react-query';
import Gem from 'lucide-react-native/icons/gem';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { ConfirmSheet, Row, RowGroup, Section } from '@/components/ui';
import { useSignIn } from '@/hooks/useSignIn';
import { getText } from '@/i18n';
import { describePlanTerm, getPlanName } from '@/lib/account/planText';
import { signOut } from '@/lib/account/signOut';
import { openPlans } from '@/lib/navigation';
import { useTimeContext } from '@/stores/currentTime';
import { useSessionStore, useTier } from '@/stores/session';
import { showToast } from '@/stores/toast';

export function AccountSection() {
  const session = useSessionStore();
  const tier = useTier();
  const time = useTimeContext();
  return (
    <Section title={getText('account.title')}>
      <RowGroup>
        {session.email ? <Row icon={UserRound} title={session.email} /> : <SignInRow />}
        <Row
          icon={Gem}
          title={getText('account.plan', { plan: getPlanName(tier) })}
          caption={describePlanTerm(session, time) ?? getText('common.seePlans')}
          onPress={openPlans}
        />
        {session.email ? <SignOutRow /> : null}
      </RowGroup>
    </Section>
  );
}

function SignInRow() {
  const { signIn, isSigningIn } = useSignIn();
  return (
    <Row
      icon={LogIn}
      title={getText(isSigningIn ? 'account.signingIn' : 'account.signIn')}
      caption={getText('account.signInCaption')}
      onPress={isSigningIn ? undefined : signIn}
    />
  );
}

function SignOutRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: signOut,
    onSuccess: () => showToast({ kind: 'success', message: getText('account.signedOut') }),
  });
  return (
    <>
      <Row
        icon={LogOut}
        tone="neutral"
        title={getText('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={getText('account.signOutQuestion')}
          message={getText('account.signOutMessage')}
          confirmLabel={getText('account.signOut')}
          isPending={isPending}
          error={error}
          onConfirm={() => mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
