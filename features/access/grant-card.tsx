import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Badge } from '@/components/badge';
import { LinkButton } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useWorkspace } from '@/contexts/workspace';
import { DETAIL_ROUTES, type RecordSelection } from '@/data/detail-routes';
import { MODULE_ICONS, type ModuleName } from '@/data/modules';
import { useFormatter } from '@/hooks/use-formatter';
import { useUserNames } from '@/hooks/use-user-names';

import { revokeGrant } from './mutations';
import type { GrantSummary } from './queries';
import { SHAREABLE_COLLECTIONS, type ShareableCollection } from './rules';

export function GrantCard({
  grant,
  section,
  recordName,
  selectedId,
  onOpen,
}: GrantSummary & RecordSelection): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const getUserName = useUserNames();
  const { formatDayAndTime } = useFormatter();
  const [isRevoking, setIsRevoking] = useState(false);

  const collection = grant.scopeCollection as ShareableCollection | null;
  const module = grant.scope as ModuleName;
  const name = collection ? (recordName ?? t(`collections.${collection}`)) : t(`modules.${module}`);
  const icon = collection ? SHAREABLE_COLLECTIONS[collection].icon : MODULE_ICONS[module];
  const people = { from: getUserName(grant.fromUserId), to: getUserName(grant.toUserId) };
  const ending = section === 'received' ? 'giveUp' : 'revoke';
  return (
    <>
      <Card isSelected={grant.scope === selectedId}>
        <ListRow
          leading={<IconTile icon={icon} tone={collection ? 'blue' : 'purple'} />}
          title={collection ? name : t('access.wholeModule', { name })}
          subtitle={t(`access.people.${section}`, people)}
          onPress={collection ? () => onOpen(DETAIL_ROUTES[collection], grant.scope) : undefined}
        >
          <Text variant="secondary">
            {t('access.ends', { end: formatDayAndTime(grant.until) })}
          </Text>
        </ListRow>
        <Divider bold />
        <Row wraps justify="space-between" style={styles.footer}>
          <Badge
            tone={grant.right === 'use' ? 'orange' : 'plain'}
            label={t(`access.rights.${grant.right}`)}
          />
          <LinkButton label={t(`access.${ending}.action`)} onPress={() => setIsRevoking(true)} />
        </Row>
      </Card>
      {isRevoking && (
        <ConfirmSheet
          title={t(`access.${ending}.title`)}
          message={t(`access.${ending}.message`, { name, ...people })}
          confirmLabel={t(`access.${ending}.action`)}
          onConfirm={() => revokeGrant(workspace, grant)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.md },
});
