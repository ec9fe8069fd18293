import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormTextField } from '@/components/form';
import { IfModuleEnabled } from '@/components/if-module-enabled';
import { Column, Row } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { FieldButton } from '@/components/text-field';
import { SPACING } from '@/constants/tokens';
import { useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useMoneyFormat } from '@/features/commercial';
import { ItemPicker } from '@/features/inventory';
import { useAction } from '@/hooks/use-action';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useRecord } from '@/hooks/use-local-query';
import { requireRow } from '@/lib/database/queries';
import { joinParts } from '@/lib/format';
import { showToast } from '@/stores/toast';

import { buildItemLine } from './initial-values';
import {
  buildBlankLine,
  computeInputTotal,
  convertLineToInput,
  isBlankLine,
  type LineInput,
  type TradeInput,
  type TradeOutput,
} from './schema';
import { TotalRow } from '../detail/line-table';

interface LineEditorProps {
  form: UseFormReturn<TradeInput, unknown, TradeOutput>;
}

interface LineCardProps extends LineEditorProps {
  index: number;
  initialLine: LineInput;
  onRemove: () => void;
}

function LineCard({ form: { control }, index, initialLine, onRemove }: LineCardProps): ReactNode {
  const { t, i18n } = useTranslation();
  const formatMoney = useMoneyFormat();
  const hasLargeText = useHasLargeText();
  const [qty = '', unitPrice = ''] = useWatch({
    control,
    name: [`lines.${index}.qty`, `lines.${index}.unitPrice`],
  });
  const { data: item } = useRecord('items', initialLine.itemId);
  const amount = computeInputTotal([{ ...initialLine, qty, unitPrice }], i18n.language);
  const number = index + 1;
  const NumberFields = hasLargeText ? Column : Row;

  return (
    <Card testID="line-editor">
      <Row style={{ paddingLeft: SPACING.md }}>
        <Text variant="label" isFlexible>
          {t('trade.lines.numbered', { number })}
        </Text>
        <Text variant="code">{formatMoney(amount)}</Text>
        <FieldButton icon="delete" label={t('trade.lines.remove', { number })} onPress={onRemove} />
      </Row>
      <Column padding="md" style={{ paddingTop: 0 }}>
        <FormTextField
          control={control}
          name={`lines.${index}.description`}
          label={t('trade.lines.description')}
          isLabelHidden
          placeholder={t('trade.lines.description')}
          icon={item ? MODULE_ICONS.inventory : undefined}
          hint={item ? joinParts(t('collections.items'), item.code, item.unit) : undefined}
        />
        <NumberFields align="stretch" gap="md">
          {(['qty', 'unitPrice'] as const).map((name) => (
            <Column key={name} isFlexible={!hasLargeText}>
              <FormTextField
                control={control}
                name={`lines.${index}.${name}`}
                variant="number"
                label={t(`trade.lines.${name}`)}
              />
            </Column>
          ))}
        </NumberFields>
      </Column>
    </Card>
  );
}

/** The one editor of the lines of quotes, invoices and orders. */
export function LineEditor({ form }: LineEditorProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { database, services } = useWorkspace();
  const { fields, append, insert, remove, update } = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  const [isPicking, setIsPicking] = useState(false);

  const addItem = useAction(async (itemId: string) => {
    const values = await database.read(async (orm) =>
      buildItemLine(orm, await requireRow(orm, 'items', itemId), form.getValues('partyType'), 1),
    );
    const line = convertLineToInput({ ...values, id: services.crypto.createUuid() }, i18n.language);
    const blankIndex = form.getValues('lines').findIndex(isBlankLine);
    if (blankIndex < 0) return append(line, { shouldFocus: false });
    update(blankIndex, line);
    form.clearErrors(`lines.${blankIndex}`);
  });

  function addBlankLine(): void {
    const focusName = `lines.${fields.length}.description`;
    append(buildBlankLine(services.crypto.createUuid()), { focusName });
  }

  function removeLine(index: number): void {
    const line = form.getValues(`lines.${index}`);
    remove(index);
    if (isBlankLine(line)) return;
    showToast(t('trade.lines.removed'), {
      label: t('common.undo'),
      onPress: () => insert(index, line, { shouldFocus: false }),
    });
  }

  return (
    <Section title={t('commercial.lines')}>
      {fields.map((field, index) => (
        <LineCard
          key={field.id}
          form={form}
          index={index}
          initialLine={field}
          onRemove={() => removeLine(index)}
        />
      ))}
      <ErrorText message={addItem.errorMessage} />
      <Row wraps>
        <Button
          variant="dashed"
          icon="add"
          label={t('trade.lines.add')}
          grow={1}
          onPress={addBlankLine}
        />
        <IfModuleEnabled module="inventory">
          <Button
            variant="dashed"
            icon={MODULE_ICONS.inventory}
            label={t('trade.lines.addItem')}
            grow={1}
            onPress={() => setIsPicking(true)}
          />
        </IfModuleEnabled>
      </Row>
      {isPicking && (
        <ItemPicker
          title={t('trade.lines.addItem')}
          onPick={(itemId) => void addItem.run(itemId)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

export function LiveTotal({ form }: LineEditorProps): ReactNode {
  const { i18n } = useTranslation();
  const lines = useWatch({ control: form.control, name: 'lines' });
  return <TotalRow total={computeInputTotal(lines, i18n.language)} />;
}
