import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LinkButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/services';
import { useViewer } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useProfile } from '@/stores/profiles';

import { NewPinSheet } from './choose-pin';
import { lockSession, savePin } from './pin';

/** Locks the session, after asking for a PIN if the user has none. */
function SwitchUser({ children }: { children: (onPress: () => void) => ReactNode }): ReactNode {
  const services = useServices();
  const viewer = useViewer();
  const profile = useProfile(viewer.user.id);
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  const lock = useAction(() => lockSession(services, viewer));

  async function handleChoice(pin: string): Promise<void> {
    await savePin(services, viewer, pin);
    await lockSession(services, viewer);
  }

  return (
    <>
      {children(() => (profile ? void lock.run() : setIsChoosingPin(true)))}
      <ErrorText message={lock.errorMessage} />
      {isChoosingPin && (
        <NewPinSheet onChoose={handleChoice} onClose={() => setIsChoosingPin(false)} />
      )}
    </>
  );
}

export function CurrentUserButton(): ReactNode {
  const { t } = useTranslation();
  const { user } = useViewer();
  const hasLargeText = useHasLargeText();
  return (
    <SwitchUser>
      {(onPress) => (
        <Row testID="current-user" wraps={hasLargeText} style={!hasLargeText && styles.line}>
          <Icon name="account-circle" size={20} color="secondaryText" />
          <Text variant="caption" numberOfLines={2} isFlexible={!hasLargeText}>
            {user.displayName}
          </Text>
          <LinkButton icon="swap-horiz" label={t('switchUser.switch')} onPress={onPress} />
        </Row>
      )}
    </SwitchUser>
  );
}

export function SwitchUserRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchUser>
      {(onPress) => <ListRow icon="swap-horiz" title={t('switchUser.switch')} onPress={onPress} />}
    </SwitchUser>
  );
}

const styles = StyleSheet.create({
  // The link's touch target overlaps the gaps around the line instead of widening them.
  line: { marginVertical: -SPACING.lg },
});
