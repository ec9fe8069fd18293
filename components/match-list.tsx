import type { ReactNode } from 'react';

import { MODULE_ICONS } from '@/data/modules';
import { type CodeMatch, SCANNABLE_MODULES } from '@/lib/database/code-matches';

import { ListGroup, ListRow } from './list-row';

interface MatchListProps {
  matches: CodeMatch[];
  onPick: (match: CodeMatch) => void;
}

/** The equipment and items that scans found. */
export function MatchList({ matches, onPick }: MatchListProps): ReactNode {
  return (
    <ListGroup>
      {matches.map((match) => (
        <ListRow
          key={match.id}
          icon={MODULE_ICONS[SCANNABLE_MODULES[match.collection]]}
          title={match.name}
          subtitle={match.locationName ?? undefined}
          code={match.code}
          onPress={() => onPick(match)}
        />
      ))}
    </ListGroup>
  );
}
