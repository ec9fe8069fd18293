import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  COMPACT_LAYOUT_WIDTH,
  OUTLINE_WIDTH,
  RADIUS,
  RAIL_WIDTH,
  SPACING,
  TOUCH_TARGET,
  WHITE,
} from '@/constants/tokens';
import type { Tab, TabName } from '@/data/tabs';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';
import { Text } from './text';

const ICON_SIZE = 26;
const RAISED_SIZE = 52;

interface TabBarProps {
  variant: 'bottom' | 'rail';
  tabs: Tab[];
  activeName: string | undefined;
  onSelect: (name: TabName) => void;
}

export function TabBar({ variant, tabs, activeName, onSelect }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isNarrow = useSafeAreaFrame().width < COMPACT_LAYOUT_WIDTH;

  const isRail = variant === 'rail';
  const barStyle = [
    { backgroundColor: palette.surface, borderColor: palette.outline },
    isRail
      ? [styles.rail, { paddingTop: insets.top + SPACING.lg }]
      : [styles.bottomBar, { paddingBottom: insets.bottom }],
  ];
  const raisedColors = {
    backgroundColor: palette.primary,
    borderColor: palette.outline,
    boxShadow: `3px 3px 0 ${palette.outline}`,
  };
  return (
    <View role="tablist" style={barStyle}>
      {tabs.map(({ name, icon, isRaised }) => {
        const color = name === activeName ? 'link' : 'secondaryText';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={name === activeName}
            onPress={() => {
              void selectionAsync();
              onSelect(name);
            }}
            style={({ pressed }) => [
              styles.tab,
              !isRail && styles.bottomTab,
              pressed && styles.pressed,
            ]}
          >
            {isRaised && !isRail ? (
              <View style={[styles.raised, raisedColors]}>
                <Icon name={icon} size={ICON_SIZE} color={WHITE} />
              </View>
            ) : (
              <Icon name={icon} size={ICON_SIZE} color={color} />
            )}
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}
              style={[styles.label, isNarrow && styles.narrowLabel]}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { flexDirection: 'row', borderTopWidth: OUTLINE_WIDTH, paddingHorizontal: SPACING.xs },
  rail: { width: RAIL_WIDTH, gap: SPACING.lg, borderRightWidth: OUTLINE_WIDTH },
  tab: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  bottomTab: { flexGrow: 1, flexShrink: 1, flexBasis: '19%', minWidth: 'auto' },
  pressed: { opacity: 0.6 },
  raised: {
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    marginTop: ICON_SIZE - RAISED_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card,
  },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  narrowLabel: { fontSize: 10 },
});
