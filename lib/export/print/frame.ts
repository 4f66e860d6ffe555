import { A4_MM, type Margins, type Printout } from "@/lib/device/printout";
import type { Wording } from "@/lib/study/message";
import { markup, type Markup } from "./markup";

const USUAL_MARGINS: Margins = { vertical: 14, horizontal: 14 };

// A table of the full width would lose its right-hand rule in the margin.
const COMMON_STYLE = `
  * { box-sizing: border-box; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #000; font: 10pt/1.35 "BIZ UDPGothic", "Hiragino Sans", "Noto Sans CJK JP", sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0 0 1mm; font-size: 15pt; }
  h2 { margin: 5mm 0 1.5mm; font-size: 11pt; break-after: avoid; }
  p { margin: 0; }
  table { width: calc(100% - 0.5mm); border-collapse: collapse; }
  th, td { padding: 1.1mm 2mm; border: 0.2mm solid #555; text-align: left; }
  tr { break-inside: avoid; }`;

interface Content {
  /** Names the print job and the PDF, and a browser may print it in the margin. */
  title: Wording;
  /** CSS of the app's own, never users' text. */
  style: string;
  body: Markup;
  margins?: Margins;
}

/** The A4 document that every printout is. */
export function framed({ title, style, body, margins = USUAL_MARGINS }: Content): Printout {
  // iOS lays a page out too narrow and enlarges it, unless the body insists on its true width.
  const pageStyle = `
  @page { size: A4; margin: ${margins.vertical}mm ${margins.horizontal}mm; }
  body { width: ${A4_MM.width - 2 * margins.horizontal}mm; }`;
  const { html } = markup`<!DOCTYPE html>
<html lang="ja"><head><meta charset="utf-8"><title>${title}</title>
<style>${{ html: pageStyle + COMMON_STYLE + style }}</style></head>
<body>${body}</body></html>`;
  return { html, margins };
}
