import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { OUTLINE_WIDTH, PRESS_DURATION_MS, RADIUS, SHADOW_OFFSET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

export interface PressableSurfaceProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  fill?: string;
  shadowColor?: string;
  radius?: number;
  /** Positions the surface in its parent. */
  style?: StyleProp<ViewStyle>;
  /** Lays out the children inside the outline. */
  faceStyle?: StyleProp<ViewStyle>;
}

/** An outlined box that moves onto its shadow while it is pressed. */
export function PressableSurface({
  children,
  fill,
  shadowColor,
  radius = RADIUS.button,
  faceStyle,
  ...props
}: PressableSurfaceProps): ReactNode {
  const palette = usePalette();
  const transitionDuration = useReducedMotion() ? 0 : PRESS_DURATION_MS;
  const pressedOffset = shadowColor ? SHADOW_OFFSET : SHADOW_OFFSET / 2;

  return (
    <Pressable role="button" {...props}>
      {({ pressed }) => (
        <>
          {shadowColor && (
            <View style={[styles.shadow, { backgroundColor: shadowColor, borderRadius: radius }]} />
          )}
          <Animated.View
            style={[
              styles.face,
              {
                backgroundColor: fill ?? (pressed ? palette.tint : palette.surface),
                borderColor: palette.outline,
                borderRadius: radius,
                transform: [
                  { translateX: pressed ? pressedOffset : 0 },
                  { translateY: pressed ? pressedOffset : 0 },
                ],
                transitionProperty: 'transform',
                transitionDuration,
              },
              faceStyle,
            ]}
          >
            {children}
          </Animated.View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    top: SHADOW_OFFSET,
    left: SHADOW_OFFSET,
    right: -SHADOW_OFFSET,
    bottom: -SHADOW_OFFSET,
  },
  face: { flexGrow: 1, borderWidth: OUTLINE_WIDTH },
});
