import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useWorkspace } from '@/contexts/workspace';

import { markThreadRead } from './mutations';
import { useUnreadMessageCount } from './queries';

/**
 * Marks the thread as read while the user is looking at it. Returns the position after which
 * messages were unread when it opened, which is Infinity if none was.
 */
export function useReadMark(threadId: string): number {
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  const unreadCount = useUnreadMessageCount(threadId);
  const [openedAtPosition, setOpenedAtPosition] = useState<number>();

  useEffect(() => {
    if (!isFocused) return;

    function markRead(): void {
      if (AppState.currentState === 'background') return;
      markThreadRead(workspace, threadId).then(
        (position) => setOpenedAtPosition((current) => current ?? position ?? Infinity),
        () => {
          // The messages stay unread, and the next visit tries again.
        },
      );
    }

    markRead();
    const subscription = AppState.addEventListener('change', markRead);
    return () => subscription.remove();
  }, [workspace, threadId, isFocused, unreadCount]);

  return openedAtPosition ?? Infinity;
}
