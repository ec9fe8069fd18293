import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';

import { Composer } from './composer';
import { GroupMenu } from './group-menu';
import { MessageList, type MessageListRef } from './message-list';
import { type Conversation, getConversationName, hasChatRight } from './rules';

export function ConversationView({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const listRef = useRef<MessageListRef>(null);

  if (!hasChatRight(viewer, conversation, 'view')) {
    return (
      <Screen>
        <EmptyState
          variant="alert"
          icon="lock"
          title={t('chat.notMember')}
          hint={t(conversation.group ? 'chat.groupHint' : 'chat.workHint')}
        />
      </Screen>
    );
  }

  const { group, intervention } = conversation;
  const header = group
    ? {
        overline: t('chat.memberCount', { count: group.memberIds.length }),
        actions: <GroupMenu group={group} />,
      }
    : {
        code: intervention.number ?? t('interventions.unnumbered'),
        actions: (
          <IconButton
            icon={MODULE_ICONS.interventions}
            label={t('chat.openIntervention')}
            onPress={() =>
              navigation.navigate('InterventionDetail', { id: intervention.id }, { pop: true })
            }
          />
        ),
      };
  const footer = hasChatRight(viewer, conversation, 'use') ? (
    <Composer
      conversation={conversation}
      onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
    />
  ) : (
    <Notice icon="visibility" message={t('states.viewOnly')} />
  );
  return (
    <Screen
      {...header}
      name={getConversationName(conversation)}
      body="fill"
      footer={footer}
      hasFieldInFooter
    >
      {/* The footer rises with the keyboard, and would otherwise cover the newest messages. */}
      <Column isFlexible style={{ paddingBottom: Math.max(0, keyboardHeight - insets.bottom) }}>
        <MessageList ref={listRef} conversation={conversation} />
      </Column>
    </Screen>
  );
}
