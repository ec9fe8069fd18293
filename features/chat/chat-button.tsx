import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import type { Intervention } from '@/lib/database/tables/interventions';

import { useUnreadMessageCount } from './queries';
import { deriveThreadId, hasChatRight } from './rules';

export function ChatButton({ intervention }: { intervention: Intervention }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const threadId = deriveThreadId(intervention.id);
  const unreadCount = useUnreadMessageCount(threadId);

  if (!hasChatRight(viewer, { threadId, intervention }, 'view')) return null;
  return (
    <IconButton
      icon={MODULE_ICONS.chat}
      label={t('modules.chat')}
      count={unreadCount}
      onPress={() => navigation.navigate('InterventionChat', { id: intervention.id })}
    />
  );
}
