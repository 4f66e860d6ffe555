import type { IncomingFile, OutgoingFile } from "@/lib/device/file-types";
import type { Printout } from "@/lib/device/printout";
import type { Repositories } from "@/lib/storage/repositories";

/** Everything outside the store that thunks touch. */
export interface Services extends Repositories {
  device: {
    toast(text: string): void;
    /** False where the user is known to have cancelled. True does not mean that the file was saved. */
    sendFile(file: OutgoingFile): Promise<boolean>;
    pickFile(): Promise<IncomingFile | null>;
    eraseCachedFiles(): void;
    printPage(printout: Printout): Promise<void>;
    discardPrintedPage(): void;
    newId(): string;
    newSeed(): number;
    sha256(text: string): Promise<string>;
    now(): string;
    /** Milliseconds on a clock that nobody can set. */
    uptime(): number;
  };
}
