import { useWindowDimensions } from "react-native";

const TWO_COLUMN_WIDTH = 800;

/** Whether height is what the screen lacks, and it has the width for two columns instead. */
export function useLandscape(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width > height && width / fontScale >= TWO_COLUMN_WIDTH;
}
