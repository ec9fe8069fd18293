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
  const { formatFileSize } = useFormatter();
  const workspace = useWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);

  const totalSize = USAGE_KINDS.reduce((total, kind) => total + usage[kind], 0);
  return (
    <Section title={t('settings.storage.title')} note={formatFileSize(totalSize)}>
      <ListGroup>
        {USAGE_KINDS.map((kind) => (
          <ValueRow
            key={kind}
            label={t(`settings.storage.${kind}`)}
            value={formatFileSize(usage[kind])}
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
          title={t('settings.storage.freeTitle', { size: formatFileSize(usage.downloads) })}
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
