import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from './button';
import { TextField } from './text-field';

/** Typing a code, for a worn label or a camera that is off. */
export function CodeEntry({ onSubmit }: { onSubmit: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  function submit(): void {
    if (!code.trim()) return setError(t('scan.codeRequired'));
    Keyboard.dismiss();
    onSubmit(code);
  }

  return (
    <>
      <TextField
        variant="code"
        label={t('scan.typeCode')}
        enterKeyHint="search"
        value={code}
        error={error}
        onChangeText={(text) => {
          setCode(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Button variant="primary" icon="search" label={t('scan.find')} onPress={submit} />
    </>
  );
}
