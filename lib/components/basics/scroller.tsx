import { createContext, useCallback, useContext, useRef } from "react";
import { ScrollView, type ScrollViewProps, type View } from "react-native";

/** Leaves what labels the target in view too. */
const ROOM_ABOVE = 120;

const RevealContext = createContext<(target: View | null) => void>(() => undefined);

/** Gives the way to scroll a view into sight. Of several that ask at once, the topmost is shown. */
export function useReveal() {
  return useContext(RevealContext);
}

export function Scroller({ children, ...rest }: ScrollViewProps) {
  const scroll = useRef<ScrollView & { getInnerViewRef(): View }>(null);
  const asking = useRef<View[]>([]);

  const reveal = useCallback((target: View | null) => {
    if (!target || asking.current.push(target) > 1) return;
    requestAnimationFrame(() => {
      const views = asking.current.splice(0);
      const content = scroll.current?.getInnerViewRef();
      if (!content) return;
      // In a browser the measures arrive one by one, and a frame can pass between two of them.
      let topmost = Infinity;
      for (const view of views) {
        view.measureLayout(content, (_, top) => {
          topmost = Math.min(topmost, top);
          scroll.current?.scrollTo({ y: Math.max(0, topmost - ROOM_ABOVE), animated: false });
        });
      }
    });
  }, []);

  return (
    <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled" {...rest}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
