export const A4_MM = { width: 210, height: 297 };

/** In millimetres. */
export interface Margins {
  vertical: number;
  horizontal: number;
}

/** A self-contained A4 document. Its margins are in its style too, but iOS must be told them. */
export interface Printout {
  html: string;
  margins: Margins;
}
