import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getText } from '@/i18n';
import { useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

const TITLE_BAR_HEIGHT = 64;
const EDGE_PADDING = 16;
const PAN_THRESHOLDS: [number, number] = [-6, 6];

interface SheetProps extends PropsWithChildren {
  readonly title: string;
  readonly onClose: () => void;
  /** Pinned between the title and the scrolling content. */
  readonly header?: ReactNode;
  /** Pinned below the scrolling content. */
  readonly footer?: ReactNode;
  /** Blocks swipe and backdrop dismissal, and asks before the close button discards the draft. */
  readonly hasUnsavedChanges?: boolean;
}

/** Opens when it mounts and closes when it unmounts. Unmount it before navigating away. */
export function Sheet({
  title,
  onClose,
  header,
  footer,
  hasUnsavedChanges = false,
  children,
}: SheetProps) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [headerHeight, setHeaderHeight] = useState(TITLE_BAR_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  function handleDismiss(): void {
    // Also fires after unmounting, when `onClose` could close a sheet that replaced this one.
    if (modalRef.current) onClose();
  }

  useEffect(() => modalRef.current?.present(), []);
  useAndroidBackButton(requestClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + EDGE_PADDING}
      enablePanDownToClose={!hasUnsavedChanges}
      // Without these, the sheet's pan gesture takes horizontal drags from a slider on Android.
      activeOffsetY={PAN_THRESHOLDS}
      failOffsetX={PAN_THRESHOLDS}
      // Over-drag adds hidden padding, into which a focus change can scroll the pinned parts.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      backdropComponent={hasUnsavedChanges ? StaticBackdrop : DismissingBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      // The default exposes the whole sheet as one element and hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View role="dialog" aria-modal aria-label={title} style={tw('flex-1')}>
        <View
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          style={tw('absolute inset-x-0 top-0 z-10 rounded-t-3xl bg-surface')}
        >
          <TitleBar title={title} onClose={requestClose} />
          {header}
        </View>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              tw('gap-4 px-4'),
              { paddingTop: headerHeight, paddingBottom: footerHeight + 4 },
            ]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            tw('absolute inset-x-0 bottom-0 gap-2 bg-surface px-4', footer ? 'pt-3' : null),
            { paddingBottom: Math.max(insets.bottom, EDGE_PADDING) },
          ]}
        >
          {isConfirmingDiscard ? (
            <DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
          ) : (
            footer
          )}
        </View>
      </View>
    </BottomSheetModal>
  );
}

function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function TitleBar({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>) {
  const { tw } = useTheme();
  return (
    <View style={{ height: TITLE_BAR_HEIGHT }}>
      <View style={tw('mt-2 h-1 w-10 self-center rounded-full bg-line-strong')} />
      <View style={tw('flex-1 flex-row items-center pl-4 pr-1.5')}>
        <AppText role="heading" variant="heading" numberOfLines={1} className="flex-1">
          {title}
        </AppText>
        <IconButton icon={X} label={getText('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

interface DiscardPromptProps {
  readonly onKeep: () => void;
  readonly onDiscard: () => void;
}

function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps) {
  const { tw } = useTheme();
  return (
    <>
      <AppText role="alert" weight="semibold" className="text-center">
        {getText('sheet.discardQuestion')}
      </AppText>
      <View style={tw('flex-row gap-2')}>
        <Button
          label={getText('sheet.keepEditing')}
          variant="tinted"
          onPress={onKeep}
          className="flex-1"
        />
        <Button
          label={getText('sheet.discard')}
          variant="danger"
          onPress={onDiscard}
          className="flex-1"
        />
      </View>
    </>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { tw } = useTheme();
  return <View style={[style, tw('rounded-t-3xl bg-surface')]} />;
}

const BACKDROP_PROPS = { appearsOnIndex: 0, disappearsOnIndex: -1, opacity: 0.55 };

function DismissingBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...BACKDROP_PROPS}
      accessibilityLabel={getText('sheet.dismiss')}
    />
  );
}

function StaticBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" accessible={false} />
  );
}
