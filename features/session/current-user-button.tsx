import type { ReactNode } from 'react';

export function CurrentUserButton(): ReactNode {
  return null;
}
