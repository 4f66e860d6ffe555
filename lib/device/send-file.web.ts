import { phraseOf } from "@/lib/i18n";
import { FILE_TYPES, type Delivery, type OutgoingFile } from "./file-types";
import { askForTap } from "./fresh-tap";
import { safariMode } from "./home-screen";

declare global {
  interface Window {
    /** Chromium's alone. */
    showSaveFilePicker?: (options: { suggestedName: string }) => Promise<FileSystemFileHandle>;
  }
}

let offeredUrl = "";

function download(file: File) {
  eraseSentFiles();
  offeredUrl = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href: offeredUrl, download: file.name }).click();
}

/** The file as the share sheet will take it, which for some types is only as plain text. */
function shareable(file: File): ShareData | undefined {
  if (!("canShare" in navigator)) return undefined;
  const asText = new File([file], `${file.name}.txt`, { type: FILE_TYPES.txt.mimeType });
  return [{ files: [file] }, { files: [asText] }].find((data) => navigator.canShare(data));
}

const isNamed = (error: unknown, ...names: string[]) =>
  error instanceof Error && names.includes(error.name);

/**
 * Opens one of the browser's dialogs, and gives null if the user backs out. They open only just after
 * a tap, and writing the file may have outlasted that.
 */
async function openDialog<Result>(name: string, open: () => Promise<Result>) {
  const attempt = () =>
    open().catch((error: unknown) => {
      if (isNamed(error, "AbortError")) return null;
      throw error;
    });
  return attempt().catch(async (error: unknown) => {
    if (!isNamed(error, "NotAllowedError", "SecurityError")) throw error;
    const text = phraseOf("destination.ready", { name });
    return (await askForTap(text, phraseOf("destination.share"))) ? attempt() : null;
  });
}

export async function sendFile(outgoing: OutgoingFile): Promise<Delivery> {
  const { name, type, contents, wantsProof } = outgoing;
  const file = new File([contents], name, { type: FILE_TYPES[type].mimeType });
  const pickPlace = wantsProof && window.showSaveFilePicker?.bind(window);
  if (pickPlace) {
    const place = await openDialog(name, () => pickPlace({ suggestedName: name }));
    if (!place) return "cancelled";
    // The browser puts the bytes in their place only once all are written.
    await file.stream().pipeTo(await place.createWritable());
    return "saved";
  }
  // From Safari's home screen a download may do nothing. Elsewhere it is the surer way to a saved file.
  const data = safariMode() === "homeScreen" && shareable(file);
  if (!data) download(file);
  else if ((await openDialog(name, () => navigator.share(data))) === null) return "cancelled";
  return "unconfirmed";
}

export function eraseSentFiles() {
  URL.revokeObjectURL(offeredUrl);
}
