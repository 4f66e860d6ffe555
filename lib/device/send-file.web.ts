import { phrase } from "@/lib/i18n";
import { say } from "@/lib/study/message";
import { FILE_TYPES, type OutgoingFile } from "./file-types";
import { askForTap } from "./fresh-tap";
import { safariMode } from "./home-screen";

let offeredUrl = "";

const isNamed = (error: unknown, name: string) => error instanceof Error && error.name === name;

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

async function openShareSheet(data: ShareData): Promise<boolean> {
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    if (isNamed(error, "AbortError")) return false;
    throw error;
  }
}

export async function sendFile({ name, type, contents }: OutgoingFile): Promise<boolean> {
  const file = new File([contents], name, { type: FILE_TYPES[type].mimeType });
  // From Safari's home screen a download may do nothing. Elsewhere it is the surer way to a saved file.
  const data = safariMode() === "homeScreen" && shareable(file);
  if (!data) {
    download(file);
    return true;
  }
  return openShareSheet(data).catch(async (error: unknown) => {
    // The sheet opens only just after a tap, and writing the file may have outlasted that.
    if (!isNamed(error, "NotAllowedError")) throw error;
    const text = phrase(say("destination.ready", { name }));
    return (await askForTap(text, phrase(say("destination.share")))) && openShareSheet(data);
  });
}

export function eraseSentFiles() {
  URL.revokeObjectURL(offeredUrl);
}
