import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { LogKeeper } from "@/lib/error-log";
import { newId } from "./crypto";
import type { IncomingFile } from "./file-types";
import { eraseSentFiles } from "./send-file";

/** Where copies of picked files are kept, until something is deleted. */
const pickedFolder = () => new Directory(Paths.cache, "DocumentPicker");
const logFile = () => new File(Paths.document, "errors.log");

export function eraseCachedFiles() {
  eraseSentFiles();
  if (pickedFolder().exists) pickedFolder().delete();
}

export async function pickFiles(): Promise<IncomingFile[]> {
  // Any type: Android file managers often give .json no MIME type.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return Promise.all(
    (assets ?? []).map(async ({ name, uri }) => {
      const file = new File(uri);
      // Android gives the original. iOS gives a copy in the temporary folder, where no deletion would find it.
      if (Platform.OS === "ios") {
        pickedFolder().create({ idempotent: true });
        await file.move(new File(pickedFolder(), newId()));
      }
      return { name, size: file.size, bytes: () => file.bytes() };
    }),
  );
}

export async function readTextAsset(id: number): Promise<string> {
  const asset = await Asset.fromModule(id).downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}

export const logKeeper: LogKeeper = {
  read: () => (logFile().exists ? logFile().textSync() : ""),
  write: (text) => logFile().write(text),
};
