import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Row } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { RuleError } from '@/lib/errors';

import { FailureSheet } from '../failure/failure-sheet';
import { reopenWork, validateWork } from '../mutations';
import type { InterventionDetails } from '../queries';
import {
  checkCompletable,
  completeCorrectiveWork,
  completeWork,
  startWork,
} from '../work-mutations';
import { PauseSheet } from './pause-sheet';
import { AssignSheet } from './team-section';

interface WorkActionsProps {
  details: InterventionDetails;
  /** Saves the report's pending text. */
  flushReport: () => Promise<void>;
  /** Called when completion is refused because the report is empty. */
  onReportMissing: () => void;
}

function signalSuccess(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

function isReportMissing(error: unknown): boolean {
  return error instanceof RuleError && error.messageKey === 'interventions.reportRequired';
}

/** The pinned buttons that move an intervention to its next status. */
export function WorkActions({
  details,
  flushReport,
  onReportMissing,
}: WorkActionsProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [sheet, setSheet] = useState<'assign' | 'pause' | 'switch' | 'failure' | null>(null);
  const { intervention, rights, runningWork } = details;
  const action = useAction(async (mutate: typeof startWork) => {
    await flushReport();
    try {
      await mutate(workspace, intervention.id);
    } catch (error) {
      if (isReportMissing(error)) onReportMissing();
      throw error;
    }
    if (mutate === checkCompletable) setSheet('failure');
    else signalSuccess();
  });

  // An error that names a missing step or report is out of date once either changes.
  const progressKey = `${intervention.stepsDone.join()}/${intervention.report !== ''}`;
  const [errorProgressKey, setErrorProgressKey] = useState(progressKey);

  function run(mutate: typeof startWork): void {
    // Completion unmounts the report field, which would then never report that it lost focus.
    Keyboard.dismiss();
    setErrorProgressKey(progressKey);
    void action.run(mutate);
  }

  const closeSheet = (): void => setSheet(null);
  const { nextStep } = rights;
  const primary = { variant: 'primary', grow: 3 } as const;
  const completeButton = {
    icon: 'check',
    label: t('interventions.complete'),
    onPress: () => run(intervention.type === 'corrective' ? checkCompletable : completeWork),
  } as const;
  return (
    <>
      <ErrorText message={errorProgressKey === progressKey ? action.errorMessage : undefined} />
      <Row gap="md" wraps>
        {nextStep === 'assign' && (
          <Button
            {...primary}
            icon="person-add"
            label={t('interventions.assign')}
            onPress={() => setSheet('assign')}
          />
        )}
        {nextStep === 'resume' && <Button grow={1} {...completeButton} />}
        {(nextStep === 'take' ||
          nextStep === 'join' ||
          nextStep === 'start' ||
          nextStep === 'resume') && (
          <Button
            {...primary}
            icon="play-arrow"
            label={t(`interventions.startLabels.${nextStep}`)}
            onPress={() => (runningWork ? setSheet('switch') : run(startWork))}
          />
        )}
        {nextStep === 'finish' && (
          <>
            <Button
              grow={1}
              icon="pause"
              label={t('interventions.pause')}
              onPress={() => setSheet('pause')}
            />
            <Button {...primary} {...completeButton} />
          </>
        )}
        {nextStep === 'validate' && (
          <>
            <Button
              grow={1}
              icon="replay"
              label={t('interventions.reopen')}
              onPress={() => run(reopenWork)}
            />
            <Button
              {...primary}
              icon="done-all"
              label={t('interventions.validate')}
              onPress={() => run(validateWork)}
            />
          </>
        )}
      </Row>
      {sheet === 'assign' && <AssignSheet intervention={intervention} onClose={closeSheet} />}
      {sheet === 'pause' && <PauseSheet interventionId={intervention.id} onClose={closeSheet} />}
      {sheet === 'failure' && (
        <FailureSheet
          summary={details}
          submitLabel={t('interventions.finish')}
          onSubmit={(base, failure) =>
            completeCorrectiveWork(workspace, base, failure).then(signalSuccess)
          }
          onClose={closeSheet}
        />
      )}
      {sheet === 'switch' && (
        <ConfirmSheet
          variant="primary"
          title={t('interventions.switchTitle')}
          message={t('interventions.switchMessage', { title: runningWork?.title ?? '' })}
          confirmLabel={t('interventions.switchConfirm')}
          onConfirm={() => startWork(workspace, intervention.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
