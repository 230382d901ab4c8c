import { Redirect } from 'expo-router';

import { WatchlistsScreen } from '@/components/watchlists/WatchlistsScreen';
import { useOnboardingStore } from '@/stores/onboarding';

// Only the home route waits for onboarding, so that a widget's deep link always opens its screen.
export default function WatchlistsRoute() {
  const isOnboarded = useOnboardingStore((onboarding) => onboarding.isComplete);
  return isOnboarded ? <WatchlistsScreen /> : <Redirect href="/onboarding" />;
}
