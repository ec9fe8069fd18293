import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, SPACING } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { usePalette } from '@/hooks/use-palette';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Row } from './layout';
import { PressableSurface } from './pressable-surface';
import { Text } from './text';
import { FieldButton } from './text-field';

interface SelectButtonProps {
  label: string;
  /** The chosen value as the user reads it. Empty shows the placeholder. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  hasChevron?: boolean;
  onPress: () => void;
}

export function SelectButton({
  label,
  text,
  placeholder,
  icon,
  hasError,
  hasChevron,
  onPress,
}: SelectButtonProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  const shownText = text || (placeholder ?? t('common.choose'));
  return (
    <PressableSurface
      aria-label={`${label}: ${shownText}`}
      onPress={onPress}
      style={styles.button}
      faceStyle={[styles.face, hasError && { borderColor: palette.error }]}
    >
      {icon && <Icon name={icon} color="link" />}
      <Text color={text ? 'text' : 'secondaryText'} style={styles.text}>
        {shownText}
      </Text>
      {hasChevron && <Icon name="expand-more" color="secondaryText" />}
    </PressableSurface>
  );
}

export function ClearButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <FieldButton icon="close" label={t('common.clearField', { label })} onPress={onPress} />;
}

interface SelectFieldProps extends FieldProps, Omit<SelectButtonProps, 'hasError' | 'hasChevron'> {
  /** Makes the value optional. */
  onClear?: () => void;
}

/** Shows a chosen value, and opens its picker when pressed. */
export function SelectField({
  hint,
  error,
  isLabelHidden,
  onClear,
  ...props
}: SelectFieldProps): ReactNode {
  const canClear = onClear && !!props.text;
  return (
    <Field label={props.label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Row gap="none">
        <SelectButton hasError={!!error} hasChevron={!canClear} {...props} />
        {canClear && <ClearButton label={props.label} onPress={onClear} />}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  text: { flexGrow: 1 },
  face: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
