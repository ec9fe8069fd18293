import type { ReactNode } from 'react';

import type { LocalQuery } from '@/hooks/use-local-query';

import { CloseScreenButton } from './close-screen-button';
import { Screen } from './screen';
import { QueryView, RecordGoneState } from './states';

interface RecordScreenProps<Data> {
  query: LocalQuery<Data>;
  /** Renders its own `Screen`. */
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Shows the loading, error and record-gone states in a screen of their own. */
export function RecordScreen<Data>({ query, children }: RecordScreenProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <Screen>
      {query.data === null ? (
        <RecordGoneState>
          <CloseScreenButton />
        </RecordGoneState>
      ) : (
        <QueryView query={query}>{children}</QueryView>
      )}
    </Screen>
  );
}
