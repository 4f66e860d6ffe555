import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Alert, Dimensions, Platform } from "react-native";
import { phrase } from "@/lib/i18n";
import { say, type MessageKey } from "@/lib/study/message";
import { FILE_TYPES, type Delivery, type OutgoingFile } from "./file-types";
import { withReserve } from "./reserve";
import { showToast } from "./toast";

const MOST_BYTES_PER_UNIT = 3;
const CANCELLED_CODES: unknown[] = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

const exportFolder = () => new Directory(Paths.cache, "exports");
let lastFolder: string | undefined;

const writeWithReserve = ({ contents }: OutgoingFile, write: () => void) =>
  withReserve((isBorrowing) => {
    if (isBorrowing) eraseSentFiles();
    return Promise.resolve().then(write);
  }, MOST_BYTES_PER_UNIT * contents.length);

async function sendToApp(outgoing: OutgoingFile): Promise<Delivery> {
  const file = new File(exportFolder(), outgoing.name);
  await writeWithReserve(outgoing, () => {
    exportFolder().create({ idempotent: true });
    file.write(outgoing.contents);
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
  await writeWithReserve(outgoing, () => {
    const file = folder.createFile(
      freeName(folder, outgoing.name),
      FILE_TYPES[outgoing.type].mimeType,
    );
    try {
      file.write(outgoing.contents);
    } catch (error) {
      // Half a backup must not be taken for a whole one.
      file.delete();
      throw error;
    }
  });
  showToast(phrase(say("destination.saved")));
  return "saved";
}

function askDestination(name: string): Promise<typeof sendToApp | null> {
  return new Promise((resolve) => {
    const answer = (key: MessageKey, destination: typeof sendToApp | null) => ({
      text: phrase(say(key)),
      onPress: () => resolve(destination),
    });
    Alert.alert(
      phrase(say("destination.title")),
      phrase(say(Platform.OS === "ios" ? "destination.iosBody" : "destination.body", { name })),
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
