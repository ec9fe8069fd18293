import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import type { ImportFormat } from '@/lib/csv/types';

interface ImportProgressProps {
  format: ImportFormat;
  fileName: string;
  fraction: number;
}

export function ImportProgress({ format, fileName, fraction }: ImportProgressProps): ReactNode {
  const { t } = useTranslation();

  const title = t('importExport.progress.title');
  const percent = t('importExport.progress.percent', { percent: Math.round(fraction * 100) });
  return (
    <Screen overline={t('importExport.preview.title')} title={t(format.labelKey)}>
      <EmptyState icon="upload-file" title={fileName} hint={t('importExport.progress.hint')}>
        <Row justify="space-between">
          <Text variant="label">{title}</Text>
          <Text variant="code">{percent}</Text>
        </Row>
        <ProgressBar fraction={fraction} label={title} />
      </EmptyState>
    </Screen>
  );
}
