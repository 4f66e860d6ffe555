// Builds Android's release under a private key, and installs it on the connected tablet.
import { join } from "node:path";
import { keyIn } from "./android-key.mjs";
import { ROOT, run } from "./run.mjs";

// Outside android/, which `expo prebuild --clean` deletes.
const env = process.env.ANDROID_KEYSTORE ? {} : keyIn(join(ROOT, "signing"));

// run:android would take the android/ of an earlier version as it is.
run("npx", ["expo", "prebuild", "--platform", "android", "--no-install"]);
run("npx", ["expo", "run:android", "--device", "--variant", "release", ...process.argv.slice(2)], {
  env,
});
