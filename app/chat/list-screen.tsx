import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { ThreadList } from '@/features/chat';

import { ChatThread } from './conversation-screen';

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      renderList={(selection) => <ThreadList {...selection} />}
      renderDetail={(id) => <ChatThread id={id} />}
      onNavigate={(id) => navigation.navigate('ChatThread', { id })}
      placeholder={{ icon: MODULE_ICONS.chat, title: t('chat.selectOne') }}
    />
  );
}
