import { PRIVACY_PATH, TERMS_PATH } from '@tickpane/core';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { AccountSection } from '@/components/account/AccountSection';
import { DeleteAccountSection } from '@/components/account/DeleteAccountSection';
import { NotificationsOffBanner } from '@/components/alerts/NotificationsOffBanner';
import { BrokerageSection } from '@/components/portfolio/BrokerageSection';
import { TabScreen } from '@/components/shell/Screen';
import { DataSection } from '@/components/transfer/DataSection';
import { AppText, Disclaimer, Row, RowGroup, Section } from '@/components/ui';
import { WidgetSettingsSection } from '@/components/widgets/WidgetSettingsSection';
import { getText } from '@/i18n';
import { openServerPage } from '@/lib/links';

export function SettingsScreen() {
  return (
    <TabScreen title={getText('tabs.settings')}>
      <AccountSection />
      <WidgetSettingsSection />
      <Section title={getText('settings.alerts')}>
        <NotificationsOffBanner />
        <RowGroup>
          <Row
            icon={Bell}
            title={getText('settings.alerts.manage')}
            caption={getText('settings.alerts.caption')}
            onPress={() => router.push('/alerts')}
          />
        </RowGroup>
      </Section>
      <BrokerageSection />
      <DataSection />
      <Section title={getText('settings.about')}>
        <RowGroup>
          <Row
            icon={ShieldCheck}
            title={getText('plans.privacyLink')}
            onPress={() => openServerPage(PRIVACY_PATH)}
          />
          <Row
            icon={FileText}
            title={getText('plans.termsLink')}
            onPress={() => openServerPage(TERMS_PATH)}
          />
        </RowGroup>
      </Section>
      <DeleteAccountSection />
      <Disclaimer />
      <AppText variant="caption" weight="bold" color="secondary" className="text-center">
        {getText('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </TabScreen>
  );
}
