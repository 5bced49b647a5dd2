import { useCallback, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Keeps the preceding collapsed line in view. */
const TOP_MARGIN = 96;

interface LineScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** Scrolls when the expanded line has moved, which it does when another line is expanded. */
  onExpandedLayout: (event: LayoutChangeEvent) => void;
  scrollToExpandedLine: () => void;
}

export function useLineScroll(): LineScroll {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const scrollToExpandedLine = useCallback(() => {
    scrollRef.current?.scrollTo({ y: Math.max(0, offsetRef.current - TOP_MARGIN) });
  }, []);
  const onExpandedLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.y === offsetRef.current) return;
      offsetRef.current = layout.y;
      scrollToExpandedLine();
    },
    [scrollToExpandedLine],
  );
  return { scrollRef, onExpandedLayout, scrollToExpandedLine };
}
