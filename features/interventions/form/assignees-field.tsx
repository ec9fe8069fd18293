import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { SelectField } from '@/components/select-field';
import { useViewer } from '@/contexts/workspace';
import { TeamPicker } from '@/features/users';
import { useUserNames } from '@/hooks/use-user-names';

import { canPlanWork } from '../rights';

interface AssigneesFieldProps {
  value: string[];
  onChange: (assigneeIds: string[]) => void;
}

/** A manager picks anyone. A technician keeps the work or leaves it as a request. */
export function AssigneesField({ value, onChange }: AssigneesFieldProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const getUserName = useUserNames();
  const [isOpen, setIsOpen] = useState(false);

  const label = t('interventions.assignees');
  if (!canPlanWork(viewer)) {
    const isMine = value.length > 0;
    return (
      <ChoiceGroup
        label={label}
        hint={isMine ? undefined : t('interventions.requestHint')}
        options={[
          { value: true, label: t('interventions.assignToMe') },
          { value: false, label: t('interventions.assignToNobody') },
        ]}
        value={isMine}
        onChange={(isChosen) => onChange(isChosen ? [viewer.user.id] : [])}
      />
    );
  }
  return (
    <>
      <SelectField
        label={label}
        icon="group"
        text={value.map(getUserName).join(', ')}
        placeholder={t('interventions.assignToNobody')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TeamPicker
          title={label}
          initialIds={value}
          onConfirm={async (userIds) => onChange(userIds)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
