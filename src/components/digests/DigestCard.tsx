import { formatTimestamp, getLeadSentence, type Digest } from '@tickpane/core';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Icon,
  Skeleton,
  SkeletonBlock,
  TouchableCard,
} from '@/components/ui';
import type { DigestQuery } from '@/hooks/useDigests';
import { getPluralText, getText } from '@/i18n';
import { getErrorText } from '@/lib/api/errors';
import { useTimeContext } from '@/stores/currentTime';
import { useTheme } from '@/theme';

const KIND_ICONS: Record<Digest['kind'], LucideIcon> = { market: Newspaper, portfolio: Sparkles };

interface KindProps extends PropsWithChildren {
  readonly kind: Digest['kind'];
}

interface DigestCardProps extends KindProps {
  readonly query: DigestQuery<Digest>;
}

export function DigestCard({ kind, query }: DigestCardProps) {
  const { tw } = useTheme();
  if (query.digest) return <DigestSummaryCard digest={query.digest} />;
  return (
    <Card className="gap-3">
      <DigestCardHeader kind={kind} />
      {query.isFetching ? (
        <Skeleton>
          <SkeletonBlock className="h-5 w-4/5" />
          <SkeletonBlock />
          <SkeletonBlock className="w-2/3" />
          <SkeletonBlock className="h-3 w-1/3" />
        </Skeleton>
      ) : (
        <View style={tw('flex-row items-center gap-3')}>
          <AppText variant="small" color="secondary" className="flex-1">
            {query.error ? getErrorText(query.error) : getText(`digest.empty.${kind}`)}
          </AppText>
          <Button
            label={getText('common.retry')}
            variant="tinted"
            size="small"
            onPress={query.refetch}
          />
        </View>
      )}
    </Card>
  );
}

/** `children` are shown at the end of the row. */
export function DigestCardHeader({ kind, children }: KindProps) {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row items-center gap-2')}>
      <Icon icon={KIND_ICONS[kind]} size={16} color="accent" />
      <AppText variant="overline" color="accent" className="flex-1">
        {getText(`digest.${kind}`)}
      </AppText>
      {children}
    </View>
  );
}

function DigestSummaryCard({ digest }: { readonly digest: Digest }) {
  const { tw } = useTheme();
  const time = useTimeContext();
  const timestamp = formatTimestamp(digest.generatedAt, time);
  const leadSentence = getLeadSentence(digest.body);
  const sourceCount = digest.citations.length;
  const sourceText = sourceCount > 0 && getPluralText('digest.sourceCount', sourceCount);
  const header = `${getText(`digest.${digest.kind}`)}, ${timestamp}`;
  const footer = [getText('digest.read'), sourceText].filter(Boolean).join(', ');
  return (
    <TouchableCard
      label={`${header}. ${digest.title}. ${leadSentence} ${footer}`}
      onPress={() => router.push({ pathname: '/digest/[id]', params: { id: digest.id } })}
      className="gap-2"
    >
      <DigestCardHeader kind={digest.kind}>
        <AppText variant="caption" color="secondary">
          {timestamp}
        </AppText>
      </DigestCardHeader>
      <View style={tw('gap-1')}>
        <AppText variant="heading">{digest.title}</AppText>
        <AppText color="secondary">{leadSentence}</AppText>
      </View>
      <View style={tw('flex-row items-center gap-0.5 pt-1')}>
        <AppText variant="small" weight="bold" color="accent" className="shrink">
          {getText('digest.read')}
        </AppText>
        <Icon icon={ChevronRight} size={16} color="accent" />
        {sourceText && (
          <AppText variant="caption" color="secondary" className="grow text-right">
            {sourceText}
          </AppText>
        )}
      </View>
    </TouchableCard>
  );
}
