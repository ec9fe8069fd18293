import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useFormatter } from '@/hooks/use-formatter';
import { usePdfSharing } from '@/hooks/use-pdf-sharing';

import { buildReportDocument } from './build-document';
import { type ListParts, loadReportContent } from './load-content';

/** Returns a function that offers the PDF report to the share sheet. Null `listParts` omits parts. */
export function useReportSharing(
  id: string,
  flushReport: () => Promise<void>,
  listParts: ListParts | null,
): () => void {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const workspace = useWorkspace();
  const { organisation } = useViewer();
  const formatter = useFormatter();

  return usePdfSharing(t('interventions.pdf.preparing'), async () => {
    await flushReport();
    return buildReportDocument(await loadReportContent(workspace, id, listParts), {
      t,
      formatter,
      language: i18n.language,
      organisationName: organisation.name,
      now: services.clock.now(),
    });
  });
}
