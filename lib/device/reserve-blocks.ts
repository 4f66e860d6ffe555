import { Directory, File, Paths } from "expo-file-system";
import { hasRoom, writeWhole } from "./disk";

/** Inside the database's folder, which an iPad's backup leaves out. */
const folder = () => new Directory(Paths.document, "SQLite", "reserve");

/** iOS words its errors in the user's language, so the disk is asked instead. */
export function isOutOfSpace(error: unknown, bytes: number): boolean {
  return /disk is full|ENOSPC/.test(String(error)) || !hasRoom(bytes);
}

export function keepBlock(block: number, bytes: number): Promise<void> {
  const file = new File(folder(), String(block));
  if (!file.exists) {
    folder().create({ idempotent: true, intermediates: true });
    writeWhole(file, new Uint8Array(bytes));
  }
  return Promise.resolve();
}

export function eraseBlocks(): Promise<void> {
  if (folder().exists) folder().delete();
  return Promise.resolve();
}
