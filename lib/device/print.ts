import { printAsync } from "expo-print";
import { A4_MM, type Printout } from "./printout";

const points = (millimetres: number) => (millimetres * 72) / 25.4;

export async function printPage({ html, margins }: Printout): Promise<void> {
  const [vertical, horizontal] = [points(margins.vertical), points(margins.horizontal)];
  try {
    await printAsync({
      html,
      width: points(A4_MM.width),
      height: points(A4_MM.height),
      margins: { top: vertical, bottom: vertical, left: horizontal, right: horizontal },
    });
  } catch (error) {
    // iOS reports a closed print dialog as an error.
    if (!(error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE"))
      throw error;
  }
}

/** The system's print dialog keeps nothing in the app. */
export function discardPrintedPage() {}
