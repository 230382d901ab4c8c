import { splitCitationSegments, type Citation } from '@tickpane/core';
import { Fragment } from 'react';

import { AppText } from '@/components/ui';
import { getText } from '@/i18n';
import { playHaptic } from '@/lib/haptics';
import { openLink } from '@/lib/links';

const PROSE_CLASSES = 'text-[16px] leading-[26px]';
const NO_BREAK_SPACE = '\u00A0';

interface DigestParagraphProps {
  readonly text: string;
  readonly citations: readonly Citation[];
  readonly isLead: boolean;
}

export function DigestParagraph({ text, citations, isLead }: DigestParagraphProps) {
  return (
    <AppText weight={isLead ? 'semibold' : 'regular'} className={PROSE_CLASSES}>
      {splitCitationSegments(text, citations).map((segment, index) => (
        <Fragment key={index}>
          {segment.text}
          {segment.citation && <CitationLink citation={segment.citation} />}
        </Fragment>
      ))}
    </AppText>
  );
}

/** Nested text takes no hit slop, so each citation is also a full-size row under Sources. */
function CitationLink({ citation }: { readonly citation: Citation }) {
  function handlePress(): void {
    playHaptic('tick');
    void openLink(citation.url);
  }

  return (
    <AppText
      role="link"
      aria-label={getText('digest.citation', { n: citation.n })}
      onPress={handlePress}
      weight="bold"
      color="accent"
      className={PROSE_CLASSES}
    >
      {`${NO_BREAK_SPACE}[${citation.n}]`}
    </AppText>
  );
}
