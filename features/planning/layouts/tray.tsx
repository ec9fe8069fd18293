import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/states';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useViewer } from '@/contexts/workspace';
import { loadNextPage, usePagedQuery } from '@/hooks/use-local-query';

import { DragViewport, DropZone } from '../drag/zones';
import { DraggableJobTile } from '../job-tile';
import { listTrayJobs } from '../queries';

const TRAY_WIDTH = 164;

/** The work that waits for a person or a day. Dropping a card here unassigns it. */
export function Tray({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const query = usePagedQuery(['trayJobs', viewer], (orm, page) =>
    listTrayJobs(orm, viewer, '', page),
  );

  return (
    <DropZone testID="planning-tray" target={{ kind: 'tray' }} style={styles.tray}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      <QueryView query={query}>
        {(jobs) => (
          <DragViewport>
            <FlashList
              data={jobs}
              keyExtractor={(job) => job.id}
              renderItem={({ item: job }) => (
                <View style={styles.item}>
                  <DraggableJobTile card={{ job, cell: null }} />
                </View>
              )}
              ListEmptyComponent={<Text variant="secondary">{t('planning.trayEmpty')}</Text>}
              onEndReached={() => loadNextPage(query)}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          </DragViewport>
        )}
      </QueryView>
    </DropZone>
  );
}

const styles = StyleSheet.create({
  tray: { width: TRAY_WIDTH, gap: SPACING.md, padding: SPACING.xs },
  title: { flexShrink: 0 },
  item: { paddingBottom: SPACING.sm },
});
