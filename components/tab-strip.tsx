import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { OUTLINE_WIDTH, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { usePalette } from '@/hooks/use-palette';

import type { Option } from './choice-group';
import { Text } from './text';

interface TabStripProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that switch the content within a screen. */
export function TabStrip<Value>({ options, value, onChange }: TabStripProps<Value>): ReactNode {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { borderColor: palette.outline }]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.tab,
              hasLargeText && styles.largeTab,
              { borderColor: isSelected ? palette.link : 'transparent' },
              pressed && { backgroundColor: palette.tint },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'link' : 'secondaryText'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: OUTLINE_WIDTH },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm - OUTLINE_WIDTH,
    borderBottomWidth: 4,
  },
  largeTab: { paddingHorizontal: SPACING.md },
  label: { fontSize: 12, letterSpacing: 0.4 },
});
