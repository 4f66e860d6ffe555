const FRAME_ID = "printed-page";

/** expo-print would print the app's own page, so the sheet gets a frame to itself. */
export function printPage(html: string): Promise<void> {
  discardPrintedPage();
  const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, srcdoc: html });
  frame.style.display = "none";
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.addEventListener("afterprint", () => setTimeout(discardPrintedPage));
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

/** The frame names the samples, and not every browser says when printing is over. */
export function discardPrintedPage() {
  document.getElementById(FRAME_ID)?.remove();
}
