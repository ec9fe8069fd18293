import type { ReactNode } from 'react';

export function LiveUpdates(): ReactNode {
  return null;
}
