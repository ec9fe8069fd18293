import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { Column } from '@/components/layout';
import { ValueRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useFormatter } from '@/hooks/use-formatter';
import type { ImportSummary } from '@/lib/csv/preview';
import type { ImportFormat } from '@/lib/csv/types';

import { OUTCOMES } from './outcome-tiles';
import { RowList } from './row-list';

interface ImportReceiptProps {
  format: ImportFormat;
  fileName: string;
  summary: ImportSummary;
}

export function ImportReceipt({ format, fileName, summary }: ImportReceiptProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const closeScreen = useCloseScreen();

  const header = (
    <>
      <Card tone="green">
        <CardBand tone="green" icon="check" label={t('importExport.receipt.title')} />
        <Column gap="xs" padding="md">
          <Text variant="heading">{fileName}</Text>
          <Text variant="secondary">{t('importExport.receipt.syncHint')}</Text>
        </Column>
        <Divider bold />
        {OUTCOMES.map((outcome) => (
          <ValueRow
            key={outcome}
            label={t(`importExport.outcomes.${outcome}`)}
            value={formatNumber(summary[outcome].length)}
            isCode
          />
        ))}
      </Card>
      {summary.invalidRows.length > 0 && (
        <Section title={t('importExport.receipt.leftOut')}>
          <Text variant="secondary">{t('importExport.receipt.leftOutHint')}</Text>
        </Section>
      )}
    </>
  );
  return (
    <Screen
      overline={t('importExport.preview.title')}
      title={t(format.labelKey)}
      body="fill"
      footer={
        <Button variant="primary" icon="check" label={t('common.done')} onPress={closeScreen} />
      }
    >
      <RowList format={format} header={header} rows={summary.invalidRows} />
    </Screen>
  );
}
