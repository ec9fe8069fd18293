export { ChatButton } from './chat-button';
export { ConversationView } from './conversation-view';
export { countInaccessibleDrafts } from './drafts';
export { GroupForm } from './group-form';
export { useConversation, useUnreadMessageCount, useWorkConversation } from './queries';
export { ThreadList } from './thread-list';
