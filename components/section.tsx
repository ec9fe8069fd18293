import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { type ButtonProps, LinkButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** Secondary text at the right, such as "3 of 5". */
  note?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;
  children?: ReactNode;
}

export function Section({ title, note, action, children }: SectionProps): ReactNode {
  const wraps = useHasLargeText();
  return (
    <Column gap="sm">
      <Row
        justify="space-between"
        wraps={wraps}
        style={action && !wraps ? styles.headerWithAction : styles.header}
      >
        <Text variant="label" role="heading" isFlexible={!wraps}>
          {title}
        </Text>
        {note !== undefined && <Text variant="secondary">{note}</Text>}
        {action && <LinkButton {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs },
  // The action's touch target overlaps the gaps around the header instead of widening them.
  headerWithAction: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
