import { printAsync, type FilePrintOptions } from "expo-print";
import { Platform } from "react-native";
import { A4_MM, type Printout } from "./printout";

const points = (millimetres: number) => (millimetres * 72) / 25.4;

/** iOS takes its margins as an option, and would add the style's to them. */
const withoutMargins = (html: string) => html.replace("</style>", "@page { margin: 0; }</style>");

export async function printPage({ html, margins }: Printout): Promise<void> {
  const [vertical, horizontal] = [points(margins.vertical), points(margins.horizontal)];
  const options: FilePrintOptions = {
    html: Platform.OS === "ios" ? withoutMargins(html) : html,
    width: points(A4_MM.width),
    height: points(A4_MM.height),
    margins: { top: vertical, bottom: vertical, left: horizontal, right: horizontal },
    // Android would scale the text by the system's font size. It reads this for a printer as for a file.
    textZoom: 100,
  };
  try {
    await printAsync(options);
  } catch (error) {
    // iOS reports a closed print dialog as an error.
    if (!(error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE"))
      throw error;
  }
}

/** The system's print dialog keeps nothing in the app. */
export function discardPrintedPage() {}
