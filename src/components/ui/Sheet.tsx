import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getText } from '@/i18n';
import { useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';

const MIN_BOTTOM_PADDING = 16;
// Used until the first layout. At zero, an auto-focused field would be scrolled out of position.
const ESTIMATED_HEADER_HEIGHT = 64;
const ESTIMATED_CONTENT_HEIGHT = 160;

/** Sheets are drawn above the navigator, so each hides while another screen covers its own. */
export const ScreenFocusContext = createContext(true);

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

/** Opens when it mounts and closes when it unmounts. */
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
  const isScreenFocused = use(ScreenFocusContext);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  if (!isScreenFocused) return null;
  // The pinned parts must not overlap the scroll view, which scrolls a focused field to its edge.
  return (
    <SheetModal
      height={headerHeight + contentHeight + footerHeight}
      isDismissible={!hasUnsavedChanges}
      onDismiss={onClose}
      onBackPress={requestClose}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={tw('flex-1')}
      >
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
          <TitleBar title={title} onClose={requestClose} />
          {header}
        </View>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
            style={tw('gap-4 px-4 pb-1')}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            tw('gap-2 px-4', footer ? 'pt-3' : null),
            { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) },
          ]}
        >
          {isConfirmingDiscard ? (
            <DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
          ) : (
            footer
          )}
        </View>
      </View>
    </SheetModal>
  );
}

function TitleBar({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>) {
  const { tw } = useTheme();
  return (
    <View>
      <View style={tw('mt-2 h-1 w-10 self-center rounded-full bg-line-strong')} />
      <View style={tw('min-h-13 flex-row items-center py-1 pl-4 pr-1.5')}>
        <AppText role="heading" variant="heading" className="flex-1">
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
