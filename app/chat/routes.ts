import { ChatThreadScreen, InterventionChatScreen } from './conversation-screen';
import { GroupFormScreen } from './group-form-screen';
import { ChatScreen } from './list-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface ChatRoutes {
  Chat: undefined;
  ChatThread: { id: string };
  /** `id` names the intervention, whose thread may not exist yet. */
  InterventionChat: { id: string };
  /** Without `id`, the form creates a group. */
  ChatGroupForm: { id?: string };
}

export const CHAT_SCREENS: ScreenDefinitions<ChatRoutes> = {
  Chat: { component: ChatScreen, module: 'chat', path: 'chat' },
  ChatThread: { component: ChatThreadScreen, module: 'chat', path: 'chat/:id' },
  InterventionChat: { component: InterventionChatScreen, module: 'chat', path: 'work/:id/chat' },
  ChatGroupForm: { component: GroupFormScreen, module: 'chat', path: 'edit-group' },
};
