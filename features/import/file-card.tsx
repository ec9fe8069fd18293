import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/choice-sheet';
import { ListGroup, ListRow } from '@/components/list-row';
import { type Encoding, ENCODING_NAMES, ENCODINGS } from '@/lib/csv/encoding';
import type { CsvSheet } from '@/lib/csv/sheet';
import { joinParts } from '@/lib/format';

const ENCODING_OPTIONS = ENCODINGS.map((value) => ({ value, label: ENCODING_NAMES[value] }));

interface FileCardProps {
  fileName: string;
  sheet: CsvSheet;
  onChangeEncoding: (encoding: Encoding) => void;
}

export function FileCard({ fileName, sheet, onChangeEncoding }: FileCardProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  const { records, headerLine, encoding } = sheet;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="description"
          title={fileName}
          subtitle={joinParts(
            t('importExport.preview.rowCount', { count: records.length }),
            headerLine > 1 && t('importExport.preview.headerLine', { line: headerLine }),
          )}
        />
        <ListRow
          icon="translate"
          title={t('importExport.preview.encoding')}
          code={ENCODING_NAMES[encoding]}
          onPress={() => setIsChoosing(true)}
        />
      </ListGroup>
      {isChoosing && (
        <ChoiceSheet
          title={t('importExport.preview.encoding')}
          hint={t('importExport.preview.encodingHint')}
          options={ENCODING_OPTIONS}
          value={encoding}
          onChange={onChangeEncoding}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
