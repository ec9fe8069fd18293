import type { ReactNode } from 'react';

import type { Option } from './choice-group';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { ListGroup, ListRow } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';

interface ChoiceSheetProps<Value> {
  title: string;
  hint?: string;
  options: readonly (Option<Value> & { note?: string })[];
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
            icon={option.tone ? undefined : option.icon}
            leading={
              option.tone && option.icon && <IconTile icon={option.icon} tone={option.tone} />
            }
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
