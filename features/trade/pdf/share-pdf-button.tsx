import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { useViewer } from '@/contexts/workspace';
import { useMoneyFormat } from '@/features/commercial';
import { useFormatter } from '@/hooks/use-formatter';
import { usePdfSharing } from '@/hooks/use-pdf-sharing';

import { buildTradePdf } from './build-document';
import type { TradeDetails } from '../queries';

export function SharePdfButton({ details }: { details: TradeDetails }): ReactNode {
  const { t, i18n } = useTranslation();
  const { organisation } = useViewer();
  const formatter = useFormatter();
  const formatMoney = useMoneyFormat();
  const sharePdf = usePdfSharing(t('trade.pdf.preparing'), () =>
    buildTradePdf(details, {
      t,
      formatter,
      formatMoney,
      language: i18n.language,
      organisationName: organisation.name,
    }),
  );

  return <IconButton icon="share" label={t('trade.sharePdf')} onPress={sharePdf} />;
}
