import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { BUTTON_HEIGHT, SPACING } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { usePalette } from '@/hooks/use-palette';

import { AsideLayout } from './aside-layout';
import { Card } from './card';
import { Icon } from './icon';
import { type Color, Text, type TextProps } from './text';

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  titleVariant?: TextProps['variant'];
  subtitle?: string;
  icon?: IconName;
  color?: Color;
  leading?: ReactNode;
  /** Shown at the right in monospace. */
  code?: string;
  /** Text or a badge in place of `code` and the chevron. Like `code`, it wraps below the title. */
  aside?: ReactNode;
  /** An icon or a control that replaces the chevron of a pressable row, and never wraps. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleVariant = 'strong',
  subtitle,
  icon,
  color,
  leading,
  code,
  aside,
  trailing,
  children,
  onPress,
  ...pressableProps
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();

  // An icon without a colour of its own only decorates, and large text needs its width.
  const hasIcon = icon && (!hasLargeText || color);
  const content = (
    <>
      {hasIcon && <Icon name={icon} color={color ?? 'link'} />}
      {leading}
      <AsideLayout aside={code ? <Text variant="code">{code}</Text> : aside}>
        <Text variant={titleVariant} color={color}>
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {children}
      </AsideLayout>
      {trailing === undefined ? onPress && !aside && <Icon name="chevron-right" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: palette.tint }]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

/** A row that is a card of its own, as in a long list. */
export function ListCard({
  isSelected,
  ...props
}: ListRowProps & { isSelected?: boolean }): ReactNode {
  return (
    <Card isSelected={isSelected}>
      <ListRow {...props} />
    </Card>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  isCode?: boolean;
}

export function ValueRow({ label, value, isCode }: ValueRowProps): ReactNode {
  const wraps = useHasLargeText();
  return (
    <View style={[styles.row, styles.valueRow, wraps && styles.wrappingRow]}>
      <Text variant="secondary" style={!wraps && styles.valueLabel}>
        {label}
      </Text>
      <Text
        variant={isCode ? 'code' : 'strong'}
        align={wraps ? undefined : 'right'}
        isFlexible={!wraps}
        selectable
      >
        {value}
      </Text>
    </View>
  );
}

/** The hint that stands in for the rows of an empty section. */
export function HintRow({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="secondary">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  valueRow: { minHeight: 44 },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  valueLabel: { maxWidth: '60%' },
});
