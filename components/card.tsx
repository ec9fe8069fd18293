import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ALERT_OUTLINE_WIDTH,
  OUTLINE_WIDTH,
  RADIUS,
  SHADOW_OFFSET,
  SPACING,
  type Tone,
} from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { usePalette, useToneColors } from '@/hooks/use-palette';

import { Icon } from './icon';
import { Row } from './layout';
import { PressableSurface } from './pressable-surface';
import { Text } from './text';

interface CardProps {
  children: ReactNode;
  /** Colours the shadow. Only status cards and key figures have one. */
  tone?: Tone;
  /** Adds the thick red outline of overdue work. */
  isAlert?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function Card({
  children,
  tone = 'plain',
  isAlert,
  isSelected,
  onPress,
  testID,
}: CardProps): ReactNode {
  const palette = usePalette();
  const toneColors = useToneColors(tone);

  const shadowColor = tone === 'plain' ? undefined : toneColors.fill;
  const faceStyle = [
    styles.face,
    isSelected
      ? { borderColor: palette.link, backgroundColor: palette.tint }
      : { borderColor: palette.outline, backgroundColor: palette.surface },
    isAlert && { borderColor: palette.error, borderWidth: ALERT_OUTLINE_WIDTH },
  ];
  if (onPress) {
    return (
      <PressableSurface
        onPress={onPress}
        shadowColor={shadowColor}
        radius={RADIUS.card}
        faceStyle={faceStyle}
        testID={testID}
      >
        {children}
      </PressableSurface>
    );
  }
  const boxShadow = shadowColor && `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0 ${shadowColor}`;
  return (
    <View style={{ boxShadow, borderRadius: RADIUS.card }} testID={testID}>
      <View style={faceStyle}>{children}</View>
    </View>
  );
}

interface CardBandProps {
  tone: Tone;
  icon: IconName;
  label: string;
  /** Shown at the right in monospace, such as a number or a timer. */
  code?: string;
  codeIcon?: IconName;
}

/** The coloured strip at the top of a card. */
export function CardBand({ tone, icon, label, code, codeIcon }: CardBandProps): ReactNode {
  const palette = usePalette();
  const { fill, text } = useToneColors(tone);

  const divider = tone === 'plain' && { borderBottomWidth: 1, borderColor: palette.divider };
  return (
    <View style={[styles.band, { backgroundColor: fill }, divider]}>
      <Row style={styles.bandLabel}>
        <Icon name={icon} size={18} color={text} />
        <Text variant="label" color={text}>
          {label}
        </Text>
      </Row>
      {code !== undefined && (
        <Row>
          {codeIcon && <Icon name={codeIcon} size={16} color={text} />}
          <Text variant="code" color={text}>
            {code}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { borderWidth: OUTLINE_WIDTH, borderRadius: RADIUS.card, overflow: 'hidden' },
  bandLabel: { flexGrow: 1, flexShrink: 1 },
  band: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
