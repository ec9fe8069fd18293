export { NotificationBell } from './notification-bell';
export { NotificationList } from './notification-list';
