import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";
import type { LogKeeper } from "@/lib/error-log";
import type { IncomingFile } from "./file-types";

export { eraseSentFiles as eraseCachedFiles } from "./send-file";

const LOG_KEY = "errors";

export async function pickFiles(): Promise<IncomingFile[]> {
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}

export async function readTextAsset(id: number): Promise<string> {
  const response = await fetch(Asset.fromModule(id).uri);
  if (!response.ok) throw new Error(`An asset answered ${response.status}`);
  return response.text();
}

export const logKeeper: LogKeeper = {
  read: () => localStorage.getItem(LOG_KEY) ?? "",
  write: (text) => localStorage.setItem(LOG_KEY, text),
};
