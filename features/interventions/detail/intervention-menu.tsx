import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { MenuButton, type MenuItems } from '@/components/menu';
import { MAX_LINE_LENGTH } from '@/constants/limits';
import { useWorkspace } from '@/contexts/workspace';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { deleteIntervention, reopenWork } from '../mutations';
import type { InterventionDetails } from '../queries';
import { cancelWork, joinWork } from '../work-mutations';
import { HandOverSheet } from './hand-over-sheet';

type ConfirmedAction = 'join' | 'reopen' | 'cancel' | 'delete';

interface InterventionMenuProps {
  details: InterventionDetails;
  onShareReport: () => void;
}

export function InterventionMenu({ details, onShareReport }: InterventionMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();
  const [sheet, setSheet] = useState<ConfirmedAction | 'handOver' | null>(null);

  const { intervention, rights } = details;
  const { id, title, equipmentId } = intervention;
  const confirmedActions = {
    join: { icon: 'person-add', isDestructive: false, run: () => joinWork(workspace, id) },
    reopen: { icon: 'replay', isDestructive: false, run: () => reopenWork(workspace, id) },
    cancel: { icon: 'block', isDestructive: true, run: () => cancelWork(workspace, id) },
    delete: {
      icon: 'delete',
      isDestructive: true,
      run: () => deleteIntervention(workspace, intervention).then(closeScreen),
    },
  } as const;

  function buildItem(name: ConfirmedAction): MenuItems[number] {
    const { icon, isDestructive } = confirmedActions[name];
    const label = t(`interventions.actions.${name}.label`);
    return { label, icon, isDestructive, onPress: () => setSheet(name) };
  }

  const items: MenuItems = [
    rights.canEdit && {
      label: t('common.edit'),
      icon: 'edit',
      onPress: () => navigation.navigate('InterventionForm', { id }),
    },
    rights.canJoin && buildItem('join'),
    rights.canHandOver && {
      label: t('interventions.handOver'),
      icon: 'swap-horiz',
      onPress: () => setSheet('handOver'),
    },
    rights.canFollowUp && {
      label: t('interventions.createFollowUp'),
      icon: 'subdirectory-arrow-right',
      onPress: () =>
        navigation.navigate('InterventionForm', {
          title: t('interventions.followUpTitle', { title }).slice(0, MAX_LINE_LENGTH),
          equipmentId,
          followUpOfId: id,
        }),
    },
    { label: t('interventions.pdf.share'), icon: 'picture-as-pdf', onPress: onShareReport },
    {
      label: t('common.shareAccess'),
      icon: 'vpn-key',
      onPress: () => navigation.navigate('ShareAccess', { collection: 'interventions', id }),
    },
    rights.canReopen && buildItem('reopen'),
    rights.canCancel && buildItem('cancel'),
    rights.canDelete && buildItem('delete'),
  ];
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <MenuButton items={items} />
      {sheet === 'handOver' && <HandOverSheet interventionId={id} onClose={closeSheet} />}
      {sheet && sheet !== 'handOver' && (
        <ConfirmSheet
          variant={confirmedActions[sheet].isDestructive ? 'danger' : 'primary'}
          title={t(`interventions.actions.${sheet}.title`)}
          message={t(`interventions.actions.${sheet}.message`, { title })}
          confirmLabel={t(`interventions.actions.${sheet}.label`)}
          onConfirm={confirmedActions[sheet].run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
