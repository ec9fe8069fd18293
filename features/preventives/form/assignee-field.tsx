import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/select-field';
import { UserPicker } from '@/features/users';
import { useUserNames } from '@/hooks/use-user-names';

interface AssigneeFieldProps {
  value: string | null;
  onChange: (userId: string | null) => void;
}

export function AssigneeField({ value, onChange }: AssigneeFieldProps): ReactNode {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const [isOpen, setIsOpen] = useState(false);

  const label = t('preventives.fields.assignee');
  return (
    <>
      <SelectField
        label={label}
        icon="person"
        text={value ? getUserName(value) : undefined}
        placeholder={t('preventives.unassigned')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <UserPicker
          title={label}
          selectedIds={value ? [value] : []}
          onPick={(user) => {
            onChange(user.id);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
