import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ValueRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useWorkspace } from '@/contexts/workspace';
import { useFormatter } from '@/hooks/use-formatter';

import { describeFailure } from './describe-failure';
import { FailureSheet } from './failure-sheet';
import type { InterventionDetails } from '../queries';
import { correctFailure } from '../work-mutations';

export function FailureSection({ details }: { details: InterventionDetails }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);

  const rows = describeFailure(details.intervention, t, formatter);
  if (rows.length === 0) return null;
  const action = { label: t('interventions.correct'), onPress: () => setIsEditing(true) };
  return (
    <Section
      title={t('interventions.failure')}
      action={details.rights.canRecord ? action : undefined}
    >
      <ListGroup>
        {rows.map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </ListGroup>
      {isEditing && (
        <FailureSheet
          summary={details}
          submitLabel={t('common.save')}
          onSubmit={(base, failure) => correctFailure(workspace, base, failure)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
