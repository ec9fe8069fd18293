import { NotificationListScreen } from './list-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface NotificationRoutes {
  Notifications: undefined;
}

export const NOTIFICATION_SCREENS: ScreenDefinitions<NotificationRoutes> = {
  Notifications: { component: NotificationListScreen, path: 'notifications' },
};
