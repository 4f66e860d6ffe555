export const FILE_TYPES = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  txt: { mimeType: "text/plain", UTI: "public.plain-text" },
  json: { mimeType: "application/json", UTI: "public.json" },
};

export interface OutgoingFile {
  name: string;
  type: keyof typeof FILE_TYPES;
  contents: string | Uint8Array<ArrayBuffer>;
}

export interface IncomingFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}
