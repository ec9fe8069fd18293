import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { Text } from '@/components/text';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { useCsvLanguage } from '@/hooks/use-format-context';
import { describeProblem, type InvalidRow } from '@/lib/csv/preview';
import type { ImportFormat, PlannedRow } from '@/lib/csv/types';

function InvalidRowCard({ row }: { row: InvalidRow }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard icon="error" color="error" title={t('importExport.line', { line: row.line })}>
      {row.problems.map((problem, index) => (
        <Text key={index} variant="secondary" color="text">
          {describeProblem(problem, t)}
        </Text>
      ))}
    </ListCard>
  );
}

function PlannedRowCard({ format, row }: { format: ImportFormat; row: PlannedRow }): ReactNode {
  const { t } = useTranslation();
  const language = useCsvLanguage();

  const columns = row.changedColumns
    ?.map((name) => format.columns.find(({ key }) => key === name)?.headers[language][0] ?? name)
    .join(', ');
  return (
    <ListCard
      title={row.label}
      subtitle={row.detail}
      aside={<Text variant="secondary">{t('importExport.line', { line: row.line })}</Text>}
    >
      {!!columns && (
        <Text variant="caption" color="link">
          {t('importExport.changedColumns', { columns })}
        </Text>
      )}
    </ListCard>
  );
}

interface RowListProps {
  format: ImportFormat;
  /** Scrolls with the rows. */
  header: ReactNode;
  rows: readonly (PlannedRow | InvalidRow)[];
}

/** A virtualised list of a file's rows. */
export function RowList({ format, header, rows }: RowListProps): ReactNode {
  return (
    <View style={styles.frame}>
      <FlashList
        data={rows}
        keyExtractor={(row) => String(row.line)}
        getItemType={(row) => ('problems' in row ? 'invalid' : 'planned')}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {'problems' in item ? (
              <InvalidRowCard row={item} />
            ) : (
              <PlannedRowCard format={format} row={item} />
            )}
          </View>
        )}
        ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
