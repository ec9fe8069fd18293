/** Finds the card or the target under the pointer, and scrolls the list near its edges. */
import { createStore, type StoreApi } from 'zustand';

import type { DropTarget, JobCard } from '../moves';

const SCROLL_EDGE = 56;
const SCROLL_STEP = 14;

export interface Point {
  x: number;
  y: number;
}

interface Rect extends Point {
  width: number;
  height: number;
}

/** Resolves to window coordinates, or to undefined once the view is gone. */
export type Measure = () => Rect | undefined;

/** The visible part of a list. Zones that are scrolled out of it cannot be hit. */
export interface Viewport {
  measure: Measure;
  scrollBy?: (distance: number) => void;
}

export interface Zone<Value> {
  id: string;
  value: Value;
  measure: Measure;
  viewport: Viewport | null;
}

export interface DragState {
  source: Zone<JobCard> | null;
  target: Zone<DropTarget> | null;
}

export interface DragController {
  store: StoreApi<DragState>;
  sources: Set<Zone<JobCard>>;
  targets: Set<Zone<DropTarget>>;
  /** Returns whether a touch at `point` is on a card, or happens while one is lifted. */
  claimsTouch: (point: Point) => boolean;
  /** Returns whether a card is under `point`. */
  lift: (point: Point) => boolean;
  track: (point: Point) => void;
  /** Returns null if no card is lifted, or `point` is on no target. */
  findDrop: (point: Point) => { card: JobCard; target: DropTarget } | null;
  release: () => void;
}

function containsPoint(rect: Rect | undefined, { x, y }: Point): boolean {
  return (
    !!rect && x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height
  );
}

function findZone<Value>(zones: Set<Zone<Value>>, point: Point): Zone<Value> | null {
  const isHit = ({ measure, viewport }: Zone<Value>): boolean =>
    containsPoint(measure(), point) && (!viewport || containsPoint(viewport.measure(), point));
  return [...zones].find(isHit) ?? null;
}

function scrollNearEdge(viewport: Viewport, point: Point): void {
  const rect = viewport.measure();
  if (!rect || !containsPoint(rect, point)) return;
  if (point.y < rect.y + SCROLL_EDGE) viewport.scrollBy?.(-SCROLL_STEP);
  else if (point.y > rect.y + rect.height - SCROLL_EDGE) viewport.scrollBy?.(SCROLL_STEP);
}

export function createDragController(): DragController {
  const store = createStore<DragState>(() => ({ source: null, target: null }));
  const sources = new Set<Zone<JobCard>>();
  const targets = new Set<Zone<DropTarget>>();
  return {
    store,
    sources,
    targets,

    claimsTouch: (point) => (store.getState().source ?? findZone(sources, point)) !== null,

    lift(point) {
      const source = findZone(sources, point);
      store.setState({ source, target: null });
      return source !== null;
    },

    track(point) {
      const target = findZone(targets, point);
      if (target !== store.getState().target) store.setState({ target });
      for (const viewport of new Set([...targets].map((zone) => zone.viewport))) {
        if (viewport) scrollNearEdge(viewport, point);
      }
    },

    findDrop(point) {
      const { source } = store.getState();
      const target = source && findZone(targets, point);
      return source && target && { card: source.value, target: target.value };
    },

    release: () => store.setState({ source: null, target: null }),
  };
}
