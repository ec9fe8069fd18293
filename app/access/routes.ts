import type { ShareableCollection } from '@/features/access';

import { GrantListScreen } from './list-screen';
import { ShareAccessScreen } from './share-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface AccessRoutes {
  Access: undefined;
  ShareAccess: { collection?: ShareableCollection; id?: string };
}

export const ACCESS_SCREENS: ScreenDefinitions<AccessRoutes> = {
  Access: { component: GrantListScreen, path: 'access' },
  ShareAccess: { component: ShareAccessScreen, path: 'share-access' },
};
