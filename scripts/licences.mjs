// Writes assets/licences.json from the installed production packages, with no network.
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./run.mjs";

const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;
const FONT_PACKAGE = "@expo-google-fonts/";

const lock = JSON.parse(readFileSync(join(ROOT, "package-lock.json"), "utf8"));
const texts = [];
const packages = new Map();

function textIndex(file) {
  const text = readFileSync(file, "utf8").trim();
  return texts.includes(text) ? texts.indexOf(text) : texts.push(text) - 1;
}

for (const [path, { dev, devOptional, license }] of Object.entries(lock.packages)) {
  const folder = join(ROOT, path);
  if (path === "" || dev || devOptional || !existsSync(folder)) continue;
  const name = path.split("node_modules/").at(-1);
  const files = readdirSync(folder, { withFileTypes: true }).filter(
    (entry) => entry.isFile() && LICENCE_FILE.test(entry.name),
  );
  packages.set(name, {
    name,
    licence: license ?? "",
    texts: files.map((file) => textIndex(join(folder, file.name))),
  });
}

const sortKey = ({ name }) => (name.startsWith(FONT_PACKAGE) ? "" : name);
const sorted = [...packages.values()].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
writeFileSync(join(ROOT, "assets", "licences.json"), JSON.stringify({ packages: sorted, texts }));
