import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/record-screen';
import { TwoPanes } from '@/components/two-panes';
import { UserDetail, UserForm, UserList } from '@/features/administration';
import { useRecord } from '@/hooks/use-local-query';

import type { AdministrationRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

function UserRecord({ id }: { id: string }): ReactNode {
  const query = useRecord('users', id);
  return <RecordScreen query={query}>{(user) => <UserDetail user={user} />}</RecordScreen>;
}

export function UserListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      opensFirstRow
      renderList={(selection) => <UserList {...selection} />}
      renderDetail={(id) => <UserRecord id={id} />}
      onNavigate={(id) => navigation.navigate('UserDetail', { id })}
      placeholder={{ icon: 'group', title: t('administration.selectPerson') }}
    />
  );
}

export function UserDetailScreen({
  route,
}: ScreenProps<AdministrationRoutes['UserDetail']>): ReactNode {
  return <UserRecord id={route.params.id} />;
}

export function UserFormScreen({
  route: { params = {} },
}: ScreenProps<AdministrationRoutes['UserForm']>): ReactNode {
  const query = useRecord('users', params.id);

  if (!params.id) return <UserForm user={null} />;
  return <RecordScreen query={query}>{(user) => <UserForm user={user} />}</RecordScreen>;
}
