import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/text';
import { INK, LIGHT_PALETTE, OUTLINE_WIDTH, RADIUS, SPACING, WHITE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { buildPathData, type Point, type Stroke, STROKE_WIDTH } from './drawing';

interface SignaturePadProps {
  value: Stroke[];
  /** Called each time the finger lifts. */
  onChange: (strokes: Stroke[]) => void;
}

export function SignaturePad({ value, onChange }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [shownStroke, setShownStroke] = useState<Stroke>([]);
  // Events can arrive faster than renders, so the handlers do not read the state.
  const stroke = useRef<Stroke>([]);
  // On Android, `locationX` refers to another view once the finger leaves the pad.
  const origin = useRef<Point>({ x: 0, y: 0 });

  function setStroke(points: Stroke): void {
    stroke.current = points;
    setShownStroke(points);
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    origin.current = { x: pageX - locationX, y: pageY - locationY };
    setStroke([{ x: locationX, y: locationY }]);
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    setStroke([...stroke.current, { x: pageX - origin.current.x, y: pageY - origin.current.y }]);
  }

  function handleEnd(): void {
    onChange([...value, stroke.current]);
    setStroke([]);
  }

  return (
    <View
      role="img"
      accessible
      aria-label={t('interventions.signature.pad')}
      style={[styles.pad, { borderColor: palette.outline }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleEnd}
      onResponderTerminate={handleEnd}
    >
      <View style={styles.content}>
        <View style={styles.baseline}>
          <Text
            variant="secondary"
            color={LIGHT_PALETTE.secondaryText}
            align="center"
            selectable={false}
          >
            {t('interventions.signature.pad')}
          </Text>
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={buildPathData([...value, shownStroke])}
            fill="none"
            stroke={INK}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: WHITE,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  baseline: {
    margin: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: OUTLINE_WIDTH,
    borderColor: LIGHT_PALETTE.divider,
  },
});
