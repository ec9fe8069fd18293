import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

/** Fills its parent. Pinch or double tap zooms its children, and a drag moves them. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function moveView(scaleChange: number, changeX: number, changeY: number): void {
    'worklet';
    const current = view.get();
    const scale = clamp(current.scale * scaleChange, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    const [maxX, maxY] = [((scale - 1) * width) / 2, ((scale - 1) * height) / 2];
    view.set({
      scale,
      x: clamp(current.x * ratio + changeX, -maxX, maxX),
      y: clamp(current.y * ratio + changeY, -maxY, maxY),
    });
  }

  const pinch = usePinchGesture({ onUpdate: (event) => moveView(event.scaleChange, 0, 0) });
  const pan = usePanGesture({ onUpdate: (event) => moveView(1, event.changeX, event.changeY) });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      const factor = view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      moveView(factor, (width / 2 - x) * factor, (height / 2 - y) * factor);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
