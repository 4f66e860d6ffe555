import { readdirSync } from "node:fs";

const SECRETS = /しょうゆの比較|現行品|減塩品/;

export const ROUTE_ADDRESSES = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx"))
  .flatMap((file) => {
    const path = `/${file
      .replaceAll("\\", "/")
      .replace(".tsx", "")
      .replace("[id]", "triangle-1")
      .replace(/index$/, "")}`;
    return [path, path.replace("/(leader)", "")];
  });

/** Fails if a study name or sample label enters the page at any moment from now on, however briefly. */
export async function watchForSecrets(page) {
  const leaks = [];
  await page.exposeFunction("reportLeak", (text) => leaks.push(text));
  const watch = (source) => {
    const check = () =>
      new RegExp(source).test(document.documentElement.outerHTML + decodeURI(location.href)) &&
      window.reportLeak(location.href);
    new MutationObserver(check).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
    if (document.body) check();
  };
  await page.addInitScript(watch, SECRETS.source);
  await page.evaluate(watch, SECRETS.source);
  return leaks;
}
