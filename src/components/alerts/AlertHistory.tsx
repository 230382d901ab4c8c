import { buildAlertNotification, formatTimestamp, type AlertEvent } from '@tickpane/core';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, RowGroup, Section, Touchable } from '@/components/ui';
import { getText } from '@/i18n';
import { openStock } from '@/lib/navigation';
import { markEventViewed, useAlertHistoryStore } from '@/stores/alertHistory';
import { useTimeContext } from '@/stores/currentTime';
import { useTheme } from '@/theme';

const COLLAPSED_ROW_COUNT = 5;

export function AlertHistory() {
  const events = useAlertHistoryStore((history) => history.events);
  const [isExpanded, setIsExpanded] = useState(false);
  const newestId = events[0]?.id;

  useEffect(() => {
    if (newestId) markEventViewed(newestId);
  }, [newestId]);

  if (events.length === 0) return null;
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={getText('alerts.history.title')}>
      <RowGroup>
        {visibleEvents.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
        {visibleEvents.length < events.length && (
          <Button
            label={getText('alerts.history.showAll', { count: events.length })}
            variant="bare"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function EventRow({ event }: { readonly event: AlertEvent }) {
  const { tw } = useTheme();
  const timestamp = formatTimestamp(event.triggeredAt, useTimeContext());
  const { title, body } = buildAlertNotification(event);
  return (
    <Touchable
      label={[title, timestamp, body].join(', ')}
      onPress={() => openStock(event.symbol)}
      className="px-4 py-3"
      pressedClassName="bg-muted"
    >
      <View style={tw('flex-row flex-wrap items-baseline justify-between gap-x-3')}>
        <AppText weight="semibold" className="shrink">
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {timestamp}
        </AppText>
      </View>
      <AppText variant="small" color="secondary">
        {body}
      </AppText>
    </Touchable>
  );
}
