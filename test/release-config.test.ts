import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";

jest.mock("react-native", () => ({ StyleSheet: { create: (styles) => styles } }));
const { FONTS } = jest.requireActual("@/lib/theme");

const root = join(__dirname, "..");

/** Generates the native projects in a scratch folder, which needs no platform SDK, and reads them. */
function prebuild(variant) {
  const folder = mkdtempSync(join(tmpdir(), "prebuild-"));
  try {
    for (const name of ["package.json", "app.config.ts", "assets/images", "plugins"])
      cpSync(join(root, name), join(folder, name), { recursive: true });
    symlinkSync(join(root, "node_modules"), join(folder, "node_modules"), "junction");
    execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
      cwd: folder,
      env: {
        ...process.env,
        APP_VARIANT: variant,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        CI: "1",
      },
      stdio: "pipe",
    });
    const read = (...path) => readFileSync(join(folder, ...path), "utf8");
    const xcodeProject = readdirSync(join(folder, "ios")).find((name) =>
      name.endsWith(".xcodeproj"),
    );
    const target = xcodeProject.replace(".xcodeproj", "");
    const main = "android/app/src/main";
    const source = (name) =>
      read(main, "java/org/sensoryevaluation/app", variant ? "dev" : "", name);
    const fontFolder = join(folder, main, "res/font");
    return {
      activity: source("MainActivity.kt"),
      application: source("MainApplication.kt"),
      gradle: read("android/app/build.gradle"),
      resources: Object.fromEntries(
        readdirSync(join(folder, main, "res"), { recursive: true })
          .filter((name) => name.endsWith(".xml"))
          .map((name) => [basename(name, ".xml"), read(main, "res", name)]),
      ),
      nightColours: read(main, "res/values-night/colors.xml"),
      fonts: Object.fromEntries(
        readdirSync(fontFolder).map((name) => [name, readFileSync(join(fontFolder, name))]),
      ),
      delegate: read("ios", target, "AppDelegate.swift"),
      manifest: read("android/app/src/main/AndroidManifest.xml"),
      project: read("ios", xcodeProject, "project.pbxproj"),
      info: read("ios", target, "Info.plist"),
      expo: read("ios", target, "Supporting/Expo.plist"),
    };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function permissions(manifest, removed) {
  const tags = manifest
    .match(/<uses-permission [^>]+>/g)
    .filter((tag) => tag.includes('tools:node="remove"') === removed);
  return tags.map((tag) => tag.match(/android\.permission\.(\w+)/)[1]).sort();
}

let release;
beforeAll(() => {
  release = prebuild(undefined);
});

test("by default the build is the release: no network, storage, overlay, cloud backup or updates", () => {
  const { manifest, project, info, expo } = release;
  expect(permissions(manifest, false)).toEqual(["VIBRATE"]);
  expect(permissions(manifest, true)).toEqual([
    "ACCESS_NETWORK_STATE",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:enableOnBackInvokedCallback="false"');
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  expect(expo).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
  expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  expect(info).toMatch(/UIInterfaceOrientationPortrait[^]*UIInterfaceOrientationLandscapeLeft/);
});

test("nothing goes along when Android copies one tablet to another", () => {
  const [, name] = release.manifest.match(/android:dataExtractionRules="@xml\/(\w+)"/) ?? [];
  const transfer = release.resources[name]?.match(/<device-transfer>[^]*<\/device-transfer>/)[0];
  // The database and the log are files, and the secure store is shared preferences.
  for (const domain of ["root", "file", "database", "sharedpref"])
    expect(transfer).toContain(`<exclude domain="${domain}" path="." />`);
});

test("a release is never signed with the template's public key", () => {
  expect(release.gradle).toMatch(/signingConfigs\.debug[^]*release\.signingConfig = null/);
});

test("the iPad's app has scenes, and marks the database's folder before React starts", () => {
  expect(release.info).toMatch(/UIApplicationSceneManifest[^]*ExpoAppSceneDelegate/);
  expect(release.delegate).toMatch(
    /\.documentDirectory[^]*"SQLite"[^]*isExcludedFromBackup = true[^]*ReactNativeDelegate\(\)/,
  );
  const sqlite = readFileSync(
    join(root, "node_modules/expo-sqlite/ios/SQLiteModule.swift"),
    "utf8",
  );
  expect(sqlite).toContain('documentDirectory?.appendingPathComponent("SQLite")');
});

test.each(Object.values(FONTS))("%s is embedded, and both tablets find it by that name", (name) => {
  const [, family] = release.application.match(`addCustomFont\\(this, "${name}", R.font.(\\w+)`);
  const [, resource] = String(release.fonts[`${family}.xml`]).match(/@font\/(\w+)/);
  // A font's table of names is in UTF-16, and iOS goes by the PostScript name there.
  expect(release.fonts[`${resource}.ttf`].includes(Buffer.from(name, "utf16le").swap16())).toBe(
    true,
  );

  const file = release.info.match(new RegExp(`\\w+${resource.split("_").at(-1)}\\.ttf`, "i"))[0];
  expect(release.project).toContain(`${file} in Resources`);
});

test("the icons' font is declared to iOS", () => {
  expect(release.info).toContain("<string>MaterialDesignIcons.ttf</string>");
});

test("Android gets a keyboard that does not learn, a dark splash, and its key from the environment", () => {
  expect(release.activity).toMatch(/super\.onCreate[^]*IME_FLAG_NO_PERSONALIZED_LEARNING/);
  expect(release.nightColours).toContain('"splashscreen_background">#09090b<');
  expect(release.gradle).toMatch(/release\.signingConfig = [^]*getenv\("ANDROID_KEYSTORE"\)/);
});

test("the development variant can reach Metro", () => {
  expect(permissions(prebuild("development").manifest, false)).toContain("INTERNET");
});
