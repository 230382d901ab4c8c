import { Redirect } from 'expo-router';

import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { useOnboardingStore } from '@/stores/onboarding';

export default function OnboardingRoute() {
  const isOnboarded = useOnboardingStore((onboarding) => onboarding.isComplete);
  return isOnboarded ? <Redirect href="/" /> : <OnboardingScreen />;
}
