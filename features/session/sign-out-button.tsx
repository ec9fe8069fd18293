import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListGroup, ListRow } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { useSyncEngine, useWorkspace } from '@/contexts/workspace';
import { useLocalQuery } from '@/hooks/use-local-query';
import { describeError } from '@/lib/describe-error';
import type { UnsentWork } from '@/lib/sync/pending';

import { signOut } from './mutations';
import { countWorkAtRisk } from './queries';

const LOSS_KINDS = [
  { name: 'pendingCount', icon: 'cloud-upload' },
  { name: 'rejectedCount', icon: 'report' },
  { name: 'noteCount', icon: 'call-split' },
  { name: 'draftCount', icon: 'edit-note' },
] as const;

function SignOutSheet({ work, onClose }: { work: UnsentWork; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const engine = useSyncEngine();

  const losses = LOSS_KINDS.filter(({ name }) => work[name] > 0);
  const wording = losses.length > 0 ? 'signOutUnsent' : 'signOutSafe';
  return (
    <ConfirmSheet
      title={t(`session.${wording}.title`)}
      message={t(`session.${wording}.message`)}
      confirmLabel={t(`session.${wording}.confirm`)}
      variant={losses.length > 0 ? 'danger' : 'primary'}
      onConfirm={() => signOut(workspace, engine)}
      onClose={onClose}
    >
      {losses.length > 0 && (
        <ListGroup>
          {losses.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`session.losses.${name}`, { count: work[name] })}
            />
          ))}
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { account } = useWorkspace();
  const { data: work, error } = useLocalQuery(['unsentWork'], (orm) =>
    countWorkAtRisk(orm, account),
  );
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button icon="logout" label={t('session.signOut')} onPress={() => setIsOpen(true)} />
      <ErrorText message={isOpen && error ? describeError(error, t) : undefined} />
      {isOpen && work && <SignOutSheet work={work} onClose={() => setIsOpen(false)} />}
    </>
  );
}
