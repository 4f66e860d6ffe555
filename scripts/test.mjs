// Runs every check at once. Each one's output is printed in one piece when it ends.
import { spawn } from "node:child_process";
import { ROOT } from "./run.mjs";

const STAGES = ["test:e2e", "test:unit", "lint", "build:native"];

function runStage(name) {
  const start = Date.now();
  const stage = spawn("npm", ["run", name], { cwd: ROOT, shell: process.platform === "win32" });
  const output = [];
  for (const stream of [stage.stdout, stage.stderr]) stream.on("data", (data) => output.push(data));
  return new Promise((resolve) =>
    stage.on("close", (status) => {
      const outcome = `${name} ${status === 0 ? "passed" : "FAILED"} after ${Math.round((Date.now() - start) / 1000)} s`;
      console.log(`${Buffer.concat(output)}\n${outcome}`);
      resolve({ outcome, passed: status === 0 });
    }),
  );
}

console.log(`Running ${STAGES.join(", ")}`);
const results = await Promise.all(STAGES.map(runStage));
console.log(`\n${results.map(({ outcome }) => outcome).join("\n")}`);
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
