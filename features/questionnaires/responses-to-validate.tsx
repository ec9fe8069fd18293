import type { ReactNode } from 'react';

export function ResponsesToValidate(): ReactNode {
  return null;
}
