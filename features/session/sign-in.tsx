import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { WelcomeArt } from '@/components/welcome-art';
import { WelcomeScreen } from '@/components/welcome-screen';
import { useServices } from '@/contexts/services';
import { LanguageChoice } from '@/features/settings';
import { useAction } from '@/hooks/use-action';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { MINIMUM_SERVER_VERSION, UnsupportedVersionError } from '@/lib/api/sign-in';
import { RuleError } from '@/lib/errors';
import { useSession } from '@/stores/session';

import { signIn } from './mutations';

/** On a shorter phone, the drawing would push the sign-in button off the screen. */
const MIN_HEIGHT_FOR_ART = 780;

function Pitch(): ReactNode {
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const isCompact = useIsCompactLayout();
  const isWide = useIsWideLayout();

  return (
    <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
      {!isWide && !isCompact && height >= MIN_HEIGHT_FOR_ART && <WelcomeArt />}
      <Text variant={isCompact ? 'heading' : 'figure'} role="heading">
        {t('session.headline')}
      </Text>
      <Text color="secondaryText">{t('session.pitch')}</Text>
      <Row wraps>
        <Badge tone="yellow" icon="cloud-off" label={t('session.worksOffline')} />
        <Badge tone="green" icon="check" label={t('session.nothingLost')} />
      </Row>
    </Column>
  );
}

/** `onBack` returns to the list of a shared device's users. */
export function SignIn({ onBack }: { onBack?: () => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const session = useSession();
  const [code, setCode] = useState(session.organisationCode);
  const submit = useAction(async () => {
    if (!code.trim()) throw new RuleError('session.codeRequired');
    await signIn(services, code.trim(), i18n.language);
  });

  if (submit.error instanceof UnsupportedVersionError) {
    const versions = { actual: submit.error.serverVersion, minimum: MINIMUM_SERVER_VERSION };
    return (
      <WelcomeScreen>
        <EmptyState
          variant="alert"
          icon="update"
          title={t('session.unsupportedVersion')}
          hint={t('session.unsupportedVersionHint', versions)}
        >
          <Button label={t('common.back')} icon="arrow-back" onPress={submit.clearError} />
        </EmptyState>
      </WelcomeScreen>
    );
  }
  return (
    <WelcomeScreen>
      {session.hasExpired && !onBack ? (
        <EmptyState
          variant="alert"
          icon="lock-clock"
          title={t('session.expired')}
          hint={t('session.expiredHint')}
        />
      ) : (
        <Pitch />
      )}
      <Column gap="lg">
        <TextField
          variant="code"
          label={t('session.organisationCode')}
          hint={t('session.organisationCodeHint')}
          autoCapitalize="none"
          enterKeyHint="go"
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => void submit.run()}
          error={submit.errorMessage}
        />
        <Button
          variant="primary"
          icon="login"
          label={t('session.signIn')}
          isBusy={submit.isPending}
          onPress={() => void submit.run()}
        />
        {onBack && <Button label={t('common.back')} icon="arrow-back" onPress={onBack} />}
      </Column>
      <LanguageChoice />
    </WelcomeScreen>
  );
}
