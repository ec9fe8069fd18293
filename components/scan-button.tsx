import type { ReactNode } from 'react';

export function ScanButton(props: {
  collection: 'equipment' | 'items';
  onPick: (id: string) => void;
}): ReactNode {
  return null;
}
