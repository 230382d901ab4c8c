import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { getText } from '@/i18n';
import { getErrorText } from '@/lib/api/errors';
import { useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  readonly tone?: Tone;
  /** For one section of a screen, as opposed to the whole screen. */
  readonly isCompact?: boolean;
}

interface ErrorStateProps {
  readonly error: unknown;
  readonly onRetry: () => void;
  readonly title?: string;
  readonly isCompact?: boolean;
}

/** `children` are the actions that the user can take next. */
export function EmptyState({ icon, title, message, tone, isCompact, children }: EmptyStateProps) {
  const { tw } = useTheme();
  return (
    <View
      style={tw('items-center justify-center px-4', isCompact ? 'gap-3 py-5' : 'grow gap-5 py-6')}
    >
      <IconDisc icon={icon} tone={tone} size={isCompact ? 56 : 96} strokeWidth={1.5} />
      <View style={tw('max-w-80 gap-1.5')}>
        <AppText
          role="heading"
          variant={isCompact ? 'subheading' : 'title'}
          className="text-center"
        >
          {title}
        </AppText>
        <AppText variant={isCompact ? 'small' : 'body'} color="secondary" className="text-center">
          {message}
        </AppText>
      </View>
      {children ? <View style={tw('min-w-48 max-w-full gap-2')}>{children}</View> : null}
    </View>
  );
}

export function ErrorState({ error, onRetry, title, isCompact }: ErrorStateProps) {
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={title ?? getText('error.title')}
      message={getErrorText(error)}
      isCompact={isCompact}
    >
      <Button label={getText('common.retry')} variant="tinted" onPress={onRetry} />
    </EmptyState>
  );
}
