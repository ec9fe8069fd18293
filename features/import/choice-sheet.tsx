import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { ListGroup, ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';

interface ChoiceSheetProps<Value> {
  title: string;
  hint?: string;
  options: { value: Value; label: string; note?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  title,
  hint,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {!!hint && (
        <Text variant="secondary" numberOfLines={3}>
          {hint}
        </Text>
      )}
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.note}
            trailing={option.value === value ? <Icon name="check" color="link" /> : null}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
