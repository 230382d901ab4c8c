import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getText } from '@/i18n';
import { registerOpenSheet } from '@/stores/sheets';
import { useTheme } from '@/theme';

const TOP_MARGIN = 16;
const PAN_THRESHOLDS: [number, number] = [-6, 6];
const BACKDROP_PROPS = { appearsOnIndex: 0, disappearsOnIndex: -1, opacity: 0.55 };

interface SheetModalProps extends PropsWithChildren {
  /** Reduced to fit between the status bar and the keyboard. */
  readonly height: number;
  /** Allows a swipe or a tap on the backdrop to dismiss the sheet. */
  readonly isDismissible: boolean;
  readonly onDismiss: () => void;
  readonly onBackPress: () => void;
}

/** The surface, gestures and lifecycle of a `Sheet`. */
export function SheetModal({
  height,
  isDismissible,
  onDismiss,
  onBackPress,
  children,
}: SheetModalProps) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  function handleDismiss(): void {
    // Also fires after unmounting, when `onDismiss` could close a sheet that replaced this one.
    if (modalRef.current) onDismiss();
  }

  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    // A keyboard event can cancel the library's own close on unmount, but not a dismissal.
    return () => modal?.dismiss();
  }, []);
  useEffect(() => registerOpenSheet(), []);
  useAndroidBackButton(onBackPress);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      snapPoints={[height]}
      enableDynamicSizing={false}
      topInset={insets.top + TOP_MARGIN}
      enablePanDownToClose={isDismissible}
      // Without these, the sheet's pan gesture takes horizontal drags from a slider on Android.
      activeOffsetY={PAN_THRESHOLDS}
      failOffsetX={PAN_THRESHOLDS}
      // Over-drag adds hidden padding, into which a focus change can scroll the pinned parts.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      backdropComponent={isDismissible ? DismissingBackdrop : StaticBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      // The default exposes the whole sheet as one element and hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {children}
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

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { tw } = useTheme();
  return <View style={[style, tw('rounded-t-3xl bg-surface')]} />;
}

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
