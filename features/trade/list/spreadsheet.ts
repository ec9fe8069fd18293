import type { SQL } from 'drizzle-orm';

import { PARTY_TYPES } from '@/data/commercial';
import type { ExportTable, FormatContext } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { interventions } from '@/lib/database/tables/interventions';
import { organisations } from '@/lib/database/tables/organisations';
import type { TradeCollection } from '@/lib/database/tables/trade';
import { i18n } from '@/lib/i18n';
import { defineExportChoiceColumn, defineExportColumn } from '@/lib/import/columns';

import { describeStatus } from '../describe-status';
import { listTradeSummaries } from '../queries';

/** One row for each document, with the status that its card shows. */
export async function exportTradeDocuments(
  orm: Orm,
  { language }: FormatContext,
  collection: TradeCollection,
  condition: SQL | undefined,
): Promise<ExportTable> {
  const t = i18n.getFixedT(language);
  const summaries = await listTradeSummaries(orm, collection, condition);
  const organisation = await orm.select().from(organisations).get();
  const workIds = summaries.flatMap(({ interventionId }) => interventionId ?? []);
  const work = await orm.select().from(interventions).where(isAnyOf(interventions.id, workIds));
  const workNumbers = new Map(work.map(({ id, number }) => [id, number]));
  return {
    columns: [
      defineExportColumn('number', 'code', 'formats.columns.number'),
      defineExportColumn('date', 'date', 'commercial.date'),
      defineExportColumn('partyName', 'text', 'commercial.party'),
      defineExportChoiceColumn(
        'partyType',
        'interventions.type',
        'formats.partyTypes',
        PARTY_TYPES,
      ),
      defineExportColumn('title', 'text', 'commercial.subject'),
      defineExportColumn('reference', 'code', 'commercial.reference'),
      defineExportColumn('status', 'text', 'commercial.status'),
      defineExportColumn('dueDate', 'date', 'commercial.dueDate'),
      defineExportColumn('total', 'number', 'formats.columns.total'),
      defineExportColumn('currency', 'text', 'administration.currency'),
      defineExportColumn('workNumber', 'code', 'formats.columns.workNumber'),
      defineExportColumn('notes', 'paragraph', 'commercial.notes'),
    ],
    rows: summaries.map((summary) => {
      const { lines, receivedLineIds, ...values } = summary;
      const status = describeStatus(summary, t).label;
      const workNumber = workNumbers.get(summary.interventionId ?? '');
      return { values: { ...values, status, currency: organisation?.currency, workNumber } };
    }),
  };
}
