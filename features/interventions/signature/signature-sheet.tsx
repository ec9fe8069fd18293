import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button, LinkButton } from '@/components/button';
import { FormField, FormTextField } from '@/components/form';
import { Column, Row } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/services';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import type { Intervention } from '@/lib/database/tables/interventions';
import { RuleError } from '@/lib/errors';
import { requiredText } from '@/lib/validation';

import { renderSignature, type Stroke } from './drawing';
import { signWork } from './mutations';
import { SignaturePad } from './signature-pad';

const signatureSchema = z.object({
  signerName: requiredText,
  strokes: z.array(z.custom<Stroke>()),
});

interface SignatureSheetProps {
  intervention: Intervention;
  onClose: () => void;
}

export function SignatureSheet({ intervention, onClose }: SignatureSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { images } = useServices();
  const [base] = useState(intervention);
  const { control, handleSubmit } = useForm<z.infer<typeof signatureSchema>>({
    resolver: zodResolver(signatureSchema),
    defaultValues: { signerName: '', strokes: [] },
  });
  const sign = useAction((method: 'drawing' | 'name') =>
    handleSubmit(async ({ signerName, strokes }) => {
      if (method === 'drawing' && strokes.length === 0) {
        throw new RuleError('interventions.signature.drawFirst');
      }
      await signWork(workspace, images, base, {
        signerName,
        image: method === 'drawing' ? renderSignature(strokes) : null,
      });
      onClose();
    })(),
  );

  const footer = (
    <>
      <ErrorText message={sign.errorMessage} />
      <Button
        variant="primary"
        icon="check"
        label={t('interventions.signature.sign')}
        isBusy={sign.isPending}
        onPress={() => void sign.run('drawing')}
      />
    </>
  );
  return (
    <Sheet title={t('interventions.signature.title')} body="fill" onClose={onClose} footer={footer}>
      <Column isFlexible style={styles.body}>
        <FormTextField
          control={control}
          name="signerName"
          label={t('interventions.signature.signerName')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <FormField
          control={control}
          name="strokes"
          render={({ value, onChange }) => (
            <Column gap="none" isFlexible>
              <SignaturePad
                value={value}
                onChange={(strokes) => {
                  sign.clearError();
                  onChange(strokes);
                }}
              />
              <Row justify="space-between" wraps>
                <LinkButton icon="replay" label={t('common.clear')} onPress={() => onChange([])} />
                <LinkButton
                  label={t('interventions.signature.byName')}
                  onPress={() => void sign.run('name')}
                />
              </Row>
            </Column>
          )}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: SPACING.lg } });
