import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { getText } from '@/i18n';
import { navigateBack } from '@/lib/navigation';
import { useTheme } from '@/theme';

import { useTabBarInset } from './FloatingTabBar';
import { StatusBanners } from './StatusBanners';

interface ScreenProps extends PropsWithChildren {
  readonly title: string;
  /** Icon buttons at the end of the header. */
  readonly actions?: ReactNode;
  /** Enables pull to refresh. */
  readonly onRefresh?: () => Promise<unknown>;
}

interface StackScreenProps extends ScreenProps {
  readonly subtitle?: string;
  /** Pinned below the scrolling content. */
  readonly footer?: ReactNode;
}

/** A tab's page: a large title, and scrolling content that clears the floating tab bar. */
export function TabScreen({ title, actions, onRefresh, children }: ScreenProps) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  return (
    <View style={[tw('flex-1 bg-canvas'), { paddingTop: insets.top }]}>
      <View style={tw('min-h-14 flex-row items-center gap-1 pl-5 pr-3 pt-3')}>
        <AppText role="heading" variant="title" className="flex-1">
          {title}
        </AppText>
        {actions}
      </View>
      <ScreenBody onRefresh={onRefresh} bottomPadding={tabBarInset}>
        {children}
      </ScreenBody>
    </View>
  );
}

/** A pushed page with a Back button. */
export function StackScreen({
  title,
  subtitle,
  actions,
  onRefresh,
  footer,
  children,
}: StackScreenProps) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = insets.bottom + 16;
  return (
    <KeyboardAvoidingView behavior="padding" style={tw('flex-1 bg-canvas')}>
      <View style={[tw('border-b border-line bg-surface'), { paddingTop: insets.top }]}>
        <View style={tw('min-h-14 flex-row items-center gap-1 px-2 py-1')}>
          <IconButton icon={ChevronLeft} label={getText('common.back')} onPress={navigateBack} />
          <View style={tw('flex-1')}>
            <AppText role="heading" variant="heading" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="secondary" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
      </View>
      <ScreenBody onRefresh={onRefresh} bottomPadding={footer ? 16 : bottomPadding}>
        {children}
      </ScreenBody>
      {footer ? (
        <View
          style={[
            tw('gap-2 border-t border-line bg-surface px-4 pt-3'),
            { paddingBottom: bottomPadding },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps extends Pick<ScreenProps, 'onRefresh' | 'children'> {
  readonly bottomPadding: number;
}

function ScreenBody({ onRefresh, bottomPadding, children }: ScreenBodyProps) {
  const { tw } = useTheme();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <>
      <StatusBanners />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        contentContainerStyle={[tw('grow gap-5 px-4 pt-4'), { paddingBottom: bottomPadding }]}
      >
        {children}
      </ScrollView>
    </>
  );
}
