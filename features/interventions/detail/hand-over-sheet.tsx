import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ErrorText } from '@/components/notice';
import { useWorkspace } from '@/contexts/workspace';
import { UserPicker } from '@/features/users';
import { useAction } from '@/hooks/use-action';

import { handOverWork } from '../work-mutations';

interface HandOverSheetProps {
  interventionId: string;
  onClose: () => void;
}

export function HandOverSheet({ interventionId, onClose }: HandOverSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const handOver = useAction((colleagueId: string | null) =>
    handOverWork(workspace, interventionId, colleagueId).then(onClose),
  );

  const footer = (
    <>
      <ErrorText message={handOver.errorMessage} />
      <Button
        icon="person-remove"
        label={t('interventions.leave')}
        onPress={() => void handOver.run(null)}
      />
    </>
  );
  return (
    <UserPicker
      title={t('interventions.handOverTo')}
      excludedId={workspace.account.userId}
      onPick={(user) => void handOver.run(user.id)}
      onClose={onClose}
      footer={footer}
    />
  );
}
