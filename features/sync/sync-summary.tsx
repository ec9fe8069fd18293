import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { Column } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useSyncEngine } from '@/contexts/workspace';
import { describeError } from '@/lib/describe-error';
import { useSyncStatus } from '@/stores/sync-status';

import { useSyncSummary } from './use-sync-summary';

export function SyncSummary(): ReactNode {
  const { t } = useTranslation();
  const { isOnline, progress, error } = useSyncStatus();
  const { icon, headline, lastSync } = useSyncSummary();

  const onlineHint = error ? describeError(error, t) : t('sync.onlineHint');
  return (
    <Card tone="blue">
      <CardBand tone="blue" icon={icon} label={lastSync || t('sync.neverSynced')} />
      <Column gap="sm" padding="md">
        <Text variant="heading">{headline}</Text>
        {progress !== null && <ProgressBar fraction={progress} label={headline} />}
        <Text variant="secondary">{isOnline ? onlineHint : t('sync.offlineHint')}</Text>
      </Column>
    </Card>
  );
}

export function SyncNowButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  return (
    <Button
      variant={variant}
      icon="sync"
      label={t('sync.syncNow')}
      isBusy={isSyncing}
      onPress={engine.syncNow}
    />
  );
}
