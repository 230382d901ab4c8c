import { formatAge, type NewsItem } from '@tickpane/core';

import { AppText, Touchable } from '@/components/ui';
import { openLink } from '@/lib/links';
import { useCurrentTimeStore } from '@/stores/currentTime';

export function NewsRow({ item }: { readonly item: NewsItem }) {
  const age = useCurrentTimeStore((time) => formatAge(item.publishedAt, time));
  return (
    <Touchable
      role="link"
      label={`${item.title}, ${item.source}, ${age}`}
      onPress={() => void openLink(item.url)}
      className="gap-1 px-4 py-3"
      pressedClassName="bg-muted"
    >
      <AppText weight="semibold">{item.title}</AppText>
      <AppText variant="caption" color="secondary">
        {`${item.source} · ${age}`}
      </AppText>
    </Touchable>
  );
}
