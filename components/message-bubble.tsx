import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Row } from './layout';
import { type Color, Text, useColor } from './text';

interface MessageBubbleProps {
  children: ReactNode;
  /** The user's own messages are tinted, and on the right. */
  isOwn: boolean;
  isFailed?: boolean;
}

export function MessageBubble({ children, isOwn, isFailed }: MessageBubbleProps): ReactNode {
  const palette = usePalette();

  const colors = {
    backgroundColor: isOwn ? palette.tint : palette.surface,
    borderColor: isFailed ? palette.error : palette.outline,
  };
  return (
    <View testID="message" style={[styles.bubble, isOwn ? styles.own : styles.other, colors]}>
      {children}
    </View>
  );
}

interface MessageDividerProps {
  label: string;
  color?: Color;
}

/** A labelled rule between messages, such as a day. */
export function MessageDivider({ label, color = 'secondaryText' }: MessageDividerProps): ReactNode {
  const rule = <View style={[styles.rule, { backgroundColor: useColor(color) }]} />;
  return (
    <Row gap="md" style={styles.divider}>
      {rule}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {rule}
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 0 },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: 0 },
  divider: { paddingVertical: SPACING.sm },
  rule: { flex: 1, height: 1, opacity: 0.4 },
});
