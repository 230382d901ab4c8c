import {
  formatClockTime,
  formatDate,
  formatWeekday,
  getLocalIsoDate,
  splitParagraphs,
  type Citation,
  type Digest,
} from '@tickpane/core';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText, Disclaimer, Icon, RowGroup, Section, Touchable } from '@/components/ui';
import { getText } from '@/i18n';
import { openLink } from '@/lib/links';
import { useTimeContext } from '@/stores/currentTime';
import { useTheme } from '@/theme';

import { DigestParagraph } from './DigestParagraph';
import { MoveTiles, type MoveTile } from './MoveTiles';

interface DigestArticleProps extends PropsWithChildren {
  readonly digest: Digest;
  readonly moves: readonly MoveTile[];
}

/** `children` are shown between the text and its sources. */
export function DigestArticle({ digest, moves, children }: DigestArticleProps) {
  const { tw } = useTheme();
  const time = useTimeContext();
  const date = getLocalIsoDate(digest.generatedAt, time);
  return (
    <>
      <View style={tw('gap-2 px-1 pt-1')}>
        <AppText variant="small" weight="semibold" color="secondary">
          {getText('digest.dateline', {
            weekday: formatWeekday(date),
            date: formatDate(date),
            time: formatClockTime(digest.generatedAt, time),
          })}
        </AppText>
        <AppText role="heading" variant="headline">
          {digest.title}
        </AppText>
      </View>
      <MoveTiles moves={moves} />
      <View style={tw('gap-4 px-1 pb-1')}>
        {splitParagraphs(digest.body).map((text, index) => (
          <DigestParagraph
            key={index}
            text={text}
            citations={digest.citations}
            isLead={index === 0}
          />
        ))}
      </View>
      {children}
      {digest.citations.length > 0 && (
        <Section title={getText('digest.sources')} footnote={getText('digest.sourcesNote')}>
          <RowGroup>
            {digest.citations.map((citation) => (
              <SourceRow key={citation.n} citation={citation} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Disclaimer />
    </>
  );
}

function SourceRow({ citation }: { readonly citation: Citation }) {
  const { tw } = useTheme();
  return (
    <Touchable
      role="link"
      label={getText('digest.source', citation)}
      onPress={() => openLink(citation.url)}
      className="flex-row items-start gap-3 p-3"
      pressedClassName="bg-muted"
    >
      <View style={tw('min-h-6 min-w-6 items-center justify-center rounded-lg bg-accent-tint')}>
        <AppText variant="caption" weight="bold" color="accent" isNumeric>
          {citation.n}
        </AppText>
      </View>
      <View style={tw('flex-1 gap-0.5')}>
        <AppText weight="semibold">{citation.title}</AppText>
        <AppText variant="small" color="secondary">
          {citation.source}
        </AppText>
      </View>
      <Icon icon={ArrowUpRight} size={18} color="secondary" />
    </Touchable>
  );
}
