import { WIDE_WIDTH } from "@/lib/theme";

const PAGE_PADDING = 16;

/** The room on a wide page. */
export const reportWidth = (windowWidth: number) =>
  Math.min(windowWidth, WIDE_WIDTH) - 2 * PAGE_PADDING;
