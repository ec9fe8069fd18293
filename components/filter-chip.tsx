import { type ReactNode, useState } from 'react';

import { Chip, type Option } from './choice-group';
import { ChoiceSheet } from './choice-sheet';

interface FilterChipProps<Value> {
  label: string;
  /** The first option is the one that filters nothing. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that shows a list's filter, and opens a sheet of its options. */
export function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  const activeOption = options.slice(1).find((option) => option.value === value);
  return (
    <>
      <Chip
        label={activeOption?.label ?? label}
        isActive={activeOption !== undefined}
        trailingIcon="expand-more"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
