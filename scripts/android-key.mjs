// Whoever holds a release's key can build an update that reads its data, so each builder has their own.
import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const ALIAS = "release";

/** The variables that plugins/release-signing.js reads, for the key in `folder`, which is made the first time. */
export function keyIn(folder) {
  const keystore = join(folder, "release.keystore");
  const passwordFile = join(folder, "password.txt");
  if (!existsSync(keystore)) {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    writeFileSync(passwordFile, randomBytes(24).toString("hex"), { mode: 0o600 });
    // The same JDK as Gradle finds.
    const jdk = process.env.JAVA_HOME;
    execFileSync(jdk ? join(jdk, "bin", "keytool") : "keytool", [
      ...["-genkeypair", "-keystore", keystore, "-storetype", "PKCS12"],
      ...["-storepass:file", passwordFile, "-alias", ALIAS, "-dname", "CN=Sensory evaluation"],
      ...["-keyalg", "RSA", "-keysize", "3072", "-validity", "36500"],
    ]);
    console.log(`Made a signing key in ${folder}. Keep a copy: every update needs it.`);
  }
  const password = readFileSync(passwordFile, "utf8").trim();
  return {
    ANDROID_KEYSTORE: keystore,
    ANDROID_KEYSTORE_PASSWORD: password,
    ANDROID_KEY_ALIAS: ALIAS,
    ANDROID_KEY_PASSWORD: password,
  };
}
