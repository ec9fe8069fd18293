import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { MenuButton } from '@/components/menu';
import { ErrorText } from '@/components/notice';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useAction } from '@/hooks/use-action';
import { useCloseScreen } from '@/hooks/use-close-screen';
import type { PreventivePlan } from '@/lib/database/tables/preventives';
import { showToast } from '@/stores/toast';

import { deletePlan, generateWork } from '../mutations';
import { canManagePlans } from '../queries';
import type { PlanSummary } from '../summary';

/** Generates the plan's work or, while it has open work, opens that. */
export function PlanAction({ summary }: { summary: PlanSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const generate = useAction(async () => {
    await generateWork(workspace, summary.id);
    showToast(t('preventives.generated'));
  });

  const { openWork } = summary;
  if (openWork) {
    return (
      <Button
        variant="primary"
        icon={MODULE_ICONS.interventions}
        label={t('preventives.openWork')}
        onPress={() => navigation.navigate('InterventionDetail', { id: openWork.id })}
      />
    );
  }
  return (
    <>
      <ErrorText message={generate.errorMessage} />
      <Button
        variant="primary"
        icon="add-task"
        label={t('preventives.generate')}
        isBusy={generate.isPending}
        onPress={() => void generate.run()}
      />
    </>
  );
}

export function PlanMenu({ plan }: { plan: PreventivePlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const closeScreen = useCloseScreen();
  const [isDeleting, setIsDeleting] = useState(false);

  if (!canManagePlans(viewer)) return null;
  return (
    <>
      <MenuButton
        items={[
          {
            label: t('common.edit'),
            icon: 'edit',
            onPress: () => navigation.navigate('PreventiveForm', { id: plan.id }),
          },
          {
            label: t('common.delete'),
            icon: 'delete',
            isDestructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isDeleting && (
        <ConfirmSheet
          title={t('preventives.deleteTitle')}
          message={t('preventives.deleteMessage', { title: plan.title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletePlan(workspace, plan).then(closeScreen)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
