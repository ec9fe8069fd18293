import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AsideLayout } from './aside-layout';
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
  const aside = (
    <>
      {note !== undefined && <Text variant="secondary">{note}</Text>}
      {action && <LinkButton {...action} />}
    </>
  );
  return (
    <Column gap="sm">
      <Row style={action ? styles.headerWithAction : styles.header}>
        <AsideLayout aside={aside}>
          <Text variant="label" role="heading">
            {title}
          </Text>
        </AsideLayout>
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
