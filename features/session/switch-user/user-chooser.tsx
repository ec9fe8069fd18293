import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { Text } from '@/components/text';
import { WelcomeScreen } from '@/components/welcome-screen';
import { type Profile, useProfile, useProfiles } from '@/stores/profiles';

import { usePendingCounts } from './pending-counts';
import { needsPassword } from './pin';
import { Unlock } from './unlock';
import { SignIn } from '../sign-in';

function ProfileCard({ profile, onPress }: { profile: Profile; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const count = usePendingCounts((counts) => counts[profile.account.userId]);

  const sendingState = count ? t('switchUser.pending', { count }) : t('switchUser.allSent');
  return (
    <ListCard
      title={profile.displayName}
      titleVariant="cardTitle"
      subtitle={count === undefined ? undefined : sendingState}
      leading={<Avatar name={profile.displayName} />}
      onPress={onPress}
    >
      {needsPassword(profile) && <Text variant="secondary">{t('switchUser.needsPassword')}</Text>}
    </ListCard>
  );
}

/** What a shared device shows between users. */
export function UserChooser(): ReactNode {
  const { t, i18n } = useTranslation();
  const profiles = useProfiles((state) => state.profiles);
  // A user id, 'new' for someone who is not listed, or null for the list.
  const [selection, setSelection] = useState<string | null>(null);
  const selectedProfile = useProfile(selection);

  useEffect(() => {
    if (selection === null) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelection(null);
      return true;
    });
    return () => subscription.remove();
  }, [selection]);

  const showList = (): void => setSelection(null);
  if (selection === 'new') return <SignIn onBack={showList} />;
  if (selectedProfile) return <Unlock profile={selectedProfile} onBack={showList} />;

  const sortedProfiles = [...profiles].sort((first, second) =>
    first.displayName.localeCompare(second.displayName, i18n.language),
  );
  return (
    <WelcomeScreen>
      <Column gap="sm">
        <Text variant="figure" role="heading">
          {t('switchUser.title')}
        </Text>
        <Text color="secondaryText">{t('switchUser.hint')}</Text>
      </Column>
      <Column>
        {sortedProfiles.map((profile) => (
          <ProfileCard
            key={profile.account.userId}
            profile={profile}
            onPress={() => setSelection(profile.account.userId)}
          />
        ))}
        <Button
          variant="dashed"
          icon="person-add"
          label={t('switchUser.addPerson')}
          onPress={() => setSelection('new')}
        />
      </Column>
    </WelcomeScreen>
  );
}
