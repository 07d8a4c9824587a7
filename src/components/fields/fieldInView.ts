import { createContext, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

const MARGIN = 8;

type ReportFocus = (field: View | null) => void;

/** How a field tells the scrolling page around it that it has the focus, or has lost it. */
export const FocusedField = createContext<ReportFocus | null>(null);

interface FieldInView {
  reportFocus: ReportFocus;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the view that holds all the scrolling content. */
  contentRef: RefObject<View | null>;
}

/** Keeps the focused field's error in view as it appears, and as the keyboard takes room. */
export function useFieldInView(): FieldInView {
  const ref = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focused = useRef<View>(null);

  return useMemo(() => {
    function reveal() {
      const scroller = ref.current?.getNativeScrollRef();
      if (!scroller || !focused.current || !contentRef.current) {
        return;
      }
      const visible = scroller.getBoundingClientRect();
      const { top } = contentRef.current.getBoundingClientRect();
      const { bottom } = focused.current.getBoundingClientRect();
      if (bottom > visible.bottom) {
        ref.current?.scrollTo({
          y: bottom - top - visible.height + MARGIN,
          animated: false,
        });
      }
    }
    return {
      contentRef,
      scrollProps: { ref, onLayout: reveal, onContentSizeChange: reveal },
      reportFocus(field) {
        focused.current = field;
        reveal();
      },
    };
  }, []);
}
