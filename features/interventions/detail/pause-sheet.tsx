import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ListGroup, ListRow } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';

import { pauseWork } from '../work-mutations';

const COMMON_REASONS = [
  { name: 'parts', icon: 'inventory' },
  { name: 'access', icon: 'do-not-disturb-on' },
  { name: 'break', icon: 'free-breakfast' },
  { name: 'shiftEnd', icon: 'logout' },
] as const;

interface PauseSheetProps {
  interventionId: string;
  onClose: () => void;
}

export function PauseSheet({ interventionId, onClose }: PauseSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [otherReason, setOtherReason] = useState('');
  const pause = useAction((reason: string) =>
    pauseWork(workspace, interventionId, reason).then(onClose),
  );

  const footer = (
    <>
      <ErrorText message={pause.errorMessage} />
      <Button
        variant="primary"
        icon="pause"
        label={t('interventions.pauseNow')}
        onPress={() => void pause.run(otherReason.trim())}
      />
    </>
  );
  return (
    <Sheet title={t('interventions.pauseTitle')} onClose={onClose} footer={footer}>
      <ListGroup>
        {COMMON_REASONS.map(({ name, icon }) => {
          const reason = t(`interventions.pauseReasons.${name}`);
          return (
            <ListRow key={name} icon={icon} title={reason} onPress={() => void pause.run(reason)} />
          );
        })}
      </ListGroup>
      <TextField
        label={t('interventions.otherReason')}
        defaultValue={otherReason}
        onChangeText={setOtherReason}
      />
    </Sheet>
  );
}
