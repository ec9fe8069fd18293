import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import type { AutosavedText } from '@/hooks/use-autosaved-text';
import { useFormatter } from '@/hooks/use-formatter';
import { describeError } from '@/lib/describe-error';
import { shareAsPdf } from '@/lib/print/document';
import { hideToast, showToast } from '@/stores/toast';

import { buildReportDocument } from './build-document';
import { type ListParts, loadReportContent } from './load-content';

/** Returns a function that offers the PDF report to the share sheet. Null `listParts` omits parts. */
export function useReportSharing(
  id: string,
  reportEditor: AutosavedText,
  listParts: ListParts | null,
): () => void {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const workspace = useWorkspace();
  const { organisation } = useViewer();
  const formatter = useFormatter();

  async function shareReport(): Promise<void> {
    showToast(t('interventions.pdf.preparing'));
    await reportEditor.flush();
    const document = buildReportDocument(await loadReportContent(workspace, id, listParts), {
      t,
      formatter,
      language: i18n.language,
      organisationName: organisation.name,
      now: services.clock.now(),
    });
    await shareAsPdf(services, document);
  }

  // A header button has no room for an inline error.
  const share = useAction(() =>
    shareReport().then(hideToast, (error: unknown) => showToast(describeError(error, t))),
  );
  return () => void share.run();
}
