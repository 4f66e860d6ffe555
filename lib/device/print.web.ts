import type { Printout } from "./printout";

const FRAME_ID = "printed-page";
const SIGNS_OF_RETURN = ["pointerdown", "keydown"];

/** Safari fires `afterprint` for its preview, and renders again once a printer is chosen. */
function discardOnReturn() {
  for (const type of SIGNS_OF_RETURN) document.addEventListener(type, discardPrintedPage, true);
}

/** expo-print would print the app's own page, so the printout gets a frame to itself. */
export function printPage({ html }: Printout): Promise<void> {
  discardPrintedPage();
  const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, srcdoc: html });
  frame.style.display = "none";
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.addEventListener("afterprint", discardOnReturn);
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

/** The frame may name the samples, and not every browser says when printing is over. */
export function discardPrintedPage() {
  for (const type of SIGNS_OF_RETURN) document.removeEventListener(type, discardPrintedPage, true);
  document.getElementById(FRAME_ID)?.remove();
}
