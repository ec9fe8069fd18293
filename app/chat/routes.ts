import type { ScreenDefinitions } from '../navigation/types';

export interface ChatRoutes {
  Chat: undefined;
  ChatThread: { id: string };
}

export const CHAT_SCREENS: ScreenDefinitions<ChatRoutes> = {
  Chat: { component: () => null },
  ChatThread: { component: () => null },
};
