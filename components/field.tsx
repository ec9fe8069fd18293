import type { ReactNode } from 'react';

import { Column } from './layout';
import { ErrorText } from './notice';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label, hint and error around an input. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {!!hint && !error && <Text variant="secondary">{hint}</Text>}
      <ErrorText message={error} />
    </Column>
  );
}
