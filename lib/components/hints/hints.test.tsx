import { readdirSync, readFileSync } from "node:fs";
import { basename, dirname } from "node:path";
import { render } from "@testing-library/react-native";
import { HINT_ASSETS } from "@/assets/hints";
import { HintText } from "./hint-text";

const textOf = (node) =>
  typeof node === "string" ? node : (node.children ?? []).map(textOf).join("");
const rendered = (markdown) => textOf(render(<HintText markdown={markdown} />).toJSON());
const STRAY_MARKUP = /[*#_`[\]]|- /;

test("every hint file is bundled under its own name", () => {
  const paths = Object.values(HINT_ASSETS);
  expect(paths.map((path) => basename(path, ".md"))).toEqual(Object.keys(HINT_ASSETS));
  const files = readdirSync(dirname(paths[0])).filter((file) => file.endsWith(".md"));
  expect(files.sort()).toEqual(paths.map((path) => basename(path)).sort());
});

test.each(Object.entries(HINT_ASSETS))("%s renders with no stray markup", (id, path) => {
  const text = rendered(readFileSync(path, "utf8"));
  expect(text).toContain("。");
  expect(text).not.toMatch(STRAY_MARKUP);
  if (id.startsWith("method-")) expect(text).toMatch(/目的.+人数の目安.+解析.+注意点/s);
});

test("bold that Markdown cannot close would be caught", () => {
  expect(rendered("**「注意」**です")).toMatch(STRAY_MARKUP);
});
