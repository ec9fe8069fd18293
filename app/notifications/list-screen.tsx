import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationList } from '@/features/notifications';

import { RecordPanes } from '../navigation/record-panes';

export function NotificationListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordPanes
      renderList={(selection) => <NotificationList {...selection} />}
      placeholder={{ icon: 'notifications', title: t('notifications.selectOne') }}
    />
  );
}
