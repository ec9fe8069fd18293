import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS } from '@/constants/tokens';
import { useRequiredContext } from '@/contexts/required-context';
import { usePalette } from '@/hooks/use-palette';

import type { DropTarget, JobCard } from '../moves';
import type { DragController, Viewport, Zone } from './controller';

export const DragContext = createContext<DragController | null>(null);
const ViewportContext = createContext<Viewport | null>(null);

export type ViewRef = RefObject<ComponentRef<typeof View> | null>;

function useDragController(): DragController {
  return useRequiredContext(DragContext, 'DragContext');
}

/** Registers the view that takes the returned ref. A null `value` registers nothing. */
function useZone<Value>(zones: Set<Zone<Value>>, id: string, value: Value | null): ViewRef {
  const ref: ViewRef = useRef(null);
  const viewport = use(ViewportContext);

  useEffect(() => {
    if (value === null) return;
    const zone = { id, value, viewport, measure: () => ref.current?.getBoundingClientRect() };
    zones.add(zone);
    return () => void zones.delete(zone);
  }, [id, value, viewport, zones]);

  return ref;
}

interface DragViewportProps extends Pick<Viewport, 'scrollBy'> {
  children: ReactNode;
}

/** Wraps a list that holds cards or targets. The first `scrollBy` is kept. */
export function DragViewport({ scrollBy, children }: DragViewportProps): ReactNode {
  const ref: ViewRef = useRef(null);
  const [viewport] = useState<Viewport>(() => ({
    scrollBy,
    measure: () => ref.current?.getBoundingClientRect(),
  }));
  return (
    <View ref={ref} collapsable={false} style={styles.fill}>
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </View>
  );
}

interface DragSourceProps {
  card: JobCard;
  isEnabled: boolean;
  children: ReactNode;
}

export function DragSource({ card, isEnabled, children }: DragSourceProps): ReactNode {
  const palette = usePalette();
  const { sources, store } = useDragController();
  const id = [card.job.id, card.cell?.userId, card.cell?.day].join('/');
  const ref = useZone(sources, id, isEnabled ? card : null);
  const isLifted = useStore(store, (state) => state.source?.id === id);
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.source, isLifted && { backgroundColor: palette.divider }]}
    >
      <View collapsable={false} style={isLifted && styles.lifted}>
        {children}
      </View>
    </View>
  );
}

function getTargetId(target: DropTarget): string {
  if (target.kind === 'cell') return `${target.cell.userId}/${target.cell.day}`;
  return target.kind === 'day' ? target.day : target.kind;
}

export function DropZone({
  target,
  children,
  ...props
}: ViewProps & { target: DropTarget }): ReactNode {
  const palette = usePalette();
  const { targets, store } = useDragController();
  const id = getTargetId(target);
  const ref = useZone(targets, id, target);
  const isHovered = useStore(store, (state) => state.target?.id === id);

  const highlight = { backgroundColor: palette.tint, borderColor: palette.link };
  return (
    <View ref={ref} collapsable={false} {...props}>
      {isHovered && <View style={[StyleSheet.absoluteFill, styles.highlight, highlight]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  source: { borderRadius: RADIUS.button },
  lifted: { opacity: 0 },
  highlight: { borderWidth: 3, borderStyle: 'dashed' },
});
