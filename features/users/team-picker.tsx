import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ErrorText } from '@/components/notice';
import { useAction } from '@/hooks/use-action';

import { UserPicker } from './user-picker';

interface TeamPickerProps {
  title: string;
  initialIds: string[];
  /** If it throws, the sheet stays open and shows why. */
  onConfirm: (userIds: string[]) => Promise<unknown>;
  onClose: () => void;
}

/** Picks any number of people. */
export function TeamPicker({ title, initialIds, onConfirm, onClose }: TeamPickerProps): ReactNode {
  const { t } = useTranslation();
  const [userIds, setUserIds] = useState(initialIds);
  const confirm = useAction(() => onConfirm(userIds).then(onClose));

  const footer = (
    <>
      <ErrorText message={confirm.errorMessage} />
      <Button
        variant="primary"
        icon="check"
        label={t('common.done')}
        onPress={() => void confirm.run()}
      />
    </>
  );
  return (
    <UserPicker
      title={title}
      selectedIds={userIds}
      onPick={({ id }) =>
        setUserIds(
          userIds.includes(id) ? userIds.filter((userId) => userId !== id) : [...userIds, id],
        )
      }
      onClose={onClose}
      footer={footer}
    />
  );
}
