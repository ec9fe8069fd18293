import type { ParseKeys } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/text';
import { FieldButton, TextField, type TextFieldProps } from '@/components/text-field';
import { formatNumberForInput, parseNumber } from '@/lib/numbers';
import { buildNumberSchema, withMessage } from '@/lib/validation';

import { sumQuantities } from './rules';

interface QuantityInput {
  text: string;
  error: string | undefined;
  setText: (text: string) => void;
  /** Returns the typed quantity, or shows why it is not one and returns null. */
  validate: () => number | null;
}

export function useQuantityInput(
  initialQty: number | null,
  { allowsZero = false }: { allowsZero?: boolean } = {},
): QuantityInput {
  const { t, i18n } = useTranslation();
  const [text, setText] = useState(
    initialQty === null ? '' : formatNumberForInput(initialQty, i18n.language),
  );
  const [errorKey, setErrorKey] = useState<ParseKeys>();

  const schema = buildNumberSchema(i18n.language).refine(
    (qty) => (allowsZero ? qty >= 0 : qty > 0),
    withMessage(allowsZero ? 'inventory.notNegative' : 'inventory.aboveZero'),
  );
  return {
    text,
    error: errorKey && t(errorKey),
    setText(newText) {
      setText(newText);
      setErrorKey(undefined);
    },
    validate() {
      const result = schema.safeParse(text);
      setErrorKey(result.error?.issues[0]?.message as ParseKeys | undefined);
      return result.data ?? null;
    },
  };
}

interface QuantityFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'autoFocus'> {
  unit: string;
  input: QuantityInput;
}

/** A number field with buttons that step by 1, for hands in gloves. */
export function QuantityField({ unit, input, ...props }: QuantityFieldProps): ReactNode {
  const { t, i18n } = useTranslation();

  function addStep(step: number): void {
    const parsed = parseNumber(input.text, i18n.language);
    const qty = sumQuantities(['value' in parsed ? parsed.value : 0, step]);
    input.setText(formatNumberForInput(Math.max(0, qty), i18n.language));
  }

  const trailing = (
    <>
      <Text variant="secondary" numberOfLines={1}>
        {unit}
      </Text>
      <FieldButton icon="remove" label={t('inventory.decrease')} onPress={() => addStep(-1)} />
      <FieldButton icon="add" label={t('inventory.increase')} onPress={() => addStep(1)} />
    </>
  );
  return (
    <TextField
      variant="number"
      value={input.text}
      onChangeText={input.setText}
      error={input.error}
      trailing={trailing}
      {...props}
    />
  );
}
