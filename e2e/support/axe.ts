import axe from "axe-core";

/** What axe finds wrong with the page as it is now. It is loaded once a page, which takes longer than a check. */
export async function violationsOn(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ["violations"] });
    return violations.map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 200)}`);
  });
}
