import {
  CHART_RANGES,
  WIDGET_CATALOG,
  WIDGET_SORT_ORDERS,
  WIDGET_TEXT_COLORS,
  type WidgetType,
  type WidgetWatchlist,
} from '@tickpane/core';
import { View } from 'react-native';

import { RowGroup, SwitchRow } from '@/components/ui';
import { getText } from '@/i18n';
import type { WidgetDraft } from '@/stores/widgetSetups';
import { useTheme } from '@/theme';

import { SegmentedField } from '../OptionField';
import { StyleField } from '../StyleField';
import { OpacityField } from './OpacityField';
import { SourceField } from './SourceField';
import { TypeField } from './TypeField';

const CHART_RANGE_CHOICES = CHART_RANGES.map((value) => ({ value, label: value }));
const SORT_ORDER_CHOICES = WIDGET_SORT_ORDERS.map((value) => ({
  value,
  label: getText(`configure.sortOrder.${value}`),
}));
const TEXT_COLOR_CHOICES = WIDGET_TEXT_COLORS.map((value) => ({
  value,
  label: getText(`configure.textColor.${value}`),
}));

interface DraftFieldsProps {
  readonly draft: WidgetDraft;
  readonly watchlists: readonly WidgetWatchlist[];
  readonly onChange: (changes: Partial<WidgetDraft>) => void;
  readonly onOpenPlans: () => void;
}

export function DraftFields({ draft, watchlists, onChange, onOpenPlans }: DraftFieldsProps) {
  const { tw } = useTheme();
  const { sourceKind, extraOption } = WIDGET_CATALOG[draft.type];

  function changeType(type: WidgetType): void {
    const isSameSourceKind = WIDGET_CATALOG[type].sourceKind === sourceKind;
    onChange({ type, sourceRef: isSameSourceKind ? draft.sourceRef : null });
  }

  return (
    <>
      <View style={tw('gap-3')}>
        <TypeField value={draft.type} onChange={changeType} onOpenPlans={onOpenPlans} />
        <SourceField
          options={draft}
          watchlists={watchlists}
          onChange={(sourceRef) => onChange({ sourceRef })}
        />
      </View>
      <StyleField
        label={getText('configure.style')}
        value={draft.style}
        onChange={(style) => onChange({ style })}
      />
      <OpacityField value={draft.opacity} onChange={(opacity) => onChange({ opacity })} />
      <SegmentedField
        label={getText('configure.textColor')}
        choices={TEXT_COLOR_CHOICES}
        value={draft.textColor}
        onChange={(textColor) => onChange({ textColor })}
      />
      {extraOption === 'chartRange' && (
        <SegmentedField
          label={getText('configure.chartRange')}
          choices={CHART_RANGE_CHOICES}
          value={draft.chartRange}
          onChange={(chartRange) => onChange({ chartRange })}
        />
      )}
      {extraOption === 'sortOrder' && (
        <SegmentedField
          label={getText('configure.sortOrder')}
          choices={SORT_ORDER_CHOICES}
          value={draft.sortOrder}
          onChange={(sortOrder) => onChange({ sortOrder })}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={getText('configure.largerText')}
          caption={getText('configure.largerText.caption')}
          value={draft.largerText}
          onValueChange={(largerText) => onChange({ largerText })}
        />
      </RowGroup>
    </>
  );
}
