import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { transformSync } from "@babel/core";
import { build } from "esbuild";

const ROOT = join(__dirname, "../..");
/** hermes-engine-cli has x64 builds only. A Mac runs its one through Rosetta. */
const PACKAGED = {
  "linux-x64": "linux64",
  "win32-x64": "win64",
  "darwin-x64": "osx",
  "darwin-arm64": "osx",
};

/** The program to run, which HERMES can name, or undefined where this machine can run none. */
export function findHermes() {
  if (process.env.HERMES) return process.env.HERMES;
  const folder = PACKAGED[`${process.platform}-${process.arch}`];
  const program = folder && join(ROOT, "node_modules/hermes-engine-cli", `${folder}-bin/hermes`);
  return process.arch === "x64" || (program && !spawnSync(program, ["-version"]).error)
    ? program
    : undefined;
}

export const NO_HERMES = `No Hermes runs on ${process.platform}-${process.arch}. Set HERMES to a build of it.`;

async function bundle(module) {
  const { outputFiles } = await build({
    stdin: {
      contents: `import "./test/hermes/shims";
        import { run } from ${JSON.stringify(module)};
        Promise.resolve().then(run).then(
          (result) => print(JSON.stringify({ result })),
          (error) => print(JSON.stringify({ error: error.stack })),
        );`,
      resolveDir: ROOT,
    },
    bundle: true,
    write: false,
    format: "iife",
    define: { "process.env.NODE_ENV": '"production"' },
  });
  return transformSync(outputFiles[0].text, {
    filename: "bundle.js",
    configFile: false,
    babelrc: false,
    compact: true,
    presets: [
      ["babel-preset-expo", { unstable_transformProfile: "hermes-v0", enableBabelRuntime: false }],
    ],
  }).code;
}

/** What a module's `run` gives on Hermes, by way of JSON. */
export async function runOnHermes(module) {
  const folder = mkdtempSync(join(tmpdir(), "hermes-"));
  try {
    const script = join(folder, "bundle.js");
    writeFileSync(script, await bundle(module));
    const { stdout, stderr, error } = spawnSync(findHermes(), ["-O", "-w", script], {
      encoding: "utf8",
      maxBuffer: 2 ** 28,
    });
    if (!stdout) throw error ?? new Error(stderr);
    const outcome = JSON.parse(stdout);
    if (outcome.error) throw new Error(outcome.error);
    return outcome.result;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
