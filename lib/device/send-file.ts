import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Alert, Dimensions, Platform } from "react-native";
import { phraseOf } from "@/lib/i18n";
import type { MessageKey } from "@/lib/study/message";
import { writeWhole } from "./disk";
import { FILE_TYPES, type Delivery, type OutgoingFile } from "./file-types";
import { withReserve } from "./reserve";
import { showToast } from "./toast";

const CANCELLED_CODES: unknown[] = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

const exportFolder = () => new Directory(Paths.cache, "exports");
let lastFolder: string | undefined;

function writeWithReserve({ contents }: OutgoingFile, place: () => File): Promise<File> {
  const bytes = typeof contents === "string" ? new TextEncoder().encode(contents) : contents;
  return withReserve((isBorrowing) => {
    if (isBorrowing) eraseSentFiles();
    const file = place();
    writeWhole(file, bytes);
    return Promise.resolve(file);
  }, bytes.length);
}

async function sendToApp(outgoing: OutgoingFile): Promise<Delivery> {
  const file = await writeWithReserve(outgoing, () => {
    exportFolder().create({ idempotent: true });
    return new File(exportFolder(), outgoing.name);
  });
  const { width, height } = Dimensions.get("window");
  // An iPad shows the share sheet as a popover, which needs somewhere to point.
  await shareAsync(file.uri, {
    ...FILE_TYPES[outgoing.type],
    anchor: { x: width / 2, y: height / 2, width: 1, height: 1 },
  });
  return "unconfirmed";
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync(lastFolder);
  } catch (error) {
    if (error instanceof Error && "code" in error && CANCELLED_CODES.includes(error.code))
      return null;
    throw error;
  }
}

/** Android numbers a name that is taken by itself. iOS refuses it. */
function freeName(folder: Directory, name: string): string {
  let free = name;
  for (let copy = 1; Platform.OS === "ios" && new File(folder, free).exists; copy++)
    free = name.replace(/\.\w+$/, ` (${copy})$&`);
  return free;
}

async function saveToFolder(outgoing: OutgoingFile): Promise<Delivery> {
  const folder = await pickFolder();
  if (!folder) return "cancelled";
  lastFolder = folder.uri;
  await writeWithReserve(outgoing, () =>
    folder.createFile(freeName(folder, outgoing.name), FILE_TYPES[outgoing.type].mimeType),
  );
  showToast(phraseOf("destination.saved"));
  return "saved";
}

function askDestination(name: string): Promise<typeof sendToApp | null> {
  return new Promise((resolve) => {
    const answer = (key: MessageKey, destination: typeof sendToApp | null) => ({
      text: phraseOf(key),
      onPress: () => resolve(destination),
    });
    Alert.alert(
      phraseOf("destination.title"),
      phraseOf(Platform.OS === "ios" ? "destination.iosBody" : "destination.body", { name }),
      [
        answer("common.cancel", null),
        answer("destination.app", sendToApp),
        answer("destination.folder", saveToFolder),
      ],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}

export async function sendFile(file: OutgoingFile): Promise<Delivery> {
  // An offline Android tablet may have nothing in its share sheet that saves a file.
  const offersFolder = Platform.OS === "android" || file.wantsProof;
  const send = offersFolder ? await askDestination(file.name) : sendToApp;
  return send ? send(file) : "cancelled";
}

export function eraseSentFiles() {
  if (exportFolder().exists) exportFolder().delete();
}
