import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { ConversationView, useConversation, useWorkConversation } from '@/features/chat';

import type { ChatRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function ChatThread({ id }: { id: string }): ReactNode {
  return (
    <RecordScreen query={useConversation(id)}>
      {(conversation) => <ConversationView key={id} conversation={conversation} />}
    </RecordScreen>
  );
}

export function ChatThreadScreen({ route }: ScreenProps<ChatRoutes['ChatThread']>): ReactNode {
  return <ChatThread id={route.params.id} />;
}

export function InterventionChatScreen({
  route: { params },
}: ScreenProps<ChatRoutes['InterventionChat']>): ReactNode {
  return (
    <RecordScreen query={useWorkConversation(params.id)}>
      {(conversation) => <ConversationView key={params.id} conversation={conversation} />}
    </RecordScreen>
  );
}
