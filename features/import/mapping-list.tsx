import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/choice-sheet';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useCsvLanguage } from '@/hooks/use-format-context';
import { assignTarget, type ColumnMapping, type ColumnTarget } from '@/lib/csv/mapping';
import type { ImportRequest } from '@/lib/csv/preview';
import { findSampleValue } from '@/lib/csv/sheet';

interface MappingListProps {
  request: ImportRequest;
  onChange: (mapping: ColumnMapping) => void;
}

/** Each column of the file, with what it is read as. */
export function MappingList({ request, onChange }: MappingListProps): ReactNode {
  const { t } = useTranslation();
  const language = useCsvLanguage();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { format, sheet, mapping } = request;
  const samples = useMemo(
    () => sheet.headers.map((_header, index) => findSampleValue(sheet, index)),
    [sheet],
  );

  const getHeader = (index: number): string =>
    sheet.headers[index] || t('importExport.mapping.unnamed', { number: index + 1 });
  const getLabel = (target: ColumnTarget): string =>
    typeof target === 'string' ? t(`importExport.mapping.${target}`) : target.headers[language][0];

  function getNote(target: ColumnTarget): string | undefined {
    if (typeof target === 'string') return undefined;
    const index = mapping.indexOf(target);
    if (index === -1) return target.isRequired ? t('importExport.required') : undefined;
    if (index === openIndex) return undefined;
    return t('importExport.mapping.takenBy', { header: getHeader(index) });
  }

  function renderSheet(index: number): ReactNode {
    const canBeExtra = format.keepsUnknownColumns && sheet.headers[index];
    const targets: ColumnTarget[] = [
      'ignored',
      ...(canBeExtra ? (['extra'] as const) : []),
      ...format.columns,
    ];
    return (
      <ChoiceSheet
        title={getHeader(index)}
        hint={samples[index]}
        options={targets.map((value) => ({ value, label: getLabel(value), note: getNote(value) }))}
        value={mapping[index] ?? 'ignored'}
        onChange={(target) => onChange(assignTarget(mapping, index, target))}
        onClose={() => setOpenIndex(null)}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {mapping.map((target, index) => {
          const color = target === 'ignored' ? 'secondaryText' : 'link';
          return (
            <ListRow
              key={index}
              title={getHeader(index)}
              onPress={() => setOpenIndex(index)}
              aside={
                <Row gap="xs">
                  <Text variant="caption" color={color}>
                    {getLabel(target)}
                  </Text>
                  <Icon name="expand-more" color={color} />
                </Row>
              }
            >
              <Text variant="secondary" numberOfLines={1}>
                {samples[index] ?? t('importExport.mapping.noValues')}
              </Text>
            </ListRow>
          );
        })}
      </ListGroup>
      {openIndex !== null && renderSheet(openIndex)}
    </>
  );
}
