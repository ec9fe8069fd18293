import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING, type Tone, TOUCH_TARGET } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useHasTabletWidth } from '@/hooks/use-has-tablet-width';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { usePalette } from '@/hooks/use-palette';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Row } from './layout';
import { PressableSurface, type PressableSurfaceProps } from './pressable-surface';
import { Text } from './text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** In a sheet, puts the icon on a square of this colour. */
  tone?: Tone;
}

interface ChipProps extends Pick<PressableSurfaceProps, 'role' | 'aria-checked' | 'style'> {
  label: string;
  isActive: boolean;
  trailingIcon?: IconName;
  onPress: () => void;
}

export function Chip({ label, isActive, trailingIcon, ...props }: ChipProps): ReactNode {
  const palette = usePalette();
  const paddingHorizontal = useIsCompactLayout() ? SPACING.sm : SPACING.md;

  const color = isActive ? palette.background : palette.text;
  return (
    <PressableSurface
      fill={isActive ? palette.text : undefined}
      faceStyle={[styles.chip, { paddingHorizontal }]}
      {...props}
    >
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </PressableSurface>
  );
}

/** A line of filter chips that scrolls sideways, out to the edges of the screen or pane. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  // A tablet's centred column has no edge to scroll out to.
  const wraps = useHasTabletWidth();

  if (wraps) return <Row wraps>{children}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChoiceGroupProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among a few, all of them visible. */
export function ChoiceGroup<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceGroupProps<Value>): ReactNode {
  const hasLargeText = useHasLargeText();
  const hasTabletWidth = useHasTabletWidth();

  const isGrid = options.length === 4 && !hasLargeText && !hasTabletWidth;
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} align="stretch" wraps>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            isActive={option.value === value}
            onPress={() => onChange(option.value)}
            style={isGrid ? styles.halfWidth : styles.option}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  option: { flexGrow: 1, maxWidth: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xs },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
