import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { describeError } from '@/lib/describe-error';
import { type PrintDocument, shareAsPdf } from '@/lib/print/document';
import { hideToast, showToast } from '@/stores/toast';

import { useAction } from './use-action';

/** Returns a function that offers a PDF to the share sheet. */
export function usePdfSharing(
  progressMessage: string,
  buildDocument: () => PrintDocument | Promise<PrintDocument>,
): () => void {
  const { t } = useTranslation();
  const services = useServices();

  async function shareDocument(): Promise<void> {
    showToast(progressMessage);
    await shareAsPdf(services, await buildDocument());
  }

  // A header button has no room for an inline error.
  const share = useAction(() =>
    shareDocument().then(hideToast, (error: unknown) => showToast(describeError(error, t))),
  );
  return () => void share.run();
}
