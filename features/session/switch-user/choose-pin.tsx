import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { PinPad } from '@/components/pin-pad';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { WelcomeScreen } from '@/components/welcome-screen';
import { useServices } from '@/contexts/services';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { RuleError } from '@/lib/errors';
import { findProfile, useProfile, useProfiles } from '@/stores/profiles';
import { showToast } from '@/stores/toast';

import { PIN_LENGTH, savePin, verifyPin } from './pin';

interface NewPinPadProps {
  /** If it throws, the pad shows why and starts again. */
  onChoose: (pin: string) => Promise<void>;
}

/** Asks for a new PIN twice. */
function NewPinPad({ onChoose }: NewPinPadProps): ReactNode {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const enter = useAction(async (pin: string) => {
    setFirstPin(firstPin === null ? pin : null);
    if (firstPin === null) return;
    if (pin !== firstPin) throw new RuleError('switchUser.pinMismatch');
    await onChoose(pin);
  });

  return (
    <PinPad
      label={t(firstPin === null ? 'switchUser.newPin' : 'switchUser.repeatPin')}
      digitCount={PIN_LENGTH}
      error={enter.errorMessage}
      onComplete={(pin) => void enter.run(pin)}
    />
  );
}

export function NewPinSheet({
  onChoose,
  onClose,
}: NewPinPadProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { user } = useViewer();
  const { services, account } = useWorkspace();
  // Otherwise anyone at an unlocked device could give themselves lasting access to the account.
  const [isVerified, setIsVerified] = useState(!findProfile(account.userId));
  const verify = useAction(async (pin: string) => {
    await verifyPin(services, account, pin);
    setIsVerified(true);
  });

  return (
    <Sheet title={t('switchUser.choosePin')} onClose={onClose}>
      <Text variant="secondary">{t('switchUser.choosePinHint', { name: user.displayName })}</Text>
      {isVerified ? (
        <NewPinPad onChoose={onChoose} />
      ) : (
        <PinPad
          label={t('switchUser.currentPin')}
          digitCount={PIN_LENGTH}
          error={verify.errorMessage}
          onComplete={(pin) => void verify.run(pin)}
        />
      )}
    </Sheet>
  );
}

/** On a device that others use, a user chooses a PIN before anything else. */
export function PinGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const viewer = useViewer();
  const profile = useProfile(viewer.user.id);
  const isShared = useProfiles(({ profiles }) => profiles.length > 0);

  if (profile || !isShared) return children;
  return (
    <WelcomeScreen>
      <Column gap="sm">
        <Text variant="heading" role="heading">
          {t('switchUser.choosePin')}
        </Text>
        <Text variant="secondary">
          {t('switchUser.choosePinHint', { name: viewer.user.displayName })}
        </Text>
      </Column>
      <NewPinPad onChoose={(pin) => savePin(services, viewer, pin)} />
    </WelcomeScreen>
  );
}

export function ChangePinRow(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const viewer = useViewer();
  const profile = useProfile(viewer.user.id);
  const [isOpen, setIsOpen] = useState(false);

  async function handleChoice(pin: string): Promise<void> {
    await savePin(services, viewer, pin);
    setIsOpen(false);
    showToast(t('switchUser.pinSaved'));
  }

  return (
    <>
      <ListRow
        icon="dialpad"
        title={t(profile ? 'switchUser.changePin' : 'switchUser.choosePin')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NewPinSheet onChoose={handleChoice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
