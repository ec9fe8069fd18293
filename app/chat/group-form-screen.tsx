import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { GroupForm } from '@/features/chat';
import { useRecord } from '@/hooks/use-local-query';

import type { ChatRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function GroupFormScreen({
  route: { params = {} },
}: ScreenProps<ChatRoutes['ChatGroupForm']>): ReactNode {
  const query = useRecord('chatThreads', params.id);

  if (!params.id) return <GroupForm group={null} />;
  return <RecordScreen query={query}>{(group) => <GroupForm group={group} />}</RecordScreen>;
}
