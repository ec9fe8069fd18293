import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';

import { useUnreadNotificationCount } from './queries';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications"
      label={t('notifications.title')}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
