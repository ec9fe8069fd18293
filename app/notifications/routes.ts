import { NotificationList } from '@/features/notifications';

import type { ScreenDefinitions } from '../navigation/types';

export interface NotificationRoutes {
  Notifications: undefined;
}

export const NOTIFICATION_SCREENS: ScreenDefinitions<NotificationRoutes> = {
  Notifications: { component: NotificationList, path: 'notifications' },
};
