import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Dimensions } from "react-native";
import type { LogKeeper } from "@/lib/error-log";
import { FILE_TYPES, type IncomingFile, type OutgoingFile } from "./file-types";

const exportFolder = () => new Directory(Paths.cache, "exports");
/** Where expo-document-picker leaves its copy of a picked file. */
const pickedFolder = () => new Directory(Paths.cache, "DocumentPicker");
const logFile = () => new File(Paths.document, "errors.log");

export async function shareFile({ name, type, text }: OutgoingFile): Promise<void> {
  exportFolder().create({ idempotent: true });
  const file = new File(exportFolder(), name);
  file.write(text);
  const { width, height } = Dimensions.get("window");
  // An iPad shows the share sheet as a popover, which needs somewhere to point.
  await shareAsync(file.uri, {
    ...FILE_TYPES[type],
    anchor: { x: width / 2, y: height / 2, width: 1, height: 1 },
  });
}

export function eraseCachedFiles() {
  for (const folder of [exportFolder(), pickedFolder()]) {
    if (folder.exists) folder.delete();
  }
}

export async function pickFile(): Promise<IncomingFile | null> {
  // Any type: Android file managers often give .json no MIME type.
  const { assets } = await getDocumentAsync();
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { size: file.size, bytes: () => file.bytes() };
}

export async function readTextAsset(id: number): Promise<string> {
  const asset = await Asset.fromModule(id).downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}

export const logKeeper: LogKeeper = {
  read: () => (logFile().exists ? logFile().textSync() : ""),
  write: (text) => logFile().write(text),
};
