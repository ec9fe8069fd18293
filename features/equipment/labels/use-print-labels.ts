import type { SQL } from 'drizzle-orm';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { useWorkspace } from '@/contexts/workspace';
import { RuleError } from '@/lib/errors';
import { shareAsPdf } from '@/lib/print/document';

import { buildLabelDocument, MAX_LABEL_COUNT } from './label-document';
import { listEquipment } from '../queries';

/** Returns a function that offers the labels of the matching equipment to the share sheet. */
export function usePrintLabels(): (condition: SQL | undefined) => Promise<void> {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { database } = useWorkspace();

  return async (condition) => {
    const page = { limit: MAX_LABEL_COUNT + 1, offset: 0 };
    const summaries = await database.read((orm) => listEquipment(orm, condition, page));
    if (summaries.length > MAX_LABEL_COUNT) {
      throw new RuleError('labels.tooMany', { limit: MAX_LABEL_COUNT });
    }
    await shareAsPdf(services, await buildLabelDocument(summaries, t, i18n.language));
  };
}
