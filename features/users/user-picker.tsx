import { and, eq, ne, or } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { PickerSheet } from '@/components/picker-sheet';
import type { Orm } from '@/lib/database/database';
import { ignoreCase, isAnyOf, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { type User, users } from '@/lib/database/tables/organisations';

interface UserPickerProps {
  title: string;
  /** These are listed even if they are no longer active, so that they can be removed. */
  selectedIds?: readonly string[];
  excludedId?: string;
  onPick: (user: User) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function UserPicker({
  selectedIds = [],
  excludedId = '',
  ...props
}: UserPickerProps): ReactNode {
  const { t } = useTranslation();

  function searchUsers(orm: Orm, searchText: string, page: Page): Promise<User[]> {
    const isListed = or(eq(users.isActive, true), isAnyOf(users.id, selectedIds));
    return orm
      .select()
      .from(users)
      .where(and(isListed, ne(users.id, excludedId), matchSearchText('users', searchText)))
      .orderBy(ignoreCase(users.displayName))
      .limit(page.limit)
      .offset(page.offset);
  }

  return (
    <PickerSheet
      {...props}
      searchLabel={t('common.searchPeople')}
      icon="group"
      emptyTitle={t('states.nothingToChoose')}
      queryKey={['userPicker', selectedIds, excludedId]}
      search={searchUsers}
      describeItem={(user) => ({
        title: user.displayName,
        subtitle: t(`roles.${user.role}`),
        leading: <Avatar name={user.displayName} />,
      })}
      selectedIds={selectedIds}
    />
  );
}
