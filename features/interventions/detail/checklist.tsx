import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { CheckboxRow } from '@/components/checkbox-row';
import { ListGroup } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Section } from '@/components/section';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useUserNames } from '@/hooks/use-user-names';
import type { Step } from '@/lib/database/tables/procedures';
import { joinParts } from '@/lib/format';

import type { InterventionDetails } from '../queries';
import { countDoneSteps } from '../rules';
import { setStepDone } from '../work-mutations';

function StepRow({ step, details }: { step: Step; details: InterventionDetails }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { formatTimestamp } = useFormatter();
  const getUserName = useUserNames();
  const { intervention, rights } = details;
  const toggle = useAction((isDone: boolean) =>
    setStepDone(workspace, intervention.id, step.id, isDone),
  );

  const isChecked = intervention.stepsDone.includes(step.id);
  const tick = intervention.stepTicks.find(({ stepId }) => stepId === step.id);
  return (
    <CheckboxRow
      title={step.text}
      subtitle={tick && joinParts(getUserName(tick.userId), formatTimestamp(tick.at))}
      isChecked={isChecked}
      disabled={!rights.canWork}
      onChange={(isDone) => void toggle.run(isDone)}
      aside={step.required && !isChecked && <Badge label={t('interventions.required')} />}
    >
      <ErrorText message={toggle.errorMessage} />
    </CheckboxRow>
  );
}

export function Checklist({ details }: { details: InterventionDetails }): ReactNode {
  const { t } = useTranslation();

  const { intervention } = details;
  if (intervention.steps.length === 0) return null;
  const counts = { done: countDoneSteps(intervention), total: intervention.steps.length };
  return (
    <Section title={t('collections.procedures')} note={t('common.countOf', counts)}>
      <ListGroup>
        {intervention.steps.map((step) => (
          <StepRow key={step.id} step={step} details={details} />
        ))}
      </ListGroup>
    </Section>
  );
}
