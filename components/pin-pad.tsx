import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, OUTLINE_WIDTH, RADIUS, TEXT_STYLES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { PressableSurface } from './pressable-surface';
import { Text } from './text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MARK_SIZE = 24;

interface PinPadProps {
  label: string;
  digitCount: number;
  error?: string;
  /** Called at the last digit. The pad then clears itself. */
  onComplete: (pin: string) => void;
}

/** A keypad with keys large enough for gloves. */
export function PinPad({ label, digitCount, error, onComplete }: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [digits, setDigits] = useState('');

  function handleDigit(digit: string): void {
    void selectionAsync();
    const pin = digits + digit;
    setDigits(pin.length < digitCount ? pin : '');
    if (pin.length === digitCount) onComplete(pin);
  }

  function renderKey(digit: string): ReactNode {
    return (
      <PressableSurface
        key={digit}
        onPress={() => handleDigit(digit)}
        style={styles.key}
        faceStyle={styles.face}
      >
        <Text variant="heading">{digit}</Text>
      </PressableSurface>
    );
  }

  return (
    <Column gap="sm">
      <Text variant="label" align="center" aria-live="polite">
        {label}
      </Text>
      <Row
        gap="lg"
        justify="center"
        accessible
        role="img"
        aria-label={t('common.countOf', { done: digits.length, total: digitCount })}
      >
        {Array.from({ length: digitCount }, (_, index) => {
          const backgroundColor = index < digits.length ? palette.primary : palette.surface;
          return (
            <View
              key={index}
              style={[styles.mark, { backgroundColor, borderColor: palette.outline }]}
            />
          );
        })}
      </Row>
      <Text
        variant="secondary"
        color="error"
        align="center"
        aria-live="assertive"
        style={styles.error}
      >
        {error}
      </Text>
      {DIGIT_ROWS.map((row) => (
        <Row key={row.join('')}>{row.map(renderKey)}</Row>
      ))}
      <Row align="stretch">
        <View style={styles.key} />
        {renderKey('0')}
        <PressableSurface
          aria-label={t('common.delete')}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
          faceStyle={styles.face}
        >
          <Icon name="backspace" />
        </PressableSurface>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // An error must not move the keys while the user types again.
  error: { minHeight: TEXT_STYLES.secondary.lineHeight },
  key: { flex: 1 },
  face: { minHeight: BUTTON_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.badge,
  },
});
