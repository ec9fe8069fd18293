import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { MenuButton } from '@/components/menu';
import { useWorkspace } from '@/contexts/workspace';
import { useCloseScreen } from '@/hooks/use-close-screen';
import type { ChatThread } from '@/lib/database/tables/chat';

import { leaveGroup } from './mutations';

export function GroupMenu({ group }: { group: ChatThread }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <>
      <MenuButton
        items={[
          {
            label: t('chat.editGroup'),
            icon: 'group',
            onPress: () => navigation.navigate('ChatGroupForm', { id: group.id }),
          },
          {
            label: t('chat.leave'),
            icon: 'logout',
            isDestructive: true,
            onPress: () => setIsLeaving(true),
          },
        ]}
      />
      {isLeaving && (
        <ConfirmSheet
          title={t('chat.leaveTitle')}
          message={t('chat.leaveMessage', { name: group.name })}
          confirmLabel={t('chat.leave')}
          onConfirm={() => leaveGroup(workspace, group).then(closeScreen)}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
