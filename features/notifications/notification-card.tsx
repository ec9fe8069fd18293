import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Text } from '@/components/text';
import { useWorkspace } from '@/contexts/workspace';
import type { RecordSelection } from '@/data/detail-routes';
import type { ModuleName } from '@/data/modules';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { joinParts } from '@/lib/format';
import { showToast } from '@/stores/toast';

import { KIND_STYLES, ROUTES_BY_COLLECTION } from './kinds';
import { markNotificationsRead } from './mutations';
import type { NotificationDetails } from './queries';

interface NotificationCardProps extends NotificationDetails, RecordSelection {
  actorName: string | null;
}

export function NotificationCard({
  notification,
  grant,
  actorName,
  selectedId,
  onOpen,
}: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { formatTimestamp } = useFormatter();
  const markRead = useAction(() => markNotificationsRead(workspace, notification.id));

  const recordId = grant?.scope ?? notification.refId;

  function handlePress(): void {
    void markRead.run();
    const route = ROUTES_BY_COLLECTION[grant?.scopeCollection ?? notification.refType];
    if (grant?.isEnded) showToast(t('notifications.accessEnded'));
    else if (route) onOpen(route, recordId);
    else if (grant) navigation.navigate('Access');
    else showToast(t('states.gone'));
  }

  const { kind, read } = notification;
  // A newer server can send a kind that this version of the app does not know.
  const isKnown = kind in KIND_STYLES;
  const isModuleGrant = grant !== null && grant.scopeCollection === null;
  return (
    <ListCard
      leading={
        <IconTile {...(isKnown ? KIND_STYLES[kind] : { icon: 'notifications', tone: 'grey' })} />
      }
      title={t(isKnown ? `notifications.kinds.${kind}` : 'collections.notifications')}
      trailing={null}
      isSelected={recordId === selectedId}
      onPress={handlePress}
    >
      <Text>{isModuleGrant ? t(`modules.${grant.scope as ModuleName}`) : notification.label}</Text>
      {kind === 'duplicate_receipt' && <Text>{t('notifications.duplicateReceiptHint')}</Text>}
      <Row wraps gap="xs" justify="space-between">
        <Text variant="secondary">
          {joinParts(actorName, formatTimestamp(notification.createdAt))}
        </Text>
        {!read && <Badge tone="blue" label={t('notifications.unread')} />}
      </Row>
      <ErrorText message={markRead.errorMessage} />
    </ListCard>
  );
}
