import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout';
import { HintRow, ListGroup } from '@/components/list-row';
import { ErrorText, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { QueryView } from '@/components/states';
import { TabStrip } from '@/components/tab-strip';
import type { Action } from '@/hooks/use-action';
import { useCsvLanguage } from '@/hooks/use-format-context';
import type { Encoding } from '@/lib/csv/encoding';
import { listMissingColumns } from '@/lib/csv/mapping';
import {
  describeIgnoredColumns,
  describeMissingColumns,
  type ImportRequest,
} from '@/lib/csv/preview';

import { FileCard } from './file-card';
import { MappingList } from './mapping-list';
import { findFirstOutcome, type Outcome, OutcomeTiles } from './outcome-tiles';
import type { PickFileProps } from './pick-file-button';
import { PreviewFooter } from './preview-footer';
import { QuestionCard } from './question-card';
import { RowList } from './row-list';
import { usePreview } from './use-preview';

interface PreviewScreenProps extends PickFileProps {
  fileName: string;
  request: ImportRequest;
  confirm: Action<[]>;
  onChange: (request: ImportRequest) => void;
  onChangeEncoding: (encoding: Encoding) => void;
}

export function PreviewScreen({
  fileName,
  request,
  confirm,
  onChange,
  onChangeEncoding,
  onPickFile,
}: PreviewScreenProps): ReactNode {
  const { t } = useTranslation();
  const language = useCsvLanguage();
  const query = usePreview(request);
  const { format, sheet, mapping, answers } = request;
  const missingColumns = listMissingColumns(format.columns, mapping);
  const [tab, setTab] = useState(missingColumns.length > 0 ? 'columns' : 'rows');
  const [chosenOutcome, setChosenOutcome] = useState<Outcome>();

  const preview = query.data;
  const outcome = chosenOutcome ?? findFirstOutcome(preview);
  const ignoredColumnsNote = describeIgnoredColumns(request, t);
  const usedCount = mapping.filter((target) => target !== 'ignored').length;
  const tabs = [
    { value: 'rows', label: t('importExport.preview.rowsTab') },
    {
      value: 'columns',
      label: t('importExport.preview.columnsTab', { used: usedCount, total: mapping.length }),
    },
  ];

  const rowsTab = (
    <QueryView query={query}>
      {(summary) => (
        <Column>
          <OutcomeTiles summary={summary} value={outcome} onChange={setChosenOutcome} />
          {!!ignoredColumnsNote && <Notice message={ignoredColumnsNote} />}
          {summary.notes.map(({ messageKey, values }, index) => (
            <Notice key={index} message={t(messageKey, values ?? {})} />
          ))}
          {summary[outcome].length === 0 && missingColumns.length === 0 && (
            <ListGroup>
              <HintRow text={t(`importExport.emptyOutcomes.${outcome}`)} />
            </ListGroup>
          )}
        </Column>
      )}
    </QueryView>
  );
  const header = (
    <>
      <FileCard fileName={fileName} sheet={sheet} onChangeEncoding={onChangeEncoding} />
      {preview?.questions.map((question) => (
        <QuestionCard
          key={question.topic}
          question={question}
          answer={answers[question.topic]}
          onAnswer={(answer) =>
            onChange({ ...request, answers: { ...answers, [question.topic]: answer } })
          }
        />
      ))}
      {missingColumns.length > 0 && (
        <ErrorText
          message={`${describeMissingColumns(missingColumns, language, t)} ${t('importExport.preview.mapFirst')}`}
        />
      )}
      <TabStrip options={tabs} value={tab} onChange={setTab} />
      {tab === 'rows' ? (
        rowsTab
      ) : (
        <MappingList
          request={request}
          onChange={(newMapping) => onChange({ ...request, mapping: newMapping })}
        />
      )}
    </>
  );
  return (
    <Screen
      overline={t('importExport.preview.title')}
      title={t(format.labelKey)}
      body="fill"
      footer={
        preview && (
          <PreviewFooter
            preview={preview}
            answers={answers}
            isStale={query.isPlaceholderData}
            confirm={confirm}
            onPickFile={onPickFile}
          />
        )
      }
    >
      <RowList
        format={format}
        header={header}
        rows={tab === 'rows' && preview ? preview[outcome] : []}
      />
    </Screen>
  );
}
