import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { LinkButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useWorkspace } from '@/contexts/workspace';
import { DETAIL_ROUTES } from '@/data/detail-routes';
import { MODULE_ICONS, type ModuleName } from '@/data/modules';
import { useFormatter } from '@/hooks/use-formatter';
import { useUserNames } from '@/hooks/use-user-names';

import { revokeGrant } from './mutations';
import type { GrantSummary } from './queries';
import { SHAREABLE_COLLECTIONS, type ShareableCollection } from './rules';

export function GrantCard({ grant, section, recordName }: GrantSummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
  const openAction =
    collection && CommonActions.navigate(DETAIL_ROUTES[collection], { id: grant.scope });
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={icon} tone={collection ? 'blue' : 'purple'} />}
          title={collection ? name : t('access.wholeModule', { name })}
          subtitle={t(`access.people.${section}`, people)}
          onPress={openAction ? () => navigation.dispatch(openAction) : undefined}
        />
        <Row style={{ paddingHorizontal: SPACING.md }}>
          <Badge
            tone={grant.right === 'use' ? 'orange' : 'plain'}
            label={t(`access.rights.${grant.right}`)}
          />
          <Text variant="secondary" isFlexible>
            {t('access.ends', { end: formatDayAndTime(grant.until) })}
          </Text>
          <LinkButton label={t(`access.${ending}.action`)} onPress={() => setIsRevoking(true)} />
        </Row>
      </ListGroup>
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
