import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListGroup, ValueRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { QueryView } from '@/components/states';
import { useWorkspace } from '@/contexts/workspace';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';

import { deleteDownloads } from './mutations';
import { measureStorage, type StorageUsage } from './queries';

const USAGE_KINDS = ['records', 'unsentFiles', 'sentFiles', 'downloads'] as const;

function StorageDetails({ usage }: { usage: StorageUsage }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const workspace = useWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);

  function formatSize(byteCount: number): string {
    return byteCount < 1e6
      ? t('settings.storage.kilobytes', { size: formatNumber(Math.ceil(byteCount / 1e3)) })
      : t('settings.storage.megabytes', { size: formatNumber(byteCount / 1e6, 1) });
  }

  const totalSize = USAGE_KINDS.reduce((total, kind) => total + usage[kind], 0);
  return (
    <Section title={t('settings.storage.title')} note={formatSize(totalSize)}>
      <ListGroup>
        {USAGE_KINDS.map((kind) => (
          <ValueRow
            key={kind}
            label={t(`settings.storage.${kind}`)}
            value={formatSize(usage[kind])}
            isCode
          />
        ))}
      </ListGroup>
      {usage.downloads > 0 && (
        <Button
          icon="cleaning-services"
          label={t('settings.storage.free')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          variant="primary"
          title={t('settings.storage.freeTitle', { size: formatSize(usage.downloads) })}
          message={t('settings.storage.freeMessage')}
          confirmLabel={t('settings.storage.free')}
          onConfirm={() => deleteDownloads(workspace)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}

export function StorageSection(): ReactNode {
  const query = useLocalQuery(['storageUsage'], measureStorage);
  return <QueryView query={query}>{(usage) => <StorageDetails usage={usage} />}</QueryView>;
}
