import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureStateManager, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { RADIUS, SHADOW_OFFSET, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import type { DropTarget, JobCard } from '../moves';
import type { DragController, Point } from './controller';
import { DragContext, type ViewRef } from './zones';

const LIFT_DELAY_MS = 250;
const TRACKING_INTERVAL_MS = 32;
/** At a font scale of 1. */
const LIFTED_CARD_WIDTH = 148;
const LIFTED_CARD_MARGIN = SPACING.md;
/** Holds the lifted card above the finger that would otherwise hide it. */
const LIFTED_CARD_RAISE = 56;

interface DragAreaProps {
  controller: DragController;
  isEnabled: boolean;
  renderLiftedCard: (card: JobCard) => ReactNode;
  /** The card stays lifted until the promise resolves. */
  onDrop: (card: JobCard, target: DropTarget) => Promise<void>;
  children: ReactNode;
}

/**
 * One gesture serves every card: a gesture on the card itself would end when the list, scrolling
 * under the drag, recycles that card's row. The lifted card follows the pointer on the UI thread.
 */
export function DragArea({
  controller,
  isEnabled,
  renderLiftedCard,
  onDrop,
  children,
}: DragAreaProps): ReactNode {
  const palette = usePalette();
  const cardWidth = LIFTED_CARD_WIDTH * useWindowDimensions().fontScale;
  const areaRef: ViewRef = useRef(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const bounds = useSharedValue({ x: 0, y: 0, width: 0 });
  const card = useStore(controller.store, (state) => state.source?.value);

  useEffect(() => {
    const area = card && areaRef.current?.getBoundingClientRect();
    if (!area) return;
    bounds.set({ x: area.x, y: area.y, width: area.width });
    const timer = setInterval(() => controller.track(pointer.get()), TRACKING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [bounds, card, controller, pointer]);

  /** An active gesture cancels presses and scrolling, so it must not activate away from a card. */
  function handleTouch(handlerTag: number, point: Point): void {
    if (!controller.claimsTouch(point)) GestureStateManager.fail(handlerTag);
  }

  function handleLift(point: Point): void {
    if (controller.lift(point)) void selectionAsync();
  }

  async function finishDrag(point: Point | null): Promise<void> {
    const drop = point && controller.findDrop(point);
    if (drop) await onDrop(drop.card, drop.target);
    controller.release();
  }

  function handleRelease(point: Point | null): void {
    void finishDrag(point);
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    activateAfterLongPress: LIFT_DELAY_MS,
    onTouchesDown: ({ handlerTag, changedTouches }) => {
      'worklet';
      const touch = changedTouches[0];
      if (touch) scheduleOnRN(handleTouch, handlerTag, { x: touch.absoluteX, y: touch.absoluteY });
    },
    onActivate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      pointer.set({ x, y });
      scheduleOnRN(handleLift, { x, y });
    },
    onUpdate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      pointer.set({ x, y });
    },
    onDeactivate: ({ absoluteX: x, absoluteY: y, canceled }) => {
      'worklet';
      scheduleOnRN(handleRelease, canceled ? null : { x, y });
    },
  });

  const position = useAnimatedStyle(() => {
    const { x, y, width } = bounds.get();
    const left = pointer.get().x - x - cardWidth / 2;
    const maxLeft = width - cardWidth - LIFTED_CARD_MARGIN;
    return {
      transform: [
        { translateX: Math.max(LIFTED_CARD_MARGIN, Math.min(left, maxLeft)) },
        { translateY: pointer.get().y - y - LIFTED_CARD_RAISE },
        { rotate: '-4deg' },
      ],
    };
  });
  const boxShadow = `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0 ${palette.outline}`;
  return (
    <DragContext value={controller}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View ref={areaRef} collapsable={false} style={styles.area}>
          {children}
          {card && (
            <Animated.View
              testID="lifted-card"
              style={[styles.card, { width: cardWidth, boxShadow }, position]}
            >
              {renderLiftedCard(card)}
            </Animated.View>
          )}
        </View>
      </GestureDetector>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: RADIUS.button,
    pointerEvents: 'none',
  },
});
