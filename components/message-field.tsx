import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_PARAGRAPH_LENGTH } from '@/constants/limits';
import {
  BUTTON_HEIGHT,
  OUTLINE_WIDTH,
  RADIUS,
  SPACING,
  TEXT_STYLES,
  WHITE,
} from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';
import { Row } from './layout';
import { PressableSurface } from './pressable-surface';
import { Text } from './text';

const MIN_INPUT_HEIGHT = BUTTON_HEIGHT - 2 * OUTLINE_WIDTH;
const MAX_VISIBLE_LINE_COUNT = 5;

interface MessageFieldProps {
  label: string;
  sendLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Shown inside the outline at the right, such as a `FieldButton`. */
  trailing?: ReactNode;
}

/** A field that grows with its text, beside its send button. */
export function MessageField({
  label,
  sendLabel,
  onSend,
  trailing,
  ...inputProps
}: MessageFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  const boxColors = {
    backgroundColor: palette.surface,
    borderColor: isFocused ? palette.link : palette.outline,
  };
  return (
    <Row align="flex-end">
      <View style={[styles.box, boxColors]}>
        <View style={styles.inputArea}>
          {/* An invisible copy of the text gives the input its height. */}
          <Text
            aria-hidden
            numberOfLines={MAX_VISIBLE_LINE_COUNT}
            style={[styles.text, styles.copy]}
          >
            {`${inputProps.value}\u00a0`}
          </Text>
          <TextInput
            {...inputProps}
            aria-label={label}
            placeholder={label}
            placeholderTextColor={palette.secondaryText}
            multiline
            maxLength={MAX_PARAGRAPH_LENGTH}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[StyleSheet.absoluteFill, styles.text, styles.input, { color: palette.text }]}
          />
        </View>
        {trailing}
      </View>
      <PressableSurface
        aria-label={sendLabel}
        onPress={onSend}
        fill={palette.primary}
        shadowColor={palette.outline}
        style={styles.send}
        faceStyle={styles.sendFace}
      >
        <Icon name="send" color={WHITE} />
      </PressableSurface>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.button,
  },
  inputArea: { flex: 1 },
  text: {
    ...TEXT_STYLES.body,
    paddingHorizontal: SPACING.md,
    paddingVertical: (MIN_INPUT_HEIGHT - TEXT_STYLES.body.lineHeight) / 2,
  },
  copy: { opacity: 0 },
  input: {
    textAlignVertical: 'top',
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  send: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
  sendFace: { alignItems: 'center', justifyContent: 'center' },
});
