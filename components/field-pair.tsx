import { Children, type ReactNode } from 'react';

import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';

import { Column, Row } from './layout';

/** Two short fields that share a line, unless the layout is compact. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const isCompact = useIsCompactLayout();

  if (isCompact) return children;
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <Column isFlexible>{child}</Column>
      ))}
    </Row>
  );
}
