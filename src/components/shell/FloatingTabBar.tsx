import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Globe from 'lucide-react-native/icons/globe';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { AppText, Icon, Touchable } from '@/components/ui';
import { getText } from '@/i18n';
import { useTheme } from '@/theme';

const BAR_HEIGHT = 68;
const BAR_MARGIN = 12;
const PILL_WIDTH = 52;
const PILL_SPRING = { damping: 18, stiffness: 220, mass: 0.7 };

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.watchlists', icon: List },
  { routeName: 'market', labelKey: 'tabs.market', icon: Globe },
  { routeName: 'widgets', labelKey: 'tabs.widgets', icon: LayoutGrid },
  { routeName: 'portfolio', labelKey: 'tabs.portfolio', icon: ChartPie },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

/** The bottom padding that keeps a tab's content clear of the bar. */
export function useTabBarInset(): number {
  return useBarOffset() + BAR_HEIGHT + 16;
}

export function FloatingTabBar(props: BottomTabBarProps) {
  return (
    <>
      <ContentFade />
      <TabRow {...props} />
    </>
  );
}

/** Fades out the content that scrolls behind and below the bar. */
function ContentFade() {
  const { tw, colors } = useTheme();
  const height = useTabBarInset();
  return (
    <View style={[tw('absolute inset-x-0 bottom-0'), { pointerEvents: 'none' }]}>
      <Svg width="100%" height={height} aria-hidden>
        <Defs>
          <LinearGradient id="content-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.canvas} stopOpacity={0} />
            <Stop offset="0.6" stopColor={colors.canvas} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#content-fade)" />
      </Svg>
    </View>
  );
}

function TabRow({ state, navigation }: BottomTabBarProps) {
  const { tw } = useTheme();
  const barOffset = useBarOffset();
  const [tabWidth, setTabWidth] = useState(0);
  const activeIndex = TABS.findIndex((tab) => tab.routeName === state.routes[state.index]?.name);

  const pillIndex = useDerivedValue(() => withSpring(activeIndex, PILL_SPRING));
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pillIndex.get() + 0.5) * tabWidth - PILL_WIDTH / 2 }],
  }));

  return (
    <View
      style={[
        tw(
          'absolute inset-x-3 rounded-3xl border border-accent-line bg-surface px-1.5 depth-floating',
        ),
        { bottom: barOffset, height: BAR_HEIGHT },
      ]}
    >
      <View
        role="tablist"
        onLayout={(event) => setTabWidth(event.nativeEvent.layout.width / TABS.length)}
        style={tw('flex-1 flex-row')}
      >
        {tabWidth > 0 && (
          <Animated.View
            style={[
              tw('absolute top-[7px] h-[34px] rounded-full bg-accent-tint'),
              { width: PILL_WIDTH },
              pillStyle,
            ]}
          />
        )}
        {TABS.map(({ routeName, labelKey, icon }, index) => {
          const color = index === activeIndex ? 'accent' : 'secondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={index === activeIndex}
              label={getText(labelKey)}
              onPress={() => navigation.navigate(routeName)}
              className="flex-1 items-center gap-2 pt-[13px]"
              pressedClassName="scale-90"
            >
              <Icon icon={icon} size={22} color={color} />
              {/* Five labels share a fixed width, so they do not follow the system text size. */}
              <AppText
                variant="tab"
                color={color}
                allowFontScaling={false}
                className="w-16 text-center"
              >
                {getText(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function useBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, BAR_MARGIN);
}
