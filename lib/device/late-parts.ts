/* eslint-disable @typescript-eslint/no-require-imports -- Metro runs a default import as soon as the file that names it */
import type * as Sheets from "@gorhom/bottom-sheet";
import type * as Gestures from "react-native-gesture-handler";
import type * as Markdown from "react-native-markdown-display";
import type Licences from "@/assets/licences.json";

// Nearly half of the code, which no first screen needs. A browser fetches this file when it is first used, so
// nothing else may import these packages. It is one file, as Metro would put what two share into the first.

export const lateParts = {
  get sheets() {
    return require("@gorhom/bottom-sheet") as typeof Sheets;
  },
  get gestures() {
    return require("react-native-gesture-handler") as typeof Gestures;
  },
  get Markdown() {
    return (require("react-native-markdown-display") as typeof Markdown).default;
  },
  get licences() {
    return require("@/assets/licences.json") as typeof Licences;
  },
};
