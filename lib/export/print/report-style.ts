/** The body's width, and the chart's where it shares that with the figures, in millimetres. */
export const BODY_WIDTH = 181;
export const CHART_COLUMN = 76;

export const REPORT_STYLE = `
  html { font-size: 9pt; }
  @page { @bottom-center { content: counter(page) " / " counter(pages); font: 7.5pt sans-serif; } }
  body { padding: 0 0.3mm; font-size: 1rem; }
  h1 { margin: 0.5mm 0 1mm; font-size: 1.56rem; line-height: 1.25; }
  h2 { margin: 3.5mm 0 1mm; font-size: 1.06rem; }
  .part { margin-top: 5mm; padding-bottom: 0.5mm; border-bottom: 0.4mm solid; font-size: 1.3rem; }
  .opening:has(+ section) { break-after: avoid; }
  ul, dl, dd { margin: 0; padding: 0; list-style: none; }
  li, .facts div, .whole, header, .conclusion, .note { break-inside: avoid; }
  b, span, li { unicode-bidi: isolate; }
  small { font-size: 7.5pt; }

  header { display: flex; gap: 5mm; align-items: flex-start; justify-content: space-between; }
  .kind { font-size: 1.17rem; font-weight: bold; }
  .interim { display: inline-block; margin-left: 3mm; padding: 0.3mm 2mm; border: 0.5mm solid; }
  .seals { flex: none; width: 57mm; table-layout: fixed; }
  .seals th { padding: 0.5mm; font-weight: normal; text-align: center; }
  .seals td { height: 16mm; }

  .conclusion { margin-top: 3mm; padding: 2mm 3mm 2.5mm; border: 0.5mm solid; }
  .lead { display: flex; flex-wrap: wrap; gap: 0 10mm; align-items: baseline; font-size: 1.17rem; }
  .lead b { margin-left: 2mm; font-size: 1.78rem; }
  .headline { margin: 0.5mm 0 1mm; font-size: 1.22rem; font-weight: bold; }
  .caution { margin-top: 1mm; padding-left: 2mm; border-left: 1mm solid; }

  .facts, .samples { display: flex; flex-wrap: wrap; border-top: 0.2mm solid #555; }
  .facts div, .samples li { display: flex; flex: 1 0 50%; gap: 3mm; padding: 0.6mm 2mm 0.6mm 0; border-bottom: 0.2mm solid #bbb; }
  .facts .long { flex-basis: 100%; }
  .facts dt { flex: none; min-width: 23mm; max-width: 50%; color: #444; }
  .samples li { flex-basis: auto; min-width: 25%; max-width: 100%; }
  .samples b { flex: none; }

  .beside { display: flex; gap: 5mm; break-inside: avoid; }
  .beside > :first-child { flex: 0 0 ${CHART_COLUMN}mm; }
  .beside > :last-child { flex: 1; }
  .chart svg { display: block; max-height: 205mm; }
  .legend { display: flex; flex-wrap: wrap; justify-content: center; gap: 0.5mm 5mm; margin-top: 1.5mm; }
  .legend li { display: flex; gap: 1.5mm; align-items: center; }
  .legend svg { flex: none; }

  .figures { border-top: 0.2mm solid #555; }
  .figures div { display: flex; flex-wrap: wrap; gap: 0 3mm; padding: 0.6mm 0; border-bottom: 0.2mm solid #bbb; break-inside: avoid; }
  .figures dt { color: #444; }
  .figures dd { margin-left: auto; }

  .data { font-size: 0.94rem; }
  .data th, .data td { padding: 0.6mm 1.5mm; border-width: 0 0 0.2mm; border-color: #bbb; }
  .data th { border-color: #555; border-top-width: 0.2mm; color: #444; font-weight: normal; }
  .data .figure { text-align: right; }
  .data td.figure, .data .brief { white-space: nowrap; }
  .data .wordy { min-width: 30mm; }
  .dense { font-size: 0.78rem; }
  .dense td.figure { overflow-wrap: normal; white-space: normal; }
  .dense th, .dense td { padding-left: 0.8mm; padding-right: 0; }
  .data tbody tr:nth-child(-n + 2) { break-after: avoid; }
  .data tbody tr:nth-last-child(-n + 7) { break-before: avoid; }

  .note { display: flex; gap: 3mm; margin-top: 2mm; font-size: 0.94rem; }
  .note h2 { flex: none; width: 23mm; margin: 0; line-height: 1.2; break-after: auto; }
  .run-on li { display: inline; }
  .run-on li:not(:last-child)::after { content: " / "; white-space: pre-wrap; }`;
