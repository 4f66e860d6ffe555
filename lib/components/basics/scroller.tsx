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
  const tops = useRef<number[]>([]);

  const reveal = useCallback((target: View | null) => {
    if (!scroll.current) return;
    target?.measureLayout(scroll.current.getInnerViewRef(), (_, top) => {
      if (tops.current.push(top) > 1) return;
      requestAnimationFrame(() => {
        const y = Math.max(0, Math.min(...tops.current.splice(0)) - ROOM_ABOVE);
        scroll.current?.scrollTo({ y, animated: false });
      });
    });
  }, []);

  return (
    <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled" {...rest}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
