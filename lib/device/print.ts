import { printAsync } from "expo-print";

const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the page's own margins. */
const MARGINS = { left: 40, right: 40, top: 40, bottom: 40 };

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_POINTS, margins: MARGINS });
  } catch (error) {
    // iOS reports a closed print dialog as an error.
    if (!(error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE"))
      throw error;
  }
}

/** The system's print dialog keeps nothing in the app. */
export function discardPrintedPage() {}
