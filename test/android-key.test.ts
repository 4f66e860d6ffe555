import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const root = join(__dirname, "..");
const SCRIPT = `import { keyIn } from "./scripts/android-key.mjs";
  console.log(JSON.stringify(keyIn(process.argv[1])));`;

/** What Gradle would sign with, opened by the variables that it is given. */
function fingerprintIn(folder) {
  const output = execFileSync(process.execPath, ["--input-type=module", "-e", SCRIPT, folder], {
    cwd: root,
    stdio: "pipe",
  });
  const key = JSON.parse(String(output).trim().split("\n").at(-1));
  const listing = execFileSync("keytool", [
    ...["-list", "-keystore", key.ANDROID_KEYSTORE, "-alias", key.ANDROID_KEY_ALIAS],
    ...["-storepass", key.ANDROID_KEYSTORE_PASSWORD],
  ]);
  return String(listing).match(/PrivateKeyEntry[^]*?((\w\w:){31}\w\w)/)[1];
}

// keytool comes with the JDK that an Android build needs, and nothing else does.
const withJava = spawnSync("keytool", ["-help"]).status === 0 ? test : test.skip;

withJava("each builder gets a key of their own, and keeps it", () => {
  const scratch = mkdtempSync(join(tmpdir(), "key-"));
  try {
    const [first, again, other] = ["a", "a", "b"].map((name) => fingerprintIn(join(scratch, name)));
    expect(again).toBe(first);
    expect(other).not.toBe(first);
  } finally {
    rmSync(scratch, { recursive: true });
  }
});
