import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { CollectionName } from '@/lib/api/types';
import type { FieldValues } from '@/lib/database/tables/device';

import { type DescribedField, describeFields } from './describe-fields';

export interface FieldValuesProps {
  collection: CollectionName;
  docId: string;
  values: FieldValues;
}

export function useDescribedFields({
  collection,
  docId,
  values,
}: FieldValuesProps): DescribedField[] {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const query = useLocalQuery(
    ['describedFields', collection, docId, values, i18n.language],
    (orm) => describeFields({ orm, t, formatter, collection, docId }, values),
  );
  return query.data ?? [];
}

/** Shows field values in the user's words, whatever collection they belong to. */
export function FieldValueList({
  showsLabels = true,
  ...props
}: FieldValuesProps & { showsLabels?: boolean }): ReactNode {
  const { t } = useTranslation();
  const fields = useDescribedFields(props);
  return (
    <Column gap="sm">
      {fields.map(({ name, label, text }) => (
        <Column key={name} gap="none">
          {(showsLabels || fields.length > 1) && <Text variant="secondary">{label}</Text>}
          <Text color={text ? 'text' : 'secondaryText'} selectable>
            {text || t('sync.emptyValue')}
          </Text>
        </Column>
      ))}
    </Column>
  );
}
