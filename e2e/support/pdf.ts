import { getDocumentProxy } from "unpdf";

const MM_PER_POINT = 25.4 / 72;

/**
 * Prints a document as the browser would, and gives each page's numbers with their middle (`x`),
 * baseline (`y`) and size. Digits alone are read, since a machine may have no Japanese font.
 */
export async function printedNumbers(page, html) {
  await page.setContent(html);
  const bytes = new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
  const pdf = await getDocumentProxy(bytes, { verbosity: 0 });
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const sheet = await pdf.getPage(number);
    const { items } = await sheet.getTextContent();
    pages.push(
      items.flatMap(({ str, width, transform: [points, , , , left, bottom] }) =>
        (str.match(/\d+|^R$/g) ?? []).map((text) => ({
          text,
          points: Math.round(points),
          x: (left + width / 2) * MM_PER_POINT,
          y: (sheet.view[3] - bottom) * MM_PER_POINT,
        })),
      ),
    );
  }
  return pages;
}
