import type { ReactNode } from 'react';

export function ManagerWork(): ReactNode {
  return null;
}
