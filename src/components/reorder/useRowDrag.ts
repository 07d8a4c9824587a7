import clamp from 'lodash/clamp';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { FlatList, ScrollViewProps, View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStableCallback } from '../useStableCallback';
import { dropIndex, edgePressure, scrollSpeed } from './dragGeometry';

/** A slow frame scrolls no further than one of this length would. */
const LONGEST_FRAME_MS = 50;

interface Drag {
  key: string;
  to: number;
  /** The row's place on screen, its height and the list's scroll offset, when it was lifted. */
  top: number;
  height: number;
  offset: number;
  /** How many screens the list has scrolled since. */
  screens: number;
}

/** What rows and their handles call. It stays the same object, so it renders no row again. */
export interface DragControls {
  /** How far the finger has moved. */
  travel: SharedValue<number>;
  measure(key: string, height: number): void;
  lift(key: string, row: View): void;
  follow(travel: number): void;
  drop(canceled: boolean): void;
}

interface RowDrag<T> {
  drag: Drag | null;
  controls: DragControls;
  frameRef: RefObject<View | null>;
  listRef: RefObject<FlatList<T> | null>;
  listProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onLayout' | 'onContentSizeChange'
  >;
}

/** Follows a row that is being dragged: where it would land, and scrolling when it nears an end. */
export function useRowDrag<T>(
  keys: readonly string[],
  onMove: (from: number, to: number) => void,
): RowDrag<T> {
  const frameRef = useRef<View>(null);
  const listRef = useRef<FlatList<T>>(null);
  const travel = useSharedValue(0);
  const [drag, setDrag] = useState<Drag | null>(null);
  const [live] = useState(() => ({
    heights: new Map<string, number>(),
    drag: null as Drag | null,
    travel: 0,
    offset: 0,
    listHeight: 0,
    contentHeight: 0,
    heldMs: 0,
  }));

  function show(next: Drag | null) {
    live.drag = next;
    setDrag(next);
  }

  function landing({ key, height, offset }: Drag): number {
    const heights = keys.map(each => live.heights.get(each) ?? height);
    return dropIndex(
      heights,
      keys.indexOf(key),
      live.travel + live.offset - offset,
    );
  }

  const lastOffset = () => Math.max(0, live.contentHeight - live.listHeight);

  function scrollAtEdge({ top, height }: Drag, elapsedMs: number) {
    const pressure = edgePressure(top + live.travel, height, live.listHeight);
    // A row that was lifted near an end scrolls only once it is moved towards it.
    if (pressure * live.travel <= 0) {
      live.heldMs = 0;
      return;
    }
    live.heldMs += elapsedMs;
    live.offset = clamp(
      live.offset + scrollSpeed(pressure, live.heldMs) * elapsedMs,
      0,
      lastOffset(),
    );
    listRef.current?.scrollToOffset({ offset: live.offset, animated: false });
  }

  const advance = useStableCallback((elapsedMs: number) => {
    const held = live.drag;
    if (!held || !keys.includes(held.key)) {
      return show(null);
    }
    scrollAtEdge(held, elapsedMs);
    const to = landing(held);
    if (to !== held.to) {
      const scrolled = Math.abs(live.offset - held.offset);
      show({ ...held, to, screens: Math.ceil(scrolled / live.listHeight) });
    }
  });

  const dragging = drag !== null;
  useEffect(() => {
    if (!dragging) {
      return;
    }
    let last: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      advance(Math.min(LONGEST_FRAME_MS, now - (last ?? now)));
      last = now;
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [dragging, advance]);

  const lift = useStableCallback((key: string, row: View) => {
    const { top, height } = row.getBoundingClientRect();
    const frameTop = frameRef.current?.getBoundingClientRect().top ?? 0;
    live.travel = 0;
    show({
      key,
      to: keys.indexOf(key),
      top: top - frameTop,
      height,
      offset: live.offset,
      screens: 0,
    });
  });

  const drop = useStableCallback((canceled: boolean) => {
    const held = live.drag;
    show(null);
    if (held && !canceled && keys.includes(held.key)) {
      onMove(keys.indexOf(held.key), landing(held));
    }
  });

  const controls = useMemo<DragControls>(
    () => ({
      travel,
      lift,
      drop,
      measure: (key, height) => live.heights.set(key, height),
      follow: distance => {
        live.travel = distance;
      },
    }),
    [travel, lift, drop, live],
  );

  const listProps: RowDrag<T>['listProps'] = {
    onLayout: event => {
      live.listHeight = event.nativeEvent.layout.height;
      // A list at its end scrolls back as it grows, as when a toast ends in mid-drag.
      live.offset = Math.min(live.offset, lastOffset());
    },
    onContentSizeChange: (_width, height) => {
      live.contentHeight = height;
    },
    onScroll: event => {
      // During a drag the offset is set here, and events only echo it late.
      if (!live.drag) {
        live.offset = event.nativeEvent.contentOffset.y;
      }
    },
  };

  return { drag, controls, frameRef, listRef, listProps };
}
