import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { PressableSurface } from '@/components/pressable-surface';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/tokens';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { usePalette } from '@/hooks/use-palette';
import { useSyncStatus } from '@/stores/sync-status';

import { useSyncSummary } from './use-sync-summary';

export function SyncBadge(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const progress = useSyncStatus((status) => status.progress);
  const { icon, headline, lastSync, attentionCount } = useSyncSummary();
  // Otherwise only some headlines would wrap, and each sync would move the screen's content.
  const isStacked = useHasLargeText();

  return (
    <PressableSurface
      testID="sync-badge"
      fill={palette.tint}
      radius={RADIUS.card}
      onPress={() => navigation.navigate('Sync')}
    >
      <Column gap="sm" padding="md">
        <Row justify="space-between" wraps>
          <Row style={isStacked ? { width: '100%' } : { flexShrink: 1 }}>
            <Icon name={icon} size={20} />
            <Text variant="caption">{headline}</Text>
          </Row>
          <Text variant="secondary">{lastSync}</Text>
        </Row>
        {progress !== null && <ProgressBar fraction={progress} label={headline} />}
        {attentionCount > 0 && (
          <Row>
            <Badge
              tone="purple"
              icon="flag"
              label={t('sync.attentionCount', { count: attentionCount })}
            />
          </Row>
        )}
      </Column>
    </PressableSurface>
  );
}
