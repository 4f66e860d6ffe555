export const FILE_TYPES = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  txt: { mimeType: "text/plain", UTI: "public.plain-text" },
  json: { mimeType: "application/json", UTI: "public.json" },
  png: { mimeType: "image/png", UTI: "public.png" },
};

export interface OutgoingFile {
  name: string;
  type: keyof typeof FILE_TYPES;
  contents: string | Uint8Array<ArrayBuffer>;
  /** For a file such as a backup: offers a way of saving that ends in "saved", where the platform has one. */
  wantsProof?: boolean;
}

/** "saved" only where the platform says that the whole file was. A share sheet and a download say nothing. */
export type Delivery = "saved" | "unconfirmed" | "cancelled";

export interface IncomingFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}
