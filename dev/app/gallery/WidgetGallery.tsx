import {
  buildLockScreenTree,
  buildWidgetTree,
  createDefaultWidgetOptions,
  LOCK_SCREEN_FAMILIES,
  WIDGET_CATALOG,
  WIDGET_STYLES,
  WIDGET_TYPES,
  type WidgetStyle,
  type WidgetType,
} from '@tickpane/core';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { WIDGET_FONTS } from '@/widgets/preview/fonts';
import { WidgetView } from '@/widgets/preview/WidgetView';

import { SCENARIOS, SIZE_SETS } from './scenarios';

type ScenarioName = keyof typeof SCENARIOS;
type SizeSetName = keyof typeof SIZE_SETS;

/** Every widget type, size and style under one scenario at a time. */
export function WidgetGallery() {
  const [areFontsLoaded] = useFonts(WIDGET_FONTS);
  const [scenario, setScenario] = useState<ScenarioName>('Normal');
  const [sizeSet, setSizeSet] = useState<SizeSetName>('Standard');
  if (!areFontsLoaded) return null;

  return (
    <ScrollView testID="gallery" style={styles.page} contentContainerStyle={styles.content}>
      <Selector choices={SCENARIOS} selected={scenario} onSelect={setScenario} />
      <Selector choices={SIZE_SETS} selected={sizeSet} onSelect={setSizeSet} />
      {WIDGET_TYPES.map((type) => (
        <View key={type} testID={type} style={styles.section}>
          <Text role="heading" style={styles.heading}>
            {WIDGET_CATALOG[type].title}
          </Text>
          <View style={styles.row}>
            {WIDGET_STYLES.map((style) => (
              <StyleColumn
                key={style}
                type={type}
                widgetStyle={style}
                scenario={scenario}
                sizeSet={sizeSet}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

interface StyleColumnProps {
  readonly type: WidgetType;
  readonly widgetStyle: WidgetStyle;
  readonly scenario: ScenarioName;
  readonly sizeSet: SizeSetName;
}

function StyleColumn({ type, widgetStyle, scenario, sizeSet }: StyleColumnProps) {
  const { data, time, options: overrides } = SCENARIOS[scenario];
  const options = { ...createDefaultWidgetOptions(type, widgetStyle), ...overrides };
  const families = WIDGET_CATALOG[type].supportsLockScreen ? LOCK_SCREEN_FAMILIES : [];
  const trees = [
    ...SIZE_SETS[sizeSet].map((dimensions) => buildWidgetTree(options, data, dimensions, time)),
    ...families.map((family) => buildLockScreenTree(options, data, family, time)),
  ];
  return (
    <View style={[styles.row, { width: Math.max(...trees.map(({ width }) => width)) }]}>
      {trees.map((tree) => {
        const id = `${type} ${widgetStyle} ${tree.width}x${tree.height}`;
        return (
          <View key={id} testID={id}>
            <WidgetView tree={tree} />
          </View>
        );
      })}
    </View>
  );
}

interface SelectorProps<Name extends string> {
  readonly choices: Record<Name, unknown>;
  readonly selected: Name;
  readonly onSelect: (name: Name) => void;
}

function Selector<Name extends string>({ choices, selected, onSelect }: SelectorProps<Name>) {
  return (
    <View role="radiogroup" style={styles.row}>
      {(Object.keys(choices) as Name[]).map((name) => (
        <Pressable
          key={name}
          role="radio"
          aria-checked={name === selected}
          onPress={() => onSelect(name)}
        >
          <Text style={[styles.choice, name === selected && styles.selectedChoice]}>{name}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: '#55657E' },
  content: { padding: 12, gap: 12 },
  section: { padding: 8, gap: 8, alignSelf: 'flex-start', maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 12 },
  heading: { color: 'white', fontFamily: 'Inter-SemiBold', fontSize: 17 },
  choice: { color: 'white', fontFamily: 'Inter-Medium', padding: 10, borderRadius: 10 },
  selectedChoice: { color: 'black', backgroundColor: 'white' },
});
