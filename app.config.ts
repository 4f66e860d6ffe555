import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const ACCENT = "#aa33ff";
const DARK_PAGE = "#09090b";
const NAME = "官能評価";

// The development variant installs beside the release, and needs the network to reach Metro.
const isDevelopment = process.env.APP_VARIANT === "development";
const appId = `org.sensoryevaluation.app${isDevelopment ? ".dev" : ""}`;

const STORAGE_PERMISSIONS = ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"];
const DEVELOPMENT_PERMISSIONS = ["INTERNET", "ACCESS_NETWORK_STATE", "SYSTEM_ALERT_WINDOW"];
const blocked = [...STORAGE_PERMISSIONS, ...(isDevelopment ? [] : DEVELOPMENT_PERMISSIONS)];

const FONT_PACKAGE = "@expo-google-fonts/biz-udpgothic";
// iOS finds a font by its PostScript name, so Android is given that as the family's.
const FONTS = [
  { name: "BIZUDPGothic-Regular", weight: 400, file: "400Regular/BIZUDPGothic_400Regular.ttf" },
  { name: "BIZUDPGothic-Bold", weight: 700, file: "700Bold/BIZUDPGothic_700Bold.ttf" },
];
const embeddedFonts = {
  ios: { fonts: FONTS.map(({ file }) => `${FONT_PACKAGE}/${file}`) },
  android: {
    fonts: FONTS.map(({ name, weight, file }) => ({
      fontFamily: name,
      fontDefinitions: [{ path: `${FONT_PACKAGE}/${file}`, weight }],
    })),
  },
};

const config: ExpoConfig = {
  name: isDevelopment ? `${NAME} dev` : NAME,
  slug: "sensory-evaluation",
  scheme: "sensory-evaluation",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  experiments: { typedRoutes: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "ja" },
  },
  android: {
    package: appId,
    versionCode: 3,
    allowBackup: false,
    // Predictive back would bypass the handler that keeps panelists in the app.
    predictiveBackGestureEnabled: false,
    blockedPermissions: blocked.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: "./assets/images/mark.png", backgroundColor: ACCENT },
  },
  web: { output: "single", lang: "ja", favicon: "./assets/images/icon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/mark.png",
        imageWidth: 200,
        backgroundColor: ACCENT,
        dark: { image: "./assets/images/mark.png", backgroundColor: DARK_PAGE },
      },
    ],
    "expo-asset",
    ["expo-font", embeddedFonts],
    "@react-native-vector-icons/material-design-icons",
    "expo-sqlite",
    // Built for iOS 27, an app without a scene manifest stops at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "./plugins/no-cloud-backup",
    "./plugins/no-device-transfer",
    "./plugins/private-keyboard",
    "./plugins/release-signing",
  ],
};

export default config;
