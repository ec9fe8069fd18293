import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Badge } from '@/components/badge';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useServices } from '@/contexts/services';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useCsvLanguage, useFormatContext } from '@/hooks/use-format-context';
import { MAX_ROW_COUNT } from '@/lib/csv/refusals';
import { shareCsv } from '@/lib/csv/share';
import type { Column, ImportFormat } from '@/lib/csv/types';
import type { Language } from '@/locales';

import { PickFileButton, type PickFileProps } from './pick-file-button';

function describeValues(column: Column, language: Language, t: TFunction): string | undefined {
  switch (column.kind) {
    case 'choice':
      return column.choices.map(({ names }) => names[language][0]).join(', ');
    case 'text':
    case 'paragraph':
    case 'code':
      return undefined;
    default:
      return t(`importExport.kinds.${column.kind}`);
  }
}

/** What a file of one format holds, with its template and the export of the whole collection. */
export function FormatDetail({
  format,
  onPickFile,
}: PickFileProps & { format: ImportFormat }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { database } = useWorkspace();
  const language = useCsvLanguage();
  const getContext = useFormatContext();

  const name = t(format.labelKey);
  const shareTemplate = useAction(() => {
    const table = { columns: format.columns, rows: [] };
    return shareCsv(sharing, t('importExport.templateName', { name }), table, getContext());
  });
  const exportAll = useAction(async () => {
    const context = getContext();
    const table = await database.read((orm) => format.loadExport(orm, context));
    await shareCsv(sharing, name, table, context);
  });

  return (
    <Screen
      title={name}
      footer={
        <PickFileButton
          variant="primary"
          label={t('importExport.chooseFile')}
          onPickFile={onPickFile}
        />
      }
    >
      <Text color="secondaryText">{t('importExport.fileHint', { max: MAX_ROW_COUNT })}</Text>
      <ListGroup>
        <ListRow
          icon="table-view"
          title={t('importExport.template')}
          subtitle={t('importExport.templateHint')}
          onPress={shareTemplate.run}
        />
        <ListRow
          icon="ios-share"
          title={t('importExport.exportAll')}
          subtitle={t('importExport.exportAllHint')}
          trailing={exportAll.isPending ? <ActivityIndicator size={20} /> : undefined}
          onPress={exportAll.run}
        />
      </ListGroup>
      <ErrorText message={shareTemplate.errorMessage ?? exportAll.errorMessage} />
      <Section title={t('importExport.columns')}>
        <ListGroup>
          {format.columns.map((column) => (
            <ListRow
              key={column.key}
              title={column.headers[language][0]}
              subtitle={describeValues(column, language, t)}
              aside={column.isRequired && <Badge label={t('importExport.required')} />}
            />
          ))}
          {format.keepsUnknownColumns && <HintRow text={t('importExport.extraColumnsHint')} />}
        </ListGroup>
      </Section>
    </Screen>
  );
}
