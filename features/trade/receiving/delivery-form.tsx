import { type ReactNode, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '@/components/checkbox-row';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { Column } from '@/components/layout';
import { ListGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { SelectField } from '@/components/select-field';
import { Text } from '@/components/text';
import { StorePicker, useQuantityFormat } from '@/features/inventory';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useRecord } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';
import { formatNumberForInput } from '@/lib/numbers';

import { type Delivery, receiveOrder } from './mutations';
import { buildDeliverySchema, type DeliveryInput } from './schema';
import type { DetailedLine, TradeDetails } from '../queries';
import { getOutstandingQty } from '../rules';

interface StoreFieldProps {
  value: string | null;
  error: string | undefined;
  onChange: (storeId: string) => void;
}

function DeliveryStoreField({ value, error, onChange }: StoreFieldProps): ReactNode {
  const { t } = useTranslation();
  const { data: store } = useRecord('stores', value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('trade.receipt.store')}
        icon="warehouse"
        text={store?.name}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StorePicker selectedId={value} onPick={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface LineFieldProps {
  control: Control<DeliveryInput, unknown, Delivery>;
  line: DetailedLine;
}

function LineField({ control, line }: LineFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatQuantity } = useQuantityFormat();
  const name = `quantities.${line.id}` as const;
  const outstandingQty = getOutstandingQty(line);
  const hint = t('trade.receipt.expected', {
    qty: formatQuantity(outstandingQty, line.item?.unit),
  });

  if (line.item) {
    return (
      <Column gap="sm" padding="md">
        <Text variant="strong">{line.description}</Text>
        <FormTextField
          control={control}
          name={name}
          variant="number"
          label={line.description}
          isLabelHidden
          hint={joinParts(line.item.code, hint)}
        />
      </Column>
    );
  }
  const wholeQtyText = formatNumberForInput(outstandingQty, i18n.language);
  return (
    <FormField
      control={control}
      name={name}
      render={({ value, onChange, error }) => (
        <CheckboxRow
          title={line.description}
          subtitle={error ?? hint}
          isChecked={!!value}
          onChange={(isChecked) => onChange(isChecked ? wholeQtyText : '')}
        />
      )}
    />
  );
}

interface DeliveryFormProps {
  order: TradeDetails;
  defaultStoreId: string | null;
  onReceived: (delivery: Delivery) => void;
}

/** Starts with everything that the order still expects, so a whole delivery takes one tap. */
export function DeliveryForm({ order, defaultStoreId, onReceived }: DeliveryFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const openLines = order.lines.filter((line) => getOutstandingQty(line) > 0);
  const quantities = Object.fromEntries(
    openLines.map((line) => [
      line.id,
      formatNumberForInput(getOutstandingQty(line), i18n.language),
    ]),
  );
  const schema = buildDeliverySchema(openLines, i18n.language);
  const draft = useDraftForm({
    draftKey: `deliveries/${order.id}`,
    schema,
    base: null,
    defaultValues: { storeId: defaultStoreId, quantities },
    async save(workspace, delivery) {
      await receiveOrder(workspace, order.id, delivery);
      onReceived(delivery);
      return order.id;
    },
    onSaved: () => undefined,
  });
  const { control } = draft.form;

  return (
    <FormScreen
      title={t('trade.actions.receive')}
      submitLabel={t('trade.receipt.confirm')}
      draft={draft}
    >
      <Column gap="xs">
        <Text variant="heading">{order.partyName}</Text>
        <Text variant="secondary">{joinParts(order.number, order.title)}</Text>
      </Column>
      {openLines.some(({ item }) => item) && (
        <FormField
          control={control}
          name="storeId"
          render={(field) => <DeliveryStoreField {...field} />}
        />
      )}
      <Section title={t('trade.receipt.arrived')}>
        <Text variant="secondary">{t('trade.receipt.partialHint')}</Text>
        <ListGroup>
          {openLines.map((line) => (
            <LineField key={line.id} control={control} line={line} />
          ))}
        </ListGroup>
      </Section>
    </FormScreen>
  );
}
