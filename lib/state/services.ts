import type { Delivery, IncomingFile, OutgoingFile } from "@/lib/device/file-types";
import type { Printout } from "@/lib/device/printout";
import type { Repositories } from "@/lib/storage/repositories";

/** Everything outside the store that thunks touch. */
export interface Services extends Repositories {
  device: {
    toast(text: string): void;
    sendFile(file: OutgoingFile): Promise<Delivery>;
    /** Empty where the user cancels. */
    pickFiles(): Promise<IncomingFile[]>;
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
