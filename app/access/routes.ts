import { GrantList, type ShareableCollection } from '@/features/access';

import { ShareAccessScreen } from './share-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface AccessRoutes {
  Access: undefined;
  ShareAccess: { collection?: ShareableCollection; id?: string };
}

export const ACCESS_SCREENS: ScreenDefinitions<AccessRoutes> = {
  Access: { component: GrantList, path: 'access' },
  ShareAccess: { component: ShareAccessScreen, path: 'share-access' },
};
