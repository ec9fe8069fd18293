import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from '@/components/choice-group';
import { Field, type FieldProps } from '@/components/field';
import { ListGroup, ListRow } from '@/components/list-row';

interface OptionListProps extends FieldProps {
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
}

/** Radio rows, for options that a user wrote: they can be long, and they keep their case. */
export function OptionList({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionListProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        <ListGroup>
          {options.map((option) => {
            const isChecked = option.value === value;
            return (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={isChecked}
                icon={isChecked ? 'radio-button-checked' : 'radio-button-unchecked'}
                title={option.label}
                titleVariant={isChecked ? 'strong' : 'body'}
                trailing={null}
                onPress={() => onChange(option.value)}
              />
            );
          })}
        </ListGroup>
      </View>
    </Field>
  );
}
