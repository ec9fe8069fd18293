import type { ParseKeys, TFunction } from 'i18next';

import type { CollectionName, Schemas } from '@/lib/api/types';
import { getCollectionOptions } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import type { FieldDescriptor } from '@/lib/database/options';
import { findRow, getRecordLabel } from '@/lib/database/queries';
import type { FieldValues } from '@/lib/database/tables/device';
import type { TradeLine } from '@/lib/database/tables/trade';
import type { Formatter } from '@/lib/format';

interface DescriptionContext {
  orm: Orm;
  t: TFunction;
  formatter: Formatter;
  collection: CollectionName;
  docId: string;
}

export interface DescribedField {
  name: string;
  label: string;
  text: string;
}

async function describeValue(
  context: DescriptionContext,
  descriptor: FieldDescriptor,
  value: unknown,
  row: FieldValues,
): Promise<string> {
  const { orm, t, formatter } = context;
  if (value === null || value === undefined || value === '') return '';
  switch (descriptor.kind) {
    case 'line':
    case 'paragraph':
      return String(value);
    case 'number':
      return formatter.formatNumber(Number(value));
    case 'boolean':
      return t(value ? 'common.yes' : 'common.no');
    case 'date':
      return formatter.formatDate(String(value));
    case 'instant':
      return formatter.formatDayAndTime(String(value));
    case 'choice':
      return t(`${descriptor.keyPrefix}.${String(value)}` as ParseKeys);
    case 'reference': {
      const target = await findRow(orm, descriptor.collection, String(value));
      return target ? getRecordLabel(descriptor.collection, target) : t('sync.unavailableRecord');
    }
    case 'itemQuantity': {
      const { itemId, qty } = value as Schemas['EquipmentPart'];
      const item = await findRow(orm, 'items', itemId);
      return `${item?.name ?? t('sync.unavailableRecord')} × ${formatter.formatNumber(qty)}`;
    }
    case 'tradeLine': {
      const { description, qty, unitPrice } = value as TradeLine;
      return `${description} · ${formatter.formatNumber(qty)} × ${formatter.formatNumber(unitPrice)}`;
    }
    case 'party': {
      const id = String(value);
      const party = (await findRow(orm, 'customers', id)) ?? (await findRow(orm, 'suppliers', id));
      return party?.name ?? t('sync.unavailableRecord');
    }
    case 'custom':
      return descriptor.describe(value as never, row, t);
  }
}

/** A list shows one member per line. Fields that mean nothing to a user are left out. */
export async function describeFields(
  context: DescriptionContext,
  values: FieldValues,
): Promise<DescribedField[]> {
  const row = (await findRow(context.orm, context.collection, context.docId)) ?? values;
  const describedFields: DescribedField[] = [];
  for (const [name, descriptor] of Object.entries(
    getCollectionOptions(context.collection).fields,
  )) {
    if (!descriptor || !(name in values)) continue;
    const lines: string[] = [];
    for (const member of [values[name]].flat()) {
      lines.push(await describeValue(context, descriptor, member, row));
    }
    describedFields.push({ name, label: context.t(descriptor.labelKey), text: lines.join('\n') });
  }
  return describedFields;
}
