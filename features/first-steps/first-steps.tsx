import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Column } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-row';
import { useViewer } from '@/contexts/workspace';
import type { IconName } from '@/data/icons';
import { MODULE_ICONS } from '@/data/modules';
import { useLocalQuery } from '@/hooks/use-local-query';
import { isModuleEnabled } from '@/lib/viewer';

import { type FirstStepsProgress, loadFirstStepsProgress } from './queries';

const STEPS = [
  { name: 'equipment', icon: MODULE_ICONS.equipment },
  { name: 'work', icon: MODULE_ICONS.interventions },
  { name: 'close', icon: 'task-alt' },
] as const satisfies { name: string; icon: IconName }[];

/** Null unless the user manages an organisation that has yet to finish its first job. */
export function useFirstStepsProgress(): FirstStepsProgress | null {
  const viewer = useViewer();
  const isGuided = viewer.isManager && isModuleEnabled(viewer, 'interventions');
  const { data } = useLocalQuery(['firstSteps', isGuided], async (orm) =>
    isGuided ? loadFirstStepsProgress(orm, viewer.user.id) : null,
  );
  return data ?? null;
}

function getCurrentStep({ equipmentId, openWorkId }: FirstStepsProgress): (typeof STEPS)[number] {
  if (openWorkId) return STEPS[2];
  return equipmentId ? STEPS[1] : STEPS[0];
}

export function FirstSteps({ progress }: { progress: FirstStepsProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useViewer();

  function openCurrentStep(): void {
    const { equipmentId, openWorkId } = progress;
    if (openWorkId) navigation.navigate('InterventionDetail', { id: openWorkId });
    else if (!equipmentId) navigation.navigate('EquipmentForm', {});
    else navigation.navigate('InterventionForm', { equipmentId, assigneeIds: [user.id] });
  }

  const currentStep = getCurrentStep(progress);
  const doneCount = STEPS.indexOf(currentStep);
  return (
    <>
      <Card tone="blue" testID="first-steps">
        <CardBand
          tone="blue"
          icon="flag"
          label={t('firstSteps.title')}
          code={t('common.countOf', { done: doneCount, total: STEPS.length })}
        />
        {STEPS.map(({ name, icon }, index) => (
          <ListRow
            key={name}
            leading={
              index < doneCount ? (
                <IconTile icon="check" tone="green" />
              ) : (
                <IconTile icon={icon} tone={index === doneCount ? 'yellow' : 'grey'} />
              )
            }
            title={t(`firstSteps.${name}.title`)}
            subtitle={index < doneCount ? t('common.done') : t(`firstSteps.${name}.hint`)}
          />
        ))}
        <Column padding="md">
          <Button
            variant="primary"
            icon="arrow-forward"
            label={t(`firstSteps.${currentStep.name}.action`)}
            onPress={openCurrentStep}
          />
        </Column>
      </Card>
      {user.isAdmin && !progress.hasColleague && (
        <ListCard
          icon="person-add"
          title={t('firstSteps.invite')}
          subtitle={t('firstSteps.inviteHint')}
          onPress={() => navigation.navigate('UserForm', {})}
        />
      )}
    </>
  );
}
