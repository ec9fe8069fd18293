import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { useViewer } from '@/contexts/workspace';
import { useMoneyFormat } from '@/features/commercial';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { describeError } from '@/lib/describe-error';
import { shareAsPdf } from '@/lib/print/document';
import { hideToast, showToast } from '@/stores/toast';

import { buildTradePdf } from './build-document';
import type { TradeDetails } from '../queries';

/** Returns a function that offers the record's PDF to the share sheet. */
export function usePdfSharing(details: TradeDetails): () => void {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { organisation } = useViewer();
  const formatter = useFormatter();
  const formatMoney = useMoneyFormat();

  async function sharePdf(): Promise<void> {
    showToast(t('trade.pdf.preparing'));
    const document = buildTradePdf(details, {
      t,
      formatter,
      formatMoney,
      language: i18n.language,
      organisationName: organisation.name,
    });
    await shareAsPdf(services, document);
  }

  // A header button has no room for an inline error.
  const share = useAction(() =>
    sharePdf().then(hideToast, (error: unknown) => showToast(describeError(error, t))),
  );
  return () => void share.run();
}
