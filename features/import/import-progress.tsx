import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardBand } from '@/components/card';
import { Column } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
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
      <Card tone="blue">
        <CardBand tone="blue" icon="upload-file" label={title} code={percent} />
        <Column padding="md">
          <Text variant="heading">{fileName}</Text>
          <ProgressBar fraction={fraction} label={title} />
          <Text variant="secondary">{t('importExport.progress.hint')}</Text>
        </Column>
      </Card>
    </Screen>
  );
}
