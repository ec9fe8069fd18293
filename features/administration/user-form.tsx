import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { FormPreview } from '@/components/form-preview';
import { useViewer } from '@/contexts/workspace';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { User } from '@/lib/database/tables/organisations';
import { useSyncStatus } from '@/stores/sync-status';
import { showToast } from '@/stores/toast';

import { LocationScopeField } from './location-scope';
import { inviteUser, updateUser } from './mutations';
import { ACCESS_LEVELS, getAccessLevel, LOCALES, userSchema } from './rules';

/** Invites a user when `user` is null. */
export function UserForm({ user }: { user: User | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const draft = useDraftForm({
    draftKey: `users/${user?.id ?? 'new'}`,
    schema: userSchema,
    base: user,
    defaultValues: {
      displayName: user?.displayName ?? '',
      email: user?.email ?? '',
      accessLevel: user ? getAccessLevel(user) : 'technician',
      locationIds: user?.locationIds ?? null,
      locale: (user ?? viewer.user).locale,
    },
    save: (workspace, values, base) =>
      base ? updateUser(workspace, base, values) : inviteUser(workspace, values),
    onSaved: () => {
      const invitationKey = isOnline ? 'invitationQueued' : 'invitationUnsent';
      showToast(t(`administration.${user ? 'saved' : invitationKey}`));
      navigation.goBack();
    },
  });
  const { control } = draft.form;
  const [displayName, email, accessLevel] = useWatch({
    control,
    name: ['displayName', 'email', 'accessLevel'],
  });

  const hasJoined = user?.invitedAt === null;
  return (
    <FormScreen
      title={t(user ? 'administration.editPerson' : 'administration.invite')}
      submitLabel={user ? undefined : t('administration.sendInvitation')}
      draft={draft}
    >
      <FormPreview
        icon="person"
        label={t(`roles.${accessLevel}`)}
        name={displayName}
        subtitle={email || t('administration.noEmail')}
      />
      <FormTextField
        control={control}
        name="displayName"
        autoCapitalize="words"
        label={t('administration.displayName')}
      />
      {!hasJoined && (
        <FormTextField
          control={control}
          name="email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('administration.email')}
          hint={t('administration.emailHint')}
        />
      )}
      <FormField
        control={control}
        name="accessLevel"
        render={(field) => (
          <ChoiceGroup
            label={t('administration.role')}
            hint={t(`administration.roleHints.${field.value}`)}
            options={ACCESS_LEVELS.map((value) => ({ value, label: t(`roles.${value}`) }))}
            {...field}
          />
        )}
      />
      {accessLevel === 'technician' && (
        <FormField
          control={control}
          name="locationIds"
          render={(field) => <LocationScopeField {...field} />}
        />
      )}
      {!hasJoined && (
        <FormField
          control={control}
          name="locale"
          render={(field) => (
            <ChoiceGroup
              label={t('administration.invitationLanguage')}
              options={LOCALES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
              {...field}
            />
          )}
        />
      )}
    </FormScreen>
  );
}
