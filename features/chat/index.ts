export { ChatButton } from './chat-button';
export { ConversationView } from './conversation-view';
export { GroupForm } from './group-form';
export { useConversation, useUnreadMessageCount, useWorkConversation } from './queries';
export { ThreadList } from './thread-list';
