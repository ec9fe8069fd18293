import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { ListCard } from '@/components/list-row';
import { useViewer } from '@/contexts/workspace';
import { joinParts } from '@/lib/format';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { user, organisation } = useViewer();

  const role = t(`roles.${user.isAdmin ? 'administrator' : user.role}`);
  return (
    <ListCard
      title={user.displayName}
      titleVariant="cardTitle"
      subtitle={joinParts(role, organisation.name)}
      leading={<Avatar name={user.displayName} />}
    />
  );
}
