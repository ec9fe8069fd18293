import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Column, Row } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useWorkspace } from '@/contexts/workspace';
import { ConflictNotes } from '@/features/sync';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { User } from '@/lib/database/tables/organisations';

import { LocationScope } from './location-scope';
import { resendInvitation, updateUser } from './mutations';
import { isInvitationUnsent } from './queries';
import { getAccessLevel } from './rules';
import { UserStateBadge } from './user-list';

function InvitationCard({ user, invitedAt }: { user: User; invitedAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const workspace = useWorkspace();
  const { data: isUnsent } = useLocalQuery(['isInvitationUnsent', user.id], (orm) =>
    isInvitationUnsent(orm, user.id),
  );
  const resend = useAction(() => resendInvitation(workspace, user));

  return (
    <Card tone="yellow">
      <CardBand tone="yellow" icon="mail" label={t('administration.notJoined')} />
      <Column padding="md">
        <Text aria-live="polite">
          {isUnsent
            ? t('administration.invitationUnsent')
            : t('administration.invitationSent', { time: formatDayAndTime(invitedAt) })}
        </Text>
        <ErrorText message={resend.errorMessage} />
        {!isUnsent && (
          <Button
            icon="forward-to-inbox"
            label={t('administration.resend')}
            onPress={() => void resend.run()}
          />
        )}
      </Column>
    </Card>
  );
}

function ActivationButton({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [wording, setWording] = useState<'deactivate' | 'reactivate' | null>(null);

  const nextWording = user.isActive ? 'deactivate' : 'reactivate';
  return (
    <>
      <Button
        icon={user.isActive ? 'person-off' : 'person'}
        label={t(`administration.${nextWording}.confirm`)}
        onPress={() => setWording(nextWording)}
      />
      {wording && (
        <ConfirmSheet
          title={t(`administration.${wording}.title`, { name: user.displayName })}
          message={t(`administration.${wording}.message`)}
          confirmLabel={t(`administration.${wording}.confirm`)}
          variant={wording === 'deactivate' ? 'danger' : 'primary'}
          onConfirm={() => updateUser(workspace, user, { isActive: wording === 'reactivate' })}
          onClose={() => setWording(null)}
        />
      )}
    </>
  );
}

export function UserDetail({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const accessLevel = getAccessLevel(user);
  const editButton = (
    <Button
      variant="primary"
      icon="edit"
      label={t('common.edit')}
      onPress={() => navigation.navigate('UserForm', { id: user.id })}
    />
  );
  return (
    <Screen title={t('collections.users')} footer={editButton} isRefreshable>
      <Column gap="sm">
        <Row gap="md">
          <Avatar name={user.displayName} />
          <Text variant="heading" role="heading" isFlexible>
            {user.displayName}
          </Text>
        </Row>
        <Text color="secondaryText" selectable>
          {user.email}
        </Text>
        <Row wraps>
          <Badge label={t(`roles.${accessLevel}`)} />
          <UserStateBadge user={user} />
        </Row>
        <Text variant="secondary">{t(`administration.roleHints.${accessLevel}`)}</Text>
      </Column>
      <ConflictNotes docId={user.id} />
      {user.isActive && user.invitedAt && <InvitationCard user={user} invitedAt={user.invitedAt} />}
      <Section title={t('administration.locations')}>
        <LocationScope locationIds={user.role === 'manager' ? null : user.locationIds} />
      </Section>
      <ActivationButton user={user} />
    </Screen>
  );
}
