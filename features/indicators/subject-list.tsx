import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout';
import { PagedList, type PagedListProps } from '@/components/paged-list';
import { SPACING } from '@/constants/tokens';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

/** The records behind a figure. `header` scrolls above them, or stays beside them on a tablet. */
export function SubjectList<Item extends { id: string }>({
  header,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const isWide = useIsWideLayout();

  if (!isWide) return <PagedList header={header} {...listProps} />;
  return (
    <Row gap="none" align="stretch" isFlexible>
      <ScrollView tabIndex={0} style={styles.summary} contentContainerStyle={styles.summaryContent}>
        {header}
      </ScrollView>
      <Column isFlexible>
        <PagedList {...listProps} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { width: '44%', maxWidth: 440, flexGrow: 0 },
  summaryContent: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.xl },
});
