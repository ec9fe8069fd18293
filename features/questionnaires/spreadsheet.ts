import { loadEquipmentCells } from '@/features/equipment';
import type { Column, ExportTable, FormatContext } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { ALL_ROWS, isAnyOf } from '@/lib/database/queries';
import { interventions } from '@/lib/database/tables/interventions';
import type { Question } from '@/lib/database/tables/questionnaires';
import { i18n } from '@/lib/i18n';
import {
  defineExportChoiceColumn,
  defineExportColumn,
  EQUIPMENT_COLUMNS,
} from '@/lib/import/columns';
import { loadPeopleDirectory } from '@/lib/import/people';

import { describeOption } from './describe';
import { loadQuestionnaireResponses, searchQuestionnaires } from './queries';

const STATUSES = ['draft', 'published', 'submitted', 'validated', 'rejected'];

function defineStatusColumn(): Column {
  const keyPrefix = 'questionnaires.statuses';
  return defineExportChoiceColumn('status', 'questionnaires.status', keyPrefix, STATUSES);
}

export async function exportQuestionnaires(orm: Orm, searchText: string): Promise<ExportTable> {
  const questionnaires = await searchQuestionnaires(orm, searchText, ALL_ROWS);
  return {
    columns: [
      defineExportColumn('title', 'text', 'questionnaires.title'),
      defineStatusColumn(),
      defineExportColumn('labels', 'paragraph', 'questionnaires.questions'),
    ],
    rows: questionnaires.map(({ title, status, questions }) => ({
      values: { title, status, labels: questions.map(({ label }) => label).join('\n') },
    })),
  };
}

/** A question that was reworded, or given another type or unit, gets a column of its own. */
function defineAnswerColumn({ id, type, label, unit }: Question): Column {
  const header = unit ? `${label} (${unit})` : label;
  return {
    key: [id, type, header].join('/'),
    kind: type === 'number' ? 'number' : 'paragraph',
    headers: { en: [header], fr: [header] },
  };
}

/** One row for each response, and one column for each question. */
export async function exportResponses(
  orm: Orm,
  { language }: FormatContext,
  questionnaireId: string,
): Promise<ExportTable> {
  const t = i18n.getFixedT(language);
  const getEquipmentCells = await loadEquipmentCells(orm);
  const people = await loadPeopleDirectory(orm);
  const { summaries } = await loadQuestionnaireResponses(orm, questionnaireId, ALL_ROWS.limit);
  const workIds = summaries.map(({ response }) => response.interventionId);
  const workRows = await orm.select().from(interventions).where(isAnyOf(interventions.id, workIds));
  const workById = new Map(workRows.map((work) => [work.id, work]));
  const answerColumns = new Map<string, Column>();

  const rows = summaries.map(({ response, workTitle }) => {
    const answers = response.questions.map((question) => {
      const column = defineAnswerColumn(question);
      answerColumns.set(column.key, column);
      const value = response.answers.find(({ questionId }) => questionId === question.id)?.value;
      if (!value) return [column.key, null] as const;
      const isPhoto = question.type === 'photo';
      return [column.key, isPhoto ? t('collections.photos') : describeOption(question, value, t)];
    });
    const { submittedAt, status, reviewerNote } = response;
    const work = workById.get(response.interventionId);
    return {
      values: {
        ...Object.fromEntries(answers),
        ...getEquipmentCells(work?.equipmentId),
        ...{ submittedAt, status, reviewerNote, workTitle },
        workNumber: work?.number,
        author: people.formatNames([response.userId]),
      },
    };
  });
  const columns = [
    defineExportColumn('submittedAt', 'dateTime', 'formats.columns.submittedAt'),
    defineExportColumn('author', 'text', 'collections.users'),
    defineExportColumn('workNumber', 'code', 'formats.columns.workNumber'),
    defineExportColumn('workTitle', 'text', 'collections.interventions'),
    ...EQUIPMENT_COLUMNS,
    defineStatusColumn(),
    defineExportColumn('reviewerNote', 'paragraph', 'questionnaires.note'),
    ...answerColumns.values(),
  ];
  return { columns, rows };
}
