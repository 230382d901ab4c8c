import type { Digest } from '@tickpane/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ErrorState, Skeleton, SkeletonBlock } from '@/components/ui';
import type { DigestQuery } from '@/hooks/useDigests';
import { useTheme } from '@/theme';

const LAST_LINE_WIDTHS = ['w-1/2', 'w-3/4', 'w-2/5'];

interface DigestFallbackProps extends PropsWithChildren {
  readonly query: DigestQuery<Digest>;
}

/** The loading and error states. `children` are shown when the server has no such digest. */
export function DigestFallback({ query, children }: DigestFallbackProps) {
  const { tw } = useTheme();
  if (!query.isFetching) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : children;
  }
  return (
    <Skeleton className="px-1 pt-1">
      <SkeletonBlock className="h-3 w-2/5" />
      <SkeletonBlock className="h-7" />
      <SkeletonBlock className="h-7 w-3/5" />
      <SkeletonBlock className="mt-2 h-14 rounded-xl" />
      {LAST_LINE_WIDTHS.map((width) => (
        <View key={width} style={tw('gap-2.5 pt-3')}>
          <SkeletonBlock />
          <SkeletonBlock />
          <SkeletonBlock className={width} />
        </View>
      ))}
    </Skeleton>
  );
}
