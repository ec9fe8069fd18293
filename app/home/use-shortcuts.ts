import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Tile } from '@/components/tile-grid';
import { useViewer } from '@/contexts/workspace';
import { type ShortcutGroup, SHORTCUTS } from '@/data/modules';
import { useUnreadMessageCount } from '@/features/chat';
import { isInAudience } from '@/lib/viewer';

/** The module screens that the user may open. */
export function useShortcuts(): (Tile & { group: ShortcutGroup })[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const unreadMessageCount = useUnreadMessageCount();
  return SHORTCUTS.filter((shortcut) => isInAudience(viewer, shortcut)).map((shortcut) => ({
    label: t(shortcut.labelKey),
    icon: shortcut.icon,
    group: shortcut.group,
    count: shortcut.route === 'Chat' ? unreadMessageCount : undefined,
    onPress: () => navigation.dispatch(CommonActions.navigate(shortcut.route)),
  }));
}
