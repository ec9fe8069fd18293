import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { ListCard } from '@/components/list-row';
import { ListHeader, PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { SearchField } from '@/components/text-field';
import type { ListSelection } from '@/components/two-panes';
import { usePagedQuery } from '@/hooks/use-local-query';
import type { User } from '@/lib/database/tables/organisations';

import { listUsers } from './queries';
import { getAccessLevel } from './rules';
import { exportUsers } from './spreadsheet';

export function InviteButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="primary"
      icon="person-add"
      label={t('administration.invite')}
      onPress={() => navigation.navigate('UserForm', {})}
    />
  );
}

/** Renders nothing for an active user who has joined. */
export function UserStateBadge({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  if (!user.isActive) return <Badge tone="grey" label={t('administration.deactivated')} />;
  return user.invitedAt ? <Badge tone="yellow" label={t('administration.invited')} /> : null;
}

export function UserList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['userList', searchText], (orm, page) =>
    listUsers(orm, searchText, page),
  );

  const exportButton = (
    <ExportButton
      title={t('administration.people')}
      load={(orm, context) => exportUsers(orm, context, searchText)}
    />
  );
  return (
    <Screen
      title={t('administration.people')}
      actions={!!query.data?.length && exportButton}
      body="fill"
      footer={<InviteButton />}
    >
      <ListHeader>
        <SearchField
          label={t('common.searchPeople')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ListHeader>
      <PagedList
        query={query}
        gap="sm"
        renderItem={(user) => (
          <ListCard
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={t(`roles.${getAccessLevel(user)}`)}
            aside={<UserStateBadge user={user} />}
            isSelected={user.id === selectedId}
            onPress={() => onOpen(user.id)}
          />
        )}
        emptyState={<EmptyState icon="group" title={t('states.nothingToChoose')} />}
        onClearFilters={searchText ? () => setSearchText('') : undefined}
      />
    </Screen>
  );
}
