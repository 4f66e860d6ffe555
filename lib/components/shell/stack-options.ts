import { usePalette } from "@/lib/theme";

export function useStackOptions() {
  return {
    headerShown: false,
    animation: "fade",
    contentStyle: { backgroundColor: usePalette().page },
  } as const;
}
