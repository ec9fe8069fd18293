import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { CheckboxRow } from '@/components/checkbox-row';
import { FormField, FormTextField } from '@/components/form';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { FieldButton } from '@/components/text-field';
import { MAX_PARAGRAPH_LENGTH } from '@/constants/limits';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';

import type { ProcedureValues } from './rules';

interface StepEditorProps {
  control: Control<ProcedureValues>;
  index: number;
  stepCount: number;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
}

export function StepEditor({
  control,
  index,
  stepCount,
  onMove,
  onRemove,
}: StepEditorProps): ReactNode {
  const { t } = useTranslation();

  const number = index + 1;
  const label = t('procedures.step', { number });
  return (
    <Card>
      <Column gap="none" style={styles.content}>
        <Row gap="none" style={styles.header}>
          <Text variant="label" isFlexible>
            {label}
          </Text>
          {index > 0 && (
            <FieldButton
              icon="arrow-upward"
              label={t('procedures.moveUp', { number })}
              onPress={() => onMove(index - 1)}
            />
          )}
          {number < stepCount && (
            <FieldButton
              icon="arrow-downward"
              label={t('procedures.moveDown', { number })}
              onPress={() => onMove(index + 1)}
            />
          )}
          {number === stepCount && <View style={styles.spacer} />}
          {stepCount > 1 && (
            <FieldButton
              icon="delete-outline"
              label={t('procedures.removeStep', { number })}
              onPress={onRemove}
            />
          )}
        </Row>
        <FormTextField
          control={control}
          name={`steps.${index}.text`}
          label={label}
          isLabelHidden
          placeholder={t('procedures.stepExample')}
          multiline
          maxLength={MAX_PARAGRAPH_LENGTH}
        />
      </Column>
      <FormField
        control={control}
        name={`steps.${index}.required`}
        render={({ value, onChange }) => (
          <CheckboxRow title={t('interventions.required')} isChecked={value} onChange={onChange} />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  // Keeps the up arrow of the last step out of the down arrows' column.
  spacer: { width: TOUCH_TARGET },
  header: { minHeight: TOUCH_TARGET, marginRight: -SPACING.md },
});
