import { type ComponentRef, type ReactNode, type Ref, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MAX_LINE_LENGTH, MAX_PARAGRAPH_LENGTH } from '@/constants/limits';
import {
  BUTTON_HEIGHT,
  FONTS,
  OUTLINE_WIDTH,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '@/constants/tokens';
import { ReportTypingContext } from '@/contexts/typing';
import type { IconName } from '@/data/icons';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { usePalette } from '@/hooks/use-palette';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';

const VARIANT_PROPS = {
  line: { maxLength: MAX_LINE_LENGTH },
  paragraph: { maxLength: MAX_PARAGRAPH_LENGTH, multiline: true, textAlignVertical: 'top' },
  code: { maxLength: MAX_LINE_LENGTH, autoCapitalize: 'characters', autoCorrect: false },
  number: { maxLength: MAX_LINE_LENGTH, inputMode: 'decimal', selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  variant?: keyof typeof VARIANT_PROPS;
  icon?: IconName;
  /** Shown inside the outline at the right, such as a unit or a `FieldButton`. */
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  variant = 'line',
  icon,
  trailing,
  onFocus,
  onBlur,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const reportTyping = use(ReportTypingContext);
  const [isFocused, setIsFocused] = useState(false);

  const idleColor = error ? palette.error : palette.outline;
  const boxColors = {
    backgroundColor: palette.surface,
    borderColor: isFocused && !error ? palette.link : idleColor,
  };
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={[styles.box, boxColors]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="secondaryText" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.secondaryText}
          {...VARIANT_PROPS[variant]}
          {...inputProps}
          onChangeText={(text) => {
            // A number or a search is quicker to type again than to confirm.
            if (variant !== 'number' && inputProps.enterKeyHint !== 'search') reportTyping?.();
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, variant !== 'line' && styles[variant], { color: palette.text }]}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface FieldButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** An icon button without an outline, for use inside a field or a row. */
export function FieldButton({ icon, label, onPress }: FieldButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.fieldButton, pressed && styles.pressed]}
    >
      <Icon name={icon} />
    </Pressable>
  );
}

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'autoFocus' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ trailing, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  const clearButton = (
    <FieldButton icon="close" label={t('common.clear')} onPress={() => props.onChangeText('')} />
  );
  return (
    <TextField
      icon="search"
      isLabelHidden
      placeholder={hasLargeText ? t('common.search') : props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value ? clearButton : trailing}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.button,
  },
  icon: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2 * OUTLINE_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.medium,
    fontSize: 16,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  paragraph: { minHeight: 120, lineHeight: 22 },
  code: { fontFamily: FONTS.code },
  number: { fontFamily: FONTS.code, fontSize: 18 },
  fieldButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
});
