import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { BUTTON_HEIGHT, SPACING } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { usePalette } from '@/hooks/use-palette';

import { Card } from './card';
import { Icon } from './icon';
import { Column } from './layout';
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
  /** Replaces the chevron of a pressable row. */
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
  trailing,
  children,
  onPress,
  ...pressableProps
}: ListRowProps): ReactNode {
  const palette = usePalette();

  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'link'} />}
      {leading}
      <Column gap="none" isFlexible>
        <Text variant={titleVariant} color={color}>
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {children}
      </Column>
      {!!code && (
        <Text variant="code" align="right" style={styles.code}>
          {code}
        </Text>
      )}
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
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
  return (
    <View style={[styles.row, styles.valueRow]}>
      <Text variant="secondary" style={styles.valueLabel}>
        {label}
      </Text>
      <Text variant={isCode ? 'code' : 'strong'} align="right" isFlexible selectable>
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
  code: { maxWidth: '40%' },
  valueRow: { minHeight: 44 },
  valueLabel: { maxWidth: '50%' },
});
