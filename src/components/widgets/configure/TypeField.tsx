import { WIDGET_CATALOG, WIDGET_TYPES, type Tier, type WidgetType } from '@tickpane/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { ChipGroup, type Choice } from '@/components/ui';
import { getText } from '@/i18n';
import { useTier } from '@/stores/session';

import { isWidgetTypeLocked, WIDGET_ICONS } from '../widgetTypes';
import { PickerButton } from './PickerButton';

interface TypeFieldProps {
  readonly value: WidgetType;
  readonly onChange: (type: WidgetType) => void;
  readonly onOpenPlans: () => void;
}

export function TypeField({ value, onChange, onOpenPlans }: TypeFieldProps) {
  const tier = useTier();
  const [isExpanded, setIsExpanded] = useState(false);

  function selectType(type: WidgetType): void {
    setIsExpanded(false);
    if (isWidgetTypeLocked(type, tier)) onOpenPlans();
    else onChange(type);
  }

  return (
    <>
      <PickerButton
        label={getText('configure.type')}
        value={WIDGET_CATALOG[value].title}
        icon={isExpanded ? ChevronUp : ChevronDown}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ChipGroup
          label={getText('configure.type')}
          choices={WIDGET_TYPES.map((type) => buildTypeChoice(type, tier))}
          value={value}
          onChange={selectType}
        />
      )}
    </>
  );
}

function buildTypeChoice(type: WidgetType, tier: Tier): Choice<WidgetType> {
  const { title } = WIDGET_CATALOG[type];
  return isWidgetTypeLocked(type, tier)
    ? {
        value: type,
        label: title,
        icon: Lock,
        spokenLabel: getText('widgets.needsLive', { title }),
      }
    : { value: type, label: title, icon: WIDGET_ICONS[type] };
}
