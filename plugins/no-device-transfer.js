// From Android 12, allowBackup="false" still lets a new tablet's set-up copy the app's data.
const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const NAME = "data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const exclusions = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join(
  "\n",
);
const rules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, `${NAME}.xml`), rules);
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${NAME}`;
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ["android", writeRules]), nameRules);
