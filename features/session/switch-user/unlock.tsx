import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LinkButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { PinPad } from '@/components/pin-pad';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { WelcomeScreen } from '@/components/welcome-screen';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/use-action';
import type { Profile } from '@/stores/profiles';

import { needsPassword, PIN_LENGTH, unlockSession } from './pin';
import { removeExpiredUser, signIn } from '../mutations';

function RemoveUserButton({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkButton label={t('switchUser.remove')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmSheet
          title={t('switchUser.removeTitle', { name: profile.displayName })}
          message={t('switchUser.removeMessage')}
          confirmLabel={t('switchUser.remove')}
          onConfirm={() => removeExpiredUser(services, profile.account)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Asks for the PIN of `profile`, or for their password when the PIN is no longer accepted. */
export function Unlock({ profile, onBack }: { profile: Profile; onBack: () => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const unlock = useAction((pin: string) => unlockSession(services, profile.account, pin));
  const authenticate = useAction(() => signIn(services, profile.organisationCode, i18n.language));

  // An attempt counts as failed while it is checked, and the last one may still be right.
  const isLockedOut = needsPassword(profile) && !unlock.isPending;
  const reason = profile.hasExpired ? 'expired' : 'blocked';
  return (
    <WelcomeScreen>
      <Row gap="md">
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
        <Text variant="heading" role="heading" isFlexible>
          {profile.displayName}
        </Text>
      </Row>
      {isLockedOut ? (
        <EmptyState
          variant="alert"
          icon="lock-clock"
          title={t(`switchUser.${reason}.title`)}
          hint={t(`switchUser.${reason}.hint`)}
        >
          <ErrorText message={authenticate.errorMessage} />
          <Button
            variant="primary"
            icon="login"
            label={t('session.signIn')}
            isBusy={authenticate.isPending}
            onPress={() => void authenticate.run()}
          />
          {profile.hasExpired && <RemoveUserButton profile={profile} />}
        </EmptyState>
      ) : (
        <>
          <PinPad
            label={t('switchUser.enterPin')}
            digitCount={PIN_LENGTH}
            error={unlock.errorMessage}
            onComplete={(pin) => void unlock.run(pin)}
          />
          <ErrorText message={authenticate.errorMessage} />
          <LinkButton label={t('switchUser.forgotPin')} onPress={() => void authenticate.run()} />
        </>
      )}
    </WelcomeScreen>
  );
}
