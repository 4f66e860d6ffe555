import { File, Paths } from "expo-file-system";

/** Writes all of `bytes`, or throws and leaves no file: half a backup must not be taken for a whole one. */
export function writeWhole(file: File, bytes: Uint8Array) {
  try {
    file.write(bytes);
    // On a full disk Android stops short, and says nothing.
    if (file.size !== bytes.length) throw new Error("ENOSPC: a write stopped short");
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/** Found by trying, since the free space that Android reports includes what no app may use. */
export function hasRoom(bytes: number): boolean {
  const probe = new File(Paths.document, "probe");
  try {
    writeWhole(probe, new Uint8Array(bytes));
  } catch {
    return false;
  }
  probe.delete();
  return true;
}
