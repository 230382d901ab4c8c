import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';

import { LightStatusBar } from '@/components/shell/LightStatusBar';
import { AppText, Button, Disclaimer, Row, RowGroup } from '@/components/ui';
import { getText } from '@/i18n';
import { requestNotificationPermission } from '@/lib/alerts/notificationPermission';
import { completeOnboarding } from '@/stores/onboarding';
import { useTheme } from '@/theme';

const HIGHLIGHTS = [
  { key: 'widgets', icon: LayoutGrid },
  { key: 'privacy', icon: ShieldCheck },
  { key: 'alerts', icon: Bell },
] as const;

const HERO_LINE =
  'M0 84 22 76 41 82 66 62 88 70 110 54 131 66 158 72 184 46 207 54 232 34 254 48 281 40 305 20 328 30 356 12 390 6';

export function OnboardingScreen() {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={tw('flex-1 bg-canvas')}>
      <LightStatusBar />
      <View style={[tw('bg-header'), { height: insets.top }]} />
      {/* Focusable because it contains no control through which a keyboard could scroll it. */}
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={tw('grow')}>
        <Hero />
        <View style={tw('p-4')}>
          <RowGroup>
            {HIGHLIGHTS.map(({ key, icon }) => (
              <Row
                key={key}
                icon={icon}
                title={getText(`onboarding.${key}.title`)}
                caption={getText(`onboarding.${key}.caption`)}
              />
            ))}
          </RowGroup>
        </View>
      </ScrollView>
      <View
        style={[tw('gap-3 border-t border-line px-4 pt-3'), { paddingBottom: insets.bottom + 4 }]}
      >
        <Disclaimer />
        <View style={tw('gap-1')}>
          <Button
            label={getText('onboarding.allow')}
            onPress={() => requestNotificationPermission().finally(completeOnboarding)}
          />
          <Button label={getText('onboarding.skip')} variant="bare" onPress={completeOnboarding} />
        </View>
      </View>
    </View>
  );
}

function Hero() {
  const { tw, colors } = useTheme();
  return (
    <View style={tw('grow justify-between overflow-hidden rounded-b-3xl bg-header')}>
      <View style={tw('flex-row items-center gap-2.5 px-6 pt-6')}>
        <Image
          source={require('../../../assets/notification-icon.png')}
          aria-hidden
          style={tw('h-8 w-8')}
        />
        <AppText variant="heading" color="on-header">
          {getText('common.appName')}
        </AppText>
      </View>
      <View style={tw('gap-2 px-6 pt-8')}>
        <AppText
          role="heading"
          variant="display"
          color="on-header"
          maxFontSizeMultiplier={1.4}
          className="max-w-64"
        >
          {getText('onboarding.title')}
        </AppText>
        <AppText color="on-header" className="max-w-68">
          {getText('onboarding.subtitle')}
        </AppText>
      </View>
      <Svg width="100%" height={104} viewBox="0 0 390 104" preserveAspectRatio="none" aria-hidden>
        <Path d={`${HERO_LINE}V104H0Z`} fill={colors['header-control']} />
        <Path
          d={HERO_LINE}
          fill="none"
          stroke={colors['on-header']}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
