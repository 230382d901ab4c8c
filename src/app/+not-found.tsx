import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { StackScreen } from '@/components/shell/Screen';
import { Button, EmptyState } from '@/components/ui';
import { getText } from '@/i18n';

export default function NotFoundRoute() {
  return (
    <StackScreen title={getText('common.appName')}>
      <EmptyState
        icon={Compass}
        title={getText('notFound.title')}
        message={getText('notFound.message')}
      >
        <Button label={getText('notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackScreen>
  );
}
